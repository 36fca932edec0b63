import {act, render} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {Provider} from 'react-redux';
import {HasModalOverlayContext} from 'common/Overlay/OverlayHost';
import {ServicesContext} from 'hooks/useServices';
import {clockStartRequested, selectRunningPartyId} from 'store/clock/slice';
import {selectMatterId, selectParties} from 'store/matter/selectors';
import {selectPresentationFrame} from 'store/presentation/selectors';
import {presentationStopped, presentRequested} from 'store/presentation/slice';
import {DISPLAY} from 'store/presentation/testing/presenter';
import {selectToast} from 'store/toast/slice';
import {openDemoMatter} from '../../../dev/testing/openDemoMatter';
import {HardwareControls} from './HardwareControls';

let app;

const getShownPage = () => app.select(selectPresentationFrame)?.page ?? null;
const pressKey = key => act(() => app.services.keyCommands.pressKey(key));
const pressBack = () =>
  act(() => BackHandler.addEventListener.mock.lastCall[1]());

function renderControls({hasModalOverlay = false} = {}) {
  render(
    <ServicesContext value={app.services}>
      <Provider store={app.store}>
        <HasModalOverlayContext value={hasModalOverlay}>
          <HardwareControls />
        </HasModalOverlayContext>
      </Provider>
    </ServicesContext>,
  );
}

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener');
  app = await openDemoMatter();
  app.openPage('C-41', 3);
  app.services.externalDisplay.connect(DISPLAY);
  app.dispatch(presentRequested());
});

afterEach(() => jest.restoreAllMocks());

test('a clicker turns the page on the display', () => {
  renderControls();

  pressKey('PageDown');

  expect(getShownPage()).toBe(4);
});

test('a clicker does not turn the page behind a dialog', () => {
  renderControls({hasModalOverlay: true});

  pressKey('PageDown');

  expect(getShownPage()).toBe(3);
});

test('B blanks the display, also behind a dialog', () => {
  renderControls({hasModalOverlay: true});

  pressKey('b');

  expect(getShownPage()).toBeNull();
});

test('the back button does not end a presentation', () => {
  renderControls();

  pressBack();

  expect(getShownPage()).toBe(3);
});

test('the back button otherwise leaves the matter', () => {
  app.dispatch(presentationStopped());
  renderControls();

  pressBack();

  expect(app.select(selectMatterId)).toBeNull();
});

test('leaving the matter reports a running clock', async () => {
  app.dispatch(presentationStopped());
  app.dispatch(clockStartRequested(app.select(selectParties)[0].id));
  await app.waitForState(selectRunningPartyId);
  renderControls();

  pressBack();

  expect(app.select(selectToast).message).toBe(
    'The clock is still running for Claimant.',
  );
});
