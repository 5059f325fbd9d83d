import { ApiError, unreachable } from '../api/api-error';

/**
 * Wraps an action so that it rejects only with an `ApiError`. Any other error comes from the device's storage or
 * keychain.
 */
export function action<Args extends unknown[], T>(run: (...args: Args) => Promise<T>) {
  return (...args: Args): Promise<T> =>
    run(...args).catch((error: unknown) => {
      throw error instanceof ApiError
        ? error
        : new ApiError('storage', "This device couldn't save the change. Try again.");
    });
}

/** Reports a failed `import()` as being offline. */
export function downloaded<T>(work: Promise<T>): Promise<T> {
  return work.catch(() => {
    throw unreachable();
  });
}
