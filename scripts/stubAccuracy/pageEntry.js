export { readStub } from "../../src/device/stubReader/readStub";
export { openPdf } from "../../src/device/stubReader/pdfSource";
export { createTextRecognizer } from "../../src/device/stubReader/textRecognizer";
export { SURE_CONFIDENCE } from "../../src/paystub/parse/confidence";
export { FIELD_NAMES } from "../../src/paystub/parse/reading";
