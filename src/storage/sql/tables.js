const words = (text) => text.trim().split(/\s+/).filter(Boolean);

function table({ plain, flags = "", json = "", rest = null, parents = {} }) {
  const named = [...words(plain), ...words(flags), ...words(json)];
  return {
    named,
    columns: rest ? [...named, rest] : named,
    flags: words(flags),
    json: words(json),
    rest,
    parents,
  };
}

const OF_JOB = { jobId: "jobs" };

/**
 * Each table's fields, parents first. A `rest` column holds every other field as JSON, so a new
 * rule type needs no migration.
 */
export const TABLES = {
  settings: table({ plain: "id currency weekStart rounding reminderHours" }),
  jobs: table({
    plain: `id name color baseRateMinor currency payFrequency anchorDate timezone createdAt weekStart
      dayStartsAt overtimeBase overtimeMinRateMinor`,
    flags: "archived",
    json: "rateChanges pastSchedules",
  }),
  rules: table({ plain: "id jobId type order", flags: "enabled", rest: "terms", parents: OF_JOB }),
  shifts: table({
    plain: `id jobId periodDate start end breakMinutes breakStart rateMinor tipsMinor cashTipsMinor bonusMinor
      note source status`,
    flags: "noAutoBreak leave bonusDiscretionary",
    json: "tags",
    parents: OF_JOB,
  }),
  clock: table({
    plain: "id shiftId breakStartedAt breakMs breakCount stoppedAt",
    parents: { shiftId: "shifts" },
  }),
  bonuses: table({ plain: "id jobId date amountMinor note", parents: OF_JOB }),
  periods: table({ plain: "id jobId start end", json: "terms", parents: OF_JOB }),
  paystubs: table({
    plain: `id jobId periodId payDate periodStart periodEnd regularHours otHours totalHours grossMinor imageName
      rawText createdAt`,
    json: "confidence",
    parents: { ...OF_JOB, periodId: "periods" },
  }),
};

/** A record's values in column order. */
export function toRow({ named, flags, json, rest }, record) {
  const values = named.map((field) => {
    const value = record[field] ?? null;
    if (flags.includes(field)) return value ? 1 : 0;
    return value !== null && json.includes(field) ? JSON.stringify(value) : value;
  });
  if (!rest) return values;
  const others = Object.entries(record).filter(([field, value]) => !named.includes(field) && value != null);
  return [...values, JSON.stringify(Object.fromEntries(others))];
}

export function fromRow({ flags, json, rest }, row) {
  for (const field of flags) row[field] = row[field] === 1;
  for (const field of json) row[field] = JSON.parse(row[field]);
  if (!rest) return row;
  const { [rest]: others, ...fields } = row;
  return { ...JSON.parse(others), ...fields };
}
