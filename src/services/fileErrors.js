import {getFSInfo} from '@dr.pogodin/react-native-fs';
import {ErrorCode, ServiceError} from './errorCodes';

// NSFileNoSuchFileError is 4, NSFileReadNoSuchFileError 260 and NSFileWriteOutOfSpaceError 640.
const NOT_FOUND_CODES = [
  'ENOENT',
  'NSCocoaErrorDomain:4',
  'NSCocoaErrorDomain:260',
];
const DISK_FULL_PATTERN =
  /NSCocoaErrorDomain:640|ENOSPC|No space left|disk is full/;

// The system refuses an app's writes somewhat before the free space reaches zero.
const RESERVED_BYTES = 32 * 1024 * 1024;

export const getFreeSpace = async () => (await getFSInfo()).freeSpace;

/** Libraries also report a full disk as ENOENT or an I/O error, so this reads the free space. */
export async function isDiskFullError(error, byteCount = 0) {
  return (
    DISK_FULL_PATTERN.test(`${error.code} ${error.message}`) ||
    (await getFreeSpace()) < byteCount + RESERVED_BYTES
  );
}

export function throwReadError(error) {
  throw NOT_FOUND_CODES.includes(error.code)
    ? new ServiceError(ErrorCode.NOT_FOUND, error.message, error)
    : error;
}

/** Awaits `write`, which stores `byteCount` bytes, and gives its error an `ErrorCode`. */
export async function awaitWrite(write, byteCount) {
  try {
    await write;
  } catch (error) {
    if (await isDiskFullError(error, byteCount)) {
      throw new ServiceError(ErrorCode.DISK_FULL, error.message, error);
    }
    throwReadError(error);
  }
}

/** For writes in which react-native-blob-util ignores errors on iOS. */
export function verifyWrittenSize(path, actualSize, expectedSize) {
  if (actualSize !== expectedSize) {
    throw new ServiceError(
      ErrorCode.DISK_FULL,
      `${path} has ${actualSize} bytes after the write, expected ${expectedSize}`,
    );
  }
}
