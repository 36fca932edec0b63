import {randomBytes, randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {v5 as createUuidV5} from 'uuid';
import * as v from 'valibot';
import {matterSchema, partiesSchema} from '../src/domain/manifest.js';
import {createIntegerSchema, formatIssuePath} from '../src/domain/schemas.js';
import {writeJsonFile} from './atomicFile.js';
import {InputError} from './report.js';

const FILE_NAME = 'matter.json';
const DEFAULT_ALLOTTED_SECONDS = 3600;
const SYNC_KEY_BYTES = 32;
const PARTY_NAMES = {
  A: 'Applicant',
  C: 'Claimant',
  D: 'Defendant',
  J: 'Joint',
  P: 'Plaintiff',
  R: 'Respondent',
};

// Unknown keys are refused, so that a misspelt "encrypted" does not pass for false.
const matterFileSchema = v.strictObject({
  ...matterSchema.entries,
  revision: createIntegerSchema(0),
  encrypted: v.boolean(),
  dateOrder: v.optional(v.picklist(['dmy', 'mdy'])),
  indexFile: v.optional(v.string()),
  parties: partiesSchema,
  briefs: v.optional(
    v.array(
      v.object({
        id: matterSchema.entries.id,
        file: v.string(),
        sha256: v.string(),
      }),
    ),
    [],
  ),
});

function describeIssue({expected, received, message}) {
  if (expected === 'never') {
    return 'not a known setting';
  }
  return received === 'undefined' ? 'missing' : message;
}

function formatIssue(issue) {
  const location = issue.path ? formatIssuePath(issue.path) : FILE_NAME;
  return `      "${location}": ${describeIssue(issue)}`;
}

/** Reads `matter.json`, or describes a new matter. `revision` is the last one built. */
export async function readMatterFile(directory) {
  let value;
  try {
    value = JSON.parse(
      new TextDecoder().decode(await readFile(path.join(directory, FILE_NAME))),
    );
  } catch (error) {
    if (error.code !== 'ENOENT') {
      throw new InputError(`"${FILE_NAME}" cannot be read: ${error.message}`);
    }
    return {
      id: randomUUID(),
      title: path.basename(path.resolve(directory)).normalize('NFC'),
      caseNumber: '',
      revision: 0,
      encrypted: false,
      parties: [],
      briefs: [],
    };
  }
  const result = v.safeParse(matterFileSchema, value);
  if (!result.success) {
    throw new InputError(
      `"${FILE_NAME}" needs correcting:\n${result.issues.map(formatIssue).join('\n')}`,
    );
  }
  return result.output;
}

export function writeMatterFile(directory, matter) {
  return writeJsonFile(path.join(directory, FILE_NAME), matter);
}

/** Applies the command's options. A matter stays encrypted, and keeps its `syncKey`. */
export function applyMatterOptions(
  matter,
  {title, caseNumber, encrypt, dateOrder, indexPath},
) {
  const encrypted = matter.encrypted || Boolean(encrypt);
  return {
    ...matter,
    title: title?.trim() || matter.title,
    caseNumber: caseNumber?.trim() ?? matter.caseNumber,
    dateOrder: dateOrder ?? matter.dateOrder,
    indexFile: indexPath && path.basename(indexPath),
    encrypted,
    syncKey:
      matter.syncKey ??
      (encrypted ? randomBytes(SYNC_KEY_BYTES).toString('base64') : undefined),
  };
}

function findOrAddParty(parties, prefix) {
  const name = PARTY_NAMES[prefix[0]] ?? `Party ${prefix[0]}`;
  let party = parties.find(
    candidate =>
      candidate.name === name ||
      candidate.prefixes.some(other => other[0] === prefix[0]),
  );
  if (!party) {
    party = {name, prefixes: [], allottedSeconds: DEFAULT_ALLOTTED_SECONDS};
    parties.push(party);
  }
  return party;
}

/** Returns `parties` with each new one of `prefixes` given to the party with the same initial. */
export function assignPrefixes(parties, prefixes, report) {
  const updatedParties = parties.map(party => ({
    ...party,
    prefixes: [...party.prefixes],
  }));
  // A new arbitration has both sides, even if only one has filed exhibits.
  const isNewArbitration =
    parties.length === 0 && prefixes.some(prefix => /^[CR]/.test(prefix));
  for (const prefix of new Set([
    ...(isNewArbitration ? ['C', 'R'] : []),
    ...prefixes,
  ])) {
    if (!updatedParties.some(party => party.prefixes.includes(prefix))) {
      const party = findOrAddParty(updatedParties, prefix);
      party.prefixes.push(prefix);
      report.notices.push(
        `Exhibits numbered ${prefix}-… belong to "${party.name}". You can change this in ${FILE_NAME}.`,
      );
    }
  }
  return updatedParties;
}

/**
 * Returns the `briefs` entries of `matter.json` for `briefs`. A brief keeps its id while either
 * its file name or its content stays the same.
 * @param {{file: string, sha256: string}[]} briefs
 */
export function assignBriefIds(matter, briefs) {
  const unusedEntries = new Set(matter.briefs);
  const ids = new Map();
  for (const keys of [['file', 'sha256'], ['sha256'], ['file']]) {
    for (const brief of briefs.filter(candidate => !ids.has(candidate))) {
      const entry = [...unusedEntries].find(known =>
        keys.every(key => known[key] === brief[key]),
      );
      if (entry) {
        unusedEntries.delete(entry);
        ids.set(brief, entry.id);
      }
    }
  }
  const usedIds = new Set(ids.values());
  const createId = ({file}) => {
    const id = createUuidV5(file, matter.id);
    return usedIds.has(id) ? randomUUID() : id;
  };
  return briefs.map(brief => ({
    id: ids.get(brief) ?? createId(brief),
    ...brief,
  }));
}
