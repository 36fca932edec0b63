/** Returns "a", "a and b" or "a, b and c". */
export function formatList(items) {
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
    : items.join('');
}
