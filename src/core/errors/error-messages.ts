import { defineMessages } from '@/core/i18n/messages';

export const errorMessages = defineMessages({
  en: {
    networkUnavailable: 'Could not connect. Check your internet.',
    downloadTimeout: 'The download took too long.',
    serverError: 'The timetable server is not responding properly.',
    fileTooLarge: 'The downloaded file is too large.',
    fileMalformed: 'The downloaded file is damaged.',
    appUpdateRequired: 'Update the app to get the newest timetable.',
    storageWriteFailed: 'Could not save on this phone. Free some space and try again.',
    storageReadFailed: 'Some saved data could not be read.',
    linkFailed: 'Could not open the link.',
    shareFailed: 'Could not share.',
    notificationFailed: 'Could not schedule the notification.',
    locationFailed: 'Could not get your location.',
  },
  pt: {
    networkUnavailable: 'Não foi possível conectar. Confira sua internet.',
    downloadTimeout: 'O download demorou demais.',
    serverError: 'O servidor de horários não está respondendo direito.',
    fileTooLarge: 'O arquivo baixado é grande demais.',
    fileMalformed: 'O arquivo baixado veio com defeito.',
    appUpdateRequired: 'Atualize o app para receber os horários mais novos.',
    storageWriteFailed: 'Não foi possível salvar neste celular. Libere espaço e tente de novo.',
    storageReadFailed: 'Não foi possível ler parte dos dados salvos.',
    linkFailed: 'Não foi possível abrir o link.',
    shareFailed: 'Não foi possível compartilhar.',
    notificationFailed: 'Não foi possível agendar a notificação.',
    locationFailed: 'Não foi possível obter sua localização.',
  },
});

export type ErrorMessageKey = keyof typeof errorMessages.en;
