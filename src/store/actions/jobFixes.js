import { isInForce } from "../../pay/rules/ruleTypes";
import { rulesOf } from "../appStore";
import { blankRule } from "./rules";

/**
 * `{ change, term }` for the plan: makes the job pay as one of `jobChoicesOf` says. It starts with the
 * statement's period, since earlier stubs may have been paid the other way.
 */
export function changeToMatch({ minutes, ...options }, { job, start, end }) {
  const jobId = job.id;
  if (!minutes)
    return { term: "options", change: { kind: "job", jobId, set: options, from: { options: start } } };

  const own = rulesOf(jobId).find((rule) => rule.type === "punchRounding" && isInForce(rule, end));
  const rule = {
    ...(own ?? blankRule(jobId, { type: "punchRounding" })),
    minutes,
    startMode: null,
    endMode: null,
  };
  return { term: "rules", change: { kind: "rules", jobId, put: [rule], from: { rules: start } } };
}
