import { Directory, File, Paths } from "expo-file-system";

import { failAs } from "../utils/errors";
import { IMAGE_FOLDER, imageName, newImageName } from "./imageNames";
import { deleteIfPresent, writeBytes, writeWholeFile } from "./wholeFile";

const imageFolder = () => new Directory(Paths.document, IMAGE_FOLDER);

// Only the last part of a name counts, so no name can reach the database next door.
const imageFile = (name) => new File(imageFolder(), Paths.basename(name));

async function addImage(fill) {
  const name = newImageName();
  await writeWholeFile(imageFile(name), fill).catch(failAs("The paystub's picture couldn't be saved."));
  return name;
}

/** Keeps a copy and resolves to its name. The temporary file stays the caller's to remove. */
export const storeImage = (tempUri) => addImage((file) => new File(tempUri).copy(file));

export const storeImageBytes = (bytes) => addImage((file) => writeBytes(file, (write) => write(bytes)));

/** Rejects if the image is gone. Call `release` once it is off the screen. */
export async function openImage(name) {
  const file = imageFile(name);
  if (!file.exists) throw new Error("This paystub's image is missing.");
  return { uri: file.uri, release() {} };
}

export async function readImageBytes(name) {
  return imageFile(name).bytes();
}

export async function deleteImage(name) {
  deleteIfPresent(imageFile(name));
}

export async function listImages() {
  const folder = imageFolder();
  return folder.exists ? folder.list().map((file) => imageName(file.name)) : [];
}
