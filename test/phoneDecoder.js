// The decoder takes Node's Buffer as a sign that TextDecoder knows every encoding, but Expo's knows only
// UTF-8. Loaded with no Buffer in sight, it runs the same code as on a phone.

const { Buffer } = globalThis;
delete globalThis.Buffer;
module.exports = require("../node_modules/@exodus/bytes/encoding-lite.js");
globalThis.Buffer = Buffer;
