import { defineMessages } from '@/core/i18n/messages';

export const formMessages = defineMessages({
  en: {
    weekdays: 'Days',
    everyDay: 'every day',
    weekdayRange: (first: string, last: string) => `${first} to ${last}`,
    deleteRecord: (name: string) => `Delete ${name}`,
    discardTitle: 'Discard your changes?',
    discardDescription: 'They have not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  pt: {
    weekdays: 'Dias',
    everyDay: 'todos os dias',
    weekdayRange: (first, last) => `${first} a ${last}`,
    deleteRecord: (name) => `Excluir ${name}`,
    discardTitle: 'Descartar as alterações?',
    discardDescription: 'Elas ainda não foram salvas.',
    discard: 'Descartar',
    keepEditing: 'Continuar editando',
  },
});
