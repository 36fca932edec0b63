import {
  extractCode,
  getWorkspaceId,
  parseEmail,
  parseServerUrl,
} from './account.js';

const RELEASE = {allowsInsecureServer: false};

test.each([
  [' Ann.Lee@Firm.COM ', 'ann.lee@firm.com'],
  ["o'neill+arb@law.co.uk", "o'neill+arb@law.co.uk"],
  ['ann@firm', null],
  ['ann lee@firm.com', null],
  ['', null],
])('parseEmail(%j) is %j', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

test.each([
  ['012', '012'],
  ['012 345', '012345'],
  ['Valid for 10 minutes: 012345.', '012345'],
  ['0123456', '012345'],
])('extractCode(%j) is %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

describe('parseServerUrl', () => {
  test.each([
    ['adduce.firm.com', 'https://adduce.firm.com'],
    [' HTTPS://Adduce.Firm.com:443/ ', 'https://adduce.firm.com'],
    ['firm.com:8443/Adduce/', 'https://firm.com:8443/Adduce'],
  ])('reads %j as %j', (text, serverUrl) => {
    expect(parseServerUrl(text, RELEASE)).toEqual({serverUrl});
  });

  test.each([
    '',
    'two words',
    'ftp://firm.com',
    'https://firm.com@other.test',
    'https://firm.com?x=1',
    'firm.com:99999',
  ])('refuses %j', text => {
    expect(parseServerUrl(text, RELEASE)).toEqual({error: 'invalid'});
  });

  test('accepts http only where the build allows it', () => {
    const serverUrl = 'http://127.0.0.1:8787';

    expect(parseServerUrl(serverUrl, RELEASE)).toEqual({error: 'insecure'});
    expect(parseServerUrl(serverUrl, {allowsInsecureServer: true})).toEqual({
      serverUrl,
    });
  });
});

test('gives the same user id on another server another workspace', () => {
  expect(getWorkspaceId({serverUrl: 'https://a.test', userId: '1'})).not.toBe(
    getWorkspaceId({serverUrl: 'https://b.test', userId: '1'}),
  );
});
