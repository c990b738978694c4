import { defineMessages } from '@/core/i18n/messages';

export const timetableMessages = defineMessages({
  en: {
    now: 'now',
    minuteUnit: 'min',
    inDuration: (duration: string) => `in ${duration}`,
    atTime: (time: string) => `at ${time}`,
    following: (time: string) => `then at ${time}`,
    lastTrain: 'last train',
    lastWasAt: (time: string) => `last one at ${time}`,
    closedToday: 'no trains today',
    unconfirmedToday: 'today unconfirmed',
    nextTrain: 'next train',
    unpublished: 'timetable not published',
    expired: 'timetable expired',
  },
  pt: {
    now: 'agora',
    minuteUnit: 'min',
    inDuration: (duration) => `em ${duration}`,
    atTime: (time) => `às ${time}`,
    following: (time) => `depois às ${time}`,
    lastTrain: 'último trem',
    lastWasAt: (time) => `último às ${time}`,
    closedToday: 'hoje não tem',
    unconfirmedToday: 'hoje sem confirmação',
    nextTrain: 'próximo trem',
    unpublished: 'horário não publicado',
    expired: 'horários vencidos',
  },
});
