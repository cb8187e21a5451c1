import * as fc from "fast-check";

// For a longer search: PAY_SEED=7 PAY_RUNS=5000 npx jest src/pay
const seed = Number(process.env.PAY_SEED ?? 20260601);
const numRuns = Number(process.env.PAY_RUNS ?? 300);

export const forAll = (...argumentsAndCheck) =>
  fc.assert(fc.property(...argumentsAndCheck), { seed, numRuns });
