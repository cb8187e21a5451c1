// Filters over a grey picture, `{ pixels, width, height }` with one byte for each pixel.

/** Replaces each pixel by the lightest (or darkest) within `reach` steps, doubling the span each round. */
function spread(source, step, reach, lightest) {
  const pixels = source.slice();
  for (let covered = 0; covered < reach;) {
    const stride = Math.min(covered + 1, reach - covered);
    const offset = stride * step;
    const sign = lightest ? 1 : -1;
    for (let i = 0; i < pixels.length - offset; i++) {
      if ((pixels[i + offset] - pixels[i]) * sign > 0) pixels[i] = pixels[i + offset];
    }
    for (let i = pixels.length - 1; i >= offset; i--) {
      if ((pixels[i - offset] - pixels[i]) * sign > 0) pixels[i] = pixels[i - offset];
    }
    covered += stride;
  }
  return pixels;
}

const eraseDarkRuns = (pixels, step, reach) => spread(spread(pixels, step, reach, true), step, reach, false);
const eraseLightRuns = (pixels, step, reach) => spread(spread(pixels, step, reach, false), step, reach, true);

export function lightnessOfPaper({ pixels }) {
  const sample = pixels.filter((_, i) => i % 997 === 0).sort();
  return sample[Math.floor(sample.length * 0.9)];
}

/** Turns light text on a dark band, as in many table headings, into dark text on a light one. */
export function invertDarkBands({ pixels, width }, letterSize) {
  const stroke = Math.round(letterSize / 6);
  const filled = eraseLightRuns(eraseLightRuns(pixels, 1, stroke), width, stroke);
  const bands = eraseDarkRuns(eraseDarkRuns(filled, width, Math.round(letterSize * 0.6)), 1, letterSize * 3);
  const white = lightnessOfPaper({ pixels });
  for (let i = 0; i < pixels.length; i++) {
    if (bands[i] > white * 0.8) continue;
    const ink = Math.min(1, Math.max(0, pixels[i] - bands[i]) / (white - bands[i]));
    // A mid-tone band keeps its own tone, since it may carry dark text instead.
    if (bands[i] < white * 0.5) pixels[i] = 255 * (1 - ink);
    else if (ink > 0.2) pixels[i] = bands[i] * (1 - ink);
  }
}

/** Whatever runs on for longer than a letter is a rule, a tint or a shadow, and is divided out. */
export function keepOnlyLetters({ pixels, width }, letterSize) {
  const across = eraseDarkRuns(pixels, 1, Math.round(letterSize * 1.3));
  const down = eraseDarkRuns(pixels, width, letterSize);
  for (let i = 0; i < pixels.length; i++) {
    const lightness = (pixels[i] + 8) / (Math.min(across[i], down[i]) + 8);
    // The grain of paper and the edges of a watermark are fainter than any print.
    pixels[i] = Math.min(255, lightness * 285);
  }
}

/** The angle in radians at which the ink falls into the sharpest rows. */
export function measureTilt({ pixels, width, height }) {
  const ink = [];
  for (let i = 0; i < pixels.length; i++) if (pixels[i] < 190) ink.push(i);
  let best = { slope: 0, sharpness: 0 };
  for (let slope = -0.24; slope <= 0.24; slope += 0.004) {
    const rows = new Uint32Array(height + 2 * width);
    for (const i of ink) rows[Math.round(Math.floor(i / width) - slope * (i % width)) + width]++;
    const sharpness = rows.reduce((sum, count, row) => sum + (count - (rows[row - 2] ?? 0)) ** 2, 0);
    if (sharpness > best.sharpness) best = { slope, sharpness };
  }
  return Math.atan(best.slope);
}
