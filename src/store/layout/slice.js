import {createSlice} from '@reduxjs/toolkit';

/** Which panel and which bottom sheet of Matter home are open. */
const slice = createSlice({
  name: 'layout',
  initialState: {
    /** @type {'exhibits'|'hearingList'|'chronology'|'search'|'notes'} */
    activeTab: 'exhibits',
    isPanelOpen: true,
    /** @type {'note'|'clock'|'shownToday'|null} */
    openSheet: null,
  },
  reducers: {
    tabOpened(state, {payload: tab}) {
      state.activeTab = tab;
      state.isPanelOpen = true;
    },
    panelClosed(state) {
      state.isPanelOpen = false;
    },
    sheetOpened(state, {payload: sheet}) {
      state.openSheet = sheet;
    },
    sheetClosed(state) {
      state.openSheet = null;
    },
  },
});

export const {tabOpened, panelClosed, sheetOpened, sheetClosed} = slice.actions;
export const selectActiveTab = state => state.layout.activeTab;
export const selectIsPanelOpen = state => state.layout.isPanelOpen;
export const selectOpenSheet = state => state.layout.openSheet;
export default slice.reducer;
