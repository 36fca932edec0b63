import {createSlice} from '@reduxjs/toolkit';
import {matterOpened} from 'store/matter/slice';

const slice = createSlice({
  name: 'externalLink',
  initialState: {
    /** A result of `parseCitationLink` that waits for its workspace to open. */
    pending: null,
    receivedCount: 0,
  },
  reducers: {
    linkReceived(state, {payload: link}) {
      state.pending = link;
      state.receivedCount += 1;
    },
    linkConsumed(state) {
      state.pending = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(matterOpened, state => {
      state.pending = null;
    }),
});

export const {linkReceived, linkConsumed} = slice.actions;
export const selectPendingLink = state => state.externalLink.pending;
export const selectReceivedLinkCount = state =>
  state.externalLink.receivedCount;
export default slice.reducer;
