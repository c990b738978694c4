import { errAsync, okAsync, type ResultAsync } from 'neverthrow';

import type { FileStore, KeyValueStore } from '@/core/devices/storage';
import { type AppError, createError } from '@/core/errors/app-error';

type Entries = Readonly<Record<string, string>>;

interface StorageControls<Store> {
  /** The stored texts by name or key. Tests may read and change them. */
  readonly entries: Map<string, string>;
  /** Makes exactly the named methods fail. Call it without arguments to restore them. */
  readonly setFailing: (...methodNames: readonly (keyof Store)[]) => void;
}

export type FakeFileStore = FileStore & StorageControls<FileStore>;
export type FakeKeyValueStore = KeyValueStore & StorageControls<KeyValueStore>;

function failRead(detail: string): ResultAsync<never, AppError> {
  return errAsync(createError('storageReadFailed', detail));
}

function failWrite(detail: string): ResultAsync<never, AppError> {
  return errAsync(createError('storageWriteFailed', detail));
}

export function createFakeFileStore(initialEntries: Entries = {}): FakeFileStore {
  const entries = new Map(Object.entries(initialEntries));
  let failingMethods: readonly (keyof FileStore)[] = [];
  return {
    entries,
    setFailing: (...methodNames) => {
      failingMethods = methodNames;
    },
    listNames: () =>
      failingMethods.includes('listNames')
        ? failRead('injected failure')
        : okAsync([...entries.keys()]),
    readText: (name) => {
      if (failingMethods.includes('readText')) return failRead('injected failure');
      const text = entries.get(name);
      return text === undefined ? failRead(`file "${name}" does not exist`) : okAsync(text);
    },
    writeText: (name, text) => {
      // A write is not atomic, so a failed one leaves a truncated file.
      const isFailing = failingMethods.includes('writeText');
      entries.set(name, isFailing ? text.slice(0, text.length / 2) : text);
      return isFailing ? failWrite('injected failure') : okAsync();
    },
    move: (sourceName, targetName) => {
      if (failingMethods.includes('move')) return failWrite('injected failure');
      const text = entries.get(sourceName);
      if (text === undefined) return failWrite(`file "${sourceName}" does not exist`);
      if (entries.has(targetName)) return failWrite(`file "${targetName}" already exists`);
      entries.delete(sourceName);
      entries.set(targetName, text);
      return okAsync();
    },
    remove: (name) => {
      if (failingMethods.includes('remove')) return failWrite('injected failure');
      entries.delete(name);
      return okAsync();
    },
  };
}

export function createFakeKeyValueStore(initialEntries: Entries = {}): FakeKeyValueStore {
  const entries = new Map(Object.entries(initialEntries));
  let failingMethods: readonly (keyof KeyValueStore)[] = [];
  return {
    entries,
    setFailing: (...methodNames) => {
      failingMethods = methodNames;
    },
    listKeys: () =>
      failingMethods.includes('listKeys')
        ? failRead('injected failure')
        : okAsync([...entries.keys()]),
    getItem: (key) =>
      failingMethods.includes('getItem')
        ? failRead('injected failure')
        : okAsync(entries.get(key) ?? null),
    setItem: (key, value) => {
      if (failingMethods.includes('setItem')) return failWrite('injected failure');
      entries.set(key, value);
      return okAsync();
    },
    removeItem: (key) => {
      if (failingMethods.includes('removeItem')) return failWrite('injected failure');
      entries.delete(key);
      return okAsync();
    },
  };
}
