import { MIB } from '../../constants/limits';
import { AppError } from '../../utils/errors';

/** Kept free for the library record and for the system's own writes. */
const FREE_SPACE_MARGIN = 8 * MIB;

export async function assertFreeSpace(fileStore, byteCount) {
  const requiredBytes = byteCount + FREE_SPACE_MARGIN;
  const freeBytes = await fileStore.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new AppError('storageFull', { requiredBytes, freeBytes });
  }
}

// Only the message identifies a failed allocation: a RangeError can also be an invalid argument.
// Hermes and iOS say "cannot allocate", V8 "allocation failed", and Android "OutOfMemoryError" or
// "failed to allocate".
const ALLOCATION_FAILURE = /(cannot|failed to) allocate|allocation failed|out ?of ?memory/i;

/**
 * Returns the AppError that explains `error`, raised while writing `byteCount` bytes. Call it before
 * removing partial files: a full disk has no common error code, so the free space identifies it.
 */
export async function explainWriteFailure(fileStore, error, byteCount) {
  if (error instanceof AppError) {
    return error;
  }
  if (ALLOCATION_FAILURE.test(error.message)) {
    return new AppError('outOfMemory', {}, error);
  }
  const [freeSpace] = await Promise.allSettled([fileStore.getFreeBytes()]);
  return freeSpace.value < FREE_SPACE_MARGIN
    ? new AppError('storageFull', { requiredBytes: byteCount + FREE_SPACE_MARGIN }, error)
    : new AppError('writeFailed', { reason: error.message }, error);
}
