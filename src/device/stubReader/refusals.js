export const MAX_MEGABYTES = 25;
export const MAX_PAGES = 20;

const MESSAGES = {
  encrypted: "This PDF is protected by a password. Import a photo or screenshot of the stub instead.",
  damaged: "This PDF is damaged and can't be opened. Import a photo or screenshot of the stub instead.",
  tooLarge: `This file is over the ${MAX_MEGABYTES} MB limit. Choose a smaller file or take a photo of the stub.`,
  tooManyPages: `This PDF is over the ${MAX_PAGES}-page limit. Import only the stub's page, or a photo of it.`,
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
