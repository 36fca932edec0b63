import {DEVICE_OPTIONS_KEY} from '../../dev/preview/deviceOptions';
import {createPen, createTouch} from './input';
import {signIn} from './signIn';

function seedDeviceOptions([key, options]) {
  if (window.location.pathname === '/app.html' && !localStorage.getItem(key)) {
    localStorage.setItem(key, JSON.stringify(options));
  }
}

/**
 * Starts the app in `page` and returns the functions that operate it.
 *
 * @param options `link`, the URL that launches the app, and any option of dev/preview/deviceOptions.js.
 */
export async function launchApp(page, previewUrl, {link, ...options} = {}) {
  const session = await page.context().newCDPSession(page);
  const waitUntilStarted = () =>
    page.waitForFunction(() => Boolean(window.preview));

  const app = {
    page,
    pen: createPen(session),
    touch: createTouch(session),

    /** Terminates the app and starts it again, with its data. */
    async reload({link: launchLink} = {}) {
      const query = launchLink ? `?link=${encodeURIComponent(launchLink)}` : '';
      await page.goto(`${previewUrl}/app.html${query}`);
      await waitUntilStarted();
    },

    /** Calls a method or control of a fake: `callService('battery', 'setLevel', 0.1)`. */
    callService: (...call) =>
      page.evaluate(
        ([name, method, ...args]) =>
          window.preview.services[name][method](...args),
        call,
      ),
    getCopiedItems: () =>
      page.evaluate(() => window.preview.services.clipboard.copiedItems),
    getState: sliceName =>
      page.evaluate(name => window.preview.store.getState()[name], sliceName),
    dispatch: action =>
      page.evaluate(value => window.preview.store.dispatch(value), action),

    setDeviceOptions: changes =>
      page.evaluate(value => window.preview.setDeviceOptions(value), changes),
    setOffline: isOffline => app.setDeviceOptions({isOffline}),
    setDate: date =>
      page.evaluate(
        time => window.preview.setDate(time),
        new Date(date).getTime(),
      ),
    advanceTime: milliseconds =>
      page.evaluate(value => window.preview.advanceTime(value), milliseconds),
    openLink: url => app.callService('links', 'openUrl', url),

    signIn: email => signIn(page, {email, serverUrl: options.serverUrl}),

    /** Calls a control of the in-memory server: `callServer('revokeAllSessions')`. */
    callServer: (...call) =>
      page.evaluate(
        ([method, ...args]) =>
          window.preview.services.backend.server[method](...args),
        call,
      ),

    async openSample() {
      const button = page.getByRole('button', {name: 'Try the sample matter'});
      await button.click();
      await button.waitFor({state: 'hidden'});
    },

    /** Opens a file with the app, as the Files app does. Does not wait for the import. */
    async openFile(filePath) {
      const input = await page.evaluateHandle(() =>
        document.body.appendChild(
          Object.assign(document.createElement('input'), {
            type: 'file',
            hidden: true,
          }),
        ),
      );
      await input.setInputFiles(filePath);
      await input.evaluate(element => {
        element.remove();
        return window.preview.openFile(element.files[0]);
      });
    },

    /** Clicks `button` and chooses `filePaths` in the picker that it opens. */
    async pickFiles(button, filePaths) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button.click(),
      ]);
      await fileChooser.setFiles(filePaths);
    },

    /** Returns the Playwright page of the display's window. */
    async connectDisplay(aspectRatio = '16:9') {
      const [displayPage] = await Promise.all([
        page.waitForEvent('popup'),
        page.evaluate(
          value => window.preview.display.connect(value),
          aspectRatio,
        ),
      ]);
      await page.waitForFunction(() => window.preview.display.isConnected());
      return displayPage;
    },
    disconnectDisplay: () =>
      page.evaluate(() => window.preview.display.disconnect()),
  };

  await page.addInitScript(seedDeviceOptions, [
    DEVICE_OPTIONS_KEY,
    {authenticationResult: 'success', ...options},
  ]);
  await app.reload({link});
  return app;
}
