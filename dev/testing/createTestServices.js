import nodeCrypto from 'node:crypto';
import {createElement} from 'react';
import initSqlJs from 'sql.js';
import {createCrypto} from 'services/crypto';
import {createFakeArchive} from '../fakes/archive';
import {createSharedFakes} from '../fakes/createSharedFakes';
import {createFakeDatabase} from '../fakes/database';
import {createFakeBattery} from '../fakes/deviceState';
import {createFakeFileSystem} from '../fakes/fileSystem';
import {createMemoryStorage} from '../fakes/memoryStorage';
import {createDiskDriver} from '../fakes/node/diskDriver';
import {createNodeOcrWorker} from '../fakes/node/ocrWorker';
import {nodePdfEnvironment} from '../fakes/node/pdfEnvironment';
import {openZipFile} from '../fakes/node/zipFile';
import {createFakePdfReader} from '../fakes/pdfReader';
import {createFakeTextRecognizer} from '../fakes/textRecognizer';
import {createTemporaryDirectory, registerCleanup} from './cleanup';

/**
 * Returns a fake of every service, on real SQLite and a temporary directory. All state lives in
 * the returned object, so a second store on the same services is a restart of the app. Tablets
 * that get the same `server` (see createSharedFakes) can share matters.
 */
export function createTestServices({server, ...overrides} = {}) {
  const driver = createDiskDriver(createTemporaryDirectory());
  const fileSystem = createFakeFileSystem(driver);
  const database = createFakeDatabase({loadSqlJs: initSqlJs});
  const createPdfReader = () =>
    createFakePdfReader({driver, fileSystem, environment: nodePdfEnvironment});
  const pdfReader = createPdfReader();
  const backgroundPdfReader = createPdfReader();
  const textRecognizer = createFakeTextRecognizer({
    driver,
    createWorker: createNodeOcrWorker,
  });
  // A low battery pauses background text recognition until a test raises the level.
  const battery = createFakeBattery();
  battery.setLevel(0.1);
  registerCleanup(async () => {
    await pdfReader.closeDocuments();
    await backgroundPdfReader.closeDocuments();
    await textRecognizer.terminate();
    await database.closeAll();
  });

  return {
    ...createSharedFakes({
      driver,
      fileSystem,
      server,
      storage: createMemoryStorage(),
    }),
    backgroundPdfReader,
    battery,
    database,
    fileSystem,
    pdfReader,
    textRecognizer,
    archive: createFakeArchive({fileSystem, openZip: openZipFile}),
    crypto: createCrypto({...nodeCrypto, Buffer}),
    PdfPreview: props =>
      createElement('View', {testID: 'pdf-preview', ...props}),
    CitationDragView: props =>
      createElement('View', {testID: 'citation-drag-view', ...props}),
    ...overrides,
  };
}
