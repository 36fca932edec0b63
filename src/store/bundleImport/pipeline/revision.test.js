import {
  buildMatterStateSave,
  findMatterState,
} from 'database/matterStateRepository';
import {listParties} from 'database/partyRepository';
import {insertShownPage} from 'database/shownPageRepository';
import {createRevisionWorkspace} from '../../../../dev/testing/createRevisionWorkspace';
import {
  BRIEF_ID,
  getTestExhibitId,
  MATTER_ID,
  PARTIES,
  writeTestBundle,
} from '../../../../dev/testing/testBundles';
import {describeFailure} from '../describeFailure';

let tablet;
beforeEach(async () => {
  tablet = await createRevisionWorkspace();
});

const executeSql = (sql, ...params) =>
  tablet.database.executeBatch([[sql, params]]);

describe('a new revision', () => {
  test('names what is new, replaced and withdrawn', async () => {
    expect((await tablet.importRevision()).changes).toEqual({
      added: ['C-3'],
      replaced: ['C-2'],
      withdrawn: ['R-1'],
      retitled: [],
    });
  });

  test('keeps notes, markings, stops and clock runs', async () => {
    const [claimant] = await listParties(tablet.database, MATTER_ID);
    await tablet.addClockRun(claimant.id);
    for (const label of ['C-1', 'C-2', 'R-1']) {
      await tablet.addNote(label);
      await tablet.addMarking(label);
      await tablet.addStop(label);
    }
    const {Markup, ExhibitNote, HearingStop, ClockRun, Party} = (
      await tablet.readState()
    ).rows;

    await tablet.importRevision();

    expect((await tablet.readState()).rows).toMatchObject({
      Markup,
      ExhibitNote,
      HearingStop,
      ClockRun,
      Party,
    });
  });

  test('keeps the sync cursor', async () => {
    const cursor = {revision: 7, keyId: null};
    await tablet.database.executeBatch(
      buildMatterStateSave(MATTER_ID, 'syncCursor', cursor),
    );

    await tablet.importRevision();

    expect(
      await findMatterState(tablet.database, MATTER_ID, 'syncCursor'),
    ).toEqual(cursor);
  });

  test('keeps a withdrawn exhibit that the tribunal was shown', async () => {
    await insertShownPage(tablet.database, MATTER_ID, {
      exhibitId: getTestExhibitId('R-1'),
      page: 1,
      shownAt: 1,
    });

    await tablet.importRevision();

    expect((await tablet.findExhibit('R-1')).isWithdrawn).toBe(true);
  });

  test('keeps the recognized text of an unchanged document', async () => {
    await executeSql(
      "UPDATE PageText SET text = 'recognized', source = 'ocr' WHERE needsOcr",
    );
    await executeSql("UPDATE Exhibit SET ocrState = 'done'");

    await tablet.importRevision();

    expect(await tablet.listPageTexts('C-1')).toEqual([
      'contract',
      'recognized',
    ]);
    expect((await tablet.findExhibit('C-1')).ocrState).toBe('done');
  });

  test('keeps links recognized on the tablet only in unchanged documents', async () => {
    for (const label of ['C-1', 'C-2', 'R-1']) {
      await executeSql(
        `INSERT INTO CitationLink (matterId, sourceDocId, page, rect, label, exhibitId, targetPage, isRecognisedOnTablet)
         VALUES (?, ?, 1, '[]', 'C-9', 'id', 1, 1)`,
        MATTER_ID,
        getTestExhibitId(label),
      );
    }

    await tablet.importRevision({citedLabels: ['C-3']});

    expect(await tablet.readTable('CitationLink')).toMatchObject([
      {sourceDocId: getTestExhibitId('C-1'), label: 'C-9'},
      {sourceDocId: BRIEF_ID, label: 'C-3'},
    ]);
  });

  test("keeps the user's edit of a party", async () => {
    await executeSql(
      'UPDATE Party SET allottedSeconds = 60 WHERE position = 0',
    );

    await tablet.importRevision({
      parties: PARTIES.map(party => ({...party, allottedSeconds: 7200})),
    });

    expect(await listParties(tablet.database, MATTER_ID)).toMatchObject([
      {allottedSeconds: 60},
      {allottedSeconds: 7200},
    ]);
  });

  test('keeps a party that it no longer lists if the party has used time', async () => {
    const [, respondent] = await listParties(tablet.database, MATTER_ID);
    await tablet.addClockRun(respondent.id);

    await tablet.importRevision({parties: []});

    expect(await listParties(tablet.database, MATTER_ID)).toEqual([respondent]);
  });

  test('of a locked matter shows nothing and stops if authentication fails', async () => {
    await executeSql('UPDATE Matter SET locked = 1');
    const onSummary = jest.fn();

    await expect(
      tablet.importRevision({}, {authenticate: () => false, onSummary}),
    ).rejects.toMatchObject({code: 'CANCELLED'});
    expect(onSummary).not.toHaveBeenCalled();
  });

  test('of a locked matter leaves it locked', async () => {
    await executeSql('UPDATE Matter SET locked = 1');

    await tablet.importRevision({}, {authenticate: () => true});

    expect(await tablet.readTable('Matter')).toMatchObject([
      {revision: 2, locked: 1},
    ]);
  });
});

describe('a revision that is not newer', () => {
  test('changes nothing if it is the same bundle', async () => {
    const initialState = await tablet.readState();

    const {outcome} = await tablet.importFile(await writeTestBundle());

    expect(outcome).toBe('unchanged');
    expect(await tablet.readState()).toEqual(initialState);
  });

  test('with other content changes nothing if the user declines', async () => {
    const initialState = await tablet.readState();

    await expect(
      tablet.importRevision({revision: 1}, {confirmSameRevision: () => false}),
    ).rejects.toMatchObject({code: 'CANCELLED'});
    expect(await tablet.readState()).toEqual(initialState);
  });

  test('with other content is applied if the user confirms', async () => {
    await tablet.importRevision(
      {revision: 1},
      {confirmSameRevision: () => true},
    );

    expect(await tablet.findExhibit('C-3')).toBeDefined();
  });

  test('is refused with both numbers if it is older', async () => {
    await tablet.importRevision();

    const failure = await tablet
      .importFile(await writeTestBundle())
      .catch(describeFailure);

    expect(failure.message).toBe(
      'It is revision 1 of Aster v. Birch, and this tablet already has revision 2.',
    );
  });
});
