// The first match wins: "Holiday OT" is overtime, and "OT Shift Diff" only repeats its hours.
const KINDS = [
  ["hoursTotal", /\b(tot(a?l)?\.? ?(paid |worked |work )?(hours|hrs))|^(hours|hrs) (worked|paid|total)\b/],
  ["total", /^(sub ?)?totals?\b|\bgross\b|\btotals?:?$/],
  [
    "deduction",
    /\btax(es)?\b|deduct|withh|fica|medicare|social sec|insurance|\bnet\b|401|pension|\b(paye|payg|cpp|ei|ni)\b/,
  ],
  [
    "memo",
    /balance|\bbal\b|accru|availab|remaining|\bmemo\b|^(hourly |pay |base |regular |overtime )?rate\b/,
  ],
  [
    "premium",
    /\bdiff?(erential)?s?\b|\bprem|on.?call|stand.?by|charge|precept|penalty|loading|allowance|hazard|\bmeal|flsa/,
  ],
  [
    "overtime",
    /over.?time|\b[o0][/.]?t\d?\b|\bovt|double|\bdbl|\bdt\b|time (and|&) (a |one.)?half|überstunden|suppl[ée]mentaires/,
  ],
  ["extra", /bonus|\btips?\b|commission|reimb|mileage|\bmiles\b|expense|retro|incentive|cash.?out|pay.?out/],
  ["holidayWork", /hol(iday)?\.? ?work|work(ed)? hol/],
  [
    "leave",
    /holiday|\bhol\b|vacation|\bvac\b|sick|\bpto\b|leave|paid time|time off|bereave|jury|personal|\bstat\b/,
  ],
  ["shift", /night|\bnoc\b|evening|\beve\b|weekend|wknd|saturday|sunday|afternoon|\bshift|\bshft/],
  [
    "regular",
    /regular|\breg\b|ordinary|\bbasic\b|\bbase\b|hourly|normal|standard|straight|salary|\bwages?\b|^hours\b|grundlohn/,
  ],
];

/** What an earnings row's label says it pays for, or "unknown". */
export const kindOfLabel = (label) => KINDS.find(([, pattern]) => pattern.test(label))?.[0] ?? "unknown";
