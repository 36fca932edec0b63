import notices from 'assets/notices.json';
import {dependencies} from '../package.json';

test('the notices name every production dependency (run npm run generate:notices)', () => {
  expect(notices.packages.map(({name}) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
