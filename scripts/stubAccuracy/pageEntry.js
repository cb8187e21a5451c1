export { readStub } from "../../src/device/stubReader";
export { SURE_CONFIDENCE } from "../../src/paystub/parse/confidence";
export { FIELD_NAMES } from "../../src/paystub/parse/reading";
