import {createCanvas, loadImage} from '@napi-rs/canvas';

/** Decodes a PNG or JPEG to `{width, data}`, with four bytes for each pixel in `data`. */
export async function decodeImage(imageBytes) {
  const image = await loadImage(imageBytes);
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return context.getImageData(0, 0, image.width, image.height);
}

/** Returns `[red, green, blue]` of each pixel in the rectangle `clip` of `page`. */
export async function readColors(page, clip) {
  const {data} = await decodeImage(await page.screenshot({clip}));
  return Array.from({length: data.length / 4}, (_, index) => [
    ...data.subarray(index * 4, index * 4 + 3),
  ]);
}

/** Below this, a channel's excess over the other two is the tint of a grey or JPEG noise. */
const MIN_CHANNEL_EXCESS = 40;

/**
 * Returns the centroid, to a fraction of a pixel, of what is red (`channelIndex` 0) or blue (2) in
 * `image`, and its horizontal standard deviation as `spread`.
 */
export function measureColoredArea({width, data}, channelIndex) {
  const sums = {weight: 0, x: 0, y: 0, squaredX: 0};
  for (let index = 0; index < data.length / 4; index += 1) {
    const offset = index * 4;
    const weight =
      data[offset + channelIndex] -
      Math.max(data[offset + 1], data[offset + 2 - channelIndex]);
    if (weight >= MIN_CHANNEL_EXCESS) {
      const x = (index % width) + 0.5;
      sums.weight += weight;
      sums.x += weight * x;
      sums.y += weight * (Math.floor(index / width) + 0.5);
      sums.squaredX += weight * x * x;
    }
  }
  const x = sums.x / sums.weight;
  return {
    x,
    y: sums.y / sums.weight,
    spread: Math.sqrt(sums.squaredX / sums.weight - x * x),
  };
}
