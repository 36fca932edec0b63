import {createRoot} from 'react-dom/client';
import {saveDeviceOptions} from '../deviceOptions';
import {PreviewPage} from './PreviewPage';

async function startControls() {
  const environment = await (await fetch('/environment.json')).json();
  saveDeviceOptions({serverUrl: environment.serverUrl});
  createRoot(document.getElementById('root')).render(
    <PreviewPage environment={environment} />,
  );
}

startControls();
