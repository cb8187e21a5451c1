// Usage: npm run -s stub-accuracy -- FOLDER, where FOLDER holds the stubs and their truth.json.
const { readFileSync } = require("node:fs");
const path = require("node:path");

const { startBrowserReader } = require("./browserReader");

const AT_ONCE = 2;

function scoreFile(truth, { fields, confidence }, { FIELD_NAMES, SURE_CONFIDENCE }) {
  return FIELD_NAMES.filter((name) => (truth[name] ?? null) !== null).map((name) => {
    const [expected, read] = [truth[name], fields[name] ?? null];
    const isRight = typeof read === "number" ? Math.abs(read - expected) < 0.005 : read === expected;
    return { name, expected, read, isRight, isSure: confidence[name] >= SURE_CONFIDENCE };
  });
}

function describeField({ name, expected, read, isRight, isSure }) {
  if (isRight) return `  ${name}: right, flagged`;
  return `  ${name}: read ${read}, expected ${expected}${isSure ? ", CONFIDENTLY WRONG" : ""}`;
}

async function measure(folder) {
  const waiting = Object.entries(JSON.parse(readFileSync(path.join(folder, "truth.json"), "utf8")).files);
  const hints = { today: new Date().toISOString().slice(0, 10) };
  const scores = [];
  const reader = await startBrowserReader();
  const readWaitingFiles = async () => {
    while (waiting.length > 0) {
      const [file, truth] = waiting.shift();
      const started = performance.now();
      const result = await reader.read(path.join(folder, file), hints);
      const seconds = ((performance.now() - started) / 1000).toFixed(1);
      const fields = scoreFile(truth, result, reader.constants);
      scores.push(...fields);
      const right = fields.filter(({ isRight }) => isRight).length;
      console.log(`${file}: ${right}/${fields.length} in ${seconds} s ${result.refusal ?? ""}`.trim());
      fields
        .filter(({ isRight, isSure }) => !isRight || !isSure)
        .forEach((field) => console.log(describeField(field)));
    }
  };
  try {
    await Promise.all(Array.from({ length: AT_ONCE }, readWaitingFiles));
  } finally {
    await reader.close();
  }
  const count = (test) => scores.filter(test).length;
  console.log(
    `${count((field) => field.isRight)}/${scores.length} fields, ` +
      `${count((field) => field.isRight && field.isSure)} right and unflagged, ` +
      `${count((field) => !field.isRight && field.isSure)} confidently wrong`,
  );
}

if (process.argv[2]) {
  measure(path.resolve(process.env.INIT_CWD ?? ".", process.argv[2]));
} else {
  console.error("Usage: npm run -s stub-accuracy -- FOLDER");
  process.exitCode = 2;
}
