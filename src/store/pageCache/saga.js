import {call, getContext, takeEvery} from 'redux-saga/effects';
import strings from 'localization/strings';
import {withFailureToast} from 'store/effects';
import {matterClosed} from 'store/matter/slice';
import {workspaceRequested} from 'store/workspace/slice';

function* clearPageCache() {
  const pageCache = yield getContext('pageCache');
  yield call(pageCache.clear);
}

/** No image of a page outlasts its matter. Start-up requests a workspace, so it clears them too. */
export function* pageCacheSaga() {
  yield takeEvery(
    [workspaceRequested, matterClosed],
    withFailureToast(clearPageCache, strings.viewer.clearImagesFailed),
  );
}
