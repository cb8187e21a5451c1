import { invertDarkBands, keepOnlyLetters, lightnessOfPaper, measureTilt } from "./greyFilters";

const LETTERS_ACROSS_A_PAGE = 85;
const TALLEST_PAGE = 1.3;
const WIDTH_FOR_TILT = 900;

function draw(image, targetWidth, tilt, asNegative) {
  const scale = Math.min(targetWidth / image.width, (targetWidth * TALLEST_PAGE) / image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  const canvas = document.createElement("canvas");
  canvas.width = Math.ceil(width + height * Math.abs(Math.sin(tilt)));
  canvas.height = Math.ceil(height + width * Math.abs(Math.sin(tilt)));
  const context = canvas.getContext("2d", { willReadFrequently: true });
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(-tilt);
  context.drawImage(image, -width / 2, -height / 2, width, height);
  if (asNegative) {
    context.globalCompositeOperation = "difference";
    context.fillRect(-width / 2, -height / 2, width, height);
  }
  return canvas;
}

function readGrey(canvas) {
  const { data, width, height } = canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
  const pixels = new Uint8Array(width * height);
  for (let i = 0; i < pixels.length; i++) {
    pixels[i] = 0.3 * data[4 * i] + 0.59 * data[4 * i + 1] + 0.11 * data[4 * i + 2];
  }
  return { pixels, width, height };
}

function writeGrey(canvas, { pixels, width, height }) {
  const image = new ImageData(width, height);
  image.data.fill(255);
  for (let i = 0; i < pixels.length; i++) {
    image.data[4 * i] = image.data[4 * i + 1] = image.data[4 * i + 2] = pixels[i];
  }
  canvas.getContext("2d").putImageData(image, 0, 0);
}

const letterSizeAt = (width) => Math.round(width / LETTERS_ACROSS_A_PAGE);

/**
 * Draws a picture level and at the size that tesseract reads best. `clean` also removes rules,
 * boxes and shading, which tesseract takes for letters or lets hide them. `invert` makes light lettering dark.
 */
export async function drawForRecognition(uri, { width, clean, invert }) {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  // A screenshot from a phone in its dark theme.
  const asNegative = lightnessOfPaper(readGrey(draw(image, WIDTH_FOR_TILT, 0))) < 80;
  const small = readGrey(draw(image, WIDTH_FOR_TILT, 0, asNegative));
  keepOnlyLetters(small, letterSizeAt(WIDTH_FOR_TILT));
  const tilt = measureTilt(small);
  const canvas = draw(image, width, Math.abs(tilt) < 0.006 ? 0 : tilt, asNegative);
  image.close();
  if (clean) {
    const grey = readGrey(canvas);
    if (invert) invertDarkBands(grey, letterSizeAt(width));
    keepOnlyLetters(grey, letterSizeAt(width));
    writeGrey(canvas, grey);
  }
  return canvas;
}
