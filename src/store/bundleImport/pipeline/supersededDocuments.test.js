import {
  createRevisionWorkspace,
  SECOND_EXHIBITS,
} from '../../../../dev/testing/createRevisionWorkspace';
import {writeTestBundle} from '../../../../dev/testing/testBundles';

let tablet;
beforeEach(async () => {
  tablet = await createRevisionWorkspace();
});

describe('a replaced document', () => {
  test('has the new text only', async () => {
    await tablet.importRevision();

    expect(await tablet.listPageTexts('C-2')).toEqual(SECOND_EXHIBITS['C-2']);
  });

  test.each(['addMarking', 'addStop'])(
    'is kept as an earlier version after %s',
    async addWork => {
      const earlier = await tablet.findExhibit('C-2');
      await tablet[addWork]('C-2');

      await tablet.importRevision();

      expect(await tablet.readTable('EarlierVersion')).toMatchObject([
        {documentSha256: earlier.documentSha256, pageCount: 1},
      ]);
      expect(await tablet.hasFile(earlier)).toBe(true);
    },
  );

  test('is kept for a marking that is saved during the import', async () => {
    await tablet.importRevision(
      {},
      {onProgress: ({step}) => step === 'verify' && tablet.addMarking('C-2')},
    );

    expect(await tablet.readTable('EarlierVersion')).toHaveLength(1);
  });

  test('is removed if its only marking was erased', async () => {
    const earlier = await tablet.findExhibit('C-2');
    await tablet.addMarking('C-2', {deleted: 1});

    await tablet.importRevision();

    expect(await tablet.readTable('EarlierVersion')).toEqual([]);
    expect(await tablet.hasFile(earlier)).toBe(false);
  });

  test('is no longer an earlier version when a revision restores it', async () => {
    const earlier = await tablet.findExhibit('C-2');
    await tablet.addMarking('C-2');
    await tablet.importRevision();

    await tablet.importFile(await writeTestBundle({revision: 3}));

    expect(await tablet.readTable('EarlierVersion')).toEqual([]);
    expect(await tablet.hasFile(earlier)).toBe(true);
  });
});

describe('a withdrawn exhibit', () => {
  test.each(['addMarking', 'addNote', 'addStop'])(
    'stays, labelled, after %s',
    async addWork => {
      await tablet[addWork]('R-1');

      await tablet.importRevision();

      const exhibit = await tablet.findExhibit('R-1');
      expect(exhibit.isWithdrawn).toBe(true);
      expect(await tablet.hasFile(exhibit)).toBe(true);
      expect(await tablet.listPageTexts('R-1')).toEqual(['reply']);
    },
  );

  test('without work is removed with its file and text', async () => {
    const exhibit = await tablet.findExhibit('R-1');

    await tablet.importRevision();

    expect(await tablet.findExhibit('R-1')).toBeUndefined();
    expect(await tablet.hasFile(exhibit)).toBe(false);
    expect(await tablet.listPageTexts('R-1')).toEqual([]);
  });

  test('loses its label when a later revision lists it again', async () => {
    await tablet.addNote('R-1');
    await tablet.importRevision();

    await tablet.importFile(await writeTestBundle({revision: 3}));

    expect((await tablet.findExhibit('R-1')).isWithdrawn).toBe(false);
  });
});
