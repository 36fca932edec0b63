import {createRandom} from '../random.mjs';

/** Returns the SVG path data that joins `points`, each `[x, y]`. */
export function createPolyline(points) {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function createRectangle(x, y, width, height) {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function createCircle(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Returns a slanted, looping stroke that is the same for every use of `name`. */
export function createSignature(name, left, baseline) {
  const random = createRandom(name);
  const loopCount = 8 + Math.floor(random() * 3);
  let x = left + 6;
  let path = `M${left} ${baseline}`;
  for (let index = 0; index < loopCount; index += 1) {
    const isCapital = index === 0 || index === 3;
    const height = isCapital ? 32 + random() * 12 : 5 + random() * 13;
    const advance = isCapital ? 15 : 6 + random() * 6;
    const y = baseline - index * 0.6 + random() * 3;
    const overshoot = height * (0.3 + random() * 0.4);
    path += `C${x + advance + overshoot} ${y - height} ${x} ${y - height} ${x + advance * 0.5} ${y - 2}`;
    path += `Q${x + advance * 0.65} ${y + 2} ${x + advance} ${y - 1}`;
    x += advance;
  }
  return `${path}q26 -9 18 -1T${left + 14} ${baseline + 8}`;
}
