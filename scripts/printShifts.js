import { readFileSync, statSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

import currencyOfCountry from "country-to-currency";

import { readAllShifts } from "../src/imports/readShifts";
import { openSheet, refusalOfSize } from "../src/imports/sheet";
import { validateShift } from "../src/records/shift";
import { isZone, localDate } from "../src/utils/zones";
import {
  NO_SHIFTS,
  describeDoubt,
  describeQuestion,
  describeRefusal,
  describeSkip,
} from "../src/words/importWords";

const USAGE = "Usage: npm run -s read-shifts -- FILE [--zone America/Chicago] [--locale en-US]";

const tell = (line, sentence) => console.error(`Line ${line}: ${sentence}`);

function readArguments() {
  const here = new Intl.DateTimeFormat().resolvedOptions();
  const options = { zone: { type: "string" }, locale: { type: "string" } };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const { zone = here.timeZone, locale = here.locale } = values;
  if (positionals.length !== 1) throw new Error(USAGE);
  if (!isZone(zone)) throw new Error(`${zone} is not a time zone. ${USAGE}`);
  // npm runs a script in the project's folder, wherever it was typed.
  const path = resolve(process.env.INIT_CWD ?? ".", positionals[0]);
  return { path, zone, locale: new Intl.Locale(locale.replace("_", "-")) };
}

function shiftsIn({ path, zone, locale }) {
  const refusal = refusalOfSize(statSync(path).size);
  const sheet = refusal ? { refusal } : openSheet(readFileSync(path));
  if (sheet.refusal) throw new Error(describeRefusal(sheet));
  const usualCurrency = currencyOfCountry[locale.maximize().region] ?? "USD";
  const jobFor = (_, currency = usualCurrency) => ({ timezone: zone, currency, baseRateMinor: 0 });
  const reading = readAllShifts(sheet.rows, {
    locale: locale.baseName,
    today: localDate(Date.now(), zone),
    jobFor,
  });
  if (reading.question) throw new Error(describeQuestion(reading));

  for (const skip of reading.skipped) tell(skip.line, describeSkip(skip));
  const shifts = reading.records.flatMap(({ line, shift, doubts }) => {
    const errors = shift ? Object.values(validateShift(shift, usualCurrency)) : [];
    for (const sentence of [...errors, ...doubts.map(describeDoubt)]) tell(line, sentence);
    return shift?.kind === "work" && errors.length === 0 ? [shift] : [];
  });
  if (shifts.length === 0) throw new Error(NO_SHIFTS);
  return shifts.sort((a, b) => a.start - b.start);
}

try {
  const printed = shiftsIn(readArguments()).map(({ start, end, breakMinutes, tipsMinor, cashTipsMinor }) => ({
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
    breakMinutes,
    tipsMinor: tipsMinor + cashTipsMinor,
  }));
  console.log(JSON.stringify(printed, null, 2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
