import {createFakeBackend} from './backend/createFakeBackend';
import {createInMemoryServer} from './backend/inMemoryServer';
import {createFakeBilling} from './billing';
import {
  createFakeAppState,
  createFakeBattery,
  createFakeKeyCommands,
  createFakeLinks,
  createFakeNetwork,
  createFakeToggle,
} from './deviceState';
import {createFakeDownloader} from './downloader';
import {createFakeExternalDisplay} from './externalDisplay';
import {createFakeFilePicker} from './filePicker';
import {createFakeKeychain} from './keychain';
import {createFakeSettings} from './settings';
import {createFakeClipboard, createFakeShare} from './sharing';

/**
 * The fakes that Jest and the preview construct alike. In each fake, the methods of the service
 * come first, and the controls for tests follow after a blank line.
 *
 * @param server An in-memory server, which tablets may share, or the real `backend` adapter.
 * @param systemUi Optional `showPrompt`, `showPicker`, `onCopy` and `onShare` callbacks.
 */
export function createSharedFakes({
  driver,
  fileSystem,
  storage,
  server = createInMemoryServer({storage}),
  systemUi = {},
}) {
  const {showPrompt, showPicker, onCopy, onShare} = systemUi;
  const network = createFakeNetwork();
  return {
    network,
    appState: createFakeAppState(),
    appSwitcherOverlay: createFakeToggle(),
    backend: createFakeBackend({server, network}),
    battery: createFakeBattery(),
    billing: createFakeBilling({storage}),
    clipboard: createFakeClipboard({onCopy}),
    config: {
      defaultServerUrl: 'http://127.0.0.1:8787',
      allowsInsecureServer: true,
    },
    crashReporter: {start() {}},
    device: {platform: 'ios', systemMajorVersion: 18, appVersion: '1.0.0'},
    downloader: createFakeDownloader({
      fileSystem,
      network,
      sendRequest: server.fetchBundle,
    }),
    externalDisplay: createFakeExternalDisplay(),
    filePicker: createFakeFilePicker({driver, fileSystem, showPicker}),
    keepAwake: createFakeToggle(),
    keychain: createFakeKeychain({storage, showPrompt}),
    keyCommands: createFakeKeyCommands(),
    links: createFakeLinks(),
    settings: createFakeSettings({storage}),
    share: createFakeShare({driver, onShare}),
  };
}
