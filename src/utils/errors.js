/** An expected failure. `code` selects the user's message in i18n, and `details` fills it in. */
export class AppError extends Error {
  constructor(code, details = {}, cause = undefined) {
    super(`${code} ${JSON.stringify(details)}`, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new AppError('cancelled');
  }
}

export function isCancellation(error) {
  return error instanceof AppError && error.code === 'cancelled';
}
