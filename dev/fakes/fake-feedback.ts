import type { HapticPlayer, SoundPlayer, SpeechPlayer } from '@/core/devices/feedback';
import type { Language } from '@/core/i18n/messages';

export interface Utterance {
  readonly text: string;
  readonly language: Language;
}

export interface FakeSpeechPlayer extends SpeechPlayer {
  readonly getSpoken: () => readonly Utterance[];
  readonly getStopCount: () => number;
}

export interface FakeSoundPlayer extends SoundPlayer {
  readonly isSessionPrepared: () => boolean;
  readonly getAlertCount: () => number;
}

export interface FakeHapticPlayer extends HapticPlayer {
  readonly getSelectionCount: () => number;
  readonly getAlertCount: () => number;
}

export function createFakeSpeechPlayer(): FakeSpeechPlayer {
  let spoken: readonly Utterance[] = [];
  let stopCount = 0;
  return {
    speak: async (text, language) => {
      spoken = [...spoken, { text, language }];
    },
    stop: async () => {
      stopCount += 1;
    },
    getSpoken: () => spoken,
    getStopCount: () => stopCount,
  };
}

export function createFakeSoundPlayer(): FakeSoundPlayer {
  let isSessionPrepared = false;
  let alertCount = 0;
  return {
    prepareSession: async () => {
      isSessionPrepared = true;
    },
    playAlert: async () => {
      alertCount += 1;
    },
    isSessionPrepared: () => isSessionPrepared,
    getAlertCount: () => alertCount,
  };
}

export function createFakeHapticPlayer(): FakeHapticPlayer {
  let selectionCount = 0;
  let alertCount = 0;
  return {
    playSelection: () => {
      selectionCount += 1;
    },
    playAlert: () => {
      alertCount += 1;
    },
    getSelectionCount: () => selectionCount,
    getAlertCount: () => alertCount,
  };
}
