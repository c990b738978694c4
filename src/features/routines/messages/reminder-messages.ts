import { defineMessages } from '@/core/i18n/messages';

export const reminderMessages = defineMessages({
  en: {
    remindMe: (time: string) => `Remind me of the ${time} train`,
    changeReminder: (time: string) => `Reminder set for the ${time} train. Change or cancel`,
    trainAt: (time: string) => `Train at ${time}`,
    offset: (duration: string) => `${duration} before`,
    remindAt: (time: string) => `reminder at ${time}`,
    tooLate: 'It is too late to set a reminder for this train.',
    cancelReminder: 'Cancel reminder',
    saved: (time: string) => `Reminder set for ${time}`,
    seeAll: 'See all',
    cancelled: 'Reminder cancelled',
    moved: (time: string) => `Changed: it was at ${time}`,
    removed: 'No longer in the timetable',
  },
  pt: {
    remindMe: (time) => `Lembrar do trem das ${time}`,
    changeReminder: (time) => `Lembrete ativo para o trem das ${time}. Alterar ou cancelar`,
    trainAt: (time) => `Trem das ${time}`,
    offset: (duration) => `${duration} antes`,
    remindAt: (time) => `lembrete às ${time}`,
    tooLate: 'Não dá mais tempo de criar um lembrete para este trem.',
    cancelReminder: 'Cancelar lembrete',
    saved: (time) => `Lembrete marcado para ${time}`,
    seeAll: 'Ver todos',
    cancelled: 'Lembrete cancelado',
    moved: (time) => `Mudou: era às ${time}`,
    removed: 'Saiu dos horários',
  },
});
