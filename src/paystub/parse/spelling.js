const TERMS = (
  "regular overtime gross period hours current earnings total amount beginning ending " +
  "deductions holiday vacation ordinary payments federal medicare employee check basic"
).split(" ");
const SHORT_TERMS = ["pay", "date", "rate", "net", "tax", "ytd"];
// Real words that are one letter away from a term.
const NOT_MISREAD = /^(cross|grass|yours|house|tours|[psl]ending|earning|payment|deduction|employer|basis)$/;

function isOneEditApart(word, term) {
  if (Math.abs(word.length - term.length) > 1) return false;
  let same = 0;
  while (same < word.length && word[same] === term[same]) same++;
  const [wordRest, termRest] = [word.slice(same + 1), term.slice(same + 1)];
  return wordRest === termRest || wordRest === term.slice(same) || word.slice(same) === termRest;
}

/** Lower-cases a word and mends the single misread letter that would hide a payroll term. */
export function normalizeWord(text) {
  return text.toLowerCase().replace(/[a-z][a-z01]{4,}/g, (word) => {
    if (NOT_MISREAD.test(word) || TERMS.includes(word.replace(/s$/, ""))) return word;
    return TERMS.find((term) => isOneEditApart(word, term)) ?? word;
  });
}

/** How many different payroll terms lie level on the page: few means turned, or not a stub. */
export function countStubTerms(words) {
  const level = words.filter((word) => word.width > word.height);
  const seen = new Set(level.map((word) => normalizeWord(word.text).replace(/[^a-z]/g, "")));
  return [...TERMS, ...SHORT_TERMS].filter((term) => seen.has(term)).length;
}
