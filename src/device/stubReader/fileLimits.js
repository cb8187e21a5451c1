import { MAX_BYTES, MAX_MEGAPIXELS, StubRefusal, refuseAs } from "./refusals";
import { measureFile, measurePicture } from "./scanFiles";

/** Refuses a file that is past a limit, without decoding it. Resolves to a picture's width over its height. */
export async function checkFile({ uri, kind, size }) {
  if ((size || (await measureFile(uri))) > MAX_BYTES) throw new StubRefusal("tooLarge");
  if (kind === "pdf") return null;
  const { width, height } = await measurePicture(uri).catch(refuseAs("notAnImage"));
  if (!(width > 0 && height > 0)) throw new StubRefusal("notAnImage");
  if (width * height > MAX_MEGAPIXELS * 1e6) throw new StubRefusal("tooManyPixels");
  return width / height;
}
