import type { Journal } from '@burnout/core/journal';
import type { History } from '@burnout/core/scoring';
import { Observable, type LoadState, type Replica } from '@burnout/core/store';
import { useCallback, useContext, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import * as v from 'valibot';
import { useObservable, usePicked, UserDataContext, useUserData } from '../context';

export { newId, randomBytes } from '../../platform/random';

export type JournalStore = Pick<
  Replica,
  | 'save'
  | 'undoImport'
  | 'importedCounts'
  | 'wasDeleted'
  | 'importOf'
  | 'logsOfDeletedTags'
  | 'rows'
  | 'whenComplete'
>;

const NOT_OPEN = new Observable<LoadState>({ status: 'loading', damaged: 0 });

/** The one hook here that may be called while nobody is signed in. It then stays `loading`. */
export function useJournalLoad(): LoadState & { retry(): void } {
  const data = useContext(UserDataContext);
  const state = useObservable(data?.replica.loadState ?? NOT_OPEN);
  return useMemo(() => ({ ...state, retry: () => data?.load() }), [state, data]);
}

/** The live entries. Until `complete`, only the newest 200 days or so are in. */
export function useJournal(): Journal & { complete: boolean } {
  return useObservable(useUserData().replica.journal);
}

/** What `pick` takes from the journal. The caller is drawn again only when that changes. */
export function useFromJournal<T>(pick: (journal: Journal) => T): T {
  const { journal } = useUserData().replica;
  return usePicked(journal.subscribe, () => pick(journal.get()));
}

export function useHistory(): History {
  const { replica } = useUserData();
  return useSyncExternalStore(replica.journal.subscribe, replica.history);
}

export function useJournalStore(): JournalStore {
  return useUserData().replica;
}

export interface DeviceValue<T> {
  /** Null if none is stored, or if what is stored does not fit the schema. */
  value: T | null;
  loaded: boolean;
  /** The value at this moment, which may be newer than the last render's. For work that outlasts a render. */
  current(): T | null;
  set(value: T | null): Promise<void>;
}

/** This person's, on this device only, and wiped with the journal. Declare the schema outside the component. */
export function useDeviceValue<T>(name: string, schema: v.GenericSchema<unknown, T>): DeviceValue<T> {
  const { values } = useUserData();
  const { loaded, text } = useObservable(values.named(name));
  const [unreadable, setUnreadable] = useState(false);
  useEffect(() => void values.load(name).catch(() => setUnreadable(true)), [values, name]);
  // The error screen's "Try again" mounts this afresh, which reads again.
  if (unreadable) throw new Error(`The stored value ${name} could not be read.`);
  const set = useCallback(
    (value: T | null) => values.set(name, value === null ? null : JSON.stringify(value)),
    [values, name],
  );
  const current = useCallback(() => valueOf(values.named(name).get().text, schema), [values, name, schema]);
  return useMemo(
    () => ({ value: valueOf(text, schema), loaded, set, current }),
    [schema, text, loaded, set, current],
  );
}

function valueOf<T>(text: string | null, schema: v.GenericSchema<unknown, T>): T | null {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return parsed.success ? parsed.output : null;
}
