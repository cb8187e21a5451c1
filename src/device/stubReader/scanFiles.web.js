const blobAt = async (uri) => (await fetch(uri)).blob();

export const measureFile = async (uri) => (await blobAt(uri)).size;

/** A browser decodes a picture only when it is drawn. */
export const measurePicture = (uri) =>
  new Promise((resolve, reject) => {
    const image = new window.Image();
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = reject;
    image.src = uri;
  });

export const copyScan = async (uri) => URL.createObjectURL(await blobAt(uri));

export async function discardScan(uri) {
  if (uri) URL.revokeObjectURL(uri);
}
