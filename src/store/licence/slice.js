import {createSlice} from '@reduxjs/toolkit';
import {advanceLicenceTime, applyServerLicence} from 'domain/licence';
import {editRefused} from 'store/editGuard';

const addDeviceTime = payload => ({payload, meta: {deviceTime: Date.now()}});

const slice = createSlice({
  name: 'licence',
  initialState: {
    /** @type {import('domain/licence').LicenceRecord|null} Null in the guest workspace. */
    record: null,
    /** The server is asked only after this, so that the stored record cannot replace its answer. */
    isLoaded: false,
    /** @type {'licenceOptions'|'sampleNotice'|null} */
    openDialog: null,
  },
  reducers: {
    licenceLoaded(state, {payload: record}) {
      state.record = record;
      state.isLoaded = true;
    },
    licenceReceived: {
      prepare: addDeviceTime,
      reducer(state, {payload, meta: {deviceTime}}) {
        state.record = applyServerLicence(state.record, payload, deviceTime);
      },
    },
    licenceTimeAdvanced: {
      prepare: addDeviceTime,
      reducer(state, {meta: {deviceTime}}) {
        state.record &&= advanceLicenceTime(state.record, deviceTime);
      },
    },
    addonConfirmed(state) {
      state.record.hasAddon = true;
    },
    licenceOptionsOpened(state) {
      state.openDialog = 'licenceOptions';
    },
    licenceDialogClosed(state) {
      state.openDialog = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(editRefused, (state, {payload: reason}) => {
      state.openDialog =
        reason === 'sample' ? 'sampleNotice' : 'licenceOptions';
    }),
});

export const {
  licenceLoaded,
  licenceReceived,
  licenceTimeAdvanced,
  addonConfirmed,
  licenceOptionsOpened,
  licenceDialogClosed,
} = slice.actions;
export default slice.reducer;
