// Replays the words of the drawn layouts. `npm run -s record-stubs` records them anew.
import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import { describeScore, scoreFields, scoreLines, tally } from "../../../../scripts/stubAccuracy/score";
import { LAYOUTS } from "../../../../test/drawnStubs/layouts";
import { SLIPS } from "../../../../test/drawnStubs/slips";
import { seededRandom } from "../../../../test/seededRandom";
import { SURE_CONFIDENCE } from "../confidence";
import { parsePasses } from "../filePages";
import { FIELD_NAMES } from "../reading";

const RECORDED = JSON.parse(
  gunzipSync(readFileSync(require.resolve("../../../../test/fixtures/stub-words.json.gz"))),
);
const TEXT_LAYERS = RECORDED.filter(({ file }) => file.endsWith(".pdf"));
const PICTURES = RECORDED.filter(({ file }) => file.endsWith(".jpeg"));

function score({ file, truth, passes }, hints) {
  const [reading, ...others] = parsePasses(passes, { today: "2027-01-01", ...hints });
  expect(others).toEqual([]);
  const [fields, lines] = [scoreFields, scoreLines].map((scoreOf) =>
    scoreOf(truth, reading, { FIELD_NAMES, SURE_CONFIDENCE }).map((one) => ({
      ...one,
      name: `${file} ${one.name}`,
    })),
  );
  return { fields, lines };
}

function expectAtLeast(stubs, shares) {
  const scores = stubs.map((stub) => score(stub));
  for (const [part, share] of Object.entries(shares)) {
    const all = scores.flatMap((one) => one[part]);
    expect(all.filter((one) => one.isSure && !one.isRight).map(describeScore)).toEqual([]);
    const { right, unflagged, total } = tally(all);
    expect(right / total).toBeGreaterThanOrEqual(share);
    expect(unflagged / total).toBeGreaterThanOrEqual(share - 0.25);
  }
}

test("every layout is recorded", () => {
  expect(TEXT_LAYERS.map(({ file }) => file)).toEqual(Object.keys(LAYOUTS).map((name) => `${name}-1.pdf`));
});

test.each(TEXT_LAYERS)("$file is read whole from its text layer", (stub) => {
  const { fields, lines } = score(stub, { exactText: true });
  expect([...fields, ...lines].filter(({ isRight }) => !isRight).map(describeScore)).toEqual([]);
});

test("recognised pictures are mostly right, and never confidently wrong", () => {
  expectAtLeast(PICTURES, { fields: 0.96, lines: 0.94 });
});

test("so is one pass with no confidences, as a phone gives", () => {
  const unrated = (words) => words.map(({ confidence, ...word }) => word);
  const stubs = PICTURES.map((stub) => ({ ...stub, passes: [unrated(stub.passes[0])] }));
  expectAtLeast(stubs, { fields: 0.92, lines: 0.85 });
});

test.each(Object.entries(SLIPS))("so are pages %s", (_, slip) => {
  const random = seededRandom(1);
  const stubs = TEXT_LAYERS.map(({ file, truth, passes }) => ({
    file,
    // Nothing on a page can show that a word of a label was missed, so only the figures are scored.
    truth: { ...truth, lines: truth.lines.map((line) => ({ ...line, label: null })) },
    passes: [slip(passes[0], random)],
  }));
  expectAtLeast(stubs, { fields: 0.92, lines: 0.8 });
});
