// Some payrolls draw their points and commas as pictures, which leaves "3 200 00" in the text.

const POINTED = /\d[.,]\d\d\D?$/;
const OPENING = /^-?[$£€]?-?\d{1,3}$/;
const DECIMALS = /^(\d\d|\d{4})[*-]?$/;
const WIDEST_GAP = 0.85;

function joinGroups(words, lineHeight) {
  const follows = (i) => i < words.length && words[i].left - words[i - 1].right < WIDEST_GAP * lineHeight;
  const joined = [];
  for (let first = 0; first < words.length; first++) {
    let last = first + 1;
    while (follows(last) && /^\d{3}$/.test(words[last].text)) last++;
    if (OPENING.test(words[first].text) && follows(last) && DECIMALS.test(words[last].text)) {
      const whole = words.slice(first, last).map(({ text }) => text);
      joined.push({
        ...words[first],
        text: `${whole.join(",")}.${words[last].text}`,
        right: words[last].right,
      });
      first = last;
    } else {
      joined.push(words[first]);
    }
  }
  return joined;
}

/** Joins such groups of digits, on a page where they outnumber the ordinary amounts. */
export function restoreSeparators(rows, lineHeight) {
  const countPointed = (some) => some.flat().filter(({ text }) => POINTED.test(text)).length;
  const restored = rows.map((words) => joinGroups(words, lineHeight));
  return countPointed(restored) >= 2 * countPointed(rows) + 3 ? restored : rows;
}
