import { createStore, del, get, keys, set } from "idb-keyval";

import { IMAGE_FOLDER, newImageName } from "./imageNames";

const images = createStore("hourtally-images", IMAGE_FOLDER);

async function addImage(blob) {
  const name = newImageName();
  await set(name, blob, images);
  return name;
}

async function imageBlob(name) {
  const blob = await get(name, images);
  if (!blob) throw new Error("This paystub's image is missing.");
  return blob;
}

/** In the browser `tempUri` is a blob: or data: URL, so fetching it never leaves the page. */
export async function storeImage(tempUri) {
  const response = await fetch(tempUri);
  return addImage(await response.blob());
}

export const storeImageBytes = (bytes) => addImage(new Blob([bytes], { type: "image/jpeg" }));

export async function openImage(name) {
  const uri = URL.createObjectURL(await imageBlob(name));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export async function readImageBytes(name) {
  const blob = await imageBlob(name);
  return new Uint8Array(await blob.arrayBuffer());
}

export const deleteImage = (name) => del(name, images);

export const listImages = () => keys(images);
