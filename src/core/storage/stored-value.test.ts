import { createFakeKeyValueStore } from '@dev/fakes/fake-storage';
import { errAsync } from 'neverthrow';

import { z } from '@/core/validation/zod';

import { createStoredValue } from './stored-value';

function setUp() {
  const keyValues = createFakeKeyValueStore();
  return { keyValues, counter: createStoredValue(keyValues, 'counter', z.number()) };
}

const UNREADABLE_TEXTS = [
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['another shape', '{"formatVersion":1,"value":"seven"}'],
  ['a newer format version', '{"formatVersion":2,"value":7}'],
];

test('a missing record reads as undefined', async () => {
  expect((await setUp().counter.read())._unsafeUnwrap()).toBeUndefined();
});

test('a record is stored with its format version', async () => {
  const { keyValues, counter } = setUp();
  await counter.update(() => 7);
  expect((await keyValues.getItem('counter')).value).toBe('{"formatVersion":1,"value":7}');
});

test('concurrent updates each see the previous one', async () => {
  const { counter } = setUp();
  await Promise.all([1, 2, 3].map(() => counter.update((count = 0) => count + 1)));
  expect((await counter.read()).value).toBe(3);
});

test.each(UNREADABLE_TEXTS)('reading %s fails', async (_, text) => {
  const { keyValues, counter } = setUp();
  await keyValues.setItem('counter', text);
  expect((await counter.read()).error.messageKey).toBe('storageReadFailed');
});

test.each(UNREADABLE_TEXTS)('an update keeps a copy of %s', async (_, text) => {
  const { keyValues, counter } = setUp();
  await keyValues.setItem('counter', text);
  await counter.update(() => 1);
  expect((await keyValues.getItem('unreadable/counter/0')).value).toBe(text);
});

test('an update writes nothing when the current record cannot be fetched', async () => {
  const { keyValues, counter } = setUp();
  await counter.update(() => 7);
  jest
    .spyOn(keyValues, 'getItem')
    .mockReturnValueOnce(errAsync({ messageKey: 'storageReadFailed', detail: 'I/O error' }));
  await counter.update(() => 0);
  expect((await counter.read()).value).toBe(7);
});
