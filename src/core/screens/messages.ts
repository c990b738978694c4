import { defineMessages } from '@/core/i18n/messages';

export const screenMessages = defineMessages({
  en: {
    notFoundTitle: 'End of the line',
    notFoundDescription: 'This page does not exist, or it was removed.',
    goHome: 'Go to the home screen',
    errorTitle: 'Something went wrong',
    errorDescription: 'This screen could not be shown. What you saved is still on this phone.',
  },
  pt: {
    notFoundTitle: 'Fim da linha',
    notFoundDescription: 'Esta página não existe ou foi removida.',
    goHome: 'Ir para o início',
    errorTitle: 'Algo deu errado',
    errorDescription: 'Não foi possível mostrar esta tela. O que você salvou continua no celular.',
  },
});
