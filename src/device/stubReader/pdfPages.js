// pdf.js calls shared by the browser and by the phone's web view.

const RENDERED_LONG_SIDE = 3000;
const PIXELS_OF_A_LOGO = 150_000;
const OPERATORS_OF_A_BLANK_PAGE = 20;

/** The refusal code for an error thrown by pdf.js. */
export const pdfErrorCode = (error) => (error?.name === "PasswordException" ? "encrypted" : "damaged");

/** pdf.js gives runs of text. Each word gets the share of its run's width that its letters measure. */
function splitRun(run, [a, b, c, d, left, baseline], measure) {
  const height = Math.hypot(c, d);
  const unit = run.width / measure(run.str);
  if (a <= Math.abs(b) * 4) return [];
  return [...run.str.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    text,
    x: left + measure(run.str.slice(0, index)) * unit,
    y: baseline - height * 0.8,
    width: measure(text) * unit,
    height: height * 0.8,
  }));
}

// pdf.js's own getTextContent loops over a stream with `for await`, which older web views cannot do.
async function readTextLayer(page) {
  const layer = { items: [], styles: {} };
  const reader = page.streamTextContent().getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    layer.items.push(...chunk.value.items);
    Object.assign(layer.styles, chunk.value.styles);
  }
  return layer;
}

/** What the page paints besides text: a "picture" larger than a logo, "shapes", or "nothing". */
async function whatIsDrawn({ OPS }, page) {
  const { fnArray, argsArray } = await page.getOperatorList({ intent: "print" });
  const pixelsOf = (operator, i) => {
    const [image, width, height] = argsArray[i] ?? [];
    if (operator === OPS.paintImageXObject) return width * height;
    const isOther = operator === OPS.paintImageMaskXObject || operator === OPS.paintInlineImageXObject;
    return isOther ? image.width * image.height : 0;
  };
  const pixels = fnArray.reduce((sum, operator, i) => sum + pixelsOf(operator, i), 0);
  if (pixels > PIXELS_OF_A_LOGO) return "picture";
  return pixels > 0 || fnArray.length > OPERATORS_OF_A_BLANK_PAGE ? "shapes" : "nothing";
}

/** The page's text layer as positioned words, leaving out text that is not level. */
async function readWords(pdfjs, page) {
  const { transform } = page.getViewport({ scale: 1 });
  const { items, styles } = await readTextLayer(page);
  const ruler = document.createElement("canvas").getContext("2d");
  return items.flatMap((run) => {
    ruler.font = `100px ${styles[run.fontName]?.fontFamily ?? "sans-serif"}`;
    const measure = (text) => ruler.measureText(text).width;
    return splitRun(run, pdfjs.Util.transform(transform, run.transform), measure);
  });
}

/** The page as `{ words, drawn }`. */
export async function readPage(pdfjs, pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const contents = { words: await readWords(pdfjs, page), drawn: await whatIsDrawn(pdfjs, page) };
  // Twenty decoded scans would not fit in a phone's memory.
  page.cleanup();
  return contents;
}

/** The page as a JPEG data URL. */
export async function renderPageImage(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: RENDERED_LONG_SIDE / Math.max(width, height) });
  const canvas = document.createElement("canvas");
  canvas.width = Math.ceil(viewport.width);
  canvas.height = Math.ceil(viewport.height);
  // The display intent waits for animation frames, which a hidden view never gets.
  await page.render({ canvas, viewport, intent: "print" }).promise;
  page.cleanup();
  return canvas.toDataURL("image/jpeg", 0.95);
}
