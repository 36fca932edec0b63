import {getFileUri} from 'services/fileUri';
import {createDisplayWindow} from '../fakes/browser/displayWindow';
import {setFontScale} from '../fakes/browser/fontScale';
import {getDeviceOptions, saveDeviceOptions} from './deviceOptions';

const getSystemTime = Date.now;

/** The part of `window.preview` through which the control panel and the tests operate the tablet. */
export function createPreviewControls({services, storeExternalFile}) {
  function setDeviceOptions(changes) {
    saveDeviceOptions(changes);
    const {batteryLevel, clockOffset, fontScale, isOffline} =
      getDeviceOptions();
    Date.now = () => getSystemTime() + clockOffset;
    setFontScale(fontScale);
    services.battery.setLevel(batteryLevel);
    services.network.setConnected(!isOffline);
  }
  setDeviceOptions({});

  return {
    display: createDisplayWindow(services.externalDisplay),
    setDeviceOptions,
    setDate: time => setDeviceOptions({clockOffset: time - getSystemTime()}),
    advanceTime: milliseconds =>
      setDeviceOptions({
        clockOffset: getDeviceOptions().clockOffset + milliseconds,
      }),
    /** Opens a `File` with the app, as the Files app or a mail attachment does. */
    async openFile(file) {
      services.links.openUrl(getFileUri(await storeExternalFile(file)));
    },
  };
}
