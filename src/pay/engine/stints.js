// A "stint" is a run of worked shifts with at most an hour between one and the next.

export const LONGEST_PAUSE_MINUTES = 60;
export const FOLLOWS_WITHIN_MINUTES = 600;

/** Takes worked shifts in order, and tells each what came before it. */
export class Stints {
  constructor(rules) {
    this.longestMeal = Math.max(0, ...rules.map((rule) => (rule.type === "mealDiff" ? rule.minutes : 0)));
    this.current = null;
    this.lastPaid = null;
  }

  /**
   * The stint's `day`, the day and end of the `previous` one, whether it `followsOn` from that, and
   * where its spread starts. `pause` is the time since the last shift ended, and `lastPaid` links back
   * through the paid time that no meal has interrupted.
   */
  enter(work) {
    const before = this.current;
    const pause = before === null ? Infinity : work.start - before.end;
    if (pause <= LONGEST_PAUSE_MINUTES) {
      this.current = { ...before, end: Math.max(before.end, work.end), pause, lastPaid: this.lastPaid };
    } else {
      const followsOn = pause < FOLLOWS_WITHIN_MINUTES && before.day === work.day;
      this.current = {
        day: work.day,
        start: work.start,
        previous: before && { day: before.day, end: before.end },
        followsOn,
        spreadStart: followsOn ? before.spreadStart : work.start,
        end: work.end,
        pause,
        lastPaid: this.lastPaid,
      };
    }
    if (this.longestMeal > 0) work.spans.forEach((span) => this.addPaid(span));
    return this.current;
  }

  addPaid({ from, until }) {
    const isRested = this.lastPaid !== null && from - this.lastPaid.until >= this.longestMeal;
    this.lastPaid = { from, until, earlier: isRested ? null : this.lastPaid };
  }
}
