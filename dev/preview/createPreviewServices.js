import initSqlJs from 'sql.js';
import {createBackend} from 'http/backend';
import {createFakeArchive} from '../fakes/archive';
import {createBlobDriver} from '../fakes/browser/blobDriver';
import {CitationDragView} from '../fakes/browser/CitationDragView';
import {createFakeCrypto} from '../fakes/browser/crypto';
import {restoreDatabase} from '../fakes/browser/databaseJournal';
import {forwardKeyEvents} from '../fakes/browser/keyboard';
import {createBrowserOcrWorker} from '../fakes/browser/ocrWorker';
import {browserPdfEnvironment} from '../fakes/browser/pdfEnvironment';
import {createFakePdfPreview} from '../fakes/browser/PdfPreview';
import {
  downloadSharedFile,
  showBiometricPrompt,
  showFileInput,
  writeToClipboard,
} from '../fakes/browser/systemUi';
import {openZipBlob} from '../fakes/browser/zipBlob';
import {createSharedFakes} from '../fakes/createSharedFakes';
import {createFakeDatabase} from '../fakes/database';
import {createFakeFileSystem} from '../fakes/fileSystem';
import {createFakePdfReader} from '../fakes/pdfReader';
import {createFakeTextRecognizer} from '../fakes/textRecognizer';
import {getDeviceOptions} from './deviceOptions';

/** Returns the services, and `storeExternalFile(file)` → the path of a copy of a browser `File`. */
export async function createPreviewServices() {
  const driver = await createBlobDriver();
  const fileSystem = createFakeFileSystem(driver);
  const createPdfReader = () =>
    createFakePdfReader({
      driver,
      fileSystem,
      environment: browserPdfEnvironment,
    });

  async function storeExternalFile(file) {
    const directory = `/external/${crypto.randomUUID()}`;
    await driver.makeDirectory(directory);
    await driver.writeFile(`${directory}/${file.name}`, file);
    return `${directory}/${file.name}`;
  }

  async function showPrompt(promptTitle) {
    // As on iPadOS, the app is inactive while the prompt is on screen.
    services.appState.setState('inactive');
    const result = await (getDeviceOptions().authenticationResult ??
      showBiometricPrompt(promptTitle));
    services.appState.setState('active');
    return result;
  }

  const {serverUrl, platform} = getDeviceOptions();
  const sharedFakes = createSharedFakes({
    driver,
    fileSystem,
    storage: localStorage,
    ...(serverUrl && {server: createBackend()}),
    systemUi: {
      showPrompt,
      showPicker: async options =>
        Promise.all((await showFileInput(options)).map(storeExternalFile)),
      onCopy: writeToClipboard,
      onShare: downloadSharedFile,
    },
  });
  const services = {
    ...sharedFakes,
    fileSystem,
    CitationDragView,
    PdfPreview: createFakePdfPreview({
      fileSystem,
      pdfReader: createPdfReader(),
    }),
    archive: createFakeArchive({
      fileSystem,
      openZip: path => openZipBlob(driver, path),
    }),
    backgroundPdfReader: createPdfReader(),
    config: {
      ...sharedFakes.config,
      ...(serverUrl && {defaultServerUrl: serverUrl}),
    },
    crypto: createFakeCrypto(),
    database: createFakeDatabase({
      loadSqlJs: () =>
        initSqlJs({locateFile: name => `/vendor/sql.js/${name}`}),
      restoreDatabase,
    }),
    device: {...sharedFakes.device, platform},
    pdfReader: createPdfReader(),
    textRecognizer: createFakeTextRecognizer({
      driver,
      createWorker: createBrowserOcrWorker,
    }),
  };
  forwardKeyEvents(services.keyCommands);
  return {services, storeExternalFile};
}
