import { useDevices } from '@/core/devices/use-devices';
import { useLanguage } from '@/core/i18n/use-messages';
import { useProfile } from '@/features/profile/presentation/use-profile';

import { playAlertFeedback } from './service/alert-feedback';
import { announcementMessages } from './service/announcement-messages';

/** Returns a function that vibrates, rings and speaks as the get-off alert would. */
export function useAlertPreview(): () => Promise<void> {
  const devices = useDevices();
  const { sound, voice } = useProfile();
  const language = useLanguage();
  return async () => {
    await devices.sound.prepareSession();
    const { previewSpeech } = announcementMessages[language];
    await playAlertFeedback(devices, { sound, voice, language }, previewSpeech);
  };
}
