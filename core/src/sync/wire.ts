import * as v from 'valibot';
import { TABLES, type Entry, type Key, type Table } from '../journal';
import { forEachPausing, type Pause } from './host';
import { parseEntry, type Row } from './rows';

type WireRow<T extends Table> = { updatedAt: string } & (Entry<T> | (Key<T> & { deleted: true }));

export interface SyncRequest {
  cursor: string | null;
  limit?: number;
  changes: { [T in Table]?: WireRow<T>[] };
}

/** `POST /sync`. A rejection carries the server's `field` and `retryAfterMs`, where it gave them. */
export type Transport = (request: SyncRequest) => Promise<unknown>;

export interface Answer {
  cursor: string;
  more: boolean;
  reset: boolean;
  serverTime: number;
  rows: Row[];
  /** The pushed rows that were refused, with the reasons. */
  refused: Map<Row, string>;
}

const time = v.pipe(v.string(), v.transform(Date.parse), v.number());

const answerSchema = v.object({
  cursor: v.string(),
  more: v.boolean(),
  reset: v.boolean(),
  serverTime: time,
  changes: v.optional(v.record(v.string(), v.array(v.unknown())), {}),
  rejected: v.array(v.object({ table: v.string(), index: v.number(), reason: v.string() })),
});

const versionSchema = v.object({
  updatedAt: time,
  deleted: v.nullish(v.boolean()),
  mergedInto: v.nullish(v.string()),
});

function toWire(row: Row): object {
  const fields = { ...row.entry, updatedAt: new Date(row.stamp).toISOString() };
  return row.deleted ? { ...fields, deleted: true, mergedInto: row.mergedInto } : fields;
}

function fromWire(table: Table, fields: unknown): Row | null {
  const version = v.safeParse(versionSchema, fields);
  if (!version.success) return null;
  const { updatedAt: stamp, deleted, mergedInto } = version.output;
  const entry = parseEntry(table, fields, deleted === true);
  if (!entry.success) return null;
  const row = { table, entry: entry.output, stamp };
  return (deleted ? { ...row, deleted, mergedInto: mergedInto ?? undefined } : row) as Row;
}

export function requestOf(cursor: string | null, pushed: readonly Row[], limit?: number): SyncRequest {
  const changes: Partial<Record<Table, object[]>> = {};
  for (const row of pushed) (changes[row.table] ??= []).push(toWire(row));
  return { cursor, limit, changes: changes as SyncRequest['changes'] };
}

/**
 * Throws on anything but the server's answer, such as a hotel's sign-in page. A row that this version
 * cannot read stays on the server and holds up no other.
 */
export async function readAnswer(body: unknown, pushed: readonly Row[], pause: Pause): Promise<Answer> {
  const { changes, rejected, ...page } = v.parse(answerSchema, body);
  const rows: Row[] = [];
  const refused = new Map<Row, string>();
  for (const table of TABLES) {
    await forEachPausing(changes[table] ?? [], pause, (fields) => {
      const row = fromWire(table, fields);
      if (row) rows.push(row);
    });
    const sent = pushed.filter((row) => row.table === table);
    for (const { index, reason } of rejected.filter((refusal) => refusal.table === table)) {
      if (sent[index]) refused.set(sent[index], reason);
    }
  }
  return { ...page, rows, refused };
}
