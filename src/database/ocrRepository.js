/** Returns the stored word boxes of a recognised page, or null. */
export async function findRecognizedWords(database, exhibit, page) {
  const [row] = await database.query(
    `SELECT wordsJson FROM OcrPage
     WHERE exhibitId = ? AND state = 'done' AND page = ? AND documentSha256 = ?`,
    [exhibit.id, page, exhibit.documentSha256],
  );
  return row?.wordsJson ? JSON.parse(row.wordsJson) : null;
}
