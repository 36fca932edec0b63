/**
 * Over the open page, in drawing order. They mount with the page, receive no touches, and may call
 * `useViewer`, `useTool` and `usePageTap`.
 */
export function ViewerPageLayers() {
  return <></>;
}

/** Floats at the top right of the canvas. */
export function ViewerToolbar() {
  return <></>;
}

/** Full-width bars and banners under the header. */
export function ViewerBars() {
  return <></>;
}

/** The header's accent button. */
export function ViewerPrimaryAction() {
  return <></>;
}

/** Beside Back, at the right of the page strip. */
export function ViewerFooterActions() {
  return <></>;
}

/** Bottom sheets and dialogs. */
export function ViewerSheets() {
  return <></>;
}

/** At the top right corner of a thumbnail. Props: `{exhibit, page}`. */
export function ViewerThumbnailMarker() {
  return <></>;
}

/** At the end of an exhibit's row. Props: `{exhibit}`. */
export function ViewerExhibitMarker() {
  return <></>;
}
