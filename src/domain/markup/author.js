/** Returns "TL" for "tom.lindqvist@example.com", and "T" for "tom@example.com". */
export function getInitials(email) {
  const [localPart] = email.split('@');
  return localPart
    .split(/[\s._+-]+/)
    .filter(Boolean)
    .slice(0, 2)
    .map(name => [...name][0].toUpperCase())
    .join('');
}
