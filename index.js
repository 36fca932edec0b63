import {AppRegistry} from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';
import {createBackend} from 'http/backend';
import {createAppState} from 'services/appState';
import {createAppSwitcherOverlay} from 'services/appSwitcherOverlay';
import {createArchive} from 'services/archive';
import {createBattery} from 'services/battery';
import {createBilling} from 'services/billing';
import {CitationDragView} from 'services/CitationDragView';
import {createClipboard} from 'services/clipboard';
import {createConfig} from 'services/config';
import {createCrashReporter} from 'services/crashReporter';
import {createCrypto} from 'services/crypto';
import {createDatabase} from 'services/database';
import {createDevice} from 'services/device';
import {createDownloader} from 'services/downloader';
import {createExternalDisplay} from 'services/externalDisplay';
import {createFilePicker} from 'services/filePicker';
import {createFileSystem} from 'services/fileSystem';
import {createKeepAwake} from 'services/keepAwake';
import {createKeychain} from 'services/keychain';
import {createKeyCommands} from 'services/keyCommands';
import {createLinks} from 'services/links';
import {createNetwork} from 'services/network';
import {PdfPreview} from 'services/PdfPreview';
import {createBackgroundPdfReader, createPdfReader} from 'services/pdfReader';
import {createSettings} from 'services/settings';
import {createShare} from 'services/share';
import {createTextRecognizer} from 'services/textRecognizer';
import {createStore} from 'store/createStore';
import {name as appName} from './app.json';
import {App} from './src/App';

const device = createDevice();
const crashReporter = createCrashReporter({device});
crashReporter.start();

const config = createConfig();
const fileSystem = createFileSystem();
const services = {
  config,
  crashReporter,
  device,
  fileSystem,
  appState: createAppState(),
  appSwitcherOverlay: createAppSwitcherOverlay(),
  archive: createArchive({fileSystem}),
  backend: createBackend(),
  backgroundPdfReader: createBackgroundPdfReader(),
  battery: createBattery(),
  billing: createBilling(),
  clipboard: createClipboard(),
  crypto: createCrypto(QuickCrypto),
  database: createDatabase(),
  downloader: createDownloader({fileSystem}),
  externalDisplay: createExternalDisplay(),
  filePicker: createFilePicker({fileSystem}),
  keepAwake: createKeepAwake(),
  keychain: createKeychain(),
  keyCommands: createKeyCommands(),
  links: createLinks(),
  network: createNetwork(),
  pdfReader: createPdfReader(),
  settings: createSettings(),
  share: createShare(),
  textRecognizer: createTextRecognizer(),
  CitationDragView,
  PdfPreview,
};
const {store} = createStore(services);

function Root() {
  return <App services={services} store={store} />;
}

AppRegistry.registerComponent(appName, () => Root);
