import { defineMessages } from '@/core/i18n/messages';

export const freshnessMessages = defineMessages({
  en: {
    checked: (dateTime: string) => `Timetable checked ${dateTime}`,
    neverChecked: 'Timetable not checked online yet',
    staleTitle: 'The timetable may be out of date.',
    bundledText: 'This is the copy that came with the app.',
    lastCheckedText: (dateTime: string) => `Showing the one checked ${dateTime}.`,
    failedTitle: 'The timetable update failed.',
    sourceOldTitle: 'Times may have changed.',
    sourceOldText: (date: string) => `They were read from the operator on ${date}.`,
    refresh: 'Update now',
    refreshing: 'Updating…',
  },
  pt: {
    checked: (dateTime) => `Horários conferidos ${dateTime}`,
    neverChecked: 'Horários ainda não conferidos pela internet',
    staleTitle: 'Os horários podem estar desatualizados.',
    bundledText: 'Esta é a cópia que veio com o app.',
    lastCheckedText: (dateTime) => `Mostrando os conferidos em ${dateTime}.`,
    failedTitle: 'A atualização dos horários falhou.',
    sourceOldTitle: 'Os horários podem ter mudado.',
    sourceOldText: (date) => `Foram consultados na operadora em ${date}.`,
    refresh: 'Atualizar agora',
    refreshing: 'Atualizando…',
  },
});
