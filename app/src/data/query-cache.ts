import type { Replica } from '@burnout/core/store';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

/** A cache of another version is dropped. */
const VERSION = '2';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Requests are always tried and fail at once, so a screen can say "Offline" instead of waiting.
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

/** A query whose refetch failed is stored as the answer that it last had. */
function serialize({ clientState, ...client }: PersistedClient): string {
  const queries = clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Server answers are kept beside the person's journal, however old, and are wiped with it. */
export function persistenceIn(replica: Replica): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: (name: string) => replica.readValue(name),
    setItem: (name: string, text: string) => replica.writeValue(name, text),
    removeItem: (name: string) => replica.writeValue(name, null).catch(() => undefined),
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: 'query-cache', serialize }),
    buster: VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}
