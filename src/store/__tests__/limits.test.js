import { allRecords, answerEach, openStore } from "../../../test/storeHarness";
import { restore, savedBackup } from "../../../test/backups";

import { addJob, addRule } from "../../../test/storeRecords";
import { addDays } from "../../utils/calendar";
import { blankRule, saveRules } from "../actions/rules";
import { commit } from "../records";

const TERMS = { type: "tagDiff", tag: "Lead", multiplier: 2 };

let job;
beforeEach(async () => {
  await openStore();
  answerEach(() => "yes");
  job = await addJob();
});

async function storeRules(length, fieldsAt) {
  const rules = Array.from({ length }, (_, index) => blankRule(job.id, { ...TERMS, ...fieldsAt(index) }));
  await commit((tx) => tx.putAll("rules", rules));
  return rules;
}

test.each([
  ["rules", 100, (order) => ({ order }), /up to 100 rules/],
  [
    "versions",
    1000,
    (day) => ({ ruleId: "lead", from: addDays("2020-01-01", day), to: addDays("2020-01-01", day) }),
    /at most 1,?000/,
  ],
])("a job with the most %s takes no more", async (_, most, fieldsAt, message) => {
  await storeRules(most, fieldsAt);
  await expect(addRule(job, { ...TERMS, tag: "Float" })).rejects.toThrow(message);
  expect((await allRecords()).rules).toHaveLength(most);
});

test("a job from before the limits can still be edited and restored", async () => {
  const [first] = await storeRules(101, (order) => ({ order }));
  await saveRules([{ ...first, multiplier: 3 }], { from: { rules: null } });
  const before = await allRecords();
  expect(before.rules).toContainEqual(expect.objectContaining({ multiplier: 3 }));
  const backup = await savedBackup();
  await openStore();
  await restore(backup, "yes");
  expect(await allRecords()).toEqual(before);
});
