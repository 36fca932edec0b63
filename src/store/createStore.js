import {configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {editGuardMiddleware} from './editGuard';
import {rootReducer} from './rootReducer';
import {rootSaga} from './rootSaga';

/** Creates the store and starts its sagas. `rootTask.cancel()` stops them. */
export function createStore(services) {
  const sagaMiddleware = createSagaMiddleware({context: {services}});
  const store = configureStore({
    reducer: rootReducer,
    middleware: () => [editGuardMiddleware, sagaMiddleware],
    devTools: false,
  });
  return {store, rootTask: sagaMiddleware.run(rootSaga)};
}
