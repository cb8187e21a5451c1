/** The positioned words of a stub typed in fixed-width text, optionally sloping like a photo. */
function typedWords(text, slope = 0) {
  return text.split("\n").flatMap((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const [x, width] = [index * 10, word.length * 10];
      return { text: word, x, y: row * 26 + slope * (x + width / 2), width, height: 14 };
    }),
  );
}

module.exports = { typedWords };
