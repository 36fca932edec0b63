// A server driver lets a test act as the mailbox and the administrator of either server.
import {readFile} from 'node:fs/promises';
import WebSocket from 'ws';
import {createBackend} from 'http/backend';
import {createInMemoryServer} from '../fakes/backend/inMemoryServer';
import {TEST_CODE} from '../fakes/backend/testCredentials';
import {startServer} from '../startServer.mjs';
import {registerCleanup} from './cleanup';

export function createInMemoryDriver() {
  const server = createInMemoryServer();
  return {
    server,
    serverUrl: 'https://adduce.test',
    readCode: async () => TEST_CODE,
    async createLicenceKey(terms) {
      const key = crypto.randomUUID().toUpperCase();
      await server.addFirmLicence({key, ...terms});
      return key;
    },
    async publishBundle({path, matter}, memberEmails) {
      const bundleUrl = URL.createObjectURL(new Blob([await readFile(path)]));
      await server.publishMatter({...matter, bundleUrl, memberEmails});
    },
    removeAllMembers: matterId => server.setMembers(matterId, []),
  };
}

/** Starts the Go server on a database of its own. It stops after the test file. */
export async function createGoServerDriver() {
  const {url: serverUrl, stop} = await startServer(['-test', '-port=0']);
  registerCleanup(stop);

  async function callDevRoute(route, body) {
    const response = await fetch(
      `${serverUrl}/dev/${route}`,
      body && {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify(body),
      },
    );
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`/dev/${route} returned ${response.status}: ${text}`);
    }
    return text && JSON.parse(text);
  }

  return {
    server: createBackend({WebSocketClass: WebSocket}),
    serverUrl,
    readCode: async email =>
      (await callDevRoute(`codes?email=${encodeURIComponent(email)}`))[0].code,
    createLicenceKey: async terms =>
      (await callDevRoute('licences', terms)).key,
    publishBundle: ({path}, members) =>
      callDevRoute('matters', {path, members}),
    removeAllMembers: (matterId, members) =>
      callDevRoute(`matters/${matterId}/remove-members`, {members}),
  };
}
