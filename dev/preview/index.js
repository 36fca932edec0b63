import {AppRegistry} from 'react-native';
import {createStore} from 'store/createStore';
import {App} from '../../src/App';
import {createPreviewControls} from './createPreviewControls';
import {createPreviewServices} from './createPreviewServices';

async function startApp() {
  const {services, storeExternalFile} = await createPreviewServices();
  const controls = createPreviewControls({services, storeExternalFile});
  services.links.setInitialUrl(
    new URLSearchParams(window.location.search).get('link'),
  );
  const {store} = createStore(services);
  window.preview = {...controls, services, store};

  AppRegistry.registerComponent('Adduce', () => App);
  AppRegistry.runApplication('Adduce', {
    rootTag: document.getElementById('root'),
    initialProps: {services, store},
  });
}

// Two tabs would overwrite each other's journal, so a second tab waits until the first is closed.
navigator.locks.request('preview', async () => {
  await startApp();
  await new Promise(() => {});
});
