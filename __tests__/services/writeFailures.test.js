import { MemoryFileStore } from '../../dev/fakes/MemoryFileStore';
import { explainWriteFailure } from '../../src/services/storage/writeFailures';

const explainError = error => explainWriteFailure(new MemoryFileStore(), error, 1);

test.each([
  new RangeError('Cannot allocate a data block for the ArrayBuffer'),
  new RangeError('Cannot allocate an external string primitive.'),
  new RangeError('Array buffer allocation failed'),
  new Error('java.lang.OutOfMemoryError'),
  new Error('Failed to allocate a 1048592 byte allocation with 524288 free bytes'),
])('%s is reported as outOfMemory', async error => {
  expect(await explainError(error)).toMatchObject({ code: 'outOfMemory' });
});

test.each([
  new RangeError('length must be at least 1, found 0'),
  new RangeError('Maximum call stack size exceeded'),
])('%s is reported as writeFailed, with its message', async error => {
  expect(await explainError(error)).toMatchObject({
    code: 'writeFailed',
    details: { reason: error.message },
  });
});
