export { discardScan, readStub } from "./readStub";
export { default as StubReaderHost } from "./StubReaderHost";
