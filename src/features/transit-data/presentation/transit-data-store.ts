import { okAsync, type Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Devices } from '@/core/devices/devices';
import type { AppError } from '@/core/errors/app-error';

import { downloadSnapshot } from '../data/download-snapshot';
import type { Snapshot } from '../data/snapshot';
import { createSnapshotStorage } from '../data/snapshot-storage';
import { createStoredVersions } from '../data/stored-versions';
import type { DataVersion, DataVersions } from '../domain/freshness';
import type { TransitData } from '../domain/transit-data';

interface RefreshOptions {
  /** A manual refresh downloads the timetable even when the rules name the version in use. */
  readonly isManual: boolean;
}

export interface TransitDataState {
  /** Absent until `hydrate` resolves. Read it through `getData`. */
  readonly snapshot?: Snapshot;
  readonly versions: DataVersions;
  readonly isRefreshing: boolean;
  /** Why the last refresh of this process failed. */
  readonly refreshError?: AppError;
  /** Loads the stored data or the bundled copy. Later calls share the first. */
  readonly hydrate: () => Promise<void>;
  /** Returns the same object until a refresh changes the data. */
  readonly getData: () => TransitData;
  /** A failure keeps the data in use. Overlapping calls share one run. */
  readonly refresh: (options: RefreshOptions) => Promise<Result<void, AppError>>;
}

export type TransitDataStore = StoreApi<TransitDataState>;

const VERSIONS_BEFORE_HYDRATION: DataVersions = {
  timetable: { kind: 'timetable', version: '', status: 'stale' },
  rules: { kind: 'rules', version: '', status: 'stale' },
};

function createVersions(
  { timetable, rules }: TransitData,
  outcome: Pick<DataVersion, 'status' | 'fetchedAt'>,
): DataVersions {
  return {
    timetable: { kind: 'timetable', version: timetable.version, ...outcome },
    rules: { kind: 'rules', version: rules.version, ...outcome },
  };
}

function getSnapshot({ snapshot }: TransitDataState): Snapshot {
  if (snapshot === undefined) throw new Error('Transit data was read before hydrate() resolved');
  return snapshot;
}

export function createTransitDataStore(
  devices: Pick<Devices, 'clock' | 'files' | 'keyValues' | 'timetableSource'>,
): TransitDataStore {
  const snapshotStorage = createSnapshotStorage(devices.files);
  const storedVersions = createStoredVersions(devices.keyValues);
  let hydration: Promise<void> | undefined;
  let activeRefresh: Promise<Result<void, AppError>> | undefined;

  return createStore<TransitDataState>()((set, get) => {
    async function loadState(): Promise<void> {
      const [snapshot, versions] = await Promise.all([
        snapshotStorage.load(),
        storedVersions.read().unwrapOr(undefined),
      ]);
      // After a fallback or an app update, the recorded refresh vouches for other data.
      const isRecordValid = versions?.rules.version === snapshot.data.rules.version;
      set({
        snapshot,
        versions: isRecordValid ? versions : createVersions(snapshot.data, { status: 'stale' }),
      });
    }

    async function runRefresh(options: RefreshOptions): Promise<Result<void, AppError>> {
      await get().hydrate();
      set({ isRefreshing: true });
      const current = getSnapshot(get());
      const result = await downloadSnapshot(devices.timetableSource, current, options).andThrough(
        (snapshot) => (snapshot === current ? okAsync() : snapshotStorage.save(snapshot)),
      );

      const snapshot = result.unwrapOr(current);
      const versions = createVersions(
        snapshot.data,
        result.isOk()
          ? { status: 'fresh', fetchedAt: devices.clock.now() }
          : { status: 'failed', fetchedAt: get().versions.timetable.fetchedAt },
      );
      // If this write fails, the next launch only understates how fresh the data is.
      await storedVersions.update(() => versions);
      const refreshError = result.isErr() ? result.error : undefined;
      set({ snapshot, versions, refreshError, isRefreshing: false });
      return result.map(() => undefined);
    }

    return {
      versions: VERSIONS_BEFORE_HYDRATION,
      isRefreshing: false,
      hydrate: () => (hydration ??= loadState()),
      getData: () => getSnapshot(get()).data,
      refresh: (options) =>
        (activeRefresh ??= runRefresh(options).finally(() => {
          activeRefresh = undefined;
        })),
    };
  });
}
