import {all, call} from 'redux-saga/effects';
import {accountSaga, guestSampleSaga} from './account/saga';
import {bundleImportSaga} from './bundleImport/saga';
import {citationsSaga} from './citations/saga';
import {clockSaga} from './clock/saga';
import {deviceSaga} from './device/saga';
import {downloadSaga} from './download/saga';
import {externalLinkSaga, linkReceiverSaga} from './externalLink/saga';
import {hearingListSaga} from './hearingList/saga';
import {incomingBundleSaga, openedFilesSaga} from './incomingBundle/saga';
import {lateDocumentsSaga} from './lateDocuments/saga';
import {licenceSaga} from './licence/saga';
import {appSwitcherOverlaySaga, lockSaga} from './lock/saga';
import {markupSaga} from './markup/saga';
import {visibilitySaga} from './markup/visibility';
import {matterSaga} from './matter/saga';
import {mattersSaga} from './matters/saga';
import {notesSaga} from './notes/saga';
import {ocrSaga} from './ocr/saga';
import {pageCacheSaga} from './pageCache/saga';
import {pageFitSaga} from './pageFit/saga';
import {pageWordsSaga} from './pageWords/saga';
import {pendingWritesSaga} from './pendingWrites/saga';
import {presentationSaga} from './presentation/saga';
import {searchSaga} from './search/saga';
import {sharePageSaga} from './sharePage/saga';
import {shownPagesSaga} from './shownPages/saga';
import {stylusSaga} from './stylus/saga';
import {syncSaga} from './sync/saga';
import {toolSettingsSaga} from './toolSettings/saga';
import {lastMatterSaga} from './viewer/lastMatterSaga';
import {viewerSaga} from './viewer/saga';
import {watchWorkspace} from './workspace/saga';

/**
 * These run while a workspace is open, with `workspace` in their context, and start before
 * `workspaceOpened` is dispatched. An uncaught error closes the workspace, so each worker handles
 * its own, usually through `withFailureToast`.
 */
const workspaceSagas = [
  licenceSaga,
  lockSaga,
  guestSampleSaga,
  mattersSaga,
  bundleImportSaga,
  downloadSaga,
  syncSaga,
  incomingBundleSaga,
  lateDocumentsSaga,
  matterSaga,
  viewerSaga,
  presentationSaga,
  shownPagesSaga,
  hearingListSaga,
  clockSaga,
  lastMatterSaga,
  externalLinkSaga,
  citationsSaga,
  markupSaga,
  pageWordsSaga,
  ocrSaga,
  searchSaga,
  pendingWritesSaga,
  notesSaga,
  sharePageSaga,
  visibilitySaga,
];

export function* rootSaga() {
  yield all([
    call(watchWorkspace, workspaceSagas),
    call(deviceSaga),
    call(linkReceiverSaga),
    call(openedFilesSaga),
    call(pageCacheSaga),
    call(pageFitSaga),
    call(stylusSaga),
    call(toolSettingsSaga),
    call(appSwitcherOverlaySaga),
    call(accountSaga),
  ]);
}
