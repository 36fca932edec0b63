import {
  all,
  call,
  getContext,
  put,
  race,
  take,
  takeEvery,
} from 'redux-saga/effects';
import strings from 'localization/strings';
import {withFailureToast} from 'store/effects';
import {
  matterClosed,
  matterOpened,
  matterOpenRequested,
} from 'store/matter/slice';
import {workspaceOpened} from 'store/workspace/slice';

function* saveLastMatter(key, action) {
  const {settings} = yield getContext('services');
  if (matterOpened.match(action)) {
    yield call(settings.set, key, action.payload.matter.id);
  } else {
    yield call(settings.remove, key);
  }
}

/** A matter that is requested first, such as the target of a link, takes precedence. */
function* reopenLastMatter(key) {
  const {settings} = yield getContext('services');
  const {startup} = yield race({
    startup: all({
      workspace: take(workspaceOpened),
      matterId: call(settings.get, key),
    }),
    request: take(matterOpenRequested),
  });
  if (startup?.matterId) {
    yield put(matterOpenRequested({matterId: startup.matterId}));
  }
}

/** Reopens the matter that was open when the app last ended. */
export function* lastMatterSaga() {
  const {id} = yield getContext('workspace');
  const key = `lastMatterId.${id}`;
  yield takeEvery(
    [matterOpened, matterClosed],
    withFailureToast(saveLastMatter, strings.viewer.savePositionFailed),
    key,
  );
  yield call(
    withFailureToast(reopenLastMatter, strings.viewer.restoreFailed),
    key,
  );
}
