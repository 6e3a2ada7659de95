import AsyncStorage from '@react-native-async-storage/async-storage';

import { CHUNK_DURATION_MS, createSampleQueue, deleteSampleQueue, MAX_CHUNK_COUNT } from './sampleQueue';

const createSample = (recordedAtMs) => ({ recordedAtMs, hr: 150 });

function createQueue(options) {
  return createSampleQueue({
    keyValueStorage: AsyncStorage,
    memberId: 'maya',
    onError: jest.fn(),
    ...options,
  });
}

async function fillQueue(times, options) {
  const queue = createQueue(options);
  times.forEach((time) => queue.add('class', createSample(time)));
  await queue.waitUntilIdle();
  return queue;
}

const loadQueue = (options) => fillQueue([], options);

it('restores its samples after a restart', async () => {
  await fillQueue([1000, 2000]);
  expect((await loadQueue()).getOldestBatch()).toEqual({
    classId: 'class',
    samples: [1000, 2000].map(createSample),
  });
});

it('keeps a stored chunk when a sample is added to it before the load ends', async () => {
  await fillQueue([1000]);
  await fillQueue([2000]);
  expect((await loadQueue()).getSampleCount()).toBe(2);
});

it("does not load another member's samples", async () => {
  await fillQueue([1000]);
  expect((await loadQueue({ memberId: 'sam' })).getOldestBatch()).toBeNull();
});

it('stores one key per chunk duration', async () => {
  await fillQueue([0, CHUNK_DURATION_MS - 1, CHUNK_DURATION_MS]);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
});

it('leaves no key once every sample is removed', async () => {
  const queue = await fillQueue([1000]);
  queue.remove('class', 1000);
  await queue.waitUntilIdle();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('discards the oldest chunk above MAX_CHUNK_COUNT', async () => {
  await fillQueue(Array.from({ length: MAX_CHUNK_COUNT + 1 }, (value, index) => index * CHUNK_DURATION_MS));
  const queue = await loadQueue();
  expect(queue.getSampleCount()).toBe(MAX_CHUNK_COUNT);
  expect(queue.getOldestBatch().samples).toEqual([createSample(CHUNK_DURATION_MS)]);
});

it('loads the other chunks when one is corrupt', async () => {
  await fillQueue([0, CHUNK_DURATION_MS]);
  await AsyncStorage.setItem((await AsyncStorage.getAllKeys())[0], '{"classId');
  expect((await loadQueue()).getSampleCount()).toBe(1);
});

it('keeps a sample in memory when storage is full', async () => {
  const keyValueStorage = { ...AsyncStorage, setItem: () => Promise.reject(new Error('SQLITE_FULL')) };
  const onError = jest.fn();
  const queue = await fillQueue([1000], { keyValueStorage, onError });
  expect(queue.getSampleCount()).toBe(1);
  expect(onError).toHaveBeenCalledTimes(1);
});

it("deletes only the given member's queue", async () => {
  await fillQueue([1000]);
  await fillQueue([1000], { memberId: 'sam' });
  await deleteSampleQueue(AsyncStorage, 'maya');
  expect(await AsyncStorage.getAllKeys()).toEqual([expect.stringContaining('sam')]);
});
