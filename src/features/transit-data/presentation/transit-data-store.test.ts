import {
  createNewOperationFiles,
  createRetimedFiles,
  createValidFiles,
} from '@dev/data-server/published-files';
import { createFakeFileStore, createFakeKeyValueStore } from '@dev/fakes/fake-storage';
import { createFakeTimetableSource } from '@dev/fakes/fake-timetable-source';
import { parseInstant } from '@tests/support/instants';
import { publishFiles } from '@tests/support/publish-files';

import { loadBundledData } from '../data/bundled-data';
import { createTransitDataStore } from './transit-data-store';

const NOW = parseInstant('2027-01-12 10:00');
const HOURLY = { isManual: false };
const BUNDLED = createValidFiles();
const ANNOUNCED = createNewOperationFiles('2027-01-12');
const RETIMED = createRetimedFiles();

let devices;
beforeEach(() => {
  devices = {
    clock: { now: () => NOW },
    files: createFakeFileStore(),
    keyValues: createFakeKeyValueStore(),
    timetableSource: createFakeTimetableSource(),
  };
});

async function launchStore(overrides = {}) {
  const store = createTransitDataStore({ ...devices, ...overrides });
  await store.getState().hydrate();
  return store;
}

function refreshWith(store, files, options = HOURLY) {
  publishFiles(devices, files);
  return store.getState().refresh(options);
}

function editFile(files, fileName, fields) {
  return { ...files, [fileName]: JSON.stringify({ ...JSON.parse(files[fileName]), ...fields }) };
}

function expectDataFrom(store, files) {
  const { timetable, rules } = store.getState().getData();
  expect(timetable.version).toBe(JSON.parse(files['timetable.json']).version);
  expect(rules.version).toBe(JSON.parse(files['rules.json']).version);
}

describe('launch', () => {
  test('starts with the bundled copy, stale', async () => {
    const { getData, versions } = (await launchStore()).getState();
    expect(getData()).toBe(loadBundledData());
    expect(versions.timetable.status).toBe('stale');
  });

  test('restores the downloaded data and the time of its refresh', async () => {
    await refreshWith(await launchStore(), RETIMED);
    const store = await launchStore();
    expectDataFrom(store, RETIMED);
    expect(store.getState().versions.timetable).toMatchObject({ status: 'fresh', fetchedAt: NOW });
  });

  test('prefers the bundled copy after an app update made it the newer one', async () => {
    const timetable = JSON.parse(BUNDLED['timetable.json']);
    const rules = { ...JSON.parse(BUNDLED['rules.json']), version: '000000-00000000' };
    devices.files.entries.set('transit-data.1.json', JSON.stringify({ timetable, rules }));
    expectDataFrom(await launchStore(), BUNDLED);
  });

  test.each(['listNames', 'readText'])('uses the bundled copy when %s fails', async (method) => {
    await refreshWith(await launchStore(), RETIMED);
    devices.files.setFailing(method);
    expectDataFrom(await launchStore(), BUNDLED);
  });
});

describe('a corrupt stored file', () => {
  beforeEach(async () => {
    const store = await launchStore();
    await refreshWith(store, ANNOUNCED);
    await refreshWith(store, RETIMED);
    devices.files.entries.set('transit-data.2.json', '{"timetable":');
  });

  test('falls back to the previous one', async () => {
    expectDataFrom(await launchStore(), ANNOUNCED);
  });

  test('then falls back to the bundled one', async () => {
    devices.files.entries.set('transit-data.1.json', '');
    expectDataFrom(await launchStore(), BUNDLED);
  });

  test('makes the data stale', async () => {
    expect((await launchStore()).getState().versions.timetable.fetchedAt).toBeUndefined();
  });

  test('is removed by the next refresh, which keeps the valid fallback', async () => {
    await refreshWith(await launchStore(), RETIMED);
    expect([...devices.files.entries.keys()]).toEqual([
      'transit-data.1.json',
      'transit-data.3.json',
    ]);
  });
});

describe('refresh', () => {
  test.each([
    ['an unchanged timetable', ANNOUNCED, HOURLY, ['rules.json']],
    ['a changed timetable', RETIMED, HOURLY, ['rules.json', 'timetable.json']],
    ['a manual refresh', BUNDLED, { isManual: true }, ['rules.json', 'timetable.json']],
  ])('downloads only what %s needs', async (_, files, options, expectedRequests) => {
    await refreshWith(await launchStore(), files, options);
    expect(devices.timetableSource.getRequests()).toEqual(expectedRequests);
  });

  test('keeps the same object and writes no file when nothing changed', async () => {
    const store = await launchStore();
    await refreshWith(store, BUNDLED, { isManual: true });
    expect(store.getState().getData()).toBe(loadBundledData());
    expect(devices.files.entries.size).toBe(0);
  });

  test('shares one run between overlapping calls', async () => {
    const store = await launchStore();
    await Promise.all([refreshWith(store, BUNDLED), refreshWith(store, BUNDLED)]);
    expect(devices.timetableSource.getRequests()).toEqual(['rules.json']);
  });

  test('hydrates first when a background task calls it', async () => {
    const store = createTransitDataStore(devices);
    await refreshWith(store, RETIMED);
    expectDataFrom(store, RETIMED);
  });

  test('follows a host that withdraws a version', async () => {
    const store = await launchStore();
    await refreshWith(store, RETIMED);
    await refreshWith(store, BUNDLED);
    expectDataFrom(await launchStore(), BUNDLED);
  });

  test('ignores a host that is behind the bundled copy', async () => {
    const store = await launchStore();
    await refreshWith(store, editFile(BUNDLED, 'rules.json', { version: '000000-00000000' }));
    expectDataFrom(store, BUNDLED);
  });

  test.each([
    ['a truncated timetable', { ...RETIMED, 'timetable.json': '{"version":' }, 'fileMalformed'],
    [
      'a half-published pair',
      { ...RETIMED, 'timetable.json': BUNDLED['timetable.json'] },
      'fileMalformed',
    ],
    ['rules without fares', editFile(RETIMED, 'rules.json', { fares: [] }), 'fileMalformed'],
    [
      'a field nested too deeply to store',
      {
        ...RETIMED,
        'rules.json': RETIMED['rules.json'].replace(
          '{',
          `{"extra":${'['.repeat(1e5)}${']'.repeat(1e5)},`,
        ),
      },
      'fileMalformed',
    ],
    ['a newer format', editFile(RETIMED, 'rules.json', { formatVersion: 2 }), 'appUpdateRequired'],
  ])('rejects %s whole', async (_, files, messageKey) => {
    const store = await launchStore();
    await refreshWith(store, files);
    expectDataFrom(store, BUNDLED);
    expect(store.getState().refreshError.messageKey).toBe(messageKey);
    expect(devices.files.entries.size).toBe(0);
  });

  test.each(['writeText', 'move'])('keeps the previous data when %s fails', async (method) => {
    const store = await launchStore();
    devices.files.setFailing(method);
    await refreshWith(store, RETIMED);
    expectDataFrom(store, BUNDLED);
    expect(store.getState().versions.timetable.status).toBe('failed');
  });

  test('keeps the time of the last success after a failure', async () => {
    const store = await launchStore();
    await refreshWith(store, BUNDLED);
    devices.timetableSource.setOffline();
    await store.getState().refresh(HOURLY);
    expect(store.getState().versions.timetable).toMatchObject({ status: 'failed', fetchedAt: NOW });
  });

  test('clears the failure on a successful retry', async () => {
    const store = await launchStore();
    await store.getState().refresh(HOURLY);
    await refreshWith(store, BUNDLED);
    expect(store.getState()).toMatchObject({
      refreshError: undefined,
      isRefreshing: false,
      versions: { rules: { status: 'fresh' } },
    });
  });
});

describe('a process killed during the swap', () => {
  /** Runs a swap and returns the devices as they are at the start of `step`. */
  async function captureStorageAt(step) {
    const store = await launchStore();
    await refreshWith(store, RETIMED);
    await refreshWith(store, ANNOUNCED);

    let captured;
    const target = step === 'setItem' ? devices.keyValues : devices.files;
    const runStep = target[step];
    target[step] = (...args) => {
      captured ??= {
        files: createFakeFileStore(Object.fromEntries(devices.files.entries)),
        keyValues: createFakeKeyValueStore(Object.fromEntries(devices.keyValues.entries)),
      };
      return runStep(...args);
    };
    await refreshWith(store, RETIMED);
    return captured;
  }

  const STEPS = [
    ['writeText', 'old', ANNOUNCED],
    ['move', 'old', ANNOUNCED],
    ['remove', 'new', RETIMED],
    ['setItem', 'new', RETIMED],
  ];

  test.each(STEPS)('before %s leaves the %s data', async (step, _, expectedFiles) => {
    expectDataFrom(await launchStore(await captureStorageAt(step)), expectedFiles);
  });

  test('in the middle of the write leaves the old data', async () => {
    const storage = await captureStorageAt('move');
    const { entries } = storage.files;
    entries.set('transit-data.tmp', entries.get('transit-data.tmp').slice(0, 1000));
    expectDataFrom(await launchStore(storage), ANNOUNCED);
  });

  test.each(STEPS)('before %s does not hinder the next refresh', async (step) => {
    const storage = await captureStorageAt(step);
    await refreshWith(await launchStore(storage), BUNDLED);
    expectDataFrom(await launchStore(storage), BUNDLED);
    expect(storage.files.entries.size).toBe(2);
  });
});
