import {createAction, createSlice} from '@reduxjs/toolkit';
import {PartyFilter} from 'domain/exhibitFilter';
import {NavigationCause} from 'domain/navigationCause';
import {tabOpened} from 'store/layout/slice';
import {pageOpened} from 'store/viewer/slice';

export const moreResultsRequested = createAction('search/moreRequested');

const HIT_PRESERVING_CAUSES = [
  NavigationCause.SEARCH_RESULT,
  NavigationCause.PAGE_TURN,
];

const initialState = {
  query: '',
  partyFilter: PartyFilter.ALL,
  /** @type {'idle'|'searching'|'ready'|'failed'} */
  status: 'idle',
  /** The `{query, partyFilter}` that `results` answer. They stay on screen during the next search. */
  criteria: null,
  results: [],
  /** Null while the first results are shown and the rest are being counted. */
  totalCount: null,
  /** The `{key, exhibitId, query}` of the result whose hits the Viewer boxes. */
  openResult: null,
  isFocusRequested: false,
};

const slice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    queryChanged(state, {payload: query}) {
      if (!query.trim()) {
        return {...initialState, query, partyFilter: state.partyFilter};
      }
      return {...state, query, status: 'searching'};
    },
    partyFilterChanged(state, {payload: partyFilter}) {
      state.partyFilter = partyFilter;
    },
    /** Repeats the search, and keeps as many results as are loaded. */
    searchRefreshRequested(state) {
      state.status = state.query.trim() ? 'searching' : 'idle';
    },
    resultsLoaded(state, {payload: {criteria, offset, results, totalCount}}) {
      state.status = totalCount === null ? 'searching' : 'ready';
      state.criteria = criteria;
      state.results = [...state.results.slice(0, offset), ...results];
      state.totalCount = totalCount;
    },
    searchFailed(state) {
      state.status = 'failed';
    },
    /** The payload is a SearchResult. */
    resultOpened(state, {payload: {key, exhibitId}}) {
      state.openResult = {key, exhibitId, query: state.criteria.query};
    },
    searchFieldFocused(state) {
      state.isFocusRequested = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(tabOpened, (state, {payload: tab}) => {
        state.isFocusRequested = tab === 'search';
      })
      .addCase(pageOpened, (state, {payload: {cause}}) => {
        if (!HIT_PRESERVING_CAUSES.includes(cause)) {
          state.openResult = null;
        }
      }),
});

export const {
  queryChanged,
  partyFilterChanged,
  searchRefreshRequested,
  resultsLoaded,
  searchFailed,
  resultOpened,
  searchFieldFocused,
} = slice.actions;

export const selectSearch = state => state.search;
export const selectOpenResult = state => state.search.openResult;
export default slice.reducer;
