import {FONT_FAMILIES, measureText} from './fonts.mjs';

export const TEXT_COLOR = '#16181b';
const MARGIN = 54;
const LINE_SPACING = 1.56;
const BODY_SIZES = {serif: 12.8, sans: 11.4};
const VARIANT_MARKERS = {'*': 'bold', _: 'italic'};

/** Splits `text` into words, applying and removing its `*bold*` and `_italic_` markers. */
function parseWords(text, baseVariant) {
  let variant = baseVariant;
  return text
    .split(' ')
    .filter(Boolean)
    .map(source => {
      variant = VARIANT_MARKERS[source[0]] ?? variant;
      const word = {text: source.replace(/[*_]/g, ''), variant};
      if (/.[*_]\W*$/.test(source)) {
        variant = baseVariant;
      }
      return word;
    });
}

function breakLines(words, maxWidth) {
  const lines = [];
  for (const word of words) {
    const line = lines.at(-1);
    const width = line && line.width + line.words.at(-1).gap + word.width;
    if (line && width <= maxWidth) {
      line.words.push(word);
      line.width = width;
    } else {
      lines.push({words: [word], width: word.width});
    }
  }
  return lines;
}

/**
 * The drawing operations of one page, in points from its top left corner.
 * `cursor` is the top of the next block.
 */
export class PageLayout {
  operations = [];
  cursor = MARGIN;
  left = MARGIN;

  constructor({width, height, family, options}) {
    Object.assign(this, {width, height, family, options});
    this.contentWidth = width - 2 * MARGIN;
    this.right = width - MARGIN;
    this.bottom = height - MARGIN;
    this.bodySize = BODY_SIZES[family];
  }

  get words() {
    return this.operations.filter(operation => operation.type === 'word');
  }

  drawPath(path, {stroke, fill, lineWidth = 0.6}) {
    this.operations.push({type: 'path', path, stroke, fill, lineWidth});
  }

  drawRule(y, stroke = '#9aa0a6', lineWidth = 0.6) {
    this.drawPath(`M${this.left} ${y}H${this.right}`, {stroke, lineWidth});
  }

  /** Draws `text` wrapped to `width`, and returns the y below its last line. */
  drawText(text, style = {}) {
    const {
      x = this.left,
      y = this.cursor,
      width = this.right - x,
      size = this.bodySize,
      family = this.family,
      variant = 'regular',
      color = TEXT_COLOR,
      align = 'left',
      lineHeight = size * LINE_SPACING,
      isNumbered = false,
    } = style;
    const words = parseWords(text, variant).map((word, index) => {
      const font = FONT_FAMILIES[family][word.variant];
      return {
        text: word.text,
        font,
        width: measureText(word.text, font, size),
        gap: isNumbered && index === 0 ? size : measureText(' ', font, size),
      };
    });
    const lines = breakLines(words, width);
    lines.forEach((line, lineIndex) => {
      const slack = width - line.width;
      const isJustified = align === 'justify' && lineIndex < lines.length - 1;
      const stretch = isJustified ? slack / (line.words.length - 1) : 0;
      let wordX = x + ({centre: slack / 2, right: slack}[align] ?? 0);
      for (const {gap, ...word} of line.words) {
        const baseline = y + lineIndex * lineHeight + size;
        this.operations.push({
          type: 'word',
          ...word,
          x: wordX,
          baseline,
          size,
          color,
        });
        wordX += word.width + gap + stretch;
      }
    });
    return y + lines.length * lineHeight;
  }

  /** Draws `text` at the cursor and moves the cursor below it. */
  appendText(text, {spaceAfter = 13, ...style} = {}) {
    this.cursor = this.drawText(text, style) + spaceAfter;
  }
}
