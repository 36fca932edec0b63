import {pressButton} from '../support/buttons';
import {test} from '../support/scenes';
import {searchFor} from '../support/search';
import {chooseViewerAction, openBundle} from '../support/viewer';

/** Makes every call of a service's method hang. */
function stallService(page, serviceName, methodName) {
  return page.evaluate(
    ([name, method]) => {
      window.preview.services[name][method] = () => new Promise(() => {});
    },
    [serviceName, methodName],
  );
}

/** In databases opened from now on, makes the reads that match `pattern` hang, or fail. */
function interceptReads(page, pattern, {shouldFail = false} = {}) {
  return page.evaluate(
    ([sqlPattern, isFailure]) => {
      const {database} = window.preview.services;
      const {open} = database;
      database.open = async name => {
        const connection = await open(name);
        const intercept = () =>
          isFailure
            ? Promise.reject(new Error('disk I/O error'))
            : new Promise(() => {});
        return {
          ...connection,
          query: (sql, params) =>
            sqlPattern.test(sql) ? intercept() : connection.query(sql, params),
        };
      };
    },
    [pattern, shouldFail],
  );
}

async function reopenWorkspace(app) {
  const {id, userId} = await app.getState('workspace');
  await app.dispatch({
    type: 'workspace/workspaceRequested',
    payload: {id, userId},
  });
}

test('start-up', async ({app, page, capture}) => {
  await interceptReads(page, /SchemaVersion/, {shouldFail: true});
  await reopenWorkspace(app);
  await capture('startup-failed');
  await stallService(page, 'database', 'open');
  await pressButton(page, 'Try again');
  await capture('startup-loading');
});

test('Matters, Download and Settings, loading', async ({
  app,
  page,
  capture,
}) => {
  await interceptReads(page, /FROM Matter\b/);
  await stallService(page, 'backend', 'listMatters');
  await app.signIn();
  await capture('matters-loading');
  await pressButton(page, 'Download');
  await capture('download-loading');
  await pressButton(page, 'Settings');
  await capture('settings-loading');
});

test('Matter home, loading', async ({app, page, capture, demoBundles}) => {
  await interceptReads(
    page,
    /^\s*SELECT [^(]*FROM (HearingList|ExhibitNote|ShownPage)\b/,
  );
  await stallService(page, 'pdfReader', 'renderPage');
  await openBundle(app, demoBundles.editable);
  await pressButton(page, 'Hearing list');
  await capture('hearing-list-loading');
  await pressButton(page, 'Notes');
  await capture('notes-loading');
  await searchFor(page, 'thruster');
  await capture('search-loading');
  await pressButton(page, 'Search');
  await capture('viewer-loading');
  await chooseViewerAction(page, 'Shown today');
  await capture('shown-today-loading');
});

test('hearing list, unreadable', async ({app, page, capture, demoBundles}) => {
  await interceptReads(page, /FROM HearingList\b/, {shouldFail: true});
  await openBundle(app, demoBundles.editable);
  await pressButton(page, 'Hearing list');
  await capture('hearing-list-error');
});

test('search, unreadable', async ({app, page, capture, demoBundles}) => {
  await interceptReads(page, /\bMATCH\b/, {shouldFail: true});
  await openBundle(app, demoBundles.editable);
  await searchFor(page, 'thruster');
  await page.getByText('Search did not finish').waitFor();
  await capture('search-error');
});
