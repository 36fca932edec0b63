import {once} from 'node:events';
import {createServer} from 'node:http';
import {inspect} from 'node:util';
import {registerCleanup} from '../../dev/testing/cleanup';
import {sendRequest} from './client';
import {licenceSchema} from './responseSchemas';

const TOKEN = 'secret-token';

async function startServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

/** Resolves with the error of a GET /licence that `handleRequest` answers. */
async function getRequestError(handleRequest) {
  const serverUrl = await startServer(handleRequest);
  return sendRequest(
    {serverUrl, token: TOKEN},
    {method: 'GET', url: '/licence'},
    licenceSchema,
  ).catch(error => error);
}

test('reports the page of a captive portal as an unexpected response', async () => {
  const error = await getRequestError((request, response) =>
    response.end('<h1>Hotel Wi-Fi</h1>'),
  );

  expect(error.code).toBe('UNEXPECTED_RESPONSE');
});

test('does not take the 401 of a proxy for a rejected token', async () => {
  const error = await getRequestError((request, response) =>
    response.writeHead(401).end('Log in to the proxy'),
  );

  expect(error.code).toBe('UNEXPECTED_RESPONSE');
});

test('reports a dropped connection as NETWORK', async () => {
  const error = await getRequestError(request => request.socket.destroy());

  expect(error.code).toBe('NETWORK');
});

test('keeps the token out of its errors', async () => {
  const error = await getRequestError(request => request.socket.destroy());

  expect(inspect(error, {depth: null})).not.toContain(TOKEN);
});
