/** The browser runs pdf.js itself, so there is nothing to host. */
export default function StubReaderHost() {
  return null;
}
