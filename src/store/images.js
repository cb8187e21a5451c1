import { deleteImage, listImages } from "../device/stubImages";
import { repository, trySetFlags } from "./records";

/** Deletes every stored image that no paystub names. */
export async function settleImages() {
  const inUse = new Set((await repository().list("paystubs")).map((stub) => stub.imageName));
  for (const name of await listImages()) if (!inUse.has(name)) await deleteImage(name);
  await trySetFlags({ imagesUnsettled: false });
}

/**
 * For work that changes both images and rows, which no one transaction covers. Store an image before
 * the row that names it, and delete it after: then a failure or a kill can only leave a spare image,
 * which is removed here or at the next launch.
 */
export async function withImageChanges(work) {
  await trySetFlags({ imagesUnsettled: true });
  try {
    await work();
  } catch (error) {
    await settleImages();
    throw error;
  }
  await trySetFlags({ imagesUnsettled: false });
}
