import {createSlice, original} from '@reduxjs/toolkit';

import {createEditAction} from 'store/editGuard';
import {applyChanges, writeQueued} from 'store/pendingWrites/slice';

/** Dispatched before a tool acts on a read-only matter, so that the edit guard refuses it. */
export const markupEditAttempted = createEditAction('markup/editAttempted');

/**
 * One step of a page's history. Payload: `{exhibitId, page, added?, removed?}`. `added` are
 * `{id?, documentSha256, kind, path, colour, visibility}`, and `removed` are stored markings.
 */
export const markupsEdited = createEditAction('markup/edited');

/** Deletes markings and offers Undo. Payload: `{exhibitId, page, markups}`. */
export const markupsDeleteRequested = createEditAction(
  'markup/deleteRequested',
);

/** Moves markings of an earlier version to `page` of the current one. Payload: `{exhibitId, page, markups}`. */
export const earlierMarkupsKept = createEditAction('markup/earlierMarkupsKept');

/** The payload of each of these is `{exhibitId, page}`. */
export const undoRequested = createEditAction('markup/undoRequested');
export const redoRequested = createEditAction('markup/redoRequested');

export const getHistoryKey = ({exhibitId, page}) => `${exhibitId}:${page}`;

function groupByPage(markups) {
  const markupsByPage = {};
  markups.forEach(markup => (markupsByPage[markup.page] ??= []).push(markup));
  return markupsByPage;
}

const compareCreationTimes = (first, second) =>
  first.createdAt - second.createdAt;

const slice = createSlice({
  name: 'markup',
  initialState: {
    /** Undeleted markings in drawing order, by exhibit id and then by page. */
    markups: {},
    loadedExhibitIds: [],
    /** @type {{exhibitId: string, documentSha256: string, page: number, authorId: string, markupCount: number}[]} */
    markedPages: [],
    earlierVersions: [],
    /** @type {{id: string, email: string}[]} */
    authors: [],
    /** A History of `domain/markup/history`, by `getHistoryKey`. */
    histories: {},
    /** @type {'tribunal'|'team'|null} */
    visibilityOverride: null,
    areColleaguesHidden: false,
  },
  reducers: {
    /** An unchanged marking keeps its identity, so that it is not drawn again. */
    markupsLoaded(state, {payload: {exhibitId, markups}}) {
      const previous = Object.values(
        original(state).markups[exhibitId] ?? {},
      ).flat();
      const previousById = new Map(previous.map(markup => [markup.id, markup]));
      state.markups[exhibitId] = groupByPage(
        markups.map(markup => {
          const known = previousById.get(markup.id);
          return known?.updatedAt === markup.updatedAt ? known : markup;
        }),
      );
      if (!state.loadedExhibitIds.includes(exhibitId)) {
        state.loadedExhibitIds.push(exhibitId);
      }
    },
    /** The payload is the id of the open exhibit, which stays on screen until it is reloaded. */
    markupsInvalidated(state, {payload: exhibitId}) {
      const openMarkups = original(state).markups[exhibitId];
      state.markups = openMarkups ? {[exhibitId]: openMarkups} : {};
      state.loadedExhibitIds = [];
    },
    /** Payload: `{markedPages, earlierVersions, authors}`. */
    markupSummaryLoaded(state, {payload}) {
      Object.assign(state, payload);
    },
    historyChanged(state, {payload: {location, history}}) {
      state.histories[getHistoryKey(location)] = history;
    },
    visibilityOverridden(state, {payload: visibility}) {
      state.visibilityOverride = visibility;
    },
    colleaguesHiddenChanged(state, {payload: areHidden}) {
      state.areColleaguesHidden = areHidden;
    },
  },
  extraReducers: builder =>
    // The markings of one write belong to one exhibit.
    builder.addCase(writeQueued, (state, {payload: {markups = []}}) => {
      Object.entries(groupByPage(markups)).forEach(([page, changes]) => {
        const [{exhibitId}] = changes;
        const previous = original(state).markups[exhibitId]?.[page] ?? [];
        state.markups[exhibitId] ??= {};
        state.markups[exhibitId][page] = applyChanges(previous, changes).sort(
          compareCreationTimes,
        );
      });
    }),
});

export const {
  markupsLoaded,
  markupsInvalidated,
  markupSummaryLoaded,
  historyChanged,
  visibilityOverridden,
  colleaguesHiddenChanged,
} = slice.actions;
export default slice.reducer;
