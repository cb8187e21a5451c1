import { canSaveToFolder, prepareFile } from "../../device/exportFiles";
import { ask } from "../questions";

const WHERE = {
  title: "Where should it go?",
  choices: [
    { key: "folder", label: "Save to a folder" },
    { key: "share", label: "Share with an app", variant: "outline" },
  ],
};

/** Hands over a prepared file. Resolves to "saved", to "shared", or to false if the user backs out. */
export async function handOver(file, fileName) {
  const reply = canSaveToFolder ? await ask({ ...WHERE, message: fileName }) : { choice: "share" };
  if (!reply) {
    file.discard();
    return false;
  }
  if (reply.choice === "folder") return (await file.saveToFolder()) && "saved";
  await file.share();
  return "shared";
}

/** The same for `{ fileName, mimeType }` with its `text`, or with the `html` of a PDF. */
export const deliverFile = async (description) =>
  handOver(await prepareFile(description), description.fileName);
