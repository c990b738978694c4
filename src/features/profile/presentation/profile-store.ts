import type { ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/core/devices/storage';
import type { AppError } from '@/core/errors/app-error';
import { createStoredValue } from '@/core/storage/stored-value';

import { PROFILE_KEY, profileSchema } from '../data/profile-schema';
import { DEFAULT_PROFILE, type Profile } from '../domain/profile';

export type ProfileChange = Partial<Profile> | ((current: Profile) => Partial<Profile>);

export interface ProfileState {
  readonly profile: Profile;
  readonly hydrate: () => ResultAsync<void, AppError>;
  /** Changes `profile` only once the write has succeeded. */
  readonly update: (change: ProfileChange) => ResultAsync<void, AppError>;
  /** Changes `profile` until the app closes; for a step that must not be blocked by a full disk. */
  readonly updateInMemory: (change: Partial<Profile>) => void;
}

export type ProfileStore = StoreApi<ProfileState>;

export function createProfileStore(keyValues: KeyValueStore): ProfileStore {
  const storedProfile = createStoredValue(keyValues, PROFILE_KEY, profileSchema);

  return createStore<ProfileState>()((set, get) => {
    function applyChange(profile: Profile, change: ProfileChange): Profile {
      return { ...profile, ...(typeof change === 'function' ? change(profile) : change) };
    }

    return {
      profile: DEFAULT_PROFILE,
      hydrate: () => storedProfile.read().map((profile = DEFAULT_PROFILE) => set({ profile })),
      update: (change) =>
        storedProfile
          .update((current = get().profile) => applyChange(current, change))
          .map((profile) => set({ profile })),
      updateInMemory: (change) => set({ profile: applyChange(get().profile, change) }),
    };
  });
}
