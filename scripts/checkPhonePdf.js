// Bundles the phone's PDF web view as a release build does, and drives it in Chromium from file://.
const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const { mkdtempSync, readFileSync, readdirSync, rmSync } = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");
const { pathToFileURL } = require("node:url");

const { chromium } = require("@playwright/test");

const { drawStub, simpleStub } = require("../test/drawnStubs/drawStub");
const { findChromium } = require("./findChromium");

function bundleWebView(folder) {
  const options = {
    platform: "android",
    dev: "false",
    "entry-file": "src/device/stubReader/StubReaderHost.js",
    "bundle-output": path.join(folder, "index.bundle"),
    "assets-dest": path.join(folder, "res"),
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export:embed", ...flags], {
    cwd: path.join(__dirname, ".."),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  const bundle = path.join(folder, "www.bundle");
  const html = readdirSync(bundle).find((name) => name.endsWith(".html"));
  return pathToFileURL(path.join(bundle, html)).href;
}

/** Plays the phone's side of Expo's bridge, in the page: hands out the requests and keeps the answers. */
function installBridge(requests) {
  // Older web views, on iOS above all, lack this.
  delete ReadableStream.prototype[Symbol.asyncIterator];
  const answers = [];
  const injected = { EXPO_DOM_HOST_OS: "android", initialProps: { names: ["exchange"], props: {} } };
  window.ReactNativeWebView = {
    injectedObjectJson: () => JSON.stringify(injected),
    postMessage(message) {
      const { type, data } = JSON.parse(message);
      if (type !== "$$native_action") return;
      if (data.args[0]) answers.push(data.args[0]);
      if (answers.length === requests.length) window.answers = answers;
      else {
        const detail = {
          type: "$$native_action_result",
          data: { ...data, result: requests[answers.length] },
        };
        setTimeout(() => window.dispatchEvent(new CustomEvent("$$dom_event", { detail })));
      }
    },
  };
}

async function ask(browser, url, pdf, requests) {
  const page = await browser.newPage({ offline: true });
  page.on("pageerror", (error) => console.error(error));
  const base64 = pdf.toString("base64");
  const pieces = [base64.slice(0, 8), base64.slice(8)].map((piece) => ({ type: "append", base64: piece }));
  await page.addInitScript(installBridge, [...pieces, ...requests]);
  await page.goto(url);
  const answers = await (await page.waitForFunction(() => window.answers)).jsonValue();
  return answers.slice(pieces.length);
}

/** How light the middle of a rendered picture is, from 0 to 255. */
async function lightnessOf(browser, dataUrl) {
  const page = await browser.newPage();
  return page.evaluate(async (url) => {
    const image = await window.createImageBitmap(await (await fetch(url)).blob());
    const context = new window.OffscreenCanvas(1, 1).getContext("2d");
    context.drawImage(image, -image.width / 2, -image.height / 2);
    return context.getImageData(0, 0, 1, 1).data[0];
  }, dataUrl);
}

async function check() {
  const folder = mkdtempSync(path.join(tmpdir(), "phone-pdf-"));
  // As on iOS, the page may not fetch the files beside it.
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const url = bundleWebView(folder);
    const pdf = await drawStub(browser, simpleStub(), "pdf");
    const requests = ["open", "read", "render"].map((type) => ({ type, pageNumber: 1 }));
    const [opened, words, image] = await ask(browser, url, pdf, requests);
    assert.deepEqual(opened, { result: 1 });
    assert.ok(words.result.words.some((word) => word.text === "220.50" && word.width > 0));
    assert.match(image.result, /^data:image\/jpeg;base64,/);
    assert.deepEqual(await ask(browser, url, Buffer.from("not a PDF at all"), [{ type: "open" }]), [
      { errorCode: "damaged" },
    ]);

    const blackScan = readFileSync(path.join(__dirname, "../test/fixtures/jpeg2000-scan.pdf"));
    const [, scanned, black] = await ask(browser, url, blackScan, requests);
    assert.deepEqual(scanned.result, { words: [], drawn: "picture" });
    assert.ok((await lightnessOf(browser, black.result)) < 10);

    const clear = await (await browser.newPage()).screenshot({ omitBackground: true });
    const [white] = await ask(browser, url, clear, [{ type: "whiten", mimeType: "image/png" }]);
    assert.ok((await lightnessOf(browser, white.result)) > 245);
    console.log("From file://, the phone's web view reads a PDF and a JPEG 2000 scan, and whitens a PNG.");
  } finally {
    await browser.close();
    rmSync(folder, { recursive: true });
  }
}

check();
