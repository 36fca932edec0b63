function getWords(blocks, imageSize) {
  const lines = blocks
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines);
  return lines.flatMap((line, lineIndex) =>
    line.words.map(({text, bbox}) => ({
      text,
      lineIndex,
      x: bbox.x0 / imageSize.width,
      y: bbox.y0 / imageSize.height,
      width: (bbox.x1 - bbox.x0) / imageSize.width,
      height: (bbox.y1 - bbox.y0) / imageSize.height,
    })),
  );
}

/** @param createWorker Starts a tesseract.js worker; called on first use. */
export function createFakeTextRecognizer({driver, createWorker}) {
  let pendingWorker = null;
  return {
    async recognizeWords(imagePath, imageSize) {
      const image = await driver.readFile(imagePath);
      pendingWorker ??= createWorker();
      const worker = await pendingWorker;
      const {data} = await worker.recognize(image, {}, {blocks: true});
      return getWords(data.blocks ?? [], imageSize);
    },

    async terminate() {
      await (await pendingWorker)?.terminate();
      pendingWorker = null;
    },
  };
}
