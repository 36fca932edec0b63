import fc from 'fast-check';
import {getMarkupShape} from 'domain/markup/shape';
import {createMarkupContent} from '../../../dev/testing/syncTablet';
import {parseRecord} from './parseRecord';

const SEED = 20270111;
const PAGE_SIZE = {width: 595, height: 842};

const fractionArbitrary = fc.double({min: 0, max: 1, noNaN: true});
const strokeArbitrary = fc.record({
  kind: fc.constantFrom('ink', 'highlight'),
  path: fc.record({
    width: fc.oneof(fractionArbitrary, fc.constantFrom(1e-5, 0.004, 1)),
    points: fc.array(
      fc.tuple(fractionArbitrary, fractionArbitrary, fractionArbitrary),
    ),
  }),
});

// The SVG library's native parser throws on "NaN" or "Infinity" in a path.
test('every stroke that is accepted has finite path data', () => {
  fc.assert(
    fc.property(strokeArbitrary, stroke => {
      const record = parseRecord(
        {
          id: crypto.randomUUID(),
          kind: 'markup',
          authorId: crypto.randomUUID(),
          authorEmail: 'tom@example.com',
          updatedAt: 1,
          deleted: false,
          payload: 'payload',
        },
        {decode: () => createMarkupContent(stroke)},
      );
      fc.pre(record !== null);

      expect(getMarkupShape(record.content, PAGE_SIZE).d).toMatch(
        /^[MLQZ\d. -]+$/,
      );
    }),
    {seed: SEED, numRuns: 2000},
  );
});
