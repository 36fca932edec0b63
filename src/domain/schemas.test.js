import * as v from 'valibot';
import {serverIdSchema, uuidSchema} from './schemas.js';

const ID_WITHOUT_VERSION = '3f2b8c1e-5d4a-0b6f-0a7c-1e2d3c4b5a69';

test('serverIdSchema accepts an id of any version and variant', () => {
  expect(v.is(serverIdSchema, ID_WITHOUT_VERSION)).toBe(true);
});

test('serverIdSchema refuses an id inside a path', () => {
  expect(v.is(serverIdSchema, `../${ID_WITHOUT_VERSION}`)).toBe(false);
});

test('uuidSchema refuses an id from which no other can be derived', () => {
  expect(v.is(uuidSchema, ID_WITHOUT_VERSION)).toBe(false);
});
