import {useRef, useState} from 'react';
import {DISPLAYS} from '../../fakes/externalDisplay';
import {DeviceControls} from './DeviceControls';
import {Mailbox, TestCredentials} from './Mailbox';
import {Tablet} from './Tablet';

const TABLET_SIZES = {
  Landscape: {width: 1180, height: 820},
  Portrait: {width: 820, height: 1180},
  'Split view': {width: 507, height: 820},
  '13-inch': {width: 1366, height: 1024},
};

async function eraseTablet() {
  localStorage.clear();
  // The deletions complete when the reload closes the app's connections.
  for (const {name} of await indexedDB.databases()) {
    indexedDB.deleteDatabase(name);
  }
  window.location.reload();
}

export function PreviewPage({environment}) {
  const frameRef = useRef(null);
  const [sizeName, setSizeName] = useState('Landscape');
  const [isInBackground, setIsInBackground] = useState(false);
  const getPreview = () => frameRef.current.contentWindow.preview;

  function setBackground(isBackground) {
    const {appState} = getPreview().services;
    appState.setState('inactive');
    appState.setState(isBackground ? 'background' : 'active');
    setIsInBackground(isBackground);
  }

  function restartApp() {
    setIsInBackground(false);
    frameRef.current.contentWindow.location.reload();
  }

  async function openDemoBundle(name) {
    const response = await fetch(`/demo/${encodeURIComponent(name)}`);
    await getPreview().openFile(new File([await response.blob()], name));
  }

  return (
    <>
      <Tablet
        {...TABLET_SIZES[sizeName]}
        frameRef={frameRef}
        isInBackground={isInBackground}
      />
      <aside className="panel">
        <h1>Adduce preview</h1>
        <h2>Tablet</h2>
        <label>
          Size
          <select
            value={sizeName}
            onChange={event => setSizeName(event.target.value)}>
            {Object.keys(TABLET_SIZES).map(name => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        <DeviceControls getPreview={getPreview} />
        <label>
          App in background
          <input
            type="checkbox"
            checked={isInBackground}
            onChange={event => setBackground(event.target.checked)}
          />
        </label>

        <h2>External display</h2>
        <div className="row">
          {Object.keys(DISPLAYS).map(aspectRatio => (
            <button
              key={aspectRatio}
              onClick={() => getPreview().display.connect(aspectRatio)}>
              {aspectRatio}
            </button>
          ))}
          <button onClick={() => getPreview().display.disconnect()}>
            Disconnect
          </button>
        </div>

        <h2>Open with Adduce</h2>
        <div className="row wrap">
          {environment.demoBundleNames.map(name => (
            <button key={name} onClick={() => openDemoBundle(name)}>
              {name}
            </button>
          ))}
        </div>
        <form
          className="row"
          action={form => getPreview().services.links.openUrl(form.get('url'))}>
          <input name="url" aria-label="Link" placeholder="app://…" required />
          <button>Open</button>
        </form>

        {environment.serverUrl ? (
          <Mailbox serverUrl={environment.serverUrl} />
        ) : (
          <TestCredentials />
        )}

        <h2>App</h2>
        <div className="row">
          <button onClick={restartApp}>Restart</button>
          <button onClick={eraseTablet}>Erase all data</button>
        </div>
      </aside>
    </>
  );
}
