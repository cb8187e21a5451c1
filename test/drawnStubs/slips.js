// What a photo and a recogniser do to a page's words. Each takes the words and a source of random numbers.

const isFigure = ({ text }) => /^\W{0,2}[\d,]+\.\d{2,}\W?$/.test(text);

/** Changes, or with null drops, about one in twelve of the words that pass `test`. */
const sometimes = (test, change) => (words, random) =>
  words.flatMap((word) => {
    if (!test(word) || random() > 1 / 12) return [word];
    const text = change(word.text, random);
    return text === null ? [] : [{ ...word, text }];
  });

function replaceOne(text, pattern, replacement, random) {
  const matches = [...text.matchAll(pattern)];
  const { 0: found, index } = matches[Math.floor(random() * matches.length)];
  return text.slice(0, index) + replacement(found) + text.slice(index + 1);
}

const SLIPS = {
  "held askew": (words, random) => {
    const slope = (random() - 0.5) * 0.16;
    return words.map((word) => ({
      ...word,
      x: word.x - slope * word.y,
      y: word.y + slope * (word.x + word.width / 2) + (random() - 0.5) * 0.2 * word.height,
    }));
  },
  "with decimal points lost": sometimes(isFigure, (text) => text.replace(".", "")),
  "with digits misread": sometimes(isFigure, (text, random) =>
    replaceOne(text, /\d/g, (digit) => "8778965136"[digit], random),
  ),
  "with figures missed": sometimes(isFigure, () => null),
  "with words missed": sometimes(
    ({ text }) => /^[a-z]+:?$/i.test(text),
    () => null,
  ),
};

module.exports = { SLIPS };
