import { useStore } from 'zustand';

import { createDependencyContext } from '@/core/dependency-context';
import { useNotices } from '@/core/notices/use-notices';

import type { Profile } from '../domain/profile';
import type { ProfileChange, ProfileStore } from './profile-store';

export const { bindValue: bindProfileStore, useValue: useProfileStore } =
  createDependencyContext<ProfileStore>('ProfileStore');

export function useProfile(): Profile {
  return useStore(useProfileStore(), (state) => state.profile);
}

/** Returns a function that saves a change, reports a failed write, and resolves to whether it saved. */
export function useUpdateProfile(): (change: ProfileChange) => Promise<boolean> {
  const store = useProfileStore();
  const { showError } = useNotices();
  return async (change) => (await store.getState().update(change).orTee(showError)).isOk();
}
