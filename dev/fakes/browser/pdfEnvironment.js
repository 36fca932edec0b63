const PDFJS_URL = '/vendor/pdfjs';
const JPEG_QUALITY = 0.9;

async function loadPdfjs() {
  const pdfjs = await import(
    /* webpackIgnore: true */ `${PDFJS_URL}/legacy/build/pdf.mjs`
  );
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}/legacy/build/pdf.worker.mjs`;
  return pdfjs;
}

export const browserPdfEnvironment = {
  loadPdfjs,
  documentOptions: {
    cMapUrl: `${PDFJS_URL}/cmaps/`,
    iccUrl: `${PDFJS_URL}/iccs/`,
    standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
    wasmUrl: `${PDFJS_URL}/wasm/`,
  },
  createCanvas: (width, height) =>
    Object.assign(document.createElement('canvas'), {width, height}),
  async encodeJpeg(canvas) {
    const blob = await new Promise(resolve =>
      canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
    );
    return new Uint8Array(await blob.arrayBuffer());
  },
};
