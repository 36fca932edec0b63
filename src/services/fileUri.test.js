import {getFilePath, getFileUri} from './fileUri';

test('encodes the characters of a path that a URL would misread', () => {
  expect(getFileUri('/cache/Exhibit C-41 #2?.pdf')).toBe(
    'file:///cache/Exhibit%20C-41%20%232%3F.pdf',
  );
});

test('decodes a file URL from another app', () => {
  expect(getFilePath('file:///Inbox/Soci%C3%A9t%C3%A9%20100%25.adduce')).toBe(
    '/Inbox/Société 100%.adduce',
  );
});
