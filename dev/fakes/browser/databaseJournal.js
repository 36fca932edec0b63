import {openDB} from 'idb';
import {runTransaction} from '../database';

const SNAPSHOT_KEY = 'latest';
const MAX_JOURNAL_LENGTH = 500000;
const MAX_WRITE_AHEAD_LENGTH = 500000;

async function saveSnapshot(storage, snapshot) {
  const transaction = storage.transaction(['snapshot', 'journal'], 'readwrite');
  await Promise.all([
    transaction.objectStore('snapshot').put(snapshot, SNAPSHOT_KEY),
    transaction.objectStore('journal').clear(),
    transaction.done,
  ]);
}

/**
 * Persists a sql.js database in IndexedDB as a snapshot plus a journal of the transactions since,
 * so that a write costs its own size and not that of the database. A reload aborts an IndexedDB
 * write in progress, so a small transaction is first written to localStorage, synchronously.
 */
export async function restoreDatabase(SQL, name) {
  const storage = await openDB(`database:${name}`, 1, {
    upgrade(database) {
      database.createObjectStore('snapshot');
      database.createObjectStore('journal');
    },
  });
  const getWriteAheadKey = sequence => `database:${name}:${sequence}`;
  const snapshot = await storage.get('snapshot', SNAPSHOT_KEY);
  const sqlite = new SQL.Database(snapshot?.bytes);
  let lastSequence = snapshot?.sequence ?? 0;

  async function appendToJournal(entry) {
    const sequence = ++lastSequence;
    if (entry.length <= MAX_WRITE_AHEAD_LENGTH) {
      localStorage.setItem(getWriteAheadKey(sequence), entry);
    }
    await storage.put('journal', entry, sequence);
    localStorage.removeItem(getWriteAheadKey(sequence));
  }

  let journalLength = 0;
  for (const entry of await storage.getAll('journal')) {
    runTransaction(sqlite, JSON.parse(entry));
    journalLength += entry.length;
    lastSequence += 1;
  }
  let entry;
  while ((entry = localStorage.getItem(getWriteAheadKey(lastSequence + 1)))) {
    runTransaction(sqlite, JSON.parse(entry));
    await appendToJournal(entry);
  }
  Object.keys(localStorage)
    .filter(key => key.startsWith(getWriteAheadKey('')))
    .forEach(key => localStorage.removeItem(key));
  if (journalLength > MAX_JOURNAL_LENGTH) {
    await saveSnapshot(storage, {
      bytes: sqlite.export(),
      sequence: lastSequence,
    });
  }

  return {
    sqlite,
    saveTransaction: statements => appendToJournal(JSON.stringify(statements)),
  };
}
