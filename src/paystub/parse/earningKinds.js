// The first match wins: "Holiday OT" is overtime, and "OT Shift Diff" only repeats its hours.
const KINDS = Object.entries({
  hoursTotal: String.raw`\b(tot(a?l)?\.? ?(paid |worked |work )?(hours|hrs))|^(hours|hrs) (worked|paid|total)\b`,
  total: String.raw`^(sub ?)?totals?\b|\bgross\b|\btotals?:?$`,
  deduction: String.raw`\btax(es)?\b|deduct|withh|fica|medicare|soc(ial)?\.? ?sec|insurance|\bnett?\b|take.home|40[13]\(?[kb]|
    pension|superann|kiwisaver|dental|vision\b|\bdues\b|student loan|garnish|^employer |taxable (wages|pay|income|earn|benefits)|
    \b(paye|payg|cpp|qpp|ei|ni|prsi|usc|fitw?|fwt|sitw?|swt|oasdi|sdi|fed(eral)?)\b`,
  memo: String.raw`balance|\bbal\b|accru|availab|remaining|entitlement|\bmemo\b|
    ^(hourly |pay |base |basic |standard |normal |regular |overtime |ot )?rate\b`,
  backPay: String.raw`retro|back.?pay|back.?dated|arrears|\barrs\b|underpay|prior (pay )?period`,
  premium: String.raw`\bdiff?(erential)?s?\b|\bprem|\bcall\b(?!.?(back|out|in))|on.?call|stand.?by|charge|precept|penalty|loading|
    allowance|hazard|\bmeal|flsa|enhance|unsocial|uplift|supplement\b|\b(nsd|sd\d?|en|enh)\b`,
  overtime: String.raw`over.?time|\b[o0][/.]?t(\d|\b)|\bovr?tm?|double|\bdbl|\bdt\b|time (and|&|\+) (a |one.)?(half|1/2)|
    überstunden|suppl[ée]mentaires`,
  tips: String.raw`\btips?\b|gratuit|tronc`,
  bonus: String.raw`bonus|commission|\bcomm\b|incentive|award\b|\bspiff`,
  extra: String.raw`reimb|mileage|\bmiles\b|expense|cash.?out|pay.?out|stipend|per diem|tuition|\bmisc`,
  holidayWork: String.raw`hol(iday)?\.? ?work|work(ed)? hol`,
  leave: String.raw`holiday|\bhol\b|vacation|\bvac\b|sick|\b(sck|pto|brv|ssp)\b|leave|paid time|time off|bereave|jury|personal|\bstat\b`,
  shift: String.raw`night|\bnoc\b|evening|\beve\b|weekend|wknd|saturday|sunday|afternoon|\bshift|\bshft`,
  regular: String.raw`regular|\b(reg|rglr|regl|ord)\b|ordinary|\bbasic\b|\bbase\b|hourly|normal|standard|straight|salary|\bwages?\b|
    ^hours\b|grundlohn`,
}).map(([kind, source]) => [kind, new RegExp(source.replace(/\n */g, ""), "i")]);

/** What an earnings row's label says it pays for, or "unknown". */
export const kindOfLabel = (label) => KINDS.find(([, pattern]) => pattern.test(label))?.[0] ?? "unknown";

export const isCalledRegular = (label) => /regular|\breg\b|ordinary/.test(label);

/** Whether rows of this kind are pay, rather than totals, deductions or notes. */
export const isPayKind = (kind) => !["total", "hoursTotal", "deduction", "memo"].includes(kind);

export const isNamedPay = (label) => kindOfLabel(label) !== "unknown" && isPayKind(kindOfLabel(label));

/** Whether hours beside pay of this kind are hours of this period's work or leave. */
export const isTimedKind = (kind) => !["extra", "tips", "bonus", "backPay"].includes(kind);
