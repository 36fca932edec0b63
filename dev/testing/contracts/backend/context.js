import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {getExhibitId} from 'domain/label';
import {FORMAT_VERSION} from 'domain/manifest';
import {writeBundle} from '../../../../companion/writeBundle';
import {createDocument} from '../../createDocument';
import {createTemporaryDirectory} from '../../cleanup';
import {createTestServices} from '../../createTestServices';
import {createTextPdf} from '../../matterDirectory';

export const createEmail = () => `${randomUUID()}@example.com`;

async function writeTestBundle(matter) {
  const text = `Revision ${matter.revision}`;
  const document = createDocument(await createTextPdf([text]), [
    {text, needsOcr: false},
  ]);
  const {sha256, textSha256, pageCount} = document;
  const exhibit = {
    id: getExhibitId(matter.id, 'C-1'),
    label: 'C-1',
    title: 'Contract',
    date: null,
  };
  const outputPath = path.join(createTemporaryDirectory(), 'matter.adduce');
  await writeBundle({
    outputPath,
    documents: [document],
    manifest: {
      formatVersion: FORMAT_VERSION,
      matter,
      parties: [{name: 'Claimant', prefixes: ['C'], allottedSeconds: 3600}],
      exhibits: [{...exhibit, sha256, textSha256, pageCount}],
      briefs: [],
      links: [],
    },
  });
  return {matter, path: outputPath};
}

/** Returns `driver` (see serverDrivers.js), one tablet's services on its server, and set-up functions. */
export function createContractContext(driver) {
  const services = createTestServices({server: driver.server});
  const {backend} = services;
  const {serverUrl} = driver;

  async function requestCode(email) {
    await backend.requestCode(serverUrl, {email});
    return driver.readCode(email);
  }

  async function signIn(email = createEmail()) {
    const code = await requestCode(email);
    const {token, user} = await backend.verifyCode(serverUrl, {email, code});
    return {user, session: {serverUrl, token}};
  }

  async function publishMatter(members, changes) {
    const bundle = await writeTestBundle({
      id: randomUUID(),
      title: 'Acme v. Borealis',
      caseNumber: 'ARB 1',
      revision: 1,
      ...changes,
    });
    await driver.publishBundle(
      bundle,
      members.map(({user}) => user.email),
    );
    return bundle;
  }

  return {...driver, ...services, requestCode, signIn, publishMatter};
}

export function expectErrorCode(promise, code) {
  return expect(promise).rejects.toMatchObject({name: 'ApiError', code});
}
