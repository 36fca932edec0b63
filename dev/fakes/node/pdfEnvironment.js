import path from 'node:path';
import {requireWithNode} from './requireWithNode';

const JPEG_QUALITY = 90;
const pdfjsDirectory = path.dirname(
  requireWithNode.resolve('pdfjs-dist/package.json'),
);

export const nodePdfEnvironment = {
  loadPdfjs: () => requireWithNode('pdfjs-dist/legacy/build/pdf.mjs'),
  documentOptions: {
    cMapUrl: `${pdfjsDirectory}/cmaps/`,
    standardFontDataUrl: `${pdfjsDirectory}/standard_fonts/`,
    wasmUrl: `${pdfjsDirectory}/wasm/`,
  },
  createCanvas: (width, height) =>
    requireWithNode('@napi-rs/canvas').createCanvas(width, height),
  encodeJpeg: canvas => canvas.encode('jpeg', JPEG_QUALITY),
};
