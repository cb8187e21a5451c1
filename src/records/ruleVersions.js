const overlap = (a, b) => !(a.to && b.from && a.to < b.from) && !(b.to && a.from && b.to < a.from);

const startsLater = (a, b) => ((a.from ?? "") > (b.from ?? "") ? a : b);

/**
 * Ties format 1's rows into rules. There, versions had only their `order` and type in common, and could
 * overlap, in which case both paid. Those become separate rules, in the order in which they were ranked.
 */
export function linkVersions(rows) {
  const rulesByJob = new Map();
  for (const row of [...rows].sort((a, b) => a.order - b.order)) {
    const rules = rulesByJob.get(row.jobId) ?? rulesByJob.set(row.jobId, []).get(row.jobId);
    const lastClash = rules.findLastIndex((versions) => versions.some((other) => overlap(other, row)));
    const own = rules
      .slice(lastClash + 1)
      .find(([{ order, type }]) => order === row.order && type === row.type);
    if (own) own.push(row);
    else rules.push([row]);
  }
  return [...rulesByJob.values()].flatMap((rules) =>
    rules.flatMap((versions, order) => {
      // The latest version kept the id that the rule began with, which closed periods know it by.
      const ruleId = versions.reduce(startsLater).id;
      return versions.map((version) => ({ ...version, ruleId, order }));
    }),
  );
}
