import {configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {editGuardMiddleware} from './editGuard';
import {createPageRecognizer} from './ocr/pageRecognizer';
import {createPageCache} from './pageCache/pageCache';
import {rootReducer} from './rootReducer';
import {rootSaga} from './rootSaga';

/** Creates the store and starts its sagas. `rootTask.cancel()` stops them. */
export function createStore(services) {
  const pageCache = createPageCache(services);
  const pageRecognizer = createPageRecognizer(services);
  const sagaMiddleware = createSagaMiddleware({
    context: {pageCache, pageRecognizer, services},
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: () => [editGuardMiddleware, sagaMiddleware],
    devTools: false,
  });
  store.pageCache = pageCache;
  return {store, rootTask: sagaMiddleware.run(rootSaga)};
}
