const { mkdtempSync, readFileSync, rmSync, writeFileSync } = require("node:fs");
const { createServer } = require("node:http");
const { tmpdir } = require("node:os");
const path = require("node:path");

const { chromium } = require("@playwright/test");
const esbuild = require("esbuild");
const sirv = require("sirv");

const { copyReaderAssets } = require("../copyReaderAssets");
const { findChromium } = require("../findChromium");

/** Builds a page that holds only the app's browser reader, as `window.reader`. */
async function buildReaderPage(folder) {
  await esbuild.build({
    entryPoints: [path.join(__dirname, "pageEntry.js")],
    outfile: path.join(folder, "page.js"),
    absWorkingDir: __dirname,
    bundle: true,
    globalName: "reader",
    resolveExtensions: [".web.ts", ".web.js", ".ts", ".tsx", ".js"],
    alias: { "react-native": "react-native-web", expo: "expo-modules-core" },
    define: { __DEV__: "false", global: "window" },
    banner: { js: "var process = { env: { EXPO_OS: 'web' } };" },
    ignoreAnnotations: true,
    logLevel: "error",
  });
  writeFileSync(path.join(folder, "index.html"), '<meta charset="utf-8"><script src="page.js"></script>');
  copyReaderAssets(folder);
}

async function readInPage({ base64, kind, hints }) {
  const blob = new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]);
  try {
    return await window.reader.readStub({ uri: URL.createObjectURL(blob), kind, size: blob.size }, { hints });
  } catch (error) {
    return { fields: {}, confidence: {}, lines: [], refusal: `${error.code} ${error.cause ?? ""}`.trim() };
  }
}

/** The words of a PDF's first page from its text layer, or of a picture from each pass asked for. */
async function wordsInPage({ base64, kind, passes }) {
  const uri = URL.createObjectURL(new Blob([Uint8Array.from(atob(base64), (one) => one.charCodeAt(0))]));
  if (kind === "pdf") return [(await window.reader.openPdf(uri).readPage(1)).words];
  const recognizer = window.reader.createTextRecognizer();
  const found = [];
  for (const pass of passes) found.push(await recognizer.recognize(uri, pass));
  return found;
}

const contentsOf = (file) => ({
  base64: readFileSync(file, "base64"),
  kind: /\.pdf$/i.test(file) ? "pdf" : "image",
});

/** Starts Chromium on the real browser reader. `read(file, hints)` resolves to its result. */
async function startBrowserReader() {
  const folder = mkdtempSync(path.join(tmpdir(), "stub-reader-"));
  await buildReaderPage(folder);
  const server = createServer(sirv(folder, { dev: true }));
  await new Promise((resolve) => server.listen(Number(process.env.READER_PORT ?? 0), "127.0.0.1", resolve));
  const browser = await chromium.launch({ executablePath: findChromium() });
  const inNewPage = async (script, argument) => {
    const page = await browser.newPage();
    try {
      await page.goto(`http://127.0.0.1:${server.address().port}/`);
      return await page.evaluate(script, argument);
    } finally {
      await page.close();
    }
  };
  return {
    browser,
    constants: await inNewPage(() => JSON.parse(JSON.stringify(window.reader))),
    read: (file, hints) => inNewPage(readInPage, { ...contentsOf(file), hints }),
    words: (file, passes) => inNewPage(wordsInPage, { ...contentsOf(file), passes }),
    async close() {
      await browser.close();
      server.close();
      rmSync(folder, { recursive: true });
    },
  };
}

module.exports = { startBrowserReader };
