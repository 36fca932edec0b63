import {formatLabel, parseLabel} from '../label.js';

const LINK_PATTERN =
  /^app:\/\/matter\/([\w-]+)\/exhibit\/([\w-]+)\/?(?:\?page=([1-9]\d{0,8}))?$/i;

export function formatCitation({label, page}) {
  return `Exhibit ${label}, p. ${page}`;
}

export function formatCitationLink({matterId, label, page}) {
  return `app://matter/${matterId}/exhibit/${label}?page=${page}`;
}

/**
 * Reads a link written by `formatCitationLink`. A link without a query means page 1.
 * @returns {{matterId: string, label: string, page: number} | null}
 */
export function parseCitationLink(url) {
  const [, matterId, labelText = '', page = 1] = LINK_PATTERN.exec(url) ?? [];
  const label = parseLabel(labelText);
  return (
    label && {
      matterId: matterId.toLowerCase(),
      label: formatLabel(label),
      page: Number(page),
    }
  );
}
