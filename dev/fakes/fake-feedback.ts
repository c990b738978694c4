import type { HapticPlayer, SoundPlayer, SpeechPlayer } from '@/core/devices/feedback';
import type { Language } from '@/core/i18n/messages';

export interface Utterance {
  readonly text: string;
  readonly language: Language;
}

export interface FakeSpeechPlayer extends SpeechPlayer {
  readonly getSpoken: () => readonly Utterance[];
}

export interface FakeSoundPlayer extends SoundPlayer {
  readonly getAlertCount: () => number;
}

export interface FakeHapticPlayer extends HapticPlayer {
  readonly getAlertCount: () => number;
}

export function createFakeSpeechPlayer(): FakeSpeechPlayer {
  let spoken: readonly Utterance[] = [];
  return {
    speak: async (text, language) => {
      spoken = [...spoken, { text, language }];
    },
    stop: async () => undefined,
    getSpoken: () => spoken,
  };
}

export function createFakeSoundPlayer(): FakeSoundPlayer {
  let alertCount = 0;
  return {
    prepareSession: async () => undefined,
    playAlert: async () => {
      alertCount += 1;
    },
    getAlertCount: () => alertCount,
  };
}

export function createFakeHapticPlayer(): FakeHapticPlayer {
  let alertCount = 0;
  return {
    playSelection: () => undefined,
    playAlert: () => {
      alertCount += 1;
    },
    getAlertCount: () => alertCount,
  };
}
