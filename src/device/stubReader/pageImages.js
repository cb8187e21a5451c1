import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { refuseAs } from "./refusals";

const FOR_READING = { longSide: 3200, compress: 0.95 };
const FOR_STORING = { longSide: 2000, compress: 0.8 };

const clamp = (value, low, high) => Math.min(high, Math.max(low, Math.round(value)));

function cropInPixels({ x, y, width, height }, image) {
  const originX = clamp(x * image.width, 0, image.width - 1);
  const originY = clamp(y * image.height, 0, image.height - 1);
  return {
    originX,
    originY,
    width: clamp(width * image.width, 1, image.width - originX),
    height: clamp(height * image.height, 1, image.height - originY),
  };
}

async function saveCopy(session, uri, { longSide, compress, crop, turn = 0 }) {
  const context = ImageManipulator.manipulate(uri);
  const held = [context];
  const render = async () => {
    const image = await context.renderAsync();
    held.push(image);
    // In the browser each rendering also holds an object URL.
    if (image.uri) session.ownFile(image.uri);
    return image;
  };
  try {
    const original = await render().catch(refuseAs("notAnImage"));
    const area = cropInPixels(crop ?? { x: 0, y: 0, width: 1, height: 1 }, original);
    if (crop) context.crop(area);
    // Only the browser has this call, which keeps a transparent background from turning black in a JPEG.
    context.extent?.({ backgroundColor: "white", width: area.width, height: area.height });
    if (Math.max(area.width, area.height) > longSide) {
      context.resize(area.width > area.height ? { width: longSide } : { height: longSide });
    }
    if (turn) context.rotate(turn);
    const saved = await (await render()).saveAsync({ format: SaveFormat.JPEG, compress });
    session.ownFile(saved.uri);
    return saved.uri;
  } finally {
    held.forEach((object) => object.release());
  }
}

/** A temporary copy for recognition: cropped by fractions, and turned clockwise by degrees. */
export const copyForReading = (session, uri, { crop, turn } = {}) =>
  session.step(() => saveCopy(session, uri, { ...FOR_READING, crop, turn }));

export const copyForStoring = (session, uri) => session.step(() => saveCopy(session, uri, FOR_STORING));
