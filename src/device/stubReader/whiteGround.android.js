import { openPdfChannel } from "./pdfChannel";
import { saveScan } from "./scanFiles";

/** Android's image library cannot paint a background, so the web view does, for types that may need one. */
export async function onWhiteGround(session, { uri, mimeType }) {
  if (!/^image\/(png|webp|gif)$/.test(mimeType)) return uri;
  const channel = session.own(openPdfChannel());
  return session.step(async () => {
    const copy = await saveScan(await channel.askAboutFile(uri, { type: "whiten", mimeType }));
    session.ownFile(copy);
    return copy;
  });
}
