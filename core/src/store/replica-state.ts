import * as v from 'valibot';
import { STATE_RECORD } from './address';
import type { KeyValueStore } from './host';
import { openEnvelope, readRecords, type Stored } from './stored-format';

const MAX_RECENT_WRITES = 16;
const MAX_RECENT_NAMES = 1000;

const schema = v.object({
  /** Changes when the storage is wiped, so that a tab which missed that cannot write into it again. */
  instance: v.string(),
  /** Counts writes. */
  revision: v.number(),
  /** The records that the latest writes touched, oldest first: what another tab must read again. */
  recent: v.array(v.array(v.string())),
  /** The journal on the server that `cursor` and the records' versions belong to. */
  journalId: v.nullish(v.string(), null),
  /** Goes up when the server may lack anything, as after a restore. Every record is then compared afresh. */
  epoch: v.optional(v.number(), 0),
  cursor: v.nullable(v.string()),
  /** Whether the last page pulled was the last there was. */
  caughtUp: v.optional(v.boolean(), false),
  /** Whether this device has ever had the whole journal. */
  pulledOnce: v.boolean(),
  /** Whether the server is known to hold no readable rows from the first release. */
  readableRowsErased: v.optional(v.boolean(), false),
  /** Added to the device's clock, gives the server's. */
  clockOffset: v.number(),
  lastSavedAt: v.nullable(v.number()),
  /** Damaged keys for which a full pull has been started. */
  repaired: v.array(v.string()),
});

/** Written together with every change of rows. */
export type ReplicaState = v.InferOutput<typeof schema>;

export function newState(instance: string, epoch = 0): ReplicaState {
  return {
    instance,
    revision: 0,
    recent: [],
    journalId: null,
    epoch,
    cursor: null,
    caughtUp: false,
    pulledOnce: false,
    readableRowsErased: false,
    clockOffset: 0,
    lastSavedAt: null,
    repaired: [],
  };
}

/** Forgets all that is known of the server's copy. It is one small write, however long the journal is. */
export function nextEpoch({ epoch }: ReplicaState): Partial<ReplicaState> {
  return { epoch: epoch + 1, cursor: null, caughtUp: false, readableRowsErased: false };
}

function decodeState(text: string) {
  const parsed = v.safeParse(schema, openEnvelope(text));
  return { value: parsed.success ? parsed.output : undefined, intact: parsed.success };
}

export async function readState(storage: KeyValueStore): Promise<Stored<ReplicaState | undefined>> {
  return (await readRecords(storage, [STATE_RECORD], decodeState)).get(STATE_RECORD)!;
}

export function afterWrite(state: ReplicaState, names: string[]): ReplicaState {
  const recent = [...state.recent, names].slice(-MAX_RECENT_WRITES);
  while (recent.flat().length > MAX_RECENT_NAMES) recent.shift();
  return { ...state, revision: state.revision + 1, recent };
}

/** The records written after a revision, or null if that is too long ago to tell. */
export function writtenSince(state: ReplicaState, revision: number): string[] | null {
  const missed = state.revision - revision;
  if (missed > state.recent.length) return null;
  return [...new Set(state.recent.slice(state.recent.length - missed).flat())];
}
