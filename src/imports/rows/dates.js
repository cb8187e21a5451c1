// A "day" is a date counted from 1970-01-01.

import { DAY_MS, dateOf, dayOf, weekdayOfDay } from "../../utils/calendar";
import { bestOf } from "../cells/text";

// A file may hold plans, but a date with no year is not taken to be further off than this.
const DAYS_AHEAD = 120;
// One order is far likelier when it packs the dates into this much less time.
const TIGHTER = 5;

function partsOf(date, order) {
  if (!date.numbers) return date;
  const [first, second, third] = date.numbers;
  if (order === "ymd") return { year: 2000 + first, month: second, day: third };
  const year = third === undefined ? null : third < 100 ? 2000 + third : third;
  return order === "dmy" ? { year, month: second, day: first } : { year, month: first, day: second };
}

function dayFrom(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() / DAY_MS : null;
}

export const yearOfDay = (day) => new Date(day * DAY_MS).getUTCFullYear();

/** Turns a file's dates into days, row by row. A date with no year, or no month, takes it from those above. */
export class FileCalendar {
  constructor(order, today, firstYear = null) {
    Object.assign(this, {
      order,
      firstYear,
      year: firstYear,
      near: null,
      lastInMonth: 0,
      month: null,
      lacksYear: false,
    });
    this.latest = dayOf(today) + DAYS_AHEAD;
  }

  passTitle(date) {
    const { year: written, month, day } = partsOf(date, this.order);
    // The user's word on the first year moves every title with it.
    if (written) this.yearsOff ??= (this.firstYear ?? written) - written;
    const year = written
      ? written + this.yearsOff
      : this.year && this.year + (month < this.month - 6 ? 1 : 0);
    this.near = year && month ? dayFrom(year, month, day ?? 15) : null;
    Object.assign(this, { year, month, lastInMonth: day ?? 0 });
  }

  dayOf(date, weekday = null) {
    const { year, month, day } = partsOf(date, this.order);
    const found = year ? dayFrom(year, month, day) : this.withLikelyYear(month, day, weekday);
    this.near = found ?? this.near;
    return found;
  }

  withLikelyYear(month, day, weekday) {
    if (this.near === null && this.year) return dayFrom(this.year, month, day);
    const near = this.near ?? this.latest;
    this.lacksYear ||= this.near === null && weekday === null && dayFrom(2000, month, day) !== null;
    const days = [1, 0, -1, -2, -3, -4]
      .map((step) => dayFrom(yearOfDay(near) + step, month, day))
      .filter((found) => found !== null && found <= Math.max(this.latest, (this.near ?? 0) + 31));
    const isNamed = (found) =>
      weekdayOfDay(found) === weekday && (this.near === null || Math.abs(found - near) < 500);
    return bestOf(days, (found) => (isNamed(found) ? 10_000 : 0) - Math.abs(found - near))[0] ?? null;
  }

  dayInMonth(day) {
    this.lacksYear ||= Boolean(this.month) && !this.year;
    if (!this.month || !this.year) return null;
    if (day < this.lastInMonth - 15) {
      this.year += Math.floor(this.month / 12);
      this.month = (this.month % 12) + 1;
    }
    this.lastInMonth = day;
    return dayFrom(this.year, this.month, day);
  }
}

/** How well an order fits the rows: real dates, on the weekdays named, that end soon after they start. */
function fitOf(order, rows, year) {
  const daysIn = (date) => {
    const parts = partsOf(date, order);
    return dayFrom(parts.year ?? year ?? 2000, parts.month, parts.day);
  };
  const fit = { order, unread: 0, score: 0, first: Infinity, last: -Infinity };
  for (const { date, endDate, weekday } of rows) {
    const day = daysIn(date);
    if (day === null) {
      fit.unread += 1;
      continue;
    }
    if ((year || date.numbers.length === 3) && weekday === weekdayOfDay(day)) fit.score += 1;
    if (endDate && [0, 1].includes(daysIn(endDate) - day)) fit.score += 1;
    fit.first = Math.min(fit.first, day);
    fit.last = Math.max(fit.last, day);
  }
  return fit;
}

/**
 * The order of a file's dates, from its `rows` of `{ date, endDate, weekday, text }` and then the locale.
 * `choices` are the orders that could be meant, each with how it reads one `example`. `order` is null
 * where the file leaves it open.
 */
export function dateOrderOfFile(rows, { localOrder, year, chosen }) {
  const inDigits = rows.filter(({ date }) => date?.numbers);
  if (inDigits.length === 0) return { order: localOrder, choices: [] };
  const fits = ["dmy", "mdy", ...(localOrder === "ymd" ? ["ymd"] : [])].map((order) =>
    fitOf(order, inDigits, year),
  );
  const soundest = bestOf(fits, ({ unread }) => -unread);
  // Rows that only one order reads, and rows that only another does.
  const isReadBy = (order, row) => fitOf(order, [row], year).unread === 0;
  const isMixed =
    soundest[0].unread > 0 &&
    inDigits.some(
      (row) => !isReadBy(soundest[0].order, row) && fits.some(({ order }) => isReadBy(order, row)),
    );
  const open = isMixed ? fits : soundest;

  const example =
    inDigits.find(
      ({ date: { numbers } }) => numbers[0] !== numbers[1] && Math.max(numbers[0], numbers[1]) <= 12,
    ) ?? inDigits[0];
  const choices = open.flatMap(({ order }) => {
    const { first } = fitOf(order, [example], year);
    return [{ order, date: Number.isFinite(first) ? dateOf(first) : null }];
  });
  const result = (order) => ({ order, choices, example: example.text });
  if (open.some(({ order }) => order === chosen)) return result(chosen);
  if (isMixed) return result(null);

  const likeliest = bestOf(soundest, ({ score }) => score);
  if (
    likeliest.length === 1 ||
    likeliest.every(
      ({ first, last }) => first === likeliest[0].first && last === likeliest[0].last && first === last,
    )
  ) {
    return result(likeliest[0].order);
  }
  const habit = inDigits[0].date.hasDots && localOrder === "mdy" ? "dmy" : localOrder;
  const usual = likeliest.find(({ order }) => order === habit);
  const spanOf = ({ first, last }) => last - first + 1;
  const [tightest] = bestOf(likeliest, (fit) => -spanOf(fit));
  const isFarTighter = (other) => spanOf(tightest) * TIGHTER < spanOf(other);
  if (!usual)
    return result(likeliest.every((fit) => fit === tightest || isFarTighter(fit)) ? tightest.order : null);
  return result(inDigits.length >= 3 && isFarTighter(usual) ? null : habit);
}
