import { createFakeKeyValueStore } from '@dev/fakes/fake-storage';

import { z } from '@/core/validation/zod';

import { createRecordId, createRecordListStore } from './record-list-store';

const schema = z.object({ id: z.string(), text: z.string() });
const first = { id: 'a', text: 'first' };
const second = { id: 'b', text: 'second' };

async function openStore(keyValues) {
  const store = createRecordListStore(keyValues, 'note', schema);
  await store.getState().hydrate();
  return store;
}

async function createFilledStore() {
  const keyValues = createFakeKeyValueStore();
  const store = await openStore(keyValues);
  await Promise.all([store.getState().save(second), store.getState().save(first)]);
  return { keyValues, store };
}

test('saved records survive a restart, sorted by id', async () => {
  const { keyValues } = await createFilledStore();

  expect((await openStore(keyValues)).getState().records).toEqual([first, second]);
});

test('saving an existing id replaces the record', async () => {
  const { store } = await createFilledStore();

  await store.getState().save({ ...first, text: 'edited' });

  expect(store.getState().records).toEqual([{ ...first, text: 'edited' }, second]);
});

test('a removed record is gone after a restart', async () => {
  const { keyValues, store } = await createFilledStore();

  await store.getState().remove(first.id);

  expect((await openStore(keyValues)).getState().records).toEqual([second]);
});

test('saving a record while its removal is pending restores it in its position', async () => {
  const { store } = await createFilledStore();

  await Promise.all([store.getState().remove(first.id), store.getState().save(first)]);

  expect(store.getState().records).toEqual([first, second]);
});

test.each([
  ['setItem', (state) => state.save({ id: 'c', text: 'third' })],
  ['removeItem', (state) => state.remove(first.id)],
])('a failed %s returns its error and changes no record', async (methodName, write) => {
  const { keyValues, store } = await createFilledStore();
  keyValues.setFailing(methodName);

  const result = await write(store.getState());

  expect(result.error.messageKey).toBe('storageWriteFailed');
  expect(store.getState().records).toEqual([first, second]);
});

test('an unreadable record is reported and does not discard the others', async () => {
  const { keyValues } = await createFilledStore();
  keyValues.entries.set('note/a', '{"truncated');

  const { records, readError } = (await openStore(keyValues)).getState();

  expect(records).toEqual([second]);
  expect(readError.messageKey).toBe('storageReadFailed');
});

test('later writes leave an unreadable record in storage', async () => {
  const keyValues = createFakeKeyValueStore({ 'note/a': '{"truncated' });

  await (await openStore(keyValues)).getState().save(second);

  expect(keyValues.entries.get('note/a')).toBe('{"truncated');
});

test('the keys of other record types are ignored', async () => {
  const store = await openStore(createFakeKeyValueStore({ 'notebook/a': 'other' }));

  expect(store.getState()).toMatchObject({ records: [], readError: undefined });
});

test('ids created at one instant differ', () => {
  expect(createRecordId(1000)).not.toBe(createRecordId(1000));
});
