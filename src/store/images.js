import { deleteImage, listImages } from "../device/stubImages";
import { repository } from "./records";

let lastTurn = Promise.resolve();

/** An image that is stored but not yet named by a row must not be taken for a spare one. */
function inTurn(work) {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => {});
  return turn;
}

async function deleteSpareImages() {
  const stored = await listImages();
  if (stored.length === 0) return;
  const named = await repository().list("paystubs", { only: "imageName" });
  const inUse = new Set(named.map(({ imageName }) => imageName));
  for (const name of stored) if (!inUse.has(name)) await deleteImage(name);
}

/** Deletes every stored image that no paystub names. */
export const settleImages = () => inTurn(deleteSpareImages);

/**
 * For work that changes both images and rows, which no one transaction covers. Store an image before the
 * row that names it, and delete none: then a failure or a kill can only leave a spare image, which is
 * removed here or at the next launch.
 */
export const withImageChanges = (work) =>
  inTurn(async () => {
    try {
      return await work();
    } finally {
      await deleteSpareImages().catch(() => {});
    }
  });
