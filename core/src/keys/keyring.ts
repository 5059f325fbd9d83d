import { uniqBy } from 'es-toolkit';
import * as v from 'valibot';
import { journalIdOf, KEY_BYTES, type RandomBytes } from './derive';
import { newRecoveryKey } from './recovery-key';
import { oldPasswordMacOf, rowsMacOf } from './upgrade-macs';
import {
  byJournal,
  byPassword,
  byRecoveryKey,
  recoveryIn,
  unwrap,
  wrap,
  wrapForRecovery,
  wrappingSchema,
  type Opener,
  type Recovery,
  type Wrapping,
} from './wrappings';

const VERSION = 1;
const itemSchema = v.object({ version: v.literal(VERSION), wrappings: v.array(wrappingSchema) });

/** One value of the API's `keys`. */
export type KeysItem = v.InferOutput<typeof itemSchema>;

/** The body of one request, which the server applies whole or not at all. */
export interface KeysChange<Id> {
  keys?: KeysItem;
  eraseKeys: Id[];
}

/** For a request that must have `keys`, when the journal is still to be made. */
export const NO_KEYS: KeysItem = { version: VERSION, wrappings: [] };

/** What an account from 0.1.0 brings to its journal. */
interface Upgraded {
  /** The only readable rows that the journal will take. */
  readableRows?: readonly unknown[];
  oldPasswordKey?: Uint8Array;
}

type Macs = Pick<Wrapping, 'rowsMac' | 'oldPasswordMac'>;

function wrapForPassword(
  journalKey: Uint8Array,
  passwordKey: Uint8Array,
  randomBytes: RandomBytes,
  { readableRows = [], oldPasswordKey }: Upgraded,
  earlier: Macs = {},
): Wrapping {
  return {
    ...wrap(journalKey, byPassword(passwordKey), randomBytes),
    rowsMac: rowsMacOf(journalKey, readableRows) ?? earlier.rowsMac,
    oldPasswordMac: oldPasswordKey ? oldPasswordMacOf(journalKey, oldPasswordKey) : earlier.oldPasswordMac,
  };
}

/** A new journal key, with the `keys` that let the password and a new recovery key open it. */
export function newJournal(
  passwordKey: Uint8Array,
  randomBytes: RandomBytes,
  { recoverySaved = false, ...upgraded }: Upgraded & { recoverySaved?: boolean } = {},
): { journalKey: Uint8Array; keys: KeysItem } {
  const journalKey = randomBytes(KEY_BYTES);
  const wrappings = [
    wrapForPassword(journalKey, passwordKey, randomBytes, upgraded),
    wrapForRecovery(journalKey, { key: newRecoveryKey(randomBytes), saved: recoverySaved }, randomBytes),
  ];
  return { journalKey, keys: { version: VERSION, wrappings } };
}

/**
 * An account's wrapped keys, as `GET /account/keys` lists them. The server is not trusted: a key counts only once
 * something that the person holds has opened it. Items of another version are neither read nor erased.
 */
export class Keyring<Id = string> {
  private readonly items: { id: Id; wrappings: Wrapping[] }[];
  private readonly wrappings: Wrapping[];

  constructor(
    stored: readonly { id: Id; keys: unknown }[],
    private readonly randomBytes: RandomBytes,
  ) {
    this.items = stored.flatMap(({ id, keys }) => (v.is(itemSchema, keys) ? [{ id, ...keys }] : []));
    this.wrappings = this.items.flatMap((item) => item.wrappings);
  }

  /** The journal keys that it opens, oldest wrapping first. */
  open(opener: Opener): Uint8Array[] {
    const opened = this.wrappings.map((wrapping) => unwrap(wrapping, opener)).filter((key) => key !== null);
    return uniqBy(opened, journalIdOf);
  }

  /**
   * The key of the journal to use. An interrupted sign-in can leave a second, empty journal, so one with records is
   * preferred.
   */
  inUse(passwordKey: Uint8Array, journals: { id: string; records: number }[]): Uint8Array | undefined {
    const opened = this.open(byPassword(passwordKey));
    const used = journals.filter(({ records }) => records > 0).map(({ id }) => id);
    return opened.find((key) => used.includes(journalIdOf(key))) ?? opened[0];
  }

  /** The journal's recovery keys, oldest first. It has several after a merge. */
  recoveriesOf(journalKey: Uint8Array): Recovery[] {
    const recoveries = this.wrappings.map((wrapping) => recoveryIn(wrapping, journalKey));
    return recoveries.filter((recovery) => recovery !== null);
  }

  /** What the journal remembers of an account from 0.1.0, if anything. */
  macsOf(journalKey: Uint8Array): Macs {
    const id = journalIdOf(journalKey);
    const wrapping = this.wrappings.find(({ journal, by }) => journal === id && by === 'password');
    return { rowsMac: wrapping?.rowsMac, oldPasswordMac: wrapping?.oldPasswordMac };
  }

  /** The keys of the journals that are still to be merged into this one. */
  toMerge(journalKey: Uint8Array): Uint8Array[] {
    return this.open(byJournal(journalKey)).filter((other) => !this.isDamaged(journalIdOf(other)));
  }

  /** Whether the journal has been merged, apart from records that did not open. */
  isDamaged(journalId: string): boolean {
    return this.wrappings.some(({ journal, damaged }) => journal === journalId && damaged);
  }

  /**
   * Wraps the journal under this password, and under no earlier one. Any other journal that the password opens is
   * marked to merge into this one, or the next device to sign in would take that one in its place.
   * `upgraded` is for a journal whose account has been restored to 0.1.0.
   */
  setPassword(journalKey: Uint8Array, passwordKey: Uint8Array, upgraded: Upgraded = {}): KeysChange<Id> {
    const wrapping = wrapForPassword(
      journalKey,
      passwordKey,
      this.randomBytes,
      upgraded,
      this.macsOf(journalKey),
    );
    const { isOutdated, added } = this.linking(journalKey, this.open(byPassword(passwordKey)));
    return this.replace((old) => alike(wrapping)(old) || isOutdated(old), [wrapping, ...added]);
  }

  /** Every other recovery key of the journal stops working. */
  setRecovery(journalKey: Uint8Array, recovery: Recovery): KeysChange<Id> {
    const wrapping = wrapForRecovery(journalKey, recovery, this.randomBytes);
    return this.replace(alike(wrapping), [wrapping]);
  }

  /** Notes that the person keeps this recovery key somewhere. */
  markSaved(journalKey: Uint8Array, key: Uint8Array): KeysChange<Id> {
    const wrapping = wrapForRecovery(journalKey, { key, saved: true }, this.randomBytes);
    return this.replace((old) => alike(wrapping)(old) && !!unwrap(old, byRecoveryKey(key)), [wrapping]);
  }

  /**
   * Marks other journals to be merged into this one. Any device that holds this one can then open them and finish
   * the merge, and their recovery keys open this one.
   */
  link(journalKey: Uint8Array, otherKeys: Uint8Array[]): KeysChange<Id> {
    const { isOutdated, added } = this.linking(journalKey, otherKeys);
    return this.replace(isOutdated, added);
  }

  /** Ends a merge and keeps the key, since what did not open may yet be mended. */
  markDamaged(journalId: string): KeysChange<Id> {
    const isOfIt = ({ journal }: Wrapping) => journal === journalId;
    const marked = this.wrappings.filter(isOfIt).map((wrapping) => ({ ...wrapping, damaged: true }));
    return this.replace(isOfIt, marked);
  }

  /** Erases every wrapping of a journal that is gone. */
  forget(journalId: string): KeysChange<Id> {
    return this.replace(({ journal }) => journal === journalId, []);
  }

  private linking(journalKey: Uint8Array, otherKeys: Uint8Array[]) {
    const present = journalIdOf(journalKey);
    const isOther = (key: Uint8Array) => journalIdOf(key) !== present;
    const reached = otherKeys.filter(isOther).flatMap((other) => [other, ...this.open(byJournal(other))]);
    const others = uniqBy(reached, journalIdOf).filter(isOther);
    const merging = others.map(journalIdOf);
    return {
      // The present journal may itself have been marked once, and must not now be merged away.
      isOutdated: ({ journal, by }: Wrapping) =>
        merging.includes(journal) || (others.length > 0 && journal === present && by === 'journal'),
      added: others.flatMap((other) => [
        wrap(other, byJournal(journalKey), this.randomBytes),
        ...this.recoveriesOf(other).map((recovery) =>
          wrapForRecovery(journalKey, recovery, this.randomBytes),
        ),
      ]),
    };
  }

  /** An item is erased whole, so its other wrappings move to the new one. */
  private replace(isOutdated: (wrapping: Wrapping) => boolean, added: Wrapping[]): KeysChange<Id> {
    const erased = this.items.filter((item) => item.wrappings.some(isOutdated));
    const kept = erased.flatMap((item) => item.wrappings).filter((wrapping) => !isOutdated(wrapping));
    const wrappings = [...kept, ...added];
    return {
      keys: wrappings.length ? { version: VERSION, wrappings } : undefined,
      eraseKeys: erased.map((item) => item.id),
    };
  }
}

const alike = (one: Wrapping) => (other: Wrapping) => other.journal === one.journal && other.by === one.by;
