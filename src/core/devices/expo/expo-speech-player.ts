import silence from '@assets/sounds/silence.wav';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechPlayer } from '@/core/devices/feedback';
import type { Language } from '@/core/i18n/messages';
import { SECOND_MS } from '@/core/time/time';

import { runWithPlayer } from './expo-sound-player';
import { callNativeBestEffort } from './native-call';

const SPEECH_TIMEOUT_MS = 20 * SECOND_MS;
const VOICE_LIST_TIMEOUT_MS = 3 * SECOND_MS;
const VOICE_LOCALES: Readonly<Record<Language, string>> = { pt: 'pt-BR', en: 'en-US' };

/** Android rejects a tag with a region and then speaks the phone's language; a voice selects the region. */
async function getVoiceOptions(language: Language): Promise<Speech.SpeechOptions> {
  const locale = VOICE_LOCALES[language];
  if (Platform.OS !== 'android') return { language: locale };
  const voices = await callNativeBestEffort(Speech.getAvailableVoicesAsync, VOICE_LIST_TIMEOUT_MS);
  // Google's engine has voices named "…-network", which send the text to a server.
  const voice = voices?.find(
    (candidate) => candidate.language === locale && !candidate.identifier.endsWith('network'),
  );
  return { language, voice: voice?.identifier };
}

function speakToEnd(text: string, options: Speech.SpeechOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    Speech.speak(text, { ...options, onDone: resolve, onStopped: resolve, onError: reject });
  });
}

export const expoSpeechPlayer: SpeechPlayer = {
  // Speech takes no audio focus and activates no session. A silent loop does both, which lowers
  // other audio and lets iOS speak with the screen locked.
  speak: async (text, language) => {
    const options = await getVoiceOptions(language);
    await runWithPlayer(silence, SPEECH_TIMEOUT_MS, (player) => {
      player.loop = true;
      player.play();
      return speakToEnd(text, options);
    });
  },
  stop: () => callNativeBestEffort(Speech.stop),
};
