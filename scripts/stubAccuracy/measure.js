// Usage: npm run -s stub-accuracy -- FOLDER, where FOLDER holds the stubs and their truth.json.
const { readFileSync } = require("node:fs");
const path = require("node:path");

const { startBrowserReader } = require("./browserReader");
const { describeScore, scoreFields, scoreLines, tally } = require("./score");

const AT_ONCE = 2;

async function measure(folder) {
  const waiting = Object.entries(JSON.parse(readFileSync(path.join(folder, "truth.json"), "utf8")).files);
  const hints = { today: new Date().toISOString().slice(0, 10) };
  const [allFields, allLines] = [[], []];
  const reader = await startBrowserReader();
  const readWaitingFiles = async () => {
    while (waiting.length > 0) {
      const [file, truth] = waiting.shift();
      const started = performance.now();
      const result = await reader.read(path.join(folder, file), hints);
      const seconds = ((performance.now() - started) / 1000).toFixed(1);
      const [fields, lines] = [scoreFields, scoreLines].map((score) =>
        score(truth, result, reader.constants),
      );
      allFields.push(...fields);
      allLines.push(...lines);
      const { right, total } = tally(fields);
      console.log(`${file}: ${right}/${total} in ${seconds} s ${result.refusal ?? ""}`.trim());
      [...fields, ...lines]
        .filter(({ isRight, isSure }) => !isRight || !isSure)
        .forEach((score) => console.log(`  ${describeScore(score)}`));
    }
  };
  try {
    await Promise.all(Array.from({ length: AT_ONCE }, readWaitingFiles));
  } finally {
    await reader.close();
  }
  const [fields, lines] = [allFields, allLines].map(tally);
  console.log(`${lines.right}/${lines.total} lines, ${lines.confidentlyWrong} confidently wrong`);
  console.log(
    `${fields.right}/${fields.total} fields, ${fields.unflagged} right and unflagged, ` +
      `${fields.confidentlyWrong} confidently wrong`,
  );
}

if (process.argv[2]) {
  measure(path.resolve(process.env.INIT_CWD ?? ".", process.argv[2]));
} else {
  console.error("Usage: npm run -s stub-accuracy -- FOLDER");
  process.exitCode = 2;
}
