import alertSound from '@assets/sounds/triangle.wav';
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { applyTimeout } from '@/core/async/timeout';
import type { SoundPlayer } from '@/core/devices/feedback';
import { SECOND_MS } from '@/core/time/time';

import { callNativeBestEffort } from './native-call';

const ALERT_TIMEOUT_MS = 6 * SECOND_MS;

/** iOS rejects ducking and background playback unless `playsInSilentMode` is true. */
export function prepareAudioSession(): Promise<void> {
  return callNativeBestEffort(() =>
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    }),
  );
}

/**
 * Lends a player of `source` to `operation` and then releases it, which restores the volume of
 * other apps. Never rejects.
 */
export async function runWithPlayer(
  source: number,
  timeoutMs: number,
  operation: (player: AudioPlayer) => Promise<void>,
): Promise<void> {
  // The audio mode does not survive a process restart in the middle of a trip.
  await prepareAudioSession();
  try {
    const player = createAudioPlayer(source);
    try {
      await applyTimeout(operation(player), timeoutMs);
    } finally {
      player.pause();
      player.remove();
      player.release();
    }
  } catch {
    // The notification and the vibration still reach the rider.
  }
}

function playToEnd(player: AudioPlayer): Promise<void> {
  return new Promise((resolve) => {
    player.addListener('playbackStatusUpdate', (status) => status.didJustFinish && resolve());
    player.play();
  });
}

export const expoSoundPlayer: SoundPlayer = {
  prepareSession: prepareAudioSession,
  playAlert: () => runWithPlayer(alertSound, ALERT_TIMEOUT_MS, playToEnd),
};
