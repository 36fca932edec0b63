import {readFileSync} from 'node:fs';
import initSqlJs from 'sql.js';
import {getUsedSeconds} from 'domain/clock';
import {PartyFilter} from 'domain/exhibitFilter';
import {getExhibitId} from 'domain/label';
import {searchMatter} from 'store/search/searchMatter';
import {createFakeDatabase} from '../../dev/fakes/database';
import {listCitingPages} from './citationLinkRepository';
import {listClockRuns} from './clockRepository';
import {listExhibits} from './exhibitRepository';
import {listHearingLists} from './hearingListRepository';
import {listMarkups} from './markupRepository';
import {findMatter} from './matterRepository';
import {migrateDatabase} from './migrate';
import {listNotes} from './noteRepository';
import {listParties} from './partyRepository';
import {listShownPages} from './shownPageRepository';

const MATTER_ID = '21f4dc47-0b9e-44e3-9629-3b28ae1bd077';
const EXHIBIT_ID = getExhibitId(MATTER_ID, 'C-1');

describe.each(['version1.db'])('%s', fileName => {
  let database;

  beforeAll(async () => {
    const bytes = readFileSync(`${__dirname}/fixtures/${fileName}`);
    database = await createFakeDatabase({
      loadSqlJs: initSqlJs,
      restoreDatabase: SQL => ({sqlite: new SQL.Database(bytes)}),
    }).open(fileName);
    await migrateDatabase(database);
  });

  test('keeps its matter', async () => {
    expect(await findMatter(database, MATTER_ID)).toMatchObject({
      title: 'Aster v. Birch',
      revision: 1,
    });
  });

  test('keeps its documents in order', async () => {
    const exhibits = await listExhibits(database, MATTER_ID);

    expect(exhibits.map(({title}) => title)).toEqual([
      'Contract',
      'Letter',
      'Memorial',
    ]);
  });

  test('keeps its marking', async () => {
    expect(await listMarkups(database, MATTER_ID, EXHIBIT_ID)).toMatchObject([
      {
        page: 2,
        kind: 'ink',
        visibility: 'team',
        path: {
          points: [
            [0.1, 0.1, 0.5],
            [0.2, 0.2, 0.5],
          ],
        },
      },
    ]);
  });

  test('keeps its note', async () => {
    expect(await listNotes(database, MATTER_ID)).toMatchObject([
      {exhibitId: EXHIBIT_ID, body: 'Who signed for the Builder?'},
    ]);
  });

  test('keeps its hearing list', async () => {
    expect(await listHearingLists(database, MATTER_ID)).toMatchObject([
      {stops: [{exhibitId: EXHIBIT_ID, page: 2, note: 'Start here.'}]},
    ]);
  });

  test('keeps the Claimant’s time', async () => {
    const [claimant] = await listParties(database, MATTER_ID);

    expect(
      getUsedSeconds(await listClockRuns(database, MATTER_ID), claimant.id),
    ).toBe(120);
  });

  test('keeps its log of shown pages', async () => {
    expect(await listShownPages(database, MATTER_ID, 0)).toMatchObject([
      {exhibitId: EXHIBIT_ID, page: 2},
    ]);
  });

  test('keeps its citation link', async () => {
    expect(await listCitingPages(database, EXHIBIT_ID)).toHaveLength(1);
  });

  test('can be searched', async () => {
    const {totalCount} = await searchMatter(database, MATTER_ID, {
      exhibits: await listExhibits(database, MATTER_ID),
      query: 'refused',
      partyFilter: PartyFilter.ALL,
    });

    expect(totalCount).toBe(1);
  });
});
