import { ApiError, unreachable } from '../api/api-error';

/** Whatever else goes wrong in an action is the device's storage or keychain. */
export function action<Args extends unknown[], T>(run: (...args: Args) => Promise<T>) {
  return (...args: Args): Promise<T> =>
    run(...args).catch((error: unknown) => {
      throw error instanceof ApiError
        ? error
        : new ApiError('storage', "This device couldn't save the change. Try again.");
    });
}

/** For code that is not in the first download, and so may need a connection. */
export function downloaded<T>(work: Promise<T>): Promise<T> {
  return work.catch(() => {
    throw unreachable();
  });
}
