import {combineReducers} from '@reduxjs/toolkit';
import account from './account/slice';
import bundleImport from './bundleImport/slice';
import citations from './citations/slice';
import clock from './clock/slice';
import device from './device/slice';
import display from './display/slice';
import download from './download/slice';
import externalLink from './externalLink/slice';
import hearingList from './hearingList/slice';
import incomingBundle from './incomingBundle/slice';
import lateDocuments from './lateDocuments/slice';
import layout from './layout/slice';
import licence from './licence/slice';
import lock from './lock/slice';
import markup from './markup/slice';
import matter, {matterClosed, matterOpened} from './matter/slice';
import matters from './matters/slice';
import notes from './notes/slice';
import ocr from './ocr/slice';
import pageFit from './pageFit/slice';
import pageWords from './pageWords/slice';
import pendingWrites from './pendingWrites/slice';
import {cancelPendingPage} from './presentation/cancelPendingPage';
import {followViewer} from './presentation/followViewer';
import presentation from './presentation/slice';
import search from './search/slice';
import sharePage from './sharePage/slice';
import shownPages from './shownPages/slice';
import stylus from './stylus/slice';
import sync from './sync/slice';
import toast from './toast/slice';
import toolSettings from './toolSettings/slice';
import viewer from './viewer/slice';
import workspace, {workspaceRequested} from './workspace/slice';

/** State that lasts as long as the app runs. */
const appReducers = {
  account,
  device,
  display,
  externalLink,
  incomingBundle,
  pageFit,
  stylus,
  toast,
  toolSettings,
  workspace,
};

/** State that is discarded when the account changes. */
const workspaceReducers = {
  bundleImport,
  download,
  licence,
  lock,
  lateDocuments,
  matters,
  ocr,
  pendingWrites,
  sync,
};

/** State that is discarded when a matter opens or closes. */
const matterReducers = {
  citations,
  clock,
  hearingList,
  layout,
  markup,
  matter,
  notes,
  pageWords,
  search,
  presentation,
  shownPages,
  sharePage,
  viewer,
};

const combinedReducer = combineReducers({
  ...appReducers,
  ...workspaceReducers,
  ...matterReducers,
});

function keepSlices(state, reducers) {
  return Object.fromEntries(
    Object.keys(reducers).map(name => [name, state[name]]),
  );
}

function discardEndedState(state, action) {
  if (workspaceRequested.match(action)) {
    return keepSlices(state, appReducers);
  }
  if (matterOpened.match(action) || matterClosed.match(action)) {
    return keepSlices(state, {...appReducers, ...workspaceReducers});
  }
  return state;
}

export function rootReducer(state, action) {
  const nextState = combinedReducer(discardEndedState(state, action), action);
  return cancelPendingPage(state, followViewer(state, nextState, action));
}
