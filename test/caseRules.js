import { PAY_CASES } from "./payCases";

/** Every rule of the worked cases, as `{ rule, job }`. Between them they have every type and option. */
export const CASE_RULES = PAY_CASES.flatMap(({ id, job, rules }) =>
  rules
    .filter(({ enabled }) => enabled !== false)
    .map((rule, order) => ({
      job,
      rule: {
        id: `${id} ${order}`,
        ruleId: `${id} ${order}`,
        jobId: id,
        order,
        enabled: true,
        from: null,
        to: null,
        ...rule,
      },
    })),
);
