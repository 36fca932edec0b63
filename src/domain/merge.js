/**
 * Returns whether `candidate` replaces `stored`, two versions of one sync record. The rules are
 * those of POST /matters/{id}/sync: a deletion is final, then the later edit, then the greater payload.
 */
export function isWinningVersion(candidate, stored) {
  if (candidate.deleted !== stored.deleted) {
    return candidate.deleted;
  }
  if (candidate.updatedAt !== stored.updatedAt) {
    return candidate.updatedAt > stored.updatedAt;
  }
  return !candidate.deleted && candidate.payload > stored.payload;
}
