/** A seeded source of numbers in [0, 1): Park and Miller's generator. */
export function seededRandom(seed) {
  let state = (Math.abs(seed) % 2_147_483_646) + 1;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  next();
  return next;
}
