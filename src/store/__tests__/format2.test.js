import { allRecords, openStore } from "../../../test/storeHarness";
import { fixture, restore } from "../../../test/backups";

import SAVED from "../../../test/fixtures/format-2.json";
import { openSqlJsDatabase } from "../../../test/sqlJsDatabase";
import { grossOn } from "../../../test/storeRecords";
import { readImageBytes } from "../../device/stubImages";
import { statementsOf } from "../../pay/statements";
import { loadLedger } from "../queries/ledgers";

const { now, records, periods } = SAVED;

async function restoreBackup() {
  await openStore({ now });
  expect(await restore(fixture("format-2.zip"), "yes")).toBe(true);
}

// A restore gives each image a new name.
const withAnyImageName = (stub) => ({ ...stub, imageName: stub.imageName && expect.any(String) });

describe.each([
  ["database", () => openStore({ bytes: fixture("format-2.db"), now })],
  ["backup", restoreBackup],
])("a format-2 %s", (_, open) => {
  beforeEach(open);

  test("keeps every field of every record", async () => {
    expect(await allRecords()).toEqual({ ...records, paystubs: records.paystubs.map(withAnyImageName) });
  });

  test("has every period with the dates and gross that it had when saved", async () => {
    for (const [jobId, saved] of Object.entries(periods)) {
      const statements = statementsOf(await loadLedger(jobId, "2026-05-04", "2026-06-28"));
      expect(statements.map(({ start, end, grossEstimate }) => `${start} ${end} ${grossEstimate}`)).toEqual(
        saved,
      );
    }
    const [cafe, , konbini] = records.jobs;
    // Closed at 20.00 an hour: 160 + 2 h at time and a half + 15 of tips. Then 22.00: 176 + 2 h at double time.
    expect(await grossOn(cafe, "2026-06-02")).toBe(23_500);
    expect(await grossOn(cafe, "2026-06-09")).toBe(26_400);
    expect(await grossOn(konbini, "2026-05-06")).toBe(8 * 1250);
  });
});

test("a format-2 backup keeps its picture", async () => {
  await restoreBackup();
  const { imageName } = (await allRecords()).paystubs.find((stub) => stub.imageName);
  expect(await readImageBytes(imageName)).toEqual(fixture("paystub.jpg"));
});

test("a new database has format 2's tables, since any other needs a new format", async () => {
  const schemaOf = (database) => database.getAllAsync("SELECT sql FROM sqlite_master ORDER BY name");
  const saved = await openSqlJsDatabase(fixture("format-2.db"));
  expect(await schemaOf(await openStore())).toEqual(await schemaOf(saved));
});
