import {
  all,
  call,
  getContext,
  put,
  setContext,
  takeLatest,
} from 'redux-saga/effects';
import {migrateDatabase, NewerDatabaseError} from 'database/migrate';
import {
  workspaceOpened,
  workspaceOpenFailed,
  workspaceRequested,
} from './slice';

/** Opens the workspace and runs `sagas` in its context until another workspace is requested. */
function* runWorkspace(sagas, {payload: {id, userId}}) {
  const services = yield getContext('services');
  const directory = `${services.fileSystem.dataDirectory}/${id}`;
  let database;
  try {
    database = yield call(services.database.open, `${id}.db`);
    yield call(migrateDatabase, database);
    yield call(services.fileSystem.makeDirectory, directory);
    yield setContext({workspace: {id, userId, database, directory}});
    yield all([
      ...sagas.map(saga => call(saga)),
      put(workspaceOpened({directory})),
    ]);
  } catch (error) {
    const isNewerVersion = error instanceof NewerDatabaseError;
    yield put(workspaceOpenFailed({isNewerVersion}));
  } finally {
    database?.close();
  }
}

export function* watchWorkspace(sagas) {
  yield takeLatest(workspaceRequested, runWorkspace, sagas);
}
