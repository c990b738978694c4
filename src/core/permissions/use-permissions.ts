import { useStore } from 'zustand';

import { createDependencyContext } from '@/core/dependency-context';

import type { PermissionsState, PermissionStore } from './permission-store';

const { bindValue, useValue } = createDependencyContext<PermissionStore>('PermissionStore');

export const bindPermissionStore = bindValue;

export function usePermissions(): PermissionsState {
  return useStore(useValue());
}
