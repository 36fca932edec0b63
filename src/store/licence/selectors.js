import {createSelector} from '@reduxjs/toolkit';
import {evaluateLicence} from 'domain/licence';

export const selectLicenceRecord = state => state.licence.record;
export const selectIsLicenceLoaded = state => state.licence.isLoaded;
export const selectLicenceDialog = state => state.licence.openDialog;
export const selectLicence = createSelector(
  selectLicenceRecord,
  record => record && evaluateLicence(record),
);
