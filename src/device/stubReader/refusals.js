import { NOT_FETCHED, isStorageFull } from "../../utils/errors";

const MAX_MEGABYTES = 25;
export const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
export const MAX_MEGAPIXELS = 65;
export const MAX_PAGES = 20;

const MESSAGES = {
  encrypted: "This PDF is protected by a password. Import a photo or screenshot of the stub instead.",
  damaged: "This PDF is damaged and can't be opened. Import a photo or screenshot of the stub instead.",
  tooLarge: `This file is over the ${MAX_MEGABYTES} MB limit. Choose a smaller file or take a photo of the stub.`,
  tooManyPages: `This PDF is over the ${MAX_PAGES}-page limit. Import only the stub's page, or a photo of it.`,
  tooManyPixels: `This picture is over the ${MAX_MEGAPIXELS}-megapixel limit. Choose a smaller one, or a screenshot of it.`,
  notFetched: NOT_FETCHED,
  noCamera: "The camera won't start. Close other apps that use it, or import a photo.",
  noPhoto: "The camera couldn't take the picture. Try again, or import a photo.",
  storageFull: "Storage is full, so the stub can't be read. Free some space and try again.",
  notAnImage: "This file can't be opened as a picture. Choose a JPEG, a PNG or a PDF.",
  unavailable: "The paystub reader stopped working. Try again, or enter the values by hand.",
  aborted: "Reading was cancelled.",
};

/** An error whose message is written for the user, and whose `code` is a key of MESSAGES. */
export class StubRefusal extends Error {
  constructor(code, cause) {
    super(MESSAGES[code], { cause });
    this.name = code === "aborted" ? "AbortError" : "StubRefusal";
    this.code = code;
  }
}

/** A handler that throws a library's error again as the refusal `code`. */
export const refuseAs = (code) => (error) => {
  throw error instanceof StubRefusal
    ? error
    : new StubRefusal(isStorageFull(error) ? "storageFull" : code, error);
};
