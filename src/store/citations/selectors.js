const NO_ITEMS = [];

export const selectRecognition = state => state.citations.recognition;
export const selectHighlightedLabel = state => state.citations.highlightedLabel;

/** Empty until the links of this very page are loaded, so another page's links are never tappable. */
export function selectPageLinks(state, exhibit, page) {
  const {loaded} = state.citations;
  const isLoaded =
    loaded?.exhibitId === exhibit.id &&
    loaded.documentSha256 === exhibit.documentSha256 &&
    loaded.page === page;
  return isLoaded ? loaded.links : NO_ITEMS;
}

export function selectCitingPages(state, exhibitId) {
  const {loaded} = state.citations;
  return loaded?.exhibitId === exhibitId ? loaded.citingPages : NO_ITEMS;
}
