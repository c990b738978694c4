import type { PermissionState } from '@/core/devices/permission';

export interface FakePermission {
  readonly getPermission: () => Promise<PermissionState>;
  readonly requestPermission: () => Promise<PermissionState>;
  /** Simulates a change in the system's settings. The app is not notified. */
  readonly setPermission: (state: PermissionState) => void;
  /** Sets the rider's answer to later prompts. The default is `granted`. */
  readonly setPromptAnswer: (answer: PermissionState) => void;
  readonly getPermissionState: () => PermissionState;
  /** Returns how many system prompts were shown. */
  readonly getPromptCount: () => number;
}

export function createFakePermission(initialState: PermissionState): FakePermission {
  let state = initialState;
  let promptAnswer: PermissionState = 'granted';
  let promptCount = 0;
  return {
    getPermission: async () => state,
    requestPermission: async () => {
      if (state === 'undetermined' || state === 'denied') {
        promptCount += 1;
        state = promptAnswer;
      }
      return state;
    },
    setPermission: (nextState) => {
      state = nextState;
    },
    setPromptAnswer: (answer) => {
      promptAnswer = answer;
    },
    getPermissionState: () => state,
    getPromptCount: () => promptCount,
  };
}
