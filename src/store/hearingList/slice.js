import {createSlice} from '@reduxjs/toolkit';
import {stopNoteChanged, stopNoteEditorOpened} from './actions';

const slice = createSlice({
  name: 'hearingList',
  initialState: {
    /** @type {'loading'|'ready'|'failed'} */
    status: 'loading',
    /** @type {{id: string, name: string, stops: object[]}[]} */
    lists: [],
    activeListId: null,
    /** The stop that next and previous count from. It stays during a detour. */
    currentStopId: null,
    noteEditorStopId: null,
  },
  reducers: {
    listsReloadRequested(state) {
      state.status = 'loading';
    },
    listsLoaded(state, {payload: {lists, position}}) {
      Object.assign(state, {status: 'ready', lists}, position);
    },
    listsLoadFailed(state) {
      state.status = 'failed';
    },
    listChanged(state, {payload: list}) {
      const index = state.lists.findIndex(({id}) => id === list.id);
      state.lists[index === -1 ? state.lists.length : index] = list;
    },
    listDeleted(state, {payload: listId}) {
      state.lists = state.lists.filter(({id}) => id !== listId);
    },
    listActivated(state, {payload: listId}) {
      state.activeListId = listId;
    },
    currentStopChanged(state, {payload: stopId}) {
      state.currentStopId = stopId;
    },
    stopNoteEditorClosed(state) {
      state.noteEditorStopId = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stopNoteEditorOpened, (state, {payload: stopId}) => {
        state.noteEditorStopId = stopId;
      })
      .addCase(stopNoteChanged, (state, {payload: {stopId, note}}) => {
        const stops = state.lists.flatMap(list => list.stops);
        stops.find(({id}) => id === stopId).note = note;
      }),
});

export const {
  listsReloadRequested,
  listsLoaded,
  listsLoadFailed,
  listChanged,
  listDeleted,
  listActivated,
  currentStopChanged,
  stopNoteEditorClosed,
} = slice.actions;
export default slice.reducer;
