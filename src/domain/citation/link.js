import {formatLabel, parseLabel} from '../label.js';

const LINK_PATTERN =
  /^app:\/\/matter\/([\w-]+)\/(exhibit|brief)\/([\w-]+)\/?(?:\?page=([1-9]\d{0,8}))?$/i;

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

export function formatCitation({label, page}) {
  return `Exhibit ${label}, p. ${page}`;
}

/**
 * Returns what copying or dragging a citation of `page` transfers. A brief has no label, so it is
 * cited by its title and linked by its id.
 * @returns {{citation: string, url: string, text: string, html: string}}
 */
export function createCitationContent({matterId, id, label, title}, page) {
  const citation = label
    ? formatCitation({label, page})
    : `${title}, p. ${page}`;
  const path = label ? `exhibit/${label}` : `brief/${id}`;
  const url = `app://matter/${matterId}/${path}?page=${page}`;
  return {
    citation,
    url,
    text: `${citation} ${url}`,
    html: `<a href="${escapeHtml(url)}">${escapeHtml(citation)}</a>`,
  };
}

/**
 * Reads the `url` of `createCitationContent`. A link without a query means page 1.
 * @returns {{matterId: string, page: number, label?: string, exhibitId?: string} | null} An exhibit's
 *   link has `label`, and a brief's has `exhibitId`.
 */
export function parseCitationLink(url) {
  const match = LINK_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  const [matterId, kind, name, page = 1] = match
    .slice(1)
    .map(part => part?.toLowerCase());
  if (kind === 'brief') {
    return {matterId, exhibitId: name, page: Number(page)};
  }
  const label = parseLabel(name);
  return label && {matterId, label: formatLabel(label), page: Number(page)};
}
