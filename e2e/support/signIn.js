import {TEST_CODE, TEST_EMAIL} from '../../dev/fakes/backend/testCredentials';

/** Returns the latest code that the Go development server mailed to `email`. */
async function readMailedCode(serverUrl, email) {
  const messages = await (await fetch(`${serverUrl}/dev/codes`)).json();
  return messages
    .filter(message => message.email === email)
    .sort((first, second) => second.sentAt - first.sentAt)[0].code;
}

export async function requestCode(page, email = TEST_EMAIL) {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
  await page.getByLabel('Six-digit code').waitFor();
}

/** Signs in on Welcome, to the server at `serverUrl` or else to the in-memory one. */
export async function signIn(page, {email = TEST_EMAIL, serverUrl}) {
  await requestCode(page, email);
  const code = serverUrl ? await readMailedCode(serverUrl, email) : TEST_CODE;
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByRole('button', {name: 'Settings'}).waitFor();
}
