import 'fake-indexeddb/auto';
import {describeArchiveContract} from '../testing/contracts/archive';
import {describeCryptoContract} from '../testing/contracts/crypto';
import {describeDatabaseContract} from '../testing/contracts/database';
import {describeFileSystemContract} from '../testing/contracts/fileSystem';
import {describeKeychainContract} from '../testing/contracts/keychain';
import {describePdfReaderContract} from '../testing/contracts/pdfReader';
import {describeSettingsContract} from '../testing/contracts/settings';
import {createTestServices} from '../testing/createTestServices';
import {createFakeArchive} from './archive';
import {createBlobDriver} from './browser/blobDriver';
import {createFakeCrypto} from './browser/crypto';
import {openZipBlob} from './browser/zipBlob';
import {createFakeFileSystem} from './fileSystem';

async function createBrowserFileServices() {
  global.indexedDB = new IDBFactory();
  const driver = await createBlobDriver();
  const fileSystem = createFakeFileSystem(driver);
  const openZip = path => openZipBlob(driver, path);
  return {fileSystem, archive: createFakeArchive({fileSystem, openZip})};
}

describe('Node fakes', () => {
  describeArchiveContract(createTestServices);
  describeCryptoContract(() => createTestServices().crypto);
  describeDatabaseContract(() => createTestServices().database);
  describeFileSystemContract(() => createTestServices().fileSystem);
  describePdfReaderContract(createTestServices);
  describeSettingsContract(() => createTestServices().settings);
  describeKeychainContract(() => {
    const {keychain} = createTestServices();
    return {keychain, failNextPrompt: keychain.queueAuthenticationResults};
  });
});

describe('browser fakes', () => {
  describeArchiveContract(createBrowserFileServices);
  describeCryptoContract(createFakeCrypto);
  describeFileSystemContract(
    async () => (await createBrowserFileServices()).fileSystem,
  );
});
