import {createSelector} from '@reduxjs/toolkit';
import {call, put, select, takeLatest} from 'redux-saga/effects';

import {Visibility} from 'domain/markup/content';
import {waitUntil} from 'store/effects';
import {
  selectIsLive,
  selectMarkupGroups,
  selectPresentationMode,
} from 'store/presentation/selectors';

import {
  selectAreColleaguesHidden,
  selectCurrentMarkups,
  selectVisibilityOverride,
} from './selectors';
import {visibilityOverridden} from './slice';

/** The markings that the Viewer draws. A revealed one is never hidden, because the tribunal sees it. */
export const selectVisibleMarkups = createSelector(
  selectCurrentMarkups,
  selectAreColleaguesHidden,
  selectMarkupGroups,
  (markups, areColleaguesHidden, {colleagues}) => {
    const hiddenMarkups = new Set(areColleaguesHidden ? colleagues : []);
    return markups.filter(markup => !hiddenMarkups.has(markup));
  },
);

/** The visibility that a stroke starting now gets. */
export const selectNextVisibility = state =>
  selectVisibilityOverride(state) ??
  (selectIsLive(state) ? Visibility.TRIBUNAL : Visibility.TEAM);

/**
 * An override ends when the value of its selector changes. TEAM outlasts Hold and Blank, so that
 * neither sends the next private stroke to the display.
 */
const SCOPE_SELECTORS = {
  [Visibility.TEAM]: selectPresentationMode,
  [Visibility.TRIBUNAL]: selectIsLive,
};

function* expireOverride({payload: visibility}) {
  if (visibility) {
    const selectScope = SCOPE_SELECTORS[visibility];
    const initialScope = yield select(selectScope);
    yield call(waitUntil, state => selectScope(state) !== initialScope);
    yield put(visibilityOverridden(null));
  }
}

export function* visibilitySaga() {
  yield takeLatest(visibilityOverridden, expireOverride);
}
