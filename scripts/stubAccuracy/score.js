const isNear = (read, expected) => typeof read === "number" && Math.abs(read - expected) < 0.0051;
const isPrinted = (value) => (value ?? null) !== null;
const lettersOf = (label) => label.toLowerCase().replace(/[^\p{L}\d]/gu, "");

/** One score for each field that the truth gives. */
function scoreFields(truth, { fields, confidence }, { FIELD_NAMES, SURE_CONFIDENCE }) {
  return FIELD_NAMES.filter((name) => isPrinted(truth[name])).map((name) => {
    const [expected, read] = [truth[name], fields[name] ?? null];
    const isRight = read === expected || isNear(read, expected);
    return { name, expected, read, isRight, isSure: confidence[name] >= SURE_CONFIDENCE };
  });
}

/** Labels match on their letters and digits, where one may leave out a code or a note that the other has. */
function isSameLine(read, expected) {
  const [shorter, longer] = [read.label, expected.label ?? read.label]
    .map(lettersOf)
    .sort((a, b) => a.length - b.length);
  const figures = {
    hours: read.hours,
    rate: read.rateMinor && read.rateMinor / 100,
    amountMinor: read.amountMinor,
  };
  return (
    longer.includes(shorter) &&
    (shorter !== "" || longer === "") &&
    Object.entries(figures).every(
      ([name, value]) => !isPrinted(expected[name]) || isNear(value ?? 0, expected[name]),
    )
  );
}

const describe = ({ label, hours, rate, rateMinor, amountMinor }) =>
  `"${label}" ${hours} × ${rate ?? (rateMinor && rateMinor / 100) ?? null} = ${amountMinor}`;

/**
 * One score for each line of the truth, and one with `isExtra` for each line read that is none of them.
 * A file whose truth has no `lines` is not scored.
 */
function scoreLines(truth, { lines }, { SURE_CONFIDENCE }) {
  if (!truth.lines) return [];
  const unmatched = [...lines];
  const scores = truth.lines.map((expected) => {
    const index = unmatched.findIndex((line) => isSameLine(line, expected));
    const [read] = index < 0 ? [] : unmatched.splice(index, 1);
    return {
      name: `line ${describe(expected)}`,
      isRight: index >= 0,
      isSure: read?.confidence >= SURE_CONFIDENCE,
    };
  });
  const extras = unmatched.map((line) => ({
    name: `line ${describe(line)}`,
    isExtra: true,
    isSure: line.confidence >= SURE_CONFIDENCE,
  }));
  return [...scores, ...extras];
}

function describeScore({ name, expected, read, isRight, isSure, isExtra }) {
  if (isRight) return `${name}: right, flagged`;
  const fault = isExtra
    ? "read, and not on the stub"
    : expected === undefined
      ? "missed"
      : `read ${read}, expected ${expected}`;
  return `${name}: ${fault}${isSure ? ", CONFIDENTLY WRONG" : ""}`;
}

function tally(scores) {
  const count = (test) => scores.filter(test).length;
  return {
    total: count((score) => !score.isExtra),
    right: count((score) => score.isRight),
    unflagged: count((score) => score.isRight && score.isSure),
    confidentlyWrong: count((score) => !score.isRight && score.isSure),
  };
}

module.exports = { describeScore, scoreFields, scoreLines, tally };
