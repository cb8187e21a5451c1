export const median = (values) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

function steps(limit, step) {
  const count = Math.round(limit / step);
  // Nearest to zero first, so that a tie goes to the smaller correction.
  return Array.from({ length: 2 * count + 1 }, (_, i) => (i % 2 ? (i + 1) / 2 : -i / 2) * step);
}

/** Finds the slope of the rows, which perspective makes change from the top of a photo to its foot. */
function measureSlope(points, lineHeight) {
  const reach = Math.max(...points.map(({ x, y }) => Math.max(Math.abs(x), Math.abs(y))), lineHeight);
  const bin = Math.max(lineHeight / 3, reach / 2000);
  const middle = Math.ceil((1.5 * reach) / bin);
  let best = { tilt: 0, fan: 0, sharpness: 0 };
  for (const fan of steps(0.06, 0.01)) {
    for (const tilt of steps(0.14, 0.004)) {
      const bins = new Uint16Array(2 * middle + 3);
      let sharpness = 0;
      for (const { x, y } of points) {
        const index = middle + 1 + Math.round((y - x * (tilt + (fan * y) / reach)) / bin);
        sharpness += 2 * bins[index]++ + bins[index - 1] + bins[index + 1];
      }
      if (sharpness > best.sharpness * 1.02) best = { tilt, fan, sharpness };
    }
  }
  return { tilt: best.tilt, slopeAt: (y) => best.tilt + (best.fan * y) / reach };
}

function levelWords(words, lineHeight, isLevel) {
  const centres = words.map((word) => ({ x: word.x + word.width / 2, y: word.y + word.height / 2 }));
  const origin = { x: median(centres.map(({ x }) => x)), y: median(centres.map(({ y }) => y)) };
  const points = centres.map(({ x, y }) => ({ x: x - origin.x, y: y - origin.y }));
  const { tilt, slopeAt } = isLevel ? { tilt: 0, slopeAt: () => 0 } : measureSlope(points, lineHeight);
  return words.map((word, i) => {
    const { x, y } = points[i];
    return {
      text: word.text,
      left: x + tilt * y - word.width / 2,
      right: x + tilt * y + word.width / 2,
      y: y - x * slopeAt(y),
      height: word.height,
      legibility: word.confidence ?? 1,
    };
  });
}

/** Groups words into rows, top to bottom. Each word joins the row that ends nearest its own level. */
export function arrangeRows(words, isLevel) {
  const lineHeight = median(words.map((word) => word.height));
  const rows = [];
  for (const word of levelWords(words, lineHeight, isLevel).sort((a, b) => a.left - b.left)) {
    const tolerance = 0.65 * Math.min(Math.max(word.height, lineHeight), 1.5 * lineHeight);
    let nearest = null;
    for (const row of rows) {
      const distance = Math.abs(row.y - word.y);
      if (distance < (nearest?.distance ?? tolerance)) nearest = { row, distance };
    }
    if (!nearest) {
      rows.push({ y: word.y, words: [word] });
      continue;
    }
    const { row } = nearest;
    const last = row.words[row.words.length - 1];
    // Some PDFs make bold type by printing a word twice.
    if (last.text === word.text && word.left - last.left < (last.right - last.left) / 3) continue;
    row.words.push(word);
    if (word.text.length > 1) row.y = (row.y + word.y) / 2;
  }
  return { lineHeight, rows: rows.sort((a, b) => a.y - b.y).map((row) => row.words) };
}
