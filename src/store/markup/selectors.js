import {createSelector} from '@reduxjs/toolkit';

import {EMPTY_HISTORY} from 'domain/markup/history';
import {selectLocation, selectOpenExhibit} from 'store/viewer/selectors';
import {selectUserId} from 'store/workspace/slice';

import {getHistoryKey} from './slice';

const NO_MARKUPS = Object.freeze([]);

export const selectIsExhibitLoaded = (state, exhibitId) =>
  state.markup.loadedExhibitIds.includes(exhibitId);
export const selectMarkedPages = state => state.markup.markedPages;
export const selectVisibilityOverride = state =>
  state.markup.visibilityOverride;
export const selectAreColleaguesHidden = state =>
  state.markup.areColleaguesHidden;

export const selectHistory = (state, location) =>
  state.markup.histories[getHistoryKey(location)] ?? EMPTY_HISTORY;

export const selectAuthorEmails = createSelector(
  state => state.markup.authors,
  authors => new Map(authors.map(({id, email}) => [id, email])),
);

/** The page's undeleted markings of every author and every version, in drawing order. */
export const selectPageMarkups = (state, exhibitId, page) =>
  state.markup.markups[exhibitId]?.[page] ?? NO_MARKUPS;

/** The open page's markings of every author that were made on the current version. */
export const selectCurrentMarkups = createSelector(
  state => {
    const location = selectLocation(state);
    return selectPageMarkups(state, location?.exhibitId, location?.page);
  },
  state => selectOpenExhibit(state)?.documentSha256,
  (markups, documentSha256) =>
    markups.filter(markup => markup.documentSha256 === documentSha256),
);

export const selectOwnMarkups = createSelector(
  selectCurrentMarkups,
  selectUserId,
  (markups, userId) => markups.filter(markup => markup.authorId === userId),
);

/**
 * The open exhibit's pages that were marked on a replaced document.
 * @returns {{version: object, page: number, markups: object[]}[]}
 */
export const selectEarlierPages = createSelector(
  state => state.markup.earlierVersions,
  selectOpenExhibit,
  state => state.markup.markups[selectLocation(state)?.exhibitId],
  (versions, exhibit, markupsByPage = {}) =>
    versions
      .filter(
        version =>
          version.exhibitId === exhibit?.id &&
          version.documentSha256 !== exhibit.documentSha256,
      )
      .flatMap(version =>
        Object.entries(markupsByPage).map(([page, markups]) => ({
          version,
          page: Number(page),
          markups: markups.filter(
            markup => markup.documentSha256 === version.documentSha256,
          ),
        })),
      )
      .filter(({markups}) => markups.length > 0),
);
