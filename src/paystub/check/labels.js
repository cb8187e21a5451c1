// A label's "meaning" is a pay group's key, one rule (`meaningOfRule`), BACK_PAY or IGNORED.

export const BACK_PAY = "backPay";
export const IGNORED = "ignored";

/** What all versions of a rule share. */
export const ruleIdOf = (rule) => rule.ruleId ?? rule.id;

export const meaningOfRule = (rule) => `rule:${ruleIdOf(rule)}`;

/** One key for the ways a label is printed or misread: "N.S.D." and "nsd". */
export const labelKey = (label) => (label ?? "").toLowerCase().replace(/[\s.,:;*_'’()/-]/g, "");

// Only labels that can mean one thing. "Holiday" may be leave or a premium, so it is asked about.
const PLAIN_LABELS = [
  ["regular", /^(reg|regular|basic|base|ordinary|hourly|normal)(pay|hours|hrs|earnings|time|wages)?$/],
  ["overtime", /^(ot|overtime)(pay|hours|hrs|earnings)?$/],
  ["leave", /^(pto|vacation|sick|(paid|annual|sick)?leave|paidtimeoff)(pay|hours|hrs)?$/],
  ["tips", /^(card|creditcard|cc|charge|charged)?tips?$/],
  ["bonus", /^bonus(es)?$/],
  [BACK_PAY, /^(back|retro|retroactive)(pay)?$|^arrears$/],
];

/** What a label is known to mean in a job, the likeliest first. Empty if only the user can say. */
export function meaningsOf(label, { job, rules }) {
  const key = labelKey(label);
  const [, told] = Object.entries(job.stubLabels ?? {}).find(([known]) => known === key) ?? [];
  const isOfDeletedRule = told?.startsWith("rule:") && !rules.some((rule) => meaningOfRule(rule) === told);
  if (told && !isOfDeletedRule) return [told];
  return [
    ...PLAIN_LABELS.filter(([, pattern]) => pattern.test(key)).map(([meaning]) => meaning),
    ...rules.filter((rule) => rule.name && labelKey(rule.name) === key).map(meaningOfRule),
  ];
}
