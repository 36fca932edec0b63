import {PartyFilter} from 'domain/exhibitFilter';
import {deleteMatter} from 'store/matters/storage';
import {createTestWorkspace} from '../../../dev/testing/createTestWorkspace';
import {isInSearchIndex} from '../../../dev/testing/searchIndex';
import {MATTER_ID, writeTestBundle} from '../../../dev/testing/testBundles';
import {findEarlyResults, searchMatter} from './searchMatter';

const OTHER_MATTER_ID = '7c1d2e3f-4a5b-4c6d-8e7f-901a2b3c4d5e';

let tablet;
beforeEach(async () => {
  tablet = await createTestWorkspace();
});

async function importExhibits(exhibits, options) {
  await tablet.importFile(await writeTestBundle({exhibits, ...options}));
}

async function search(query, options) {
  return searchMatter(tablet.database, MATTER_ID, {
    exhibits: await tablet.listExhibits(),
    query,
    partyFilter: PartyFilter.ALL,
    ...options,
  });
}

/** Returns "C-1 2" for a page, and "C-1 title" or "C-1 note" otherwise. */
async function listLocations(query, options) {
  const exhibits = await tablet.listExhibits();
  const {results} = await search(query, options);
  return results.map(({exhibitId, page, kind}) => {
    const {label, title} = exhibits.find(({id}) => id === exhibitId);
    return `${label ?? title} ${page ?? kind}`;
  });
}

describe('matching', () => {
  test.each([
    ['any case', 'THRUSTER', 'the Thruster failed', ['Thruster']],
    ['a prefix', 'thru', 'the thruster failed', ['thruster']],
    ['all words', 'failed port', 'port thruster failed', ['port', 'failed']],
    ['a phrase', '"port thruster"', 'a port thruster', ['port thruster']],
    ['curly quotation marks', '“a port”', 'a port, or port', ['a port']],
    ['an unclosed phrase', '"port thr', 'a port thruster', ['port thruster']],
    ['a phrase over two lines', '"sea trials"', 'sea\ntrials', ['sea trials']],
    ['accents in the text', 'societe', 'La Société', ['Société']],
    ['accents in the query', 'SOCIÉTÉ', 'La societe', ['societe']],
    ['decomposed accents', 'été', 'l’e\u0301te\u0301', ['e\u0301te\u0301']],
    ['stacked accents', 'nguyen', 'Mr Nguyễn', ['Nguyễn']],
    ['a ligature', 'certificate', 'a certiﬁcate', ['certiﬁcate']],
    [
      'a letter without a base',
      'strasse oeuvre',
      'Straße Œuvre',
      ['Straße', 'Œuvre'],
    ],
    ['Cyrillic', 'ДОГОВОР', 'наш договор', ['договор']],
    ['a Chinese word', '合同', '双方合同条款', ['合同']],
    ['a broken word', 'thruster', 'port thrus-\nter failed', ['thrus-ter']],
    ['a soft hyphen', 'thruster', 'thrus\u00ad\nter', ['thrus-ter']],
    [
      'a phrase with a broken word',
      '"port thruster failed"',
      'port thrus-\nter failed',
      ['port thrus-ter failed'],
    ],
    [
      'a compound at a line end',
      '"well-known fact"',
      'a well-\nknown fact',
      ['well-known fact'],
    ],
    ['a word after a symbol-font bullet', 'costs', '\uf0b7Costs', ['Costs']],
    ['an amount', '$5', 'paid $5 and $50', ['5']],
    ['a label', 'C-41', 'see C-41 and C-410', ['C-41']],
    ['a number prefix', '41*', 'see 410', ['410']],
    ['either apostrophe', "claimant's", 'the Claimant’s case', ['Claimant’s']],
    ['an operator as a word', 'AND', 'this and that', ['and']],
  ])('finds and marks %s', async (_, query, text, expectedHits) => {
    await importExhibits({'R-1': [text]});

    const {results} = await search(query);

    expect(results).toHaveLength(1);
    expect(
      results[0].snippet.filter(({isHit}) => isHit).map(hit => hit.text),
    ).toEqual(expectedHits);
  });

  test.each([
    ['only some of the words', 'port rudder', 'port thruster'],
    ['a phrase in another order', '"thruster port"', 'port thruster'],
    ['a quoted word as a prefix', '"thrust"', 'port thruster'],
    ['the middle of a word', 'ruster', 'port thruster'],
    ['a longer number', 'C-41', 'see C-410'],
    ['OR as an operator', 'rudder OR thruster', 'thruster'],
    [
      'a phrase from the end to the start',
      '"end port"',
      'port thrus-\nter end',
    ],
  ])('does not match %s', async (_, query, text) => {
    await importExhibits({'R-1': [text]});

    expect(await listLocations(query)).toEqual([]);
  });

  test.each([
    '"',
    '""',
    '*',
    '"*"',
    '(',
    'zz)',
    '-zz',
    '^zz',
    'NOT',
    'NEAR/2',
    'text:zz',
    '\0',
    '\ud800',
    '\ue000',
    '%_\\',
    "'; DROP TABLE PageText; --",
    'zz '.repeat(5000),
  ])('gives no results and no error for input %#', async query => {
    await importExhibits({'R-1': ['thrus-\nter']});

    expect(await search(query)).toEqual({results: [], totalCount: 0});
  });

  test('finds a title by its label and words', async () => {
    await importExhibits({'C-1': ['one'], 'C-2': ['two']});

    expect(await listLocations('c-2 titl')).toEqual(['C-2 title']);
  });

  test('finds a note', async () => {
    await importExhibits({'C-1': ['one'], 'C-2': ['two']});
    await tablet.addNote('C-2');

    expect(await listLocations('"ask about"')).toEqual(['C-2 note']);
  });
});

describe('results', () => {
  const exhibits = {
    'R-1': ['memorial'],
    'C-10': ['memorial', 'other', 'memorial'],
    'C-2': ['memorial'],
  };

  test('are in exhibit order, with briefs last', async () => {
    await importExhibits(exhibits);

    expect(await listLocations('memorial')).toEqual([
      'C-2 1',
      'C-10 1',
      'C-10 3',
      'R-1 1',
      'Memorial title',
      'Memorial 1',
    ]);
  });

  test('stay in exhibit order after a revision inserts and replaces exhibits', async () => {
    await importExhibits(exhibits);
    await importExhibits(
      {...exhibits, 'C-2': ['other', 'memorial'], 'C-3': ['memorial']},
      {revision: 2},
    );

    expect(await listLocations('memorial', {partyFilter: 'C'})).toEqual([
      'C-2 2',
      'C-3 1',
      'C-10 1',
      'C-10 3',
    ]);
  });

  test('are counted after the party filter', async () => {
    await importExhibits(exhibits);

    expect((await search('memorial', {partyFilter: 'R'})).totalCount).toBe(1);
  });

  test('continue at an offset', async () => {
    await importExhibits(exhibits);

    expect(await listLocations('memorial', {offset: 2, limit: 2})).toEqual([
      'C-10 3',
      'R-1 1',
    ]);
  });

  test('exclude a matter that was imported between two revisions', async () => {
    await importExhibits({'C-1': ['one']});
    await importExhibits({'C-1': ['secret']}, {matterId: OTHER_MATTER_ID});
    await importExhibits({'C-1': ['one'], 'C-2': ['two']}, {revision: 2});

    expect(await listLocations('secret')).toEqual([]);
  });
});

describe('findEarlyResults in a large matter', () => {
  async function findEarly(query) {
    const exhibits = await tablet.listExhibits();
    return findEarlyResults(tablet.database, MATTER_ID, {
      exhibits,
      query,
      partyFilter: PartyFilter.ALL,
    });
  }

  beforeEach(() =>
    importExhibits({
      'C-1': ['rare', ...Array(30).fill('common')],
      'C-2': Array(2000).fill('rare common'),
    }),
  );

  test('returns the first batch of the full search', async () => {
    expect(await findEarly('common')).toEqual((await search('common')).results);
  });

  test('returns null if the leading pages do not fill a batch', async () => {
    expect(await findEarly('rare')).toBeNull();
  });
});

describe('deleting a matter', () => {
  beforeEach(async () => {
    await importExhibits({'C-1': ['rudder']});
    await importExhibits(
      {'C-1': ['zygote', 'ﬂywheel']},
      {matterId: OTHER_MATTER_ID},
    );
  });

  test.each(['zygote', 'flywheel'])(
    'removes "%s" from the index',
    async word => {
      expect(await isInSearchIndex(tablet.database, word)).toBe(true);

      await deleteMatter(tablet.context, OTHER_MATTER_ID);

      expect(await isInSearchIndex(tablet.database, word)).toBe(false);
    },
  );

  test('keeps other matters searchable', async () => {
    await deleteMatter(tablet.context, OTHER_MATTER_ID);

    expect(await listLocations('rudder')).toEqual(['C-1 1']);
  });

  test('leaves no word when it was the last matter', async () => {
    await deleteMatter(tablet.context, OTHER_MATTER_ID);
    await deleteMatter(tablet.context, MATTER_ID);

    expect(await isInSearchIndex(tablet.database, 'rudder')).toBe(false);
  });
});
