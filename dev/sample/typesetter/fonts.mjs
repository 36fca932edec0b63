import {StandardFontEmbedder, StandardFonts} from '@cantoo/pdf-lib';

/** The standard PDF fonts, which need no embedding, by family and variant. */
export const FONT_FAMILIES = {
  serif: {
    regular: StandardFonts.TimesRoman,
    bold: StandardFonts.TimesRomanBold,
    italic: StandardFonts.TimesRomanItalic,
  },
  sans: {
    regular: StandardFonts.Helvetica,
    bold: StandardFonts.HelveticaBold,
    italic: StandardFonts.HelveticaOblique,
  },
};

const metricsByFont = new Map(
  Object.values(FONT_FAMILIES)
    .flatMap(Object.values)
    .map(font => [font, StandardFontEmbedder.for(font)]),
);

/** Sums single glyphs, because pdf-lib measures with kerning but draws without it. */
export function measureText(text, font, size) {
  const metrics = metricsByFont.get(font);
  return [...text].reduce(
    (width, character) => width + metrics.widthOfTextAtSize(character, size),
    0,
  );
}
