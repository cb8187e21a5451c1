/** `figure`, run once for each distinct value. */
export function remembering(figure) {
  const known = new Map();
  return (value) => {
    let result = known.get(value);
    if (result === undefined && !known.has(value)) known.set(value, (result = figure(value)));
    return result;
  };
}
