import type { Devices } from '@/core/devices/devices';

import type { AlertPreferences } from './travel-notifier';

/** Vibrates, then rings and speaks as the rider chose. Resolves when the audio has ended. */
export async function playAlertFeedback(
  { haptics, sound, speech }: Pick<Devices, 'haptics' | 'sound' | 'speech'>,
  preferences: AlertPreferences,
  spokenText: string,
): Promise<void> {
  haptics.playAlert();
  if (preferences.sound) await sound.playAlert();
  if (preferences.voice) await speech.speak(spokenText, preferences.language);
}
