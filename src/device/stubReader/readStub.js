import { combineReadings, hasMainFields, isSettled } from "../../paystub/parse/combineReadings";
import { parseStub } from "../../paystub/parse/parseStub";
import { isBlank } from "../../paystub/parse/reading";
import { countStubTerms } from "../../paystub/parse/spelling";
import { copyForReading, copyForStoring } from "./pageImages";
import { openPdf } from "./pdfSource";
import { MAX_MEGABYTES, MAX_PAGES, StubRefusal } from "./refusals";
import { measureFile, removeTemporaryFile } from "./scanFiles";
import { startScanSession } from "./scanSession";
import { createTextRecognizer } from "./textRecognizer";

const OTHER_TURNS = [90, 270, 180];
const TERMS_ON_A_LEGIBLE_STUB = 4;
const PAGES_TRIED_SIDEWAYS = 2;

const countFound = (reading) => Object.keys(reading.confidence).length;

async function recognize({ session, recognizer }, uri, pass) {
  const words = await session.step(() => recognizer.recognize(uri, pass));
  session.advance(0.35);
  return words;
}

/** The first recognition of the picture, in whichever of the given turns is legible. */
async function findUpright(scan, uri, turns) {
  let best = null;
  for (const turn of turns) {
    const turned = turn ? await copyForReading(scan.session, uri, { turn }) : uri;
    const words = await recognize(scan, turned, 0);
    const terms = countStubTerms(words);
    if (!best || terms > best.terms + 1) best = { uri: turned, words, terms };
    if (terms >= TERMS_ON_A_LEGIBLE_STUB) break;
  }
  return best;
}

/** Recognises a picture with each of the engine's passes, until two readings leave no doubt. */
async function readPicture(scan, uri, turns, earlierReadings = []) {
  const upright = await findUpright(scan, uri, turns);
  const readings = [...earlierReadings, parseStub(upright.words, scan.hints)];
  for (let pass = 1; pass < scan.recognizer.passCount && upright.terms > 1; pass++) {
    if (readings.length > 1 && isSettled(combineReadings(readings))) break;
    readings.push(parseStub(await recognize(scan, upright.uri, pass), scan.hints));
  }
  return { reading: combineReadings(readings), uri: upright.uri };
}

async function readImage(scan, uri, crop) {
  const copy = await copyForReading(scan.session, uri, { crop });
  scan.session.advance(0.1);
  return readPicture(scan, copy, [0, ...OTHER_TURNS]);
}

async function readPdf(scan, uri) {
  const { session, hints } = scan;
  const pdf = session.own(openPdf(uri));
  const pageCount = await session.step(pdf.countPages);
  if (pageCount > MAX_PAGES) throw new StubRefusal("tooManyPages");
  session.advance(0.1);

  const pages = [];
  for (let number = 1; number <= pageCount; number++) {
    const words = await session.step(() => pdf.readWords(number));
    pages.push({ number, reading: parseStub(words, { ...hints, exactText: true }) });
  }
  pages.sort((a, b) => countFound(b.reading) - countFound(a.reading) || a.number - b.number);
  const render = (page) =>
    session.step(async () => {
      const picture = await pdf.renderPage(page.number);
      session.ownFile(picture);
      return picture;
    });
  if (hasMainFields(pages[0].reading)) return { reading: pages[0].reading, uri: await render(pages[0]) };

  // The text layer is missing, garbled or incomplete, so the pages are read as pictures too.
  const attempts = [
    ...pages.map((page) => [page, [0]]),
    ...pages.slice(0, PAGES_TRIED_SIDEWAYS).map((page) => [page, OTHER_TURNS]),
  ];
  let best = null;
  for (const [page, turns] of attempts) {
    if (turns === OTHER_TURNS && !isBlank(best.reading)) break;
    const result = await readPicture(scan, await render(page), turns, [page.reading]);
    if (!best || countFound(result.reading) > countFound(best.reading)) best = result;
    if (countFound(best.reading) >= 3) break;
  }
  return best;
}

/**
 * Reads a paystub on the device. Resolves to `{ fields, confidence, rawText, imageUri }`, where
 * `imageUri` is a temporary JPEG that the caller stores or discards. Rejects with a StubRefusal.
 */
export async function readStub({ uri, kind, size }, options = {}) {
  const session = startScanSession(options);
  try {
    const bytes = size || (await session.step(() => measureFile(uri)));
    if (bytes > MAX_MEGABYTES * 1024 * 1024) throw new StubRefusal("tooLarge");

    const scan = { session, hints: options.hints, recognizer: session.own(createTextRecognizer()) };
    const page = await (kind === "pdf" ? readPdf(scan, uri) : readImage(scan, uri, options.crop));
    const imageUri = await copyForStoring(session, page.uri);
    session.advance(1);
    session.keepFile(imageUri);
    return { ...page.reading, imageUri };
  } catch (error) {
    throw error instanceof StubRefusal ? error : new StubRefusal("unavailable", error);
  } finally {
    await session.end();
  }
}

export async function discardScan(imageUri) {
  if (imageUri) await removeTemporaryFile(imageUri);
}
