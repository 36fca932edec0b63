const INSERT_NOTE = 'INSERT INTO Note (id, text) VALUES (?, ?)';
const SELECT_NOTES = 'SELECT id, text FROM Note ORDER BY id';

/** @param createDatabase Returns a new, empty `database` service. */
export function describeDatabaseContract(createDatabase) {
  describe('database contract', () => {
    let service;
    let database;

    beforeEach(async () => {
      service = await createDatabase();
      database = await service.open('contract.db');
      await database.executeBatch([
        ['CREATE TABLE Note (id INTEGER PRIMARY KEY, text TEXT)', []],
      ]);
    });

    test('returns rows as objects with numbers, text and null', async () => {
      await database.executeBatch([
        [INSERT_NOTE, [1, "Müller's “note”; --"]],
        [INSERT_NOTE, [1799631013000, null]],
      ]);

      expect(await database.query(SELECT_NOTES)).toEqual([
        {id: 1, text: "Müller's “note”; --"},
        {id: 1799631013000, text: null},
      ]);
    });

    test('rolls back the whole batch when a statement fails', async () => {
      const batch = database.executeBatch([
        [INSERT_NOTE, [1, 'first']],
        [INSERT_NOTE, [1, 'duplicate']],
      ]);

      await expect(batch).rejects.toThrow();
      expect(await database.query(SELECT_NOTES)).toEqual([]);
    });

    test('accepts an empty batch', async () => {
      await expect(database.executeBatch([])).resolves.toBeUndefined();
    });

    test('runs calls in call order', async () => {
      const [before, , after] = await Promise.all([
        database.query(SELECT_NOTES),
        database.executeBatch([[INSERT_NOTE, [1, 'first']]]),
        database.query(SELECT_NOTES),
      ]);

      expect([before.length, after.length]).toEqual([0, 1]);
    });

    test('binds the parameters of a query as text', async () => {
      expect(
        await database.query('SELECT ? AS number, ? AS absent', [7, null]),
      ).toEqual([{number: '7', absent: ''}]);
    });

    test('keeps its rows after it is closed and opened', async () => {
      await database.executeBatch([[INSERT_NOTE, [1, 'kept']]]);
      await database.close();

      const reopened = await service.open('contract.db');

      expect(await reopened.query(SELECT_NOTES)).toEqual([
        {id: 1, text: 'kept'},
      ]);
    });

    test('keeps databases with different names apart', async () => {
      const other = await service.open('other.db');

      await expect(other.query(SELECT_NOTES)).rejects.toThrow();
    });

    test('searches an FTS4 table without regard to diacritics', async () => {
      await database.executeBatch([
        ['CREATE VIRTUAL TABLE Page USING fts4(text, tokenize=unicode61)', []],
        ['INSERT INTO Page (text) VALUES (?)', ['Société Générale']],
      ]);

      expect(
        await database.query('SELECT text FROM Page WHERE Page MATCH ?', [
          'societe',
        ]),
      ).toEqual([{text: 'Société Générale'}]);
    });
  });
}
