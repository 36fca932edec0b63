import notices from 'assets/notices.json';
import {dependencies} from '../package.json';

test('the notices name every production dependency (run npm run generate:notices)', () => {
  expect(notices.packages.map(({name}) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test.each(['metro', '@babel/core', 'yargs'])(
  'the notices omit %s, which only builds the app',
  packageName => {
    expect(notices.packages.map(({name}) => name)).not.toContain(packageName);
  },
);

test('a native library has its copyright notice, then its licence', () => {
  const {textIndex} = notices.packages.find(({name}) => name === 'PDFium');

  expect(notices.texts[textIndex]).toMatch(
    /^Copyright 2014 The PDFium Authors\n\nRedistribution and use/,
  );
});
