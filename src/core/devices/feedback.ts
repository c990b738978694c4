import type { Language } from '@/core/i18n/messages';

/** Audio and vibration are best effort: no method of these interfaces rejects or throws. */
export interface SpeechPlayer {
  /** Resolves when the speech has ended, failed or timed out. */
  readonly speak: (text: string, language: Language) => Promise<void>;
  readonly stop: () => Promise<void>;
}

export interface SoundPlayer {
  /** Allows playback with the screen off and in silent mode, with other audio lowered. */
  readonly prepareSession: () => Promise<void>;
  /** Resolves when the alert sound has ended, failed or timed out. */
  readonly playAlert: () => Promise<void>;
}

export interface HapticPlayer {
  readonly playSelection: () => void;
  readonly playAlert: () => void;
}
