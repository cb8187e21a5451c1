import { CASE_RULES } from "../../../../test/caseRules";
import { differingFields } from "../../../pay/plan/ruleVersions";
import { RULE_TYPES } from "../../../pay/rules/ruleTypes";
import { SITUATIONS } from "../../../words/ruleSituations";
import { listingOf, withListing } from "../holidayList";
import { readRuleValues, toRuleValues } from "../ruleForm";
import { controlOf, layoutOf } from "../ruleLayout";

const job = { currency: "USD", payFrequency: "biweekly", anchorDate: "2026-06-01", pastSchedules: [] };

function typedInto(terms, typed, own = job) {
  const rule = { enabled: true, ...terms };
  const changes = Object.entries(typed).map(([field, value]) => [`0.${field}`, value]);
  const { record, errors } = readRuleValues(
    { ...toRuleValues([rule], own.currency), ...Object.fromEntries(changes) },
    [rule],
    own,
  );
  return { rule: record[0], errors };
}

test("opening a rule and saving it changes nothing", () => {
  for (const { rule, job: own } of CASE_RULES) {
    const read = typedInto(rule, {}, own);
    expect([rule.id, read.errors, differingFields(read.rule, rule)]).toEqual([rule.id, {}, []]);
  }
});

test("every term and option of every type has a control", () => {
  for (const [type, { terms, options }] of Object.entries(RULE_TYPES)) {
    const { inView, folded } = layoutOf({ type });
    expect([...inView, ...folded]).toEqual(
      expect.arrayContaining([...terms, ...options].map((field) => controlOf(field, type))),
    );
  }
});

test("no situation opens on more than three controls, or with an error folded away", () => {
  for (const rule of SITUATIONS.flatMap(({ rules }) => rules)) {
    const { inView, folded } = layoutOf(rule);
    expect(inView.length).toBeLessThanOrEqual(3);
    const controls = Object.keys(typedInto(rule, {}).errors).map((key) => controlOf(key.slice(2), rule.type));
    expect(controls.filter((control) => folded.includes(control))).toEqual([]);
  }
});

test.each([
  [{ type: "splitDiff" }, { extraPerHourMinor: "1.2525" }, { extraPerHourMinor: 125.25 }],
  [{ type: "splitDiff" }, { pay: "extraShare", extraShare: "12.5%" }, { multiplier: 1.125 }],
  [{ type: "unitPay", unit: "mile" }, { perUnitMinor: "$0.655" }, { perUnitMinor: 65.5 }],
  [{ type: "standbyPay" }, { pay: "shareOfRate", shareOfRate: "33.33" }, { shareOfRate: 0.3333 }],
  [{ type: "weeklyOT", multiplier: 1.5 }, { thresholdHours: "37:30" }, { thresholdHours: 37.5 }],
  [{ type: "percentPay" }, { percent: "12,07 %", to: "2026-06-17" }, { percent: 12.07, to: "2026-06-28" }],
])("typed terms are read exactly: %#", (terms, typed, read) => {
  expect(typedInto(terms, typed)).toEqual({ rule: expect.objectContaining(read), errors: {} });
});

test("options that the new way to pay does not take are dropped, not refused", () => {
  const terms = { type: "splitDiff", perShiftMinor: 1300, oncePerDay: true, lessPayAboveMinor: 1300 };
  const { rule, errors } = typedInto(terms, { pay: "multiplier", multiplier: "2" });
  expect(errors).toEqual({});
  expect(differingFields(rule, { type: "splitDiff", enabled: true, multiplier: 2 })).toEqual([]);
});

test("a rule for some days needs one of them", () => {
  const { errors } = typedInto({ type: "weeklyOT", thresholdHours: 40, multiplier: 2 }, { days: "weekdays" });
  expect(errors).toEqual({ "0.weekdays": "Choose at least one day of the week." });
});

test("a picked date can be made yearly, and is then found in other years", () => {
  const thanksgiving = { month: 11, weekday: 4, nth: 4 };
  const once = withListing({ dates: [], yearly: [] }, "2026-11-26", "once");
  const yearly = withListing(once, "2026-11-26", thanksgiving);
  expect(yearly).toEqual({ dates: [], yearly: [thanksgiving] });
  expect(listingOf(yearly, "2027-11-25")).toEqual(thanksgiving);
  expect(withListing(yearly, "2027-11-25", null)).toEqual({ dates: [], yearly: [] });
});
