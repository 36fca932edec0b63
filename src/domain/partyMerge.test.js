import {mergeParties} from './partyMerge.js';

const CLAIMANT = {name: 'Claimant', prefixes: ['C'], allottedSeconds: 60};
const STORED_CLAIMANT = {...CLAIMANT, id: 'claimant'};
const TRIBUNAL = {name: 'Tribunal', prefixes: [], allottedSeconds: 10};

function runMerge({
  storedParties = [STORED_CLAIMANT],
  manifestParties = [CLAIMANT],
}) {
  return mergeParties({
    storedParties,
    previousParties: [STORED_CLAIMANT],
    manifestParties,
    createId: () => 'new',
  });
}

test('takes the fields that the user has not edited', () => {
  const {parties} = runMerge({
    storedParties: [{...STORED_CLAIMANT, name: 'Aster'}],
    manifestParties: [{...CLAIMANT, prefixes: ['C', 'CL']}],
  });

  expect(parties).toEqual([
    {...STORED_CLAIMANT, name: 'Aster', prefixes: ['C', 'CL']},
  ]);
});

test('recognizes a renamed party by its prefix', () => {
  const {parties} = runMerge({manifestParties: [{...CLAIMANT, name: 'Aster'}]});

  expect(parties).toEqual([{...STORED_CLAIMANT, name: 'Aster'}]);
});

test('adds a new party', () => {
  const {parties} = runMerge({manifestParties: [CLAIMANT, TRIBUNAL]});

  expect(parties).toEqual([STORED_CLAIMANT, {...TRIBUNAL, id: 'new'}]);
});

test('does not duplicate a party that the user added first', () => {
  const storedParties = [STORED_CLAIMANT, {...TRIBUNAL, id: 'user'}];

  const {parties} = runMerge({
    storedParties,
    manifestParties: [CLAIMANT, {...TRIBUNAL, allottedSeconds: 99}],
  });

  expect(parties).toEqual(storedParties);
});

test('does not restore a party that the user removed', () => {
  expect(runMerge({storedParties: []}).parties).toEqual([]);
});

test('removes an unlisted party only if the user has not edited it', () => {
  const storedParties = [{...STORED_CLAIMANT, allottedSeconds: 90}];

  expect(runMerge({manifestParties: []}).removedIds).toEqual(['claimant']);
  expect(runMerge({storedParties, manifestParties: []}).removedIds).toEqual([]);
});
