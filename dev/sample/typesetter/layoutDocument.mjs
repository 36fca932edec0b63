import {BLOCKS, drawRunningHeader} from './blocks.mjs';
import {PageLayout} from './PageLayout.mjs';

const A4_PORTRAIT = [595, 842];
const A4_LANDSCAPE = [842, 595];
const PAGE_SIZES = {
  a3: [1191, 842],
  landscape: A4_LANDSCAPE,
  letter: [612, 792],
  rotated: A4_LANDSCAPE,
  sideways: A4_LANDSCAPE,
};

/** Lays out a parsed document. Throws if a page's blocks exceed its height. */
export function layoutDocument({title, issuer, options, pages}) {
  return pages.map((source, index) => {
    const pageOptions = [...options, ...source.options];
    const [width, height] =
      pageOptions.map(option => PAGE_SIZES[option]).find(Boolean) ??
      A4_PORTRAIT;
    // Scans are drawn in Liberation Sans, which has Helvetica's metrics.
    const isSans = options.includes('sans') || options.includes('scan');
    const page = new PageLayout({
      width,
      height,
      family: isSans ? 'sans' : 'serif',
      options: pageOptions,
    });
    if (index > 0) {
      const pageText = `Page ${index + 1} of ${pages.length}`;
      drawRunningHeader(page, issuer?.name ?? title.toUpperCase(), pageText);
    }
    for (const {type, text} of source.blocks) {
      BLOCKS[type](page, text, issuer);
    }
    if (page.cursor > page.bottom + 20) {
      throw new Error(
        `Page ${index + 1} of "${title}" overflows: cursor ${Math.round(page.cursor)}, bottom ${page.bottom}`,
      );
    }
    return page;
  });
}
