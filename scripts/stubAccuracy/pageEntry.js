export { readStub } from "../../src/device/stubReader";
export { SURE_CONFIDENCE } from "../../src/paystub/confidence";
export { FIELD_NAMES } from "../../src/paystub/reading";
