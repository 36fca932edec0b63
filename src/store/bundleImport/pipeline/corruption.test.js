import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {deleteMatter} from 'store/matters/storage';
import {
  createDeterministicServices,
  createTestWorkspace,
} from '../../../../dev/testing/createTestWorkspace';
import {
  MATTER_ID,
  writeTestBundle,
  writeTestFile,
} from '../../../../dev/testing/testBundles';
import {describeFailure} from '../describeFailure';

const SEED = 20_220_309;
const RUN_COUNT = 300;
const ACCEPTED_OUTCOMES = [
  'imported',
  'Bundle could not be read',
  // A damaged entry size is refused before the entry is read.
  'This bundle is too large',
  // age cannot tell a damaged salt or wrapped key from a wrong passphrase.
  'wrong passphrase',
];

const describeRefusal = error =>
  error.code === 'CANCELLED'
    ? 'wrong passphrase'
    : describeFailure(error).title;

/** Generates `bytes` truncated, or with bits flipped, a range zeroed, removed or inserted. */
function generateCorruptions(bytes) {
  // fast-check favours small integers, which would leave the end of the file untested.
  const offset = fc.noBias(fc.nat(bytes.length - 1));
  const length = fc.integer({min: 1, max: 64});
  const splice = (start, removedLength, insertedBytes) =>
    Buffer.concat([
      bytes.subarray(0, start),
      insertedBytes,
      bytes.subarray(start + removedLength),
    ]);
  return fc.oneof(
    offset.map(end => bytes.subarray(0, end)),
    fc
      .tuple(offset, fc.nat(7))
      .map(([start, bit]) =>
        splice(start, 1, Buffer.of(bytes[start] ^ (1 << bit))),
      ),
    fc
      .tuple(offset, length)
      .map(([start, count]) => splice(start, count, Buffer.alloc(count))),
    fc
      .tuple(offset, fc.nat(64), fc.uint8Array({maxLength: 64}))
      .map(edit => splice(...edit)),
  );
}

test.each([
  ['plain', false],
  ['encrypted', true],
])(
  'a corrupted %s bundle is refused cleanly or imported correctly',
  async (_, isEncrypted) => {
    const tablet = await createTestWorkspace(createDeterministicServices());
    const path = await writeTestBundle({isEncrypted});
    const emptyState = await tablet.readState();
    await tablet.importFile(path);
    const importedState = await tablet.readState();

    async function checkImport(bytes) {
      await deleteMatter(tablet.context, MATTER_ID);
      tablet.services.resetIds();
      const {outcome} = await tablet
        .importFile(writeTestFile(bytes))
        .catch(error => ({outcome: describeRefusal(error)}));

      expect(ACCEPTED_OUTCOMES).toContain(outcome);
      expect(await tablet.readState()).toEqual(
        outcome === 'imported' ? importedState : emptyState,
      );
    }

    await fc.assert(
      fc.asyncProperty(generateCorruptions(readFileSync(path)), checkImport),
      {seed: SEED, numRuns: RUN_COUNT},
    );
  },
);
