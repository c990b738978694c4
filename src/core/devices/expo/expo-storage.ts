import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, KeyValueStore } from '@/core/devices/storage';

import { callNative } from './native-call';

/** In the document directory, because the system may empty the cache while the rider is offline. */
function openDirectory(): Directory {
  const directory = new Directory(Paths.document, 'transit-data');
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

/** `move` repoints a `File`, so none is kept between calls. */
function openFile(name: string): File {
  return new File(openDirectory(), name);
}

export const expoFileStore: FileStore = {
  listNames: () =>
    callNative(
      async () =>
        openDirectory()
          .list()
          .map((entry) => entry.name),
      'storageReadFailed',
    ),
  readText: (name) => callNative(() => openFile(name).text(), 'storageReadFailed'),
  writeText: (name, text) => callNative(() => openFile(name).write(text), 'storageWriteFailed'),
  // The `overwrite` option deletes the target before it moves, which is not atomic.
  move: (sourceName, targetName) =>
    callNative(() => openFile(sourceName).move(openFile(targetName)), 'storageWriteFailed'),
  remove: (name) =>
    callNative(async () => {
      const file = openFile(name);
      if (file.exists) file.delete();
    }, 'storageWriteFailed'),
};

/** AsyncStorage excludes itself from iOS backups; plugins/with-backup-exclusion.js does it on Android. */
export const expoKeyValueStore: KeyValueStore = {
  listKeys: () => callNative(() => AsyncStorage.getAllKeys(), 'storageReadFailed'),
  getItem: (key) => callNative(() => AsyncStorage.getItem(key), 'storageReadFailed'),
  setItem: (key, value) => callNative(() => AsyncStorage.setItem(key, value), 'storageWriteFailed'),
  removeItem: (key) => callNative(() => AsyncStorage.removeItem(key), 'storageWriteFailed'),
};
