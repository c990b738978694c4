export const PERMISSION_STATES = ['granted', 'undetermined', 'denied', 'blocked'] as const;

/** `denied` can be requested again; `blocked` changes only in the system's settings. */
export type PermissionState = (typeof PERMISSION_STATES)[number];

/** Android reports notifications as `denied` before its first prompt, so both states can prompt. */
export function canPrompt(state: PermissionState): boolean {
  return state === 'undetermined' || state === 'denied';
}
