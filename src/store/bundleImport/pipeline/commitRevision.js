import {listExhibits} from 'database/exhibitRepository';
import {findMatter} from 'database/matterRepository';
import {
  buildMatterStateSave,
  findMatterState,
} from 'database/matterStateRepository';
import {listParties} from 'database/partyRepository';
import {
  buildBundleLinkWrites,
  buildDocumentWrites,
  buildMatterWrite,
  buildPartyWrites,
  buildUnusedDocumentDeletion,
} from 'database/revisionRepository';
import {buildSampleSeedInserts} from 'database/sampleSeedRepository';
import {mergeParties} from 'domain/partyMerge';
import {findUnlistedDocuments} from 'domain/revision';
import {getSyncKeyName} from 'domain/secretNames';
import {throwIfAborted} from 'services/abortSignal';
import {getDocumentSizes} from 'store/matters/storage';
import {createExhibitRow, sumDocumentSizes} from './storeDocuments';

// The MatterState value `{manifestSha256, parties}` of the bundle that was imported last.
const LAST_BUNDLE_STATE = 'lastBundle';

/** Returns what the tablet has of a matter, or null. */
export async function readStoredMatter(database, matterId) {
  const matter = await findMatter(database, matterId);
  return (
    matter && {
      matter,
      exhibits: await listExhibits(database, matterId),
      lastBundle: await findMatterState(database, matterId, LAST_BUNDLE_STATE),
    }
  );
}

/** A matter that was downloaded once stays linked to the server when a file updates it. */
export function getSourceColumns(storedMatter, {source, serverMatterId}) {
  return storedMatter && source !== 'server'
    ? {}
    : {source, serverMatterId: serverMatterId ?? null};
}

export async function storeSyncKey({services, workspace}, {id, syncKey}) {
  if (syncKey) {
    await services.keychain.setSecret(
      getSyncKeyName(workspace.id, id),
      syncKey,
    );
  }
}

async function buildPartyMerge(job, bundle, stored) {
  const {matter, parties} = bundle.manifest;
  const merge = mergeParties({
    storedParties: await listParties(job.workspace.database, matter.id),
    previousParties: stored?.lastBundle?.parties ?? [],
    manifestParties: parties,
    createId: job.services.crypto.randomUUID,
  });
  return [
    ...buildPartyWrites(matter.id, merge),
    ...buildMatterStateSave(matter.id, LAST_BUNDLE_STATE, {
      manifestSha256: bundle.manifestSha256,
      parties: merge.bundleParties,
    }),
  ];
}

/** Makes the staged revision visible, in one transaction. */
export async function commitRevision(
  job,
  {request, bundle, stored, ocrStates},
) {
  const {services, workspace} = job;
  const {syncKey, ...matter} = bundle.manifest.matter;
  const storedExhibits = stored?.exhibits ?? [];
  const rows = bundle.documents.map(document =>
    createExhibitRow(matter.id, document, ocrStates.get(document.id)),
  );
  const withdrawnIds = findUnlistedDocuments(storedExhibits, rows).map(
    row => row.id,
  );
  const statements = [
    ...buildMatterWrite(stored?.matter, {
      ...matter,
      ...getSourceColumns(stored?.matter, request),
      encrypted: Boolean(syncKey || stored?.matter.encrypted),
      sizeBytes: sumDocumentSizes(
        [...rows, ...storedExhibits.filter(row => row.isAddedOnTablet)],
        await getDocumentSizes(job, matter.id),
      ),
      updatedAt: Date.now(),
    }),
    ...buildDocumentWrites(matter.id, storedExhibits, [
      ...rows,
      ...withdrawnIds.map(id => ({id, isWithdrawn: true})),
    ]),
    ...buildUnusedDocumentDeletion(matter.id, withdrawnIds),
    ...buildBundleLinkWrites(matter.id, bundle.manifest.links),
    ...(await buildPartyMerge(job, bundle, stored)),
    ...(request.seed && !stored
      ? buildSampleSeedInserts(request.seed, {
          matterId: matter.id,
          exhibits: rows,
          authorId: workspace.userId,
          createId: services.crypto.randomUUID,
        })
      : []),
  ];

  throwIfAborted(job.signal);
  await storeSyncKey(job, bundle.manifest.matter);
  await workspace.database.executeBatch(statements);
}
