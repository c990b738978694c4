import { createFakeKeyValueStore } from '@dev/fakes/fake-storage';

import { createRecentDestinationStore, MAX_RECENT_COUNT } from './recent-destination-store';

async function addStations(keyValues, ids) {
  const store = createRecentDestinationStore(keyValues);
  for (const id of ids) await store.getState().add({ type: 'station', id });
  return store;
}

async function readIds(keyValues) {
  const store = createRecentDestinationStore(keyValues);
  await store.getState().hydrate();
  return store.getState().refs.map(({ id }) => id);
}

test('a repeated destination moves to the front', async () => {
  const keyValues = createFakeKeyValueStore();

  await addStations(keyValues, ['benfica', 'papicu', 'benfica']);

  expect(await readIds(keyValues)).toEqual(['benfica', 'papicu']);
});

test('the oldest destination is dropped at the limit', async () => {
  const keyValues = createFakeKeyValueStore();
  const ids = Array.from({ length: MAX_RECENT_COUNT + 1 }, (_, index) => `station-${index}`);

  await addStations(keyValues, ids);

  expect(await readIds(keyValues)).toEqual(ids.slice(1).reverse());
});

test('clearing leaves nothing in storage', async () => {
  const keyValues = createFakeKeyValueStore();
  const store = await addStations(keyValues, ['benfica']);

  await store.getState().clear();

  expect(keyValues.entries.size).toBe(0);
});
