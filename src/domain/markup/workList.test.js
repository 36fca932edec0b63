import {listWorkItems} from './workList.js';

const WORK = {
  userId: 'amara',
  exhibits: [
    {id: 'a', label: 'C-1', title: 'Contract', documentSha256: 'new'},
    {id: 'b', label: 'C-2', title: 'Letter', documentSha256: 'new'},
    {id: 'c', label: 'C-3', title: 'Unmarked', documentSha256: 'new'},
  ],
  notes: [
    {
      id: 'note',
      exhibitId: 'b',
      authorId: 'tom',
      body: 'Ask Renée about the storm',
    },
  ],
  markedPages: [
    {
      exhibitId: 'a',
      page: 2,
      documentSha256: 'new',
      authorId: 'amara',
      markupCount: 3,
    },
    {
      exhibitId: 'a',
      page: 2,
      documentSha256: 'new',
      authorId: 'tom',
      markupCount: 1,
    },
    {
      exhibitId: 'b',
      page: 1,
      documentSha256: 'old',
      authorId: 'amara',
      markupCount: 1,
    },
  ],
};

function describeItem({type, exhibit, page, markupCount, isEarlierVersion}) {
  const pageText = `p${page} x${markupCount}${isEarlierVersion ? ' earlier' : ''}`;
  return {exhibit: exhibit.label, note: 'note', page: pageText}[type];
}

test.each([
  ['all', '', ['C-1', 'p2 x4', 'C-2', 'note', 'p1 x1 earlier']],
  ['notes', '', ['C-2', 'note']],
  ['markings', '', ['C-1', 'p2 x4', 'C-2', 'p1 x1 earlier']],
  ['own', '', ['C-1', 'p2 x3', 'C-2', 'p1 x1 earlier']],
  ['colleagues', '', ['C-1', 'p2 x1', 'C-2', 'note']],
  ['all', 'c1', ['C-1', 'p2 x4']],
  ['all', 'storm renee', ['C-2', 'note']],
])(
  'lists the filter %s with the query "%s"',
  (filter, query, expectedItems) => {
    expect(listWorkItems({...WORK, filter, query}).map(describeItem)).toEqual(
      expectedItems,
    );
  },
);
