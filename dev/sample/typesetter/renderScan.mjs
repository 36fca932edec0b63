import {createRequire} from 'node:module';
import {createCanvas, GlobalFonts, Path2D} from '@napi-rs/canvas';
import {createRandom} from '../random.mjs';
import {FONT_FAMILIES} from './fonts.mjs';

const PIXELS_PER_POINT = 150 / 72;
const JPEG_QUALITY = 50;
const SPECK_COUNT = 70;
const INK_COLOR = '#202020';

const require = createRequire(import.meta.url);
for (const [variant, fileSuffix] of [
  ['regular', 'Regular'],
  ['bold', 'Bold'],
  ['italic', 'Italic'],
]) {
  GlobalFonts.registerFromPath(
    require.resolve(
      `pdfjs-dist/standard_fonts/LiberationSans-${fileSuffix}.ttf`,
    ),
    `Scan ${FONT_FAMILIES.sans[variant]}`,
  );
}

function drawPaper(context, {width, height}, random) {
  const shadow = context.createLinearGradient(0, 0, 26, 0);
  shadow.addColorStop(0, '#bdbdb8');
  shadow.addColorStop(1, '#f6f5f0');
  context.fillStyle = shadow;
  context.fillRect(0, 0, width, height);
  context.fillStyle = '#9a9a96';
  for (let index = 0; index < SPECK_COUNT; index += 1) {
    const size = 0.3 + random() * 0.6;
    context.fillRect(random() * width, random() * height, size, size);
  }
  for (const offset of [-113, 113]) {
    context.beginPath();
    context.arc(27, height / 2 + offset, 7.5, 0, 2 * Math.PI);
    context.fill();
  }
}

function drawOperation(context, operation) {
  if (operation.type === 'word') {
    context.font = `${operation.size}px "Scan ${operation.font}"`;
    context.fillText(operation.text, operation.x, operation.baseline);
  } else if (operation.fill) {
    context.fill(new Path2D(operation.path));
  } else {
    context.lineWidth = operation.lineWidth;
    context.stroke(new Path2D(operation.path));
  }
}

/** Returns `layout` as the JPEG of a slightly skewed, hole-punched photocopy. */
export function renderScan(layout) {
  const random = createRandom(layout.words.map(word => word.text).join(' '));
  const canvas = createCanvas(
    Math.round(layout.width * PIXELS_PER_POINT),
    Math.round(layout.height * PIXELS_PER_POINT),
  );
  const context = canvas.getContext('2d');
  context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  drawPaper(context, layout, random);
  context.rotate((random() - 0.5) * 0.012);
  context.fillStyle = INK_COLOR;
  context.strokeStyle = INK_COLOR;
  layout.operations.forEach(operation => drawOperation(context, operation));
  return canvas.encode('jpeg', JPEG_QUALITY);
}
