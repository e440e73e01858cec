import { AppError, isCancellation } from '../../src/utils/errors';

test('an AppError names its code and details, and keeps its cause', () => {
  const cause = new Error('EIO');
  const error = new AppError('shortRead', { length: 4 }, cause);
  expect(error.message).toBe('shortRead {"length":4}');
  expect(error.cause).toBe(cause);
});

test('only an AppError with the code cancelled is a cancellation', () => {
  const errors = [new AppError('cancelled'), new AppError('storageFull'), new Error('cancelled')];
  expect(errors.map(isCancellation)).toEqual([true, false, false]);
});
