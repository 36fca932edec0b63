/**
 * Version 1. Times are integer milliseconds, booleans are 0 or 1, and file paths are relative to
 * the workspace directory. The statements must run on SQLite 3.28.
 */
export const initialSchema = [
  // The workspace's account and its colleagues. Only the account's row has the licence columns,
  // which are a LicenceRecord of domain/licence.js.
  `CREATE TABLE User (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    licenceType TEXT,
    trialStartedAt INTEGER,
    licenceExpiresAt INTEGER,
    hasAddon INTEGER,
    checkedAt INTEGER,
    licenceTime INTEGER,
    deviceTime INTEGER
  )`,

  `CREATE TABLE Matter (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    caseNumber TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('file', 'server', 'sample')),
    serverMatterId TEXT,
    encrypted INTEGER NOT NULL DEFAULT 0,
    locked INTEGER NOT NULL DEFAULT 0,
    sharingEnabled INTEGER NOT NULL DEFAULT 0,
    revision INTEGER NOT NULL,
    lastSyncedAt INTEGER,
    sizeBytes INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,

  // prefix holds every prefix of the party, separated by spaces.
  // usedSeconds is not stored: it is the sum of the party's ClockRun rows.
  `CREATE TABLE Party (
    id TEXT PRIMARY KEY,
    matterId TEXT NOT NULL,
    position INTEGER NOT NULL,
    name TEXT NOT NULL,
    prefix TEXT NOT NULL,
    allottedSeconds INTEGER NOT NULL
  )`,

  // Briefs and submissions are rows of kind 'brief', without a label.
  // position follows natural label order, with briefs last.
  `CREATE TABLE Exhibit (
    id TEXT PRIMARY KEY,
    matterId TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('exhibit', 'brief')),
    position INTEGER NOT NULL,
    prefix TEXT,
    number INTEGER,
    label TEXT,
    title TEXT NOT NULL,
    date TEXT,
    pageCount INTEGER NOT NULL,
    filePath TEXT NOT NULL,
    documentSha256 TEXT NOT NULL,
    ocrState TEXT NOT NULL CHECK (ocrState IN ('pending', 'running', 'done', 'failed')),
    isAddedOnTablet INTEGER NOT NULL DEFAULT 0,
    isWithdrawn INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX ExhibitByMatter ON Exhibit (matterId, position)',

  // A replaced document that is kept because markings or stops refer to it.
  `CREATE TABLE EarlierVersion (
    exhibitId TEXT NOT NULL,
    documentSha256 TEXT NOT NULL,
    matterId TEXT NOT NULL,
    pageCount INTEGER NOT NULL,
    filePath TEXT NOT NULL,
    PRIMARY KEY (exhibitId, documentSha256)
  )`,

  // The pages of a document have consecutive ids. indexText is NULL where it would equal text.
  `CREATE TABLE PageText (
    id INTEGER PRIMARY KEY,
    matterId TEXT NOT NULL,
    exhibitId TEXT NOT NULL,
    documentSha256 TEXT NOT NULL,
    page INTEGER NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('embedded', 'ocr')),
    needsOcr INTEGER NOT NULL,
    text TEXT NOT NULL,
    indexText TEXT
  )`,
  'CREATE UNIQUE INDEX PageTextByPage ON PageText (exhibitId, page)',

  // The full-text index. It stores no text, and reads a row's old tokens from the view to remove
  // them, so the deleting triggers run BEFORE the change.
  `CREATE VIEW PageSearchContent AS
    SELECT id AS rowid, COALESCE(indexText, text) AS text FROM PageText`,
  `CREATE VIRTUAL TABLE PageSearch USING fts4(
    text, content="PageSearchContent", tokenize=unicode61, prefix="2,3", matchinfo=fts3
  )`,
  `CREATE TRIGGER PageTextAfterInsert AFTER INSERT ON PageText BEGIN
    INSERT INTO PageSearch (docid, text) VALUES (new.id, COALESCE(new.indexText, new.text));
  END`,
  `CREATE TRIGGER PageTextBeforeUpdate BEFORE UPDATE OF text ON PageText BEGIN
    DELETE FROM PageSearch WHERE docid = old.id;
  END`,
  `CREATE TRIGGER PageTextAfterUpdate AFTER UPDATE OF text ON PageText BEGIN
    INSERT INTO PageSearch (docid, text) VALUES (new.id, COALESCE(new.indexText, new.text));
  END`,
  `CREATE TRIGGER PageTextBeforeDelete BEFORE DELETE ON PageText BEGIN
    DELETE FROM PageSearch WHERE docid = old.id;
    DELETE FROM OcrPage WHERE pageTextId = old.id;
  END`,
  // FTS4 keeps the tokens of deleted rows until it merges its segments.
  `CREATE TRIGGER MatterAfterDelete AFTER DELETE ON Matter BEGIN
    INSERT INTO PageSearch (PageSearch) VALUES ('optimize');
  END`,

  // One row for each PageText row that needs recognition. While the page's source is 'ocr',
  // wordsJson holds its word boxes, and the embedded columns the text that they replaced.
  `CREATE TABLE OcrPage (
    pageTextId INTEGER PRIMARY KEY,
    matterId TEXT NOT NULL,
    exhibitId TEXT NOT NULL,
    documentSha256 TEXT NOT NULL,
    page INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('pending', 'done', 'failed', 'cleared')),
    startCount INTEGER NOT NULL DEFAULT 0,
    embeddedText TEXT,
    embeddedIndexText TEXT,
    wordsJson TEXT
  )`,
  'CREATE INDEX OcrPageByState ON OcrPage (state, matterId)',
  'CREATE INDEX OcrPageByExhibit ON OcrPage (exhibitId, state, page)',

  // rect is a JSON array with one rectangle for each line of the citation.
  // exhibitId is derived from label, so it may name an exhibit that is not in the bundle.
  `CREATE TABLE CitationLink (
    matterId TEXT NOT NULL,
    sourceDocId TEXT NOT NULL,
    page INTEGER NOT NULL,
    rect TEXT NOT NULL,
    label TEXT NOT NULL,
    exhibitId TEXT NOT NULL,
    targetPage INTEGER NOT NULL,
    isRecognisedOnTablet INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX CitationLinkBySource ON CitationLink (sourceDocId, page)',
  'CREATE INDEX CitationLinkByExhibit ON CitationLink (exhibitId)',

  `CREATE TABLE Markup (
    id TEXT PRIMARY KEY,
    matterId TEXT NOT NULL,
    exhibitId TEXT NOT NULL,
    documentSha256 TEXT NOT NULL,
    page INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('highlight', 'ink')),
    pathJson TEXT NOT NULL,
    colour TEXT NOT NULL,
    visibility TEXT NOT NULL CHECK (visibility IN ('tribunal', 'team')),
    authorId TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    isPendingSync INTEGER NOT NULL
  )`,
  'CREATE INDEX MarkupByPage ON Markup (exhibitId, page)',
  'CREATE INDEX MarkupByMatter ON Markup (matterId, isPendingSync)',

  `CREATE TABLE ExhibitNote (
    id TEXT PRIMARY KEY,
    matterId TEXT NOT NULL,
    exhibitId TEXT NOT NULL,
    authorId TEXT NOT NULL,
    body TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    isPendingSync INTEGER NOT NULL
  )`,
  'CREATE INDEX ExhibitNoteByMatter ON ExhibitNote (matterId, isPendingSync)',

  `CREATE TABLE HearingList (
    id TEXT PRIMARY KEY,
    matterId TEXT NOT NULL,
    position INTEGER NOT NULL,
    name TEXT NOT NULL
  )`,

  // regionJson is NULL for a stop that shows the whole page.
  `CREATE TABLE HearingStop (
    id TEXT PRIMARY KEY,
    matterId TEXT NOT NULL,
    listId TEXT NOT NULL,
    position INTEGER NOT NULL,
    exhibitId TEXT NOT NULL,
    documentSha256 TEXT NOT NULL,
    page INTEGER NOT NULL,
    regionJson TEXT,
    note TEXT NOT NULL
  )`,

  `CREATE TABLE ClockRun (
    id TEXT PRIMARY KEY,
    matterId TEXT NOT NULL,
    partyId TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER
  )`,

  `CREATE TABLE ShownPage (
    id INTEGER PRIMARY KEY,
    matterId TEXT NOT NULL,
    exhibitId TEXT NOT NULL,
    page INTEGER NOT NULL,
    shownAt INTEGER NOT NULL
  )`,

  // Small JSON values that restore a screen, such as the last page and the current stop.
  `CREATE TABLE MatterState (
    matterId TEXT NOT NULL,
    name TEXT NOT NULL,
    valueJson TEXT NOT NULL,
    PRIMARY KEY (matterId, name)
  )`,
];
