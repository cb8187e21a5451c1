/** @jest-environment node */
import { Linter } from "eslint";

import HERMES_GAPS from "../scripts/hermesGaps";

const complaintsOf = (code) =>
  new Linter().verify(code, { rules: { "no-restricted-syntax": ["error", ...HERMES_GAPS] } });

test.each([
  "list.toSorted()",
  "Object.groupBy(list, key)",
  "Map.groupBy(list, key)",
  "Array.fromAsync(list)",
  "map.values().filter(isOn)",
  "text.matchAll(pattern).toArray()",
  "Iterator.from(list)",
  "new Intl.ListFormat()",
  "formatter.formatToParts(1)",
])("the linter refuses %s", (code) => {
  expect(complaintsOf(code)).toMatchObject([{ message: expect.stringMatching(/^Hermes lacks/) }]);
});

test.each(["Object.values(map).filter(isOn)", "[...map.values()].map(take)", "new Intl.NumberFormat()"])(
  "the linter takes %s",
  (code) => expect(complaintsOf(code)).toEqual([]),
);
