/** Why a row is not imported. `reason` is a key of SKIP_REASONS in words/importWords.js. */
export class RowProblem {
  constructor(reason, facts = {}) {
    Object.assign(this, { reason, ...facts });
  }
}

export const unreadable = (what, value) => new RowProblem("unreadable", { what, value });

const ROWS_A_STEP = 500;

/**
 * What `read` gives for each row, leaving out null. A row for which it throws a RowProblem goes to `skipped`.
 * It yields the share done, between `from` and `to`, now and then, so that the caller can draw, or stop.
 */
export function* readEach(rows, skipped, read, [from, to]) {
  const results = [];
  for (let index = 0; index < rows.length; index += 1) {
    if (index % ROWS_A_STEP === ROWS_A_STEP - 1) yield from + ((to - from) * index) / rows.length;
    try {
      const result = read(rows[index]);
      if (result) results.push(result);
    } catch (problem) {
      if (!(problem instanceof RowProblem)) throw problem;
      skipped.push({ line: rows[index].line, ...problem });
    }
  }
  return results;
}
