import {ImportError, ImportErrorCode} from './errors';

/** Stays free after an import, so that notes and markings can still be saved. */
const RESERVED_BYTES = 50e6;

export async function assertFreeSpace(fileSystem, byteCount) {
  const requiredBytes = byteCount + RESERVED_BYTES;
  const freeBytes = await fileSystem.getFreeSpace();
  if (freeBytes < requiredBytes) {
    throw new ImportError(ImportErrorCode.DISK_FULL, {
      requiredBytes,
      freeBytes,
    });
  }
}

/** @param {string} [entryName] The archive entry of that size; without it, the whole bundle. */
export function assertSizeLimit(byteCount, limit, entryName) {
  if (byteCount > limit) {
    throw new ImportError(ImportErrorCode.TOO_LARGE, {
      byteCount,
      limit,
      entryName,
    });
  }
}
