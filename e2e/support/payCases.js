import edges from "../../src/pay/__tests__/cases/edges.json";
import more from "../../src/pay/__tests__/cases/more.json";
import published from "../../src/pay/__tests__/cases/published.json";

export const payCase = (id) => [...published, ...edges, ...more].find((candidate) => candidate.id === id);

/** Enters a case's shifts by hand. Their times are written in the job's zone. */
export async function enterShifts(app, { shifts }, values) {
  for (const { start, end } of shifts) await app.addShift(start, end, values);
}
