import {readFile} from 'node:fs/promises';
import {ISSUERS} from './issuers.mjs';
import {layoutDocument} from './typesetter/layoutDocument.mjs';

function parseBlock(source) {
  const [, type = 'paragraph', text] = /^(?:@(\w+) ?)?(.*)$/s.exec(source);
  return {type, text};
}

function parsePage(source) {
  const [optionLine, ...lines] = source.split(/\n(?!\|)/);
  return {
    options: optionLine.split(' '),
    blocks: lines
      .filter(Boolean)
      .map(line => parseBlock(line.replaceAll('\n|', '\n'))),
  };
}

function parseDocument(source) {
  const [header] = source.split('\n', 1);
  const [key, title, date, optionText = ''] = header
    .split('|')
    .map(field => field.trim());
  const options = optionText.split(' ');
  return {
    label: key === 'brief' ? null : key,
    title,
    date,
    options,
    issuer: options.map(option => ISSUERS[option]).find(Boolean),
    pages: source.slice(header.length).split(/^---/m).map(parsePage),
  };
}

/**
 * Parses and lays out `documents/<name>.txt`; README.md describes the format.
 * @returns {Promise<{label: string | null, title: string, date: string, layouts: object[]}[]>}
 */
export async function readDocuments(name) {
  const url = new URL(`documents/${name}.txt`, import.meta.url);
  const [, ...sources] = (await readFile(url, 'utf8')).split(/^=== /m);
  return sources.map(parseDocument).map(document => {
    const {label, title, date} = document;
    return {label, title, date, layouts: layoutDocument(document)};
  });
}
