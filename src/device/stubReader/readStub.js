import { isSettled } from "../../paystub/parse/combineReadings";
import { gatherStubs, needsRecognition, parsePasses } from "../../paystub/parse/filePages";
import { parseStubs } from "../../paystub/parse/parseStubs";
import { isBlank } from "../../paystub/parse/reading";
import { countStubTerms } from "../../paystub/parse/spelling";
import { checkFile } from "./fileLimits";
import { copyForReading, copyForStoring } from "./pageImages";
import { openPdf } from "./pdfSource";
import { MAX_PAGES, StubRefusal, refuseAs } from "./refusals";
import { startScanSession } from "./scanSession";
import { createTextRecognizer } from "./textRecognizer";
import { onWhiteGround } from "./whiteGround";

const TURNS = [0, 90, 270, 180];
const TERMS_ON_A_LEGIBLE_STUB = 4;
const WORDS_OF_LEGIBLE_TEXT = 25;
const PAGES_TRIED_SIDEWAYS = 2;

async function recognize({ session, recognizer }, uri, pass) {
  const words = await session.step(() => recognizer.recognize(uri, pass));
  session.advance(0.35);
  return words;
}

const isRead = ({ text, width, height, confidence = 1 }) =>
  text.length > 3 && width > height && confidence > 0.85;

/** The first recognition of the picture, in whichever of the given turns is legible. */
async function findUpright(scan, uri, turns) {
  let best = null;
  for (const turn of turns) {
    const turned = turn ? await copyForReading(scan.session, uri, { turn }) : uri;
    const words = await recognize(scan, turned, 0);
    const terms = countStubTerms(words);
    const isLegible =
      terms >= TERMS_ON_A_LEGIBLE_STUB || words.filter(isRead).length >= WORDS_OF_LEGIBLE_TEXT;
    if (!best || isLegible || terms > best.terms + 1) best = { uri: turned, turn, words, terms, isLegible };
    if (isLegible) break;
  }
  return best;
}

/** Recognises a picture with each of the engine's passes, until two readings leave no doubt or find no stub. */
async function readPicture(scan, uri, turns, layer) {
  const upright = await findUpright(scan, uri, turns);
  const passes = [upright.words];
  let stubs = parsePasses(passes, scan.hints, layer);
  while (passes.length < scan.recognizer.passCount && upright.terms > 1) {
    const isNoStub = passes.length > 1 && isBlank(stubs[0]) && upright.terms < TERMS_ON_A_LEGIBLE_STUB;
    if (isNoStub || ((layer || passes.length > 1) && stubs.every(isSettled))) break;
    passes.push(await recognize(scan, upright.uri, passes.length));
    stubs = parsePasses(passes, scan.hints, layer);
  }
  return { ...upright, stubs };
}

async function readImage(scan, file, crop) {
  const copy = await copyForReading(scan.session, await onWhiteGround(scan.session, file), { crop });
  scan.session.advance(0.1);
  const { stubs, uri } = await readPicture(scan, copy, TURNS);
  return stubs.map((reading) => ({ reading, uri }));
}

async function readPdf(scan, uri) {
  const { session, hints } = scan;
  const pdf = session.own(openPdf(uri));
  const pageCount = await session.step(pdf.countPages);
  if (pageCount > MAX_PAGES) throw new StubRefusal("tooManyPages");
  const pictureOf = (page) =>
    session.step(async () => {
      page.uri ??= await pdf.renderPage(page.number);
      session.ownFile(page.uri);
      return page.uri;
    });

  const pages = [];
  for (let number = 1; number <= pageCount; number++) {
    const layer = await session.step(() => pdf.readPage(number));
    pages.push({ number, ...layer, stubs: parseStubs(layer.words, { ...hints, exactText: true }) });
    session.advance(0.2 / pageCount);
  }

  const unsound = pages.filter(needsRecognition);
  let turns = TURNS;
  for (const [index, page] of unsound.entries()) {
    session.beginPart(1 / (unsound.length - index));
    const layer = isBlank(page.stubs[0]) ? null : page.stubs;
    const tried = layer ? [0] : turns.slice(0, index < PAGES_TRIED_SIDEWAYS ? undefined : 1);
    const picture = await readPicture(scan, await pictureOf(page), tried, layer);
    Object.assign(page, { stubs: picture.stubs, uri: picture.uri });
    // The pages of a scan mostly lie the same way.
    if (picture.isLegible) turns = [...new Set([picture.turn, ...TURNS])];
  }

  const found = gatherStubs(pages, hints);
  const stubs = [];
  for (const { reading, page } of found.length > 0
    ? found
    : [{ reading: pages[0].stubs[0], page: pages[0] }]) {
    stubs.push({ reading, uri: await pictureOf(page) });
  }
  return stubs;
}

/**
 * Reads a paystub on the device. Resolves to `{ fields, confidence, workedOut, lines, rawText, imageUri,
 * others }`, where `others` holds such a reading for each further stub in the file. Each `imageUri` is a
 * temporary JPEG that the caller stores or discards. Rejects with a StubRefusal.
 */
export async function readStub(file, options = {}) {
  const session = startScanSession(options);
  try {
    await session.step(() => checkFile(file));
    const scan = { session, hints: options.hints, recognizer: session.own(createTextRecognizer()) };
    const stubs = await (file.kind === "pdf" ? readPdf(scan, file.uri) : readImage(scan, file, options.crop));
    const readings = [];
    for (const { reading, uri } of stubs) {
      readings.push({ ...reading, imageUri: await copyForStoring(session, uri) });
    }
    session.advance(1);
    readings.forEach(({ imageUri }) => session.keepFile(imageUri));
    return { ...readings[0], others: readings.slice(1) };
  } catch (error) {
    return refuseAs("unavailable")(error);
  } finally {
    await session.end();
  }
}
