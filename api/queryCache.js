import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';

import { createStorageKey } from '../constants/storageKeys';

const STALE_TIME_MS = 15_000;
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Android fails to read an AsyncStorage value above 2 MB, and the sample queue shares its 6 MB total. */
export const MAX_CACHE_BYTES = 1_000_000;

function createQueryClient() {
  // `networkMode: 'always'` makes an offline call fail at once instead of pausing. The API client retries.
  const sharedOptions = { networkMode: 'always', retry: false };
  return new QueryClient({
    defaultOptions: {
      // A garbage-collected query would also leave the persisted cache.
      queries: { ...sharedOptions, staleTime: STALE_TIME_MS, gcTime: Infinity, refetchOnReconnect: 'always' },
      // A mutation's variables can hold a password.
      mutations: { ...sharedOptions, gcTime: 1000 },
    },
  });
}

function shouldPersistQuery({ meta, state }) {
  return (
    meta?.persist === true && state.data !== undefined && Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS
  );
}

// A query whose last refresh failed keeps its data, and is restored as if that refresh had not happened.
function omitFailure(query) {
  return { ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } };
}

// An infinite query stores only its first `meta.persistedPageCount` pages, however far the member has scrolled.
function omitLaterPages(query) {
  const pageCount = query.meta.persistedPageCount;
  if (pageCount === undefined) return query;
  const { pages, pageParams } = query.state.data;
  const data = { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
  return { ...query, state: { ...query.state, data } };
}

function selectNewestQueries(queries, maxBytes) {
  const encoder = new TextEncoder();
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const selectedQueries = [];
  let remainingBytes = maxBytes;
  for (const query of newestFirst) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount <= remainingBytes) {
      selectedQueries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return selectedQueries;
}

function serializeCache({ clientState, ...metadata }) {
  const queries = selectNewestQueries(
    clientState.queries.map(omitFailure).map(omitLaterPages),
    MAX_CACHE_BYTES,
  );
  return JSON.stringify({ ...metadata, clientState: { queries, mutations: [] } });
}

/**
 * Creates the QueryClient and its copy in AsyncStorage. A query opts in with `meta: { persist: true }`.
 * Another `appVersion` discards the copy, since cached data is not parsed again.
 */
export function createQueryCache({ keyValueStorage, appVersion }) {
  const queryClient = createQueryClient();
  const persister = createAsyncStoragePersister({
    storage: keyValueStorage,
    key: createStorageKey('queryCache'),
    serialize: serializeCache,
  });
  // Restoring adds the queries one by one. Saving meanwhile would replace the stored copy with a part of itself.
  let isRestoring = false;
  const persistClient = (client) => (isRestoring ? undefined : persister.persistClient(client));
  const persistOptions = {
    queryClient,
    persister: { ...persister, persistClient },
    buster: appVersion,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };

  return {
    queryClient,
    restore() {
      isRestoring = true;
      return persistQueryClientRestore(persistOptions).finally(() => (isRestoring = false));
    },
    /** Saves every later change, and returns the function that stops saving. */
    startPersisting: () => persistQueryClientSubscribe(persistOptions),
    async clear() {
      queryClient.clear();
      await persister.removeClient();
    },
  };
}
