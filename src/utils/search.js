const fold = (text) =>
  (/[^ -~]/.test(text) ? text.normalize("NFD").replace(/[\u0300-\u036f]/g, "") : text)
    .toLowerCase()
    .replace(/[\s_/,.()'’-]+/g, " ")
    .trim();

/** 0 for a whole name, 1 where every word typed is a word of the entry, 2 where each starts one. */
function closeness({ names, text }, typed, words) {
  if (!words.every((word) => text.includes(` ${word}`))) return null;
  if (names.includes(typed)) return 0;
  return words.every((word) => text.includes(` ${word} `)) ? 1 : 2;
}

/**
 * Returns `search(query, current)`, which lists each matching `value` once: the closest match first,
 * then those in the `area` of the current value, then the greatest `weight`. An entry is found by its
 * `names`, and by the words of its `context`.
 */
export function makeSearch(entries) {
  const index = entries
    .map(({ names, context = "", ...entry }) => {
      const folded = names.filter(Boolean).map(fold);
      return { entry, names: folded, text: ` ${folded.join(" ")} ${fold(context)} ` };
    })
    .sort((a, b) => b.entry.weight - a.entry.weight);

  return (query, current) => {
    const typed = fold(query);
    const words = typed.split(" ");
    const area = entries.find(({ value }) => value === current)?.area;
    const ranks = [[], [], [], [], [], []];
    for (const item of index) {
      const rank = closeness(item, typed, words);
      if (rank !== null) ranks[2 * rank + (item.entry.area === area ? 0 : 1)].push(item.entry);
    }
    const found = new Map();
    for (const entry of ranks.flat()) if (!found.has(entry.value)) found.set(entry.value, entry);
    return [...found.values()];
  };
}
