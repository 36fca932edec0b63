import {randomUUID} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {v5 as createUuidV5} from 'uuid';
import {getExhibitId} from 'domain/label';
import {
  getDocumentEntries,
  getManifestEntry,
  writeArchive,
} from '../../companion/writeBundle';
import {createDocument} from './createDocument';
import {createTemporaryDirectory} from './cleanup';

export const MATTER_ID = '0b8f6c1e-5d3a-4f7b-9c2e-6a1d4e8b7f30';
const SYNC_KEY = Buffer.alloc(32, 7).toString('base64');
export const PASSPHRASE = 'tern écluse anchor';
export const BRIEF_ID = createUuidV5('Memorial', MATTER_ID);
export const PARTIES = [
  {name: 'Claimant', prefixes: ['C'], allottedSeconds: 3600},
  {name: 'Respondent', prefixes: ['R'], allottedSeconds: 3600},
];

const RECT = {x: 0.1, y: 0.1, width: 0.2, height: 0.02};
const directory = createTemporaryDirectory();

export const getTestExhibitId = label => getExhibitId(MATTER_ID, label);

/** The import never parses a bundle's PDFs, so their content is the pages' text. '' is a scan. */
function createTestDocument(pages) {
  return createDocument(
    Buffer.from(`%PDF-1.7 ${pages.join('\f')}`),
    pages.map(text => ({text, needsOcr: text === ''})),
  );
}

function describeDocument({sha256, textSha256, pageCount}) {
  return {date: null, sha256, textSha256, pageCount};
}

/**
 * Writes a small bundle with one brief and returns its path.
 *
 * @param {Object<string, string[]>} [options.exhibits] The text of each page, by label.
 * @param {string[]} [options.citedLabels] The exhibits that the brief links to.
 * @param {Function} [options.editManifest] Changes the manifest in place, without validation.
 * @param {Function} [options.editEntries] Returns the `{name, content}` entries to write.
 */
export async function writeTestBundle({
  matterId = MATTER_ID,
  revision = 1,
  exhibits = {'C-1': ['contract', ''], 'C-2': ['letter'], 'R-1': ['reply']},
  citedLabels = ['C-1'],
  parties = PARTIES,
  isEncrypted = false,
  editManifest = () => {},
  editEntries = entries => entries,
} = {}) {
  const brief = createTestDocument(['memorial']);
  const briefId = createUuidV5('Memorial', matterId);
  const documents = Object.values(exhibits).map(createTestDocument);
  const manifest = {
    formatVersion: 1,
    matter: {
      id: matterId,
      title: 'Aster v. Birch',
      caseNumber: 'ARB 1',
      revision,
      ...(isEncrypted && {syncKey: SYNC_KEY}),
    },
    parties,
    exhibits: Object.keys(exhibits).map((label, index) => ({
      id: getExhibitId(matterId, label),
      label,
      title: `Title of ${label}`,
      ...describeDocument(documents[index]),
    })),
    briefs: [{id: briefId, title: 'Memorial', ...describeDocument(brief)}],
    links: citedLabels.map(label => ({
      sourceDocId: briefId,
      page: 1,
      rects: [RECT],
      label,
      targetPage: 1,
    })),
  };
  editManifest(manifest);
  const outputPath = `${directory}/${randomUUID()}.adduce`;
  const documentsByHash = new Map(
    [...documents, brief].map(document => [document.sha256, document]),
  );
  await writeArchive({
    outputPath,
    entries: editEntries([
      getManifestEntry(manifest),
      ...[...documentsByHash.values()].flatMap(getDocumentEntries),
    ]),
    passphrase: isEncrypted ? PASSPHRASE : undefined,
    scryptWorkFactor: 2,
  });
  return outputPath;
}

export function writeTestFile(content, name = `${randomUUID()}.adduce`) {
  const path = `${directory}/${name}`;
  writeFileSync(path, content);
  return path;
}
