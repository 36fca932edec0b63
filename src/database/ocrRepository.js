import {joinWords} from 'domain/pageText';
import {getIndexColumn, INDEX_MERGE_IF_CHANGED} from './pageTextRepository';

/**
 * @typedef {{matterId, exhibitId, documentSha256, page, filePath, startCount}} OcrTask
 */

// A task's row may be cleared, replaced or deleted while its page is being recognized.
const IS_PENDING_TASK =
  "exhibitId = ? AND state = 'pending' AND page = ? AND documentSha256 = ?";
const getTaskParams = task => [task.exhibitId, task.page, task.documentSha256];

const REQUEUE = "UPDATE OcrPage SET state = 'pending', startCount = 0";

/** Derives `ocrState` from the pages, for the Exhibit rows whose `column` equals `value`. */
function buildExhibitStateUpdate(column, value) {
  return [
    `UPDATE Exhibit SET ocrState = (
       SELECT CASE
         WHEN MAX(state = 'pending') AND MAX(startCount > 0) THEN 'running'
         WHEN MAX(state IN ('pending', 'cleared')) THEN 'pending'
         WHEN MAX(state = 'failed') THEN 'failed'
         ELSE 'done' END
       FROM OcrPage WHERE exhibitId = Exhibit.id)
     WHERE ${column} = ?`,
    [value],
  ];
}

function buildTaskUpdate(task, assignments, params = []) {
  return [
    [
      `UPDATE OcrPage SET ${assignments} WHERE ${IS_PENDING_TASK}`,
      [...params, ...getTaskParams(task)],
    ],
    buildExhibitStateUpdate('id', task.exhibitId),
  ];
}

/** Returns the stored word boxes of a recognized page, or null. */
export async function findRecognizedWords(database, exhibit, page) {
  const [row] = await database.query(
    `SELECT wordsJson FROM OcrPage
     WHERE exhibitId = ? AND state = 'done' AND page = ? AND documentSha256 = ?`,
    [exhibit.id, page, exhibit.documentSha256],
  );
  return row?.wordsJson ? JSON.parse(row.wordsJson) : null;
}

async function findFirstTask(database, clauses, params) {
  const [task] = await database.query(
    `SELECT matterId, exhibitId, documentSha256, page, startCount,
       (SELECT filePath FROM Exhibit WHERE id = exhibitId) AS filePath
     FROM OcrPage WHERE state = 'pending' ${clauses} LIMIT 1`,
    params,
  );
  return task ?? null;
}

/**
 * Returns the next OcrTask, or null: of the open exhibit, from the open page onwards; then of the
 * open matter; then of any matter.
 */
export async function findNextOcrTask(database, {matterId, location}) {
  return (
    (location &&
      (await findFirstTask(
        database,
        'AND exhibitId = ? ORDER BY page < ?, page',
        [location.exhibitId, location.page],
      ))) ??
    (await findFirstTask(database, 'AND matterId = ? ORDER BY pageTextId', [
      matterId,
    ])) ??
    findFirstTask(database, '', [])
  );
}

/** Returns the OcrTask of one page, or null if the page is not pending. */
export function findPageOcrTask(database, exhibitId, page) {
  return findFirstTask(database, 'AND exhibitId = ? AND page = ?', [
    exhibitId,
    page,
  ]);
}

/** Returns the state of a page, or null if it needs no recognition. */
export async function findPageOcrState(database, exhibitId, page) {
  const [row] = await database.query(
    'SELECT state FROM OcrPage WHERE exhibitId = ? AND page = ?',
    [exhibitId, page],
  );
  return row?.state ?? null;
}

export function saveOcrStart(database, task) {
  return database.executeBatch(
    buildTaskUpdate(task, 'startCount = startCount + 1'),
  );
}

/** Undoes `saveOcrStart` for a task that was stopped for a reason other than its page. */
export function saveOcrInterruption(database, task) {
  return database.executeBatch(
    buildTaskUpdate(task, 'startCount = ?', [task.startCount]),
  );
}

export function saveOcrFailure(database, task) {
  return database.executeBatch(buildTaskUpdate(task, "state = 'failed'"));
}

/** Makes `words` the page's text. With null, the page keeps its embedded text. */
export function saveOcrResult(database, task, words) {
  if (!words) {
    return database.executeBatch(buildTaskUpdate(task, "state = 'done'"));
  }
  const {text} = joinWords(words);
  return database.executeBatch([
    [
      `UPDATE OcrPage SET (embeddedText, embeddedIndexText) =
         (SELECT text, indexText FROM PageText WHERE id = pageTextId)
       WHERE ${IS_PENDING_TASK}`,
      getTaskParams(task),
    ],
    [
      `UPDATE PageText SET source = 'ocr', text = ?, indexText = ?
       WHERE id = (SELECT pageTextId FROM OcrPage WHERE ${IS_PENDING_TASK})`,
      [text, getIndexColumn(text), ...getTaskParams(task)],
    ],
    ...buildTaskUpdate(task, "state = 'done', wordsJson = ?", [
      JSON.stringify(words),
    ]),
  ]);
}

/** Restores the matter's embedded text. Its scans are not recognized again until they are requeued. */
export function clearRecognizedText(database, matterId) {
  return database.executeBatch([
    [
      `UPDATE PageText SET source = 'embedded', (text, indexText) =
         (SELECT embeddedText, embeddedIndexText FROM OcrPage WHERE pageTextId = PageText.id)
       WHERE id IN (SELECT pageTextId FROM OcrPage WHERE matterId = ? AND wordsJson IS NOT NULL)`,
      [matterId],
    ],
    INDEX_MERGE_IF_CHANGED,
    [
      `UPDATE OcrPage SET state = 'cleared', startCount = 0,
         embeddedText = NULL, embeddedIndexText = NULL, wordsJson = NULL
       WHERE matterId = ?`,
      [matterId],
    ],
    buildExhibitStateUpdate('matterId', matterId),
  ]);
}

/** Queues the matter's failed and cleared pages again. */
export function requeueOcrPages(database, matterId) {
  return database.executeBatch([
    [
      `${REQUEUE} WHERE state IN ('failed', 'cleared') AND matterId = ?`,
      [matterId],
    ],
    buildExhibitStateUpdate('matterId', matterId),
  ]);
}

/** Also resets a pending page, whose `startCount` includes the runs that the user cancelled. */
export function requeueOcrPage(database, exhibitId, page) {
  return database.executeBatch([
    [
      `${REQUEUE} WHERE state <> 'done' AND exhibitId = ? AND page = ?`,
      [exhibitId, page],
    ],
    buildExhibitStateUpdate('id', exhibitId),
  ]);
}

/** Returns `{matterId, state, pageCount}` for each state that a matter's pages are in. */
export function countOcrPages(database) {
  return database.query(
    'SELECT matterId, state, COUNT(*) AS pageCount FROM OcrPage GROUP BY state, matterId',
    [],
  );
}

/** Returns `{matterId, exhibitId, page}` for each failed page, in exhibit order. */
export function listFailedOcrPages(database) {
  return database.query(
    `SELECT OcrPage.matterId, exhibitId, page FROM OcrPage JOIN Exhibit ON Exhibit.id = exhibitId
     WHERE state = 'failed' ORDER BY position, page`,
    [],
  );
}
