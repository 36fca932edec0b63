import {getNoteId} from 'domain/markup/content';
import {selectMatterId} from 'store/matter/selectors';
import {matterOpenRequested} from 'store/matter/slice';
import {selectMatters} from 'store/matters/slice';
import {writeQueued} from 'store/pendingWrites/slice';
import {selectUserId} from 'store/workspace/slice';
import {createTestServices} from '../../../../dev/testing/createTestServices';
import {importFile} from '../../../../dev/testing/importFile';
import {createSignedInStore} from '../../../../dev/testing/signIn';
import {
  AMARA,
  createSyncTablet,
  createTeamServer,
  TOM,
} from '../../../../dev/testing/syncTablet';
import {
  getTestExhibitId,
  MATTER_ID,
  writeTestBundle,
} from '../../../../dev/testing/testBundles';
import {selectSharingProposal, selectSyncState} from '../selectors';
import {sharingChangeRequested, sharingConfirmed} from '../slice';

export const EXHIBIT_ID = getTestExhibitId('C-1');

let bundlePath;

/** Returns a server, Amara's store `app` and the tablet of her colleague `tom`, both with the test matter. */
export async function createTeam() {
  bundlePath ??= await writeTestBundle();
  const server = await createTeamServer();
  const tom = await createSyncTablet(server, TOM, bundlePath);
  const app = await createSignedInStore(createTestServices({server}), AMARA);
  await importFile(app, bundlePath);
  return {server, app, tom};
}

export const selectTestMatter = state =>
  selectMatters(state).find(matter => matter.id === MATTER_ID);

export const selectTestSyncState = state =>
  selectTestMatter(state) && selectSyncState(state, selectTestMatter(state));

export const waitForSyncState = (app, expected) =>
  app.waitForState(state => selectTestSyncState(state) === expected);

export const countSyncRequests = app =>
  app.services.backend.requests.filter(({method}) => method === 'syncMatter')
    .length;

export function requestSharing(app, isEnabled, matterId = MATTER_ID) {
  app.store.dispatch(sharingChangeRequested({matterId, isEnabled}));
}

export async function startSharing(app, expectedState = 'synced') {
  requestSharing(app, true);
  await app.waitForState(selectSharingProposal);
  app.store.dispatch(sharingConfirmed());
  await waitForSyncState(app, expectedState);
}

export async function openMatter(app) {
  app.store.dispatch(matterOpenRequested({matterId: MATTER_ID}));
  await app.waitForState(selectMatterId);
}

/** Saves a note whether or not its matter is open. */
export async function saveNote(app, body) {
  const authorId = app.select(selectUserId);
  const note = {
    id: getNoteId(EXHIBIT_ID, authorId),
    matterId: MATTER_ID,
    exhibitId: EXHIBIT_ID,
    authorId,
    body,
    updatedAt: Date.now(),
  };
  app.store.dispatch(writeQueued({notes: [note]}));
  await app.waitForState(state => !state.pendingWrites.notes[note.id]);
}

export async function readColleagueNotes(tom) {
  await tom.sync();
  return (await tom.readNotes()).map(note => note.body);
}
