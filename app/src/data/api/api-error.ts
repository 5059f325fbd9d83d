import * as v from 'valibot';

/** The server's error, or `unreachable` when there was no answer from it. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly field: string | null = null,
    /** How long the server asked us to wait. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export function unreachable(): ApiError {
  return new ApiError('unreachable', "Can't reach the server. Check your connection and try again.");
}

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

const errorBody = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ error: v.object({ code: v.string(), message: v.string(), field: v.nullish(v.string()) }) }),
);

/** A failure in any other shape came from something on the way, such as a proxy. */
export function errorFrom(text: string, headers: Headers): ApiError {
  const parsed = v.safeParse(errorBody, text);
  if (!parsed.success) return unreachable();
  const { code, message, field } = parsed.output.error;
  return new ApiError(code, message, field, 1000 * (Number(headers.get('Retry-After')) || 0));
}
