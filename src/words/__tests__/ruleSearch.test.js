import { RULE_TYPES } from "../../pay/rules/ruleTypes";
import { BARE_KINDS, pointerFor, searchChoices } from "../ruleSearch";
import { SITUATIONS } from "../ruleSituations";

test.each([
  ["on call", "On call"],
  ["On-Call", "On call"],
  ["oncall", "On call"],
  ["standby", "On call"],
  ["missed lunch", "Missed lunch"],
  ["I missed my lunch", "Missed lunch"],
  ["meal penalty", "Missed lunch"],
  ["clopening", "Clopening or short rest"],
  ["split shift", "Split shift"],
  ["sleep-in", "Sleep-in"],
  ["sleepover", "Sleep-in"],
  ["mileage", "Mileage"],
  ["milage", "Mileage"],
  ["holiday", "Holidays"],
  ["bank holiday", "Holidays"],
  ["bank holidays", "Holidays"],
  ["8 and 80", "8 and 80"],
  ["8/80", "8 and 80"],
  ["callback", "Call-back minimum"],
  ["call back", "Call-back minimum"],
  ["overtime", "Over 40 hours a week"],
  ["time and a half", "Over 40 hours a week"],
  ["night diff", "Nights"],
  ["rolled-up", "Holiday pay as a percentage"],
])("“%s” finds its situation first", (words, title) => {
  expect(searchChoices(words)[0]?.title).toBe(title);
});

test("“holiday pay” finds both of its meanings", () => {
  const titles = searchChoices("holiday pay").map(({ title }) => title);
  expect(titles.slice(0, 2).sort()).toEqual(["Holiday pay as a percentage", "Holidays"]);
});

test.each(["xylophone", "?!"])("“%s” finds nothing", (words) => {
  expect(searchChoices(words)).toEqual([]);
});

test("what is no rule is pointed to", () => {
  expect(pointerFor("Average rate")).toMatch(/Overtime options/);
  expect(pointerFor("TOIL")).toMatch(/on the shift/);
  expect(pointerFor("nights")).toBeNull();
});

test("every type has a situation, and every choice its own title", () => {
  const types = SITUATIONS.flatMap(({ rules }) => rules.map(({ type }) => type));
  expect([...new Set(types)].sort()).toEqual(Object.keys(RULE_TYPES).sort());
  const titles = [...SITUATIONS, ...BARE_KINDS].map(({ title }) => title);
  expect(new Set(titles).size).toBe(titles.length);
});

test("no situation fills in an amount of money", () => {
  const fields = SITUATIONS.flatMap(({ rules }) => rules.flatMap(Object.keys));
  expect(fields.filter((field) => field.endsWith("Minor"))).toEqual([]);
});
