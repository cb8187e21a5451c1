const hasBox = ({ boundingBox }) => boundingBox?.width > 0 && boundingBox.height > 0;

/** The engines also read turned text, and give its words in reading order with unturned boxes. */
function runsLeftToRight(elements) {
  const first = elements[0].boundingBox;
  const last = elements[elements.length - 1].boundingBox;
  return last.x - first.x > Math.abs(last.y - first.y);
}

/** ML Kit on Android and Vision on iOS. A page that is not upright yields no words. */
export function createTextRecognizer() {
  return {
    passCount: 1,
    async recognize(uri) {
      // Required here because it throws on import in a build without the native module.
      const { blocks } = await require("expo-mlkit-ocr").recognizeText(uri);
      const lines = blocks.flatMap((block) => block.lines).map((line) => line.elements.filter(hasBox));
      const phrases = lines.filter((elements) => elements.length > 1);
      if (phrases.filter(runsLeftToRight).length < phrases.length / 2) return [];
      return lines.flat().map(({ text, boundingBox }) => ({ text, ...boundingBox }));
    },
    close() {},
  };
}
