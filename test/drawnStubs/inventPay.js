const moment = require("moment");

const { WORDINGS } = require("./wordings");

const cents = (value) => Math.round(value * 100 + 1e-6) / 100;
const sumOf = (items, key) => cents(items.reduce((sum, item) => sum + (item[key] ?? 0), 0));

/** One period's pay for a layout. `kinds` limits the lines, and `byWeek` gives each week its own. */
function inventPay({ wording, kinds, byWeek, inQuarters }, random) {
  const names = WORDINGS[wording];
  const between = (low, high, step) => cents(low + Math.floor(random() * ((high - low) / step + 1)) * step);
  const nameOf = (kind) => names[kind][Math.floor(random() * names[kind].length)];
  const has = (kind, chance) => (kinds ? kinds.includes(kind) : random() < chance);

  const weeks = byWeek || random() < 0.6 ? 2 : 1;
  const start = moment.utc("2025-01-06").add(between(0, 600, 1), "days");
  const end = start.clone().add(7 * weeks - 1, "days");
  const baseRate = between(12, 48, random() < 0.5 ? 0.25 : 0.01);
  const step = inQuarters || random() < 0.6 ? 0.25 : 0.01;
  const timed = (kind, hours, times, label = nameOf(kind)) => {
    const rate = kind === "premium" ? between(1, 5, 0.25) : cents(baseRate * times);
    return { kind, label, hours, rate, times, amount: cents(hours * rate) };
  };

  const regular = nameOf("regular");
  const lines = byWeek
    ? [0, 1].map((week) => ({ ...timed("regular", between(24, 40, step), 1, regular), week }))
    : [timed("regular", random() < 0.3 ? 40 * weeks : between(20 * weeks, 38 * weeks, step), 1, regular)];
  if (has("overtime", 0.75)) lines.push(timed("overtime", between(0.5, 12, step), 1.5));
  if (has("double", 0.15)) lines.push(timed("double", between(1.5, 6, step), 2));
  if (has("leave", 0.45)) lines.push(timed("leave", between(4, 16, 4), 1));
  if (has("premium", 0.45)) lines.push(timed("premium", between(6, 20, step), 1));
  if (has("extra", 0.45))
    lines.push({ kind: "extra", label: nameOf("extra"), amount: between(15, 300, 0.05) });

  const periods = between(1, 22, 1);
  const soFar = (value) => value && cents(value * (1 + (periods - 1) * (0.7 + 0.5 * random())));
  lines.forEach((line) => Object.assign(line, { ytd: soFar(line.amount), ytdHours: soFar(line.hours) }));
  const unused = ["leave", "extra"].filter((kind) => !lines.some((line) => line.kind === kind));
  const earlier = unused
    .filter(() => !kinds && periods > 1 && random() < 0.6)
    .map((kind) => ({
      label: nameOf(kind),
      ytd: between(90, 900, 0.5),
      ytdHours: kind === "leave" ? 24 : null,
    }));
  const gross = sumOf(lines, "amount");
  const taxes = names.taxes.map((label, i) => {
    const amount = cents(gross * [0.105, 0.062, 0.0145, 0.031, 0.008][i]);
    return { label, amount, ytd: cents(amount * periods) };
  });
  const paid = end.clone().add(between(0, 8, 1), "days");
  return { start, end, paid, baseRate, lines, earlier, taxes, gross };
}

module.exports = { cents, inventPay, sumOf };
