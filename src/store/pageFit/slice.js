import {createSlice} from '@reduxjs/toolkit';
import {NavigationCause} from 'domain/navigationCause';
import {selectPresentationMode} from 'store/presentation/selectors';
import {pageOpened} from 'store/viewer/slice';

/** These jumps lead to a word or a marking that may be anywhere on the page. */
const WHOLE_PAGE_CAUSES = [
  NavigationCause.SEARCH_RESULT,
  NavigationCause.CITED_IN,
  NavigationCause.NOTE,
];

/** How the Viewer fits a page that is not zoomed. */
const slice = createSlice({
  name: 'pageFit',
  initialState: {
    /** @type {'page'|'width'} */
    preferredFit: 'page',
    /** True from a jump in WHOLE_PAGE_CAUSES until the next jump. */
    needsWholePage: false,
  },
  reducers: {
    pageFitLoaded(state, {payload: fit}) {
      state.preferredFit = fit;
    },
    pageFitChosen: (state, {payload: fit}) => ({
      preferredFit: fit,
      needsWholePage: false,
    }),
  },
  extraReducers: builder =>
    builder.addCase(pageOpened, (state, {payload: {cause}}) => {
      if (cause !== NavigationCause.PAGE_TURN) {
        state.needsWholePage = WHOLE_PAGE_CAUSES.includes(cause);
      }
    }),
});

export const {pageFitLoaded, pageFitChosen} = slice.actions;

export const selectPreferredFit = state => state.pageFit.preferredFit;

/** The display shows all of an unzoomed page, so during a presentation the Viewer does too. */
export function selectPageFit(state) {
  return state.pageFit.needsWholePage || selectPresentationMode(state) !== 'off'
    ? 'page'
    : selectPreferredFit(state);
}

export default slice.reducer;
