import {ENCRYPTED_MATTER} from '../dev/sample/matters.mjs';
import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {
  COLLEAGUE_EMAILS,
  joinMatter,
  publishOnServer,
  writeNote,
} from './support/sharing';

const MARKER_WORD = 'zanzibarquince';

const encodeHex = text => Buffer.from(text).toString('hex');

/** Collects the URL, headers and body of each request of `page`, and each WebSocket message. */
function recordTraffic(page, traffic) {
  page.on('request', request => {
    traffic.messages.push(
      JSON.stringify([request.url(), request.headers(), request.postData()]),
    );
    if (request.url().endsWith('/sync')) {
      const records = request.postDataJSON()?.records ?? [];
      traffic.payloads.push(...records.map(record => record.payload));
    }
  });
  page.on('websocket', socket =>
    socket.on('framesent', frame => traffic.messages.push(frame.payload)),
  );
}

test('a note on an encrypted matter reaches a colleague, and neither it nor the passphrase is in a request, row or log', async ({
  launchTablet,
  request,
  server,
  demoBundles,
}) => {
  test.slow();
  await publishOnServer(request, server, demoBundles.encrypted);
  const traffic = {messages: [], payloads: []};
  const [author, colleague] = await Promise.all(
    COLLEAGUE_EMAILS.map(async email => {
      const tablet = await launchTablet({
        serverUrl: server.url,
        batteryLevel: 0.1,
      });
      recordTraffic(tablet.page, traffic);
      await joinMatter(tablet, email, ENCRYPTED_MATTER);
      return tablet;
    }),
  );
  await pressButton(colleague.page, 'Notes');

  await writeNote(author.page, `Ask about ${MARKER_WORD}`);

  await expect(colleague.page.getByText(MARKER_WORD)).toBeVisible();
  await expect(
    author.page.getByRole('textbox', {name: 'Your note'}),
  ).toHaveValue(`Ask about ${MARKER_WORD}`);
  const {rows, log} = await (
    await request.get(`${server.url}/dev/dump`)
  ).json();
  const decodedPayloads = traffic.payloads.map(payload => atob(payload));
  const searchedText = [
    ...traffic.messages,
    ...decodedPayloads,
    ...rows,
    log,
  ].join('\n');
  // These show that the search covers the note's row and the requests' log lines.
  expect(rows.join()).toContain(encodeHex(traffic.payloads.at(-1)));
  expect(log).toContain('/sync');
  for (const secret of [MARKER_WORD, ENCRYPTED_MATTER.passphrase]) {
    expect(searchedText.includes(secret)).toBe(false);
    expect(searchedText.includes(encodeHex(secret))).toBe(false);
  }
});
