// pdf.js calls shared by the browser and by the phone's web view.

const RENDERED_LONG_SIDE = 3000;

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

/** The page's text layer as positioned words, leaving out text that is not level. */
export async function readPageWords(pdfjs, pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const { transform } = page.getViewport({ scale: 1 });
  const { items, styles } = await readTextLayer(page);
  const ruler = document.createElement("canvas").getContext("2d");
  return items.flatMap((run) => {
    ruler.font = `100px ${styles[run.fontName]?.fontFamily ?? "sans-serif"}`;
    const measure = (text) => ruler.measureText(text).width;
    return splitRun(run, pdfjs.Util.transform(transform, run.transform), measure);
  });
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
  return canvas.toDataURL("image/jpeg", 0.95);
}
