import {isExists} from 'date-fns/isExists';
import * as v from 'valibot';
import {formatLabel, getExhibitId, parseLabel} from './label.js';
import {
  createIntegerSchema,
  createTextSchema,
  formatIssuePath,
  rectSchema,
  sha256Schema,
  uuidSchema,
} from './schemas.js';

export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const DOCUMENT_DIRECTORY_NAME = 'documents';
export const TEXT_DIRECTORY_NAME = 'text';

const MEGABYTE = 1e6;

export const BUNDLE_LIMITS = {
  exhibitCount: 50_000,
  briefCount: 5_000,
  pageCount: 500_000,
  linkCount: 200_000,
  bundleBytes: 100_000 * MEGABYTE,
  manifestBytes: 64 * MEGABYTE,
  textFileBytes: 128 * MEGABYTE,
  // Keeps a page's database row under Android's 2 MB cursor window.
  pageTextLength: 200_000,
  titleLength: 2_000,
};

export class BundleFormatError extends Error {
  /** @param {'NEWER_FORMAT' | 'LIMIT_EXCEEDED' | 'INVALID'} code */
  constructor(code, message) {
    super(message);
    this.name = 'BundleFormatError';
    this.code = code;
  }
}

export function getDocumentEntryName(sha256) {
  return `${DOCUMENT_DIRECTORY_NAME}/${sha256}.pdf`;
}

export function getTextEntryName(sha256) {
  return `${TEXT_DIRECTORY_NAME}/${sha256}.json`;
}

function isCanonicalLabel(text) {
  const label = parseLabel(text);
  return label !== null && formatLabel(label) === text;
}

function isCalendarDate(text) {
  const [year, month = 1, day = 1] = text.split('-').map(Number);
  return /^\d{4}(-\d\d){0,2}$/.test(text) && isExists(year, month - 1, day);
}

function findDuplicate(values) {
  const seenValues = new Set();
  for (const value of values) {
    if (seenValues.has(value)) {
      return value;
    }
    seenValues.add(value);
  }
  return null;
}

const idSchema = v.pipe(
  uuidSchema,
  v.check(id => id === id.toLowerCase(), 'not in lower case'),
);
const titleSchema = createTextSchema(BUNDLE_LIMITS.titleLength);
const nameSchema = v.pipe(titleSchema, v.nonEmpty('empty'));
const positiveIntegerSchema = createIntegerSchema(1);
const labelSchema = v.pipe(
  v.string(),
  v.check(isCanonicalLabel, 'not an exhibit label'),
);

export const matterSchema = v.object({
  id: idSchema,
  title: nameSchema,
  caseNumber: titleSchema,
  revision: positiveIntegerSchema,
  syncKey: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[A-Za-z0-9+/]{43}=$/, 'not 32 bytes in base64'),
    ),
  ),
});

const partySchema = v.object({
  name: nameSchema,
  prefixes: v.array(
    v.pipe(v.string(), v.regex(/^[A-Z]{1,6}$/, 'not 1 to 6 capital letters')),
  ),
  allottedSeconds: createIntegerSchema(0),
});

export const partiesSchema = v.pipe(
  v.array(partySchema),
  v.check(
    parties => findDuplicate(parties.map(party => party.name)) === null,
    'two parties have the same name',
  ),
  v.check(
    parties => findDuplicate(parties.flatMap(party => party.prefixes)) === null,
    'a prefix is listed twice',
  ),
);

const documentSchema = v.object({
  id: idSchema,
  title: titleSchema,
  date: v.nullable(
    v.pipe(v.string(), v.check(isCalendarDate, 'not a calendar date')),
  ),
  pageCount: positiveIntegerSchema,
  sha256: sha256Schema,
  textSha256: sha256Schema,
});

const linkSchema = v.object({
  sourceDocId: idSchema,
  page: positiveIntegerSchema,
  rects: v.pipe(v.array(rectSchema), v.nonEmpty()),
  label: labelSchema,
  targetPage: positiveIntegerSchema,
});

const manifestSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  matter: matterSchema,
  parties: partiesSchema,
  exhibits: v.array(v.object({...documentSchema.entries, label: labelSchema})),
  briefs: v.array(documentSchema),
  links: v.array(linkSchema),
});

const textFileSchema = v.object({
  pages: v.array(
    v.object({
      text: createTextSchema(BUNDLE_LIMITS.pageTextLength),
      needsOcr: v.boolean(),
    }),
  ),
});

function assertValid(isValid, message) {
  if (!isValid) {
    throw new BundleFormatError('INVALID', message);
  }
}

function assertWithinLimit(count, limit, noun) {
  if (count > limit) {
    throw new BundleFormatError(
      'LIMIT_EXCEEDED',
      `The bundle has ${count} ${noun}; the limit is ${limit}.`,
    );
  }
}

function parseWithSchema(schema, value, subject) {
  const result = v.safeParse(schema, value, {abortEarly: true});
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const location = issue.path ? ` at ${formatIssuePath(issue.path)}` : '';
  throw new BundleFormatError(
    'INVALID',
    `${subject} is invalid${location}: ${issue.message}.`,
  );
}

function validateIdentifiers({matter, exhibits, briefs}) {
  const label = findDuplicate(exhibits.map(exhibit => exhibit.label));
  assertValid(label === null, `The manifest lists ${label} twice.`);
  for (const exhibit of exhibits) {
    assertValid(
      exhibit.id === getExhibitId(matter.id, exhibit.label),
      `The id of ${exhibit.label} does not belong to its label.`,
    );
  }
  const id = findDuplicate([...exhibits, ...briefs].map(entry => entry.id));
  assertValid(id === null, `Two documents have the id ${id}.`);
}

/** Documents with the same `sha256` share one PDF and one text file. */
function validateSharedFiles(documents) {
  const documentsByHash = new Map(
    documents.map(entry => [entry.sha256, entry]),
  );
  for (const {sha256, textSha256, pageCount} of documents) {
    const other = documentsByHash.get(sha256);
    assertValid(
      other.textSha256 === textSha256 && other.pageCount === pageCount,
      `The manifest describes ${getDocumentEntryName(sha256)} in two ways.`,
    );
  }
}

function validateLinks(links, documents) {
  const pageCounts = new Map(
    documents.map(entry => [entry.id, entry.pageCount]),
  );
  for (const {sourceDocId, page, label} of links) {
    assertValid(
      pageCounts.has(sourceDocId),
      `A link to ${label} starts in a document that is not in the bundle.`,
    );
    assertValid(
      page <= pageCounts.get(sourceDocId),
      `A link to ${label} starts on page ${page}, which does not exist.`,
    );
  }
}

/**
 * Validates the decoded content of `manifest.json` and returns it without unknown keys.
 * @throws {BundleFormatError}
 */
export function parseManifest(value) {
  if (
    Number.isInteger(value?.formatVersion) &&
    value.formatVersion > FORMAT_VERSION
  ) {
    throw new BundleFormatError(
      'NEWER_FORMAT',
      `The bundle has format version ${value.formatVersion}. Update Adduce to open it.`,
    );
  }
  // The lengths are checked before the schema, whose cost grows with them.
  assertWithinLimit(
    value?.exhibits?.length,
    BUNDLE_LIMITS.exhibitCount,
    'exhibits',
  );
  assertWithinLimit(value?.briefs?.length, BUNDLE_LIMITS.briefCount, 'briefs');
  assertWithinLimit(value?.links?.length, BUNDLE_LIMITS.linkCount, 'links');

  const manifest = parseWithSchema(manifestSchema, value, 'The manifest');
  const documents = [...manifest.exhibits, ...manifest.briefs];
  assertWithinLimit(countPages(documents), BUNDLE_LIMITS.pageCount, 'pages');
  validateIdentifiers(manifest);
  validateSharedFiles(documents);
  validateLinks(manifest.links, documents);
  return manifest;
}

export function countPages(documents) {
  return documents.reduce((total, {pageCount}) => total + pageCount, 0);
}

/**
 * Validates the decoded content of the text file of a document with `pageCount` pages.
 * @returns {{pages: {text: string, needsOcr: boolean}[]}}
 * @throws {BundleFormatError}
 */
export function parseTextFile(value, pageCount) {
  const textFile = parseWithSchema(textFileSchema, value, 'A text file');
  assertValid(
    textFile.pages.length === pageCount,
    `A text file has ${textFile.pages.length} pages, but its document has ${pageCount}.`,
  );
  return textFile;
}
