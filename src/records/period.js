import { LONGEST_PERIOD_DAYS } from "../pay/periods";
import { daysBetween } from "../utils/calendar";
import { declareRecord } from "./declare";
import { date, group, id, idIn, listOf, optional } from "./fields";
import { JOB_PAY_FIELDS, upgradeOptions } from "./job";
import { RULE } from "./rule";
import { linkVersions } from "./ruleVersions";
import { SETTINGS_OPTIONS } from "./settings";

const TERMS = {
  job: group(JOB_PAY_FIELDS),
  rules: listOf(group(RULE.fields)),
  settings: group(SETTINGS_OPTIONS),
};

function faultOf({ start, end, terms }, job) {
  if (end < start || daysBetween(start, end) >= LONGEST_PERIOD_DAYS) return "end";
  return terms?.rules.map((rule) => RULE.faultOf(rule, job)).find(Boolean);
}

const toFormat2 = (periods) =>
  periods.map(({ terms, ...period }) => ({
    ...period,
    terms: terms && {
      ...terms,
      job: upgradeOptions(terms.job, terms.rules),
      rules: linkVersions(terms.rules),
    },
  }));

/** A period has a row only while its dates must stay fixed. `terms` are what it was closed on. */
export const PERIOD = declareRecord({
  fields: { id, jobId: idIn("jobs"), start: date, end: date, terms: optional(group(TERMS)) },
  indexes: [["jobId", "start"]],
  faultOf,
  upgrades: { 2: toFormat2 },
});
