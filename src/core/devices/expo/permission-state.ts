import { type PermissionResponse, PermissionStatus } from 'expo';

import type { PermissionState } from '@/core/devices/permission';

/** `response` is undefined when the native call failed. */
export function toPermissionState(response: PermissionResponse | undefined): PermissionState {
  if (response === undefined) return 'undetermined';
  if (response.status === PermissionStatus.GRANTED) return 'granted';
  // Android reports `granted` with another status when notifications are switched off in its
  // settings, and then shows no prompt.
  if (response.granted || !response.canAskAgain) return 'blocked';
  return response.status === PermissionStatus.DENIED ? 'denied' : 'undetermined';
}
