import * as v from 'valibot';

export interface SyncRequest {
  journal: string;
  cursor: string | null;
  limit: number;
  records: { key: string; base: number | null; sealed: string }[];
}

/** The requests that sync makes. A refusal rejects with the server's `code`, `message` and `retryAfterMs`. */
export interface SyncServer {
  /** `POST /sync` */
  sync(request: SyncRequest): Promise<unknown>;
  /** `GET /account/readable-rows` */
  readableRows(after: string | undefined): Promise<unknown>;
  /** `DELETE /account/readable-rows` */
  eraseReadableRows(): Promise<unknown>;
}

export const SYNC_ANSWER = v.object({
  cursor: v.string(),
  more: v.boolean(),
  reset: v.boolean(),
  serverTime: v.pipe(v.string(), v.transform(Date.parse), v.number()),
  records: v.array(v.object({ key: v.string(), version: v.number(), sealed: v.string() })),
  conflicts: v.array(v.string()),
  rejected: v.array(v.object({ index: v.number(), reason: v.string() })),
});
export type SyncAnswer = v.InferOutput<typeof SYNC_ANSWER>;

export const READABLE_ROWS = v.object({
  rows: v.array(v.object({ table: v.string(), row: v.record(v.string(), v.unknown()) })),
  next: v.nullish(v.string()),
});

/** Why a sync stopped, apart from a failure of the device's own storage. */
export class SyncError extends Error {
  constructor(
    readonly problem: 'offline' | 'server' | 'outdated',
    readonly retryAfterMs = 0,
    options?: ErrorOptions,
  ) {
    super(`Sync stopped: ${problem}`, options);
  }
}

const refusal = v.object({
  code: v.pipe(v.string(), v.notValue('unreachable')),
  retryAfterMs: v.optional(v.number(), 0),
});

/** Makes a request. Anything but the server's own answer, such as a hotel's sign-in page, counts as being offline. */
export async function ask<T>(
  request: () => Promise<unknown>,
  schema: v.GenericSchema<unknown, T>,
): Promise<T> {
  try {
    return v.parse(schema, await request());
  } catch (cause) {
    const refused = v.safeParse(refusal, cause);
    if (!refused.success) throw new SyncError('offline', 0, { cause });
    const { code, retryAfterMs } = refused.output;
    throw new SyncError(code === 'upgrade_needed' ? 'outdated' : 'server', retryAfterMs, { cause });
  }
}
