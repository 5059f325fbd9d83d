import * as v from 'valibot';
import type { KeyValueStore } from './host';
import { openEnvelope, readRecords, type Stored } from './records';

export const STATE_RECORD = 'state';
const MAX_RECENT_WRITES = 16;
const MAX_RECENT_NAMES = 1000;

const schema = v.object({
  /** Changes when the storage is wiped, so that a tab which missed that cannot write into it again. */
  instance: v.string(),
  /** Counts writes. */
  revision: v.number(),
  /** The records that the latest writes touched, oldest first: what another tab must read again. */
  recent: v.array(v.array(v.string())),
  cursor: v.nullable(v.string()),
  pulledOnce: v.boolean(),
  /** Added to the device's clock, gives the server's. */
  clockOffset: v.number(),
  lastSavedAt: v.nullable(v.number()),
  /** How many entries are unsent, for the moments before all have loaded. */
  unsent: v.number(),
  /** Damaged keys whose rows have been fetched again. */
  repaired: v.array(v.string()),
});

/** Written together with every change of rows. */
export type ReplicaState = v.InferOutput<typeof schema>;

export function newState(instance: string): ReplicaState {
  return {
    instance,
    revision: 0,
    recent: [],
    cursor: null,
    pulledOnce: false,
    clockOffset: 0,
    lastSavedAt: null,
    unsent: 0,
    repaired: [],
  };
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
