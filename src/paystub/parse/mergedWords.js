const overlap = (a, b, from, size) =>
  Math.min(a[from] + a[size], b[from] + b[size]) - Math.max(a[from], b[from]);

const collide = (a, b) =>
  overlap(a, b, "y", "height") > 0.5 * Math.min(a.height, b.height) &&
  overlap(a, b, "x", "width") > 0.3 * Math.min(a.width, b.width);

/** One page from several passes over it: at each place, the word that most passes saw and trusted best. */
export function mergeWords(passes) {
  const all = passes.flat();
  const rated = all.map((word) => {
    const alike = all.filter((other) => other.text === word.text && collide(other, word));
    const confidence = Math.max(...alike.map((other) => other.confidence ?? 1));
    // A whole figure or date comes before the pieces that another pass broke it into.
    const worth =
      confidence + 0.3 * alike.length + (/\d[.,]\d\d|\d[/-]\d\d[/-]\d\d/.test(word.text) ? 0.2 : 0);
    return { word: { ...word, confidence }, worth, isSpeck: alike.length === 1 && confidence < 0.4 };
  });
  const kept = [];
  for (const { word, isSpeck } of rated.sort((a, b) => b.worth - a.worth)) {
    if (!isSpeck && !kept.some((other) => collide(other, word))) kept.push(word);
  }
  return kept;
}
