import { importReaderAsset, readerAssetUrl } from "./browserAssets";
import { drawForRecognition } from "./pageCleanup";

const LSTM_ONLY = 1;
const [ONE_BLOCK, SPARSE_TEXT] = ["6", "11"];
const [OTSU, SAUVOLA] = ["0", "2"];

// The passes differ as much as they can, so that they seldom make the same mistake.
const PASSES = [
  { width: 2600, clean: true, invert: true, layout: SPARSE_TEXT, threshold: OTSU },
  { width: 2100, clean: true, invert: true, layout: ONE_BLOCK, threshold: OTSU },
  { width: 2400, clean: false, layout: SPARSE_TEXT, threshold: SAUVOLA },
  { width: 1800, clean: true, layout: SPARSE_TEXT, threshold: OTSU },
];

async function startWorker() {
  const { default: tesseract } = await importReaderAsset("tesseract.js");
  return new Promise((resolve, reject) => {
    const options = {
      // Each of these paths defaults to a CDN.
      workerPath: readerAssetUrl("tesseract-worker.js"),
      corePath: readerAssetUrl("core"),
      langPath: readerAssetUrl("lang"),
      workerBlobURL: false,
      cacheMethod: "none",
      // A language file that fails to load is reported only here.
      errorHandler: reject,
    };
    tesseract.createWorker("eng", LSTM_ONLY, options).then(resolve, reject);
  });
}

/** Boxes are scaled to the first pass's, so that the words of all passes can be laid over each other. */
const toWord = ({ text, confidence, bbox }, scale) => ({
  text,
  confidence: confidence / 100,
  x: bbox.x0 * scale,
  y: bbox.y0 * scale,
  width: (bbox.x1 - bbox.x0) * scale,
  height: (bbox.y1 - bbox.y0) * scale,
});

// Given a canvas, tesseract.js encodes it first, and would then call a worker that was closed meanwhile.
async function encode(canvas) {
  const blob = await new Promise((resolve) => canvas.toBlob(resolve));
  return new Uint8Array(await blob.arrayBuffer());
}

/** tesseract.js, started on the first picture. */
export function createTextRecognizer() {
  let starting = null;
  let isClosed = false;
  return {
    passCount: PASSES.length,
    async recognize(uri, pass) {
      const { layout, threshold, ...drawing } = PASSES[pass];
      starting ??= startWorker();
      const [worker, image] = await Promise.all([starting, drawForRecognition(uri, drawing).then(encode)]);
      if (isClosed) return [];
      await worker.setParameters({
        tessedit_pageseg_mode: layout,
        thresholding_method: threshold,
        user_defined_dpi: "300",
      });
      const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .flatMap((line) => line.words.map((word) => toWord(word, PASSES[0].width / drawing.width)));
    },
    close() {
      isClosed = true;
      starting?.then((worker) => worker.terminate()).catch(() => {});
    },
  };
}
