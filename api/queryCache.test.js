import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueryCache, MAX_CACHE_BYTES } from './queryCache';

const SAVE_DELAY_MS = 2000;

function startCache() {
  const cache = createQueryCache({ keyValueStorage: AsyncStorage, appVersion: '1.0.0' });
  cache.startPersisting();
  return cache;
}

async function fetchAndSave({ queryClient }, name, queryFn, meta = { persist: true }) {
  await queryClient.prefetchQuery({ queryKey: [name], queryFn, meta, staleTime: 0 });
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
}

async function restartCache(appVersion = '1.0.0') {
  const { queryClient, restore } = createQueryCache({ keyValueStorage: AsyncStorage, appVersion });
  await restore();
  const queries = queryClient.getQueryCache().getAll();
  return Object.fromEntries(queries.map(({ queryKey, state }) => [queryKey[0], state]));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('restores only the queries that opt in', async () => {
  const cache = startCache();

  await fetchAndSave(cache, 'classes', () => ['Climb']);
  await fetchAndSave(cache, 'progress', () => [1], {});

  expect(Object.keys(await restartCache())).toEqual(['classes']);
});

it('restores the data of a query whose last refresh failed', async () => {
  const cache = startCache();

  await fetchAndSave(cache, 'classes', () => ['Climb']);
  await fetchAndSave(cache, 'classes', () => Promise.reject(new Error('offline')));

  expect((await restartCache()).classes).toMatchObject({ status: 'success', data: ['Climb'] });
});

it('drops the oldest query when the UTF-8 size passes the limit', async () => {
  const cache = startCache();
  const largeText = '語'.repeat(MAX_CACHE_BYTES / 5);

  await fetchAndSave(cache, 'older', () => largeText);
  await fetchAndSave(cache, 'newer', () => largeText);

  expect(Object.keys(await restartCache())).toEqual(['newer']);
});

it("discards another app version's cache", async () => {
  await fetchAndSave(startCache(), 'classes', () => ['Climb']);

  expect(await restartCache('1.1.0')).toEqual({});
});

it('does not write a pending save after it is cleared', async () => {
  const cache = startCache();
  await fetchAndSave(cache, 'classes', () => ['Climb']);
  cache.queryClient.setQueryData(['classes'], ['Sprint']);

  await cache.clear();
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(await restartCache()).toEqual({});
});

it('keeps every query when the app exits just after restoring them', async () => {
  const cache = startCache();
  await fetchAndSave(cache, 'classes', () => ['Climb']);
  await fetchAndSave(cache, 'bookings', () => []);

  await startCache().restore();
  await jest.advanceTimersByTimeAsync(0);

  expect(Object.keys(await restartCache()).sort()).toEqual(['bookings', 'classes']);
});
