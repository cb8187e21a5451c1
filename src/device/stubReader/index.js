import { refuseAs } from "./refusals";

export { checkFile } from "./fileLimits";
export { copyScan, discardScan } from "./scanFiles";
export { default as StubReaderHost } from "./StubReaderHost";

/** See readStub.js, which is loaded with the parser when the first stub is read. */
export async function readStub(file, options) {
  const reader = await import("./readStub").catch(refuseAs("unavailable"));
  return reader.readStub(file, options);
}
