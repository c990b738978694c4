import { defineMessages } from '@/core/i18n/messages';

export const stationMessages = defineMessages({
  en: {
    star: (name: string) => `Star ${name}`,
    unstar: (name: string) => `Remove the star from ${name}`,
    hasElevator: 'Elevator',
    hasRamp: 'Ramp',
    hasLift: 'Platform lift',
    noStepFreeAccess: 'No elevator, ramp or lift',
    unknownAccess: 'Accessibility unknown',
    accessYear: (year: number) => `data from ${year}`,
  },
  pt: {
    star: (name) => `Favoritar ${name}`,
    unstar: (name) => `Tirar ${name} das favoritas`,
    hasElevator: 'Elevador',
    hasRamp: 'Rampa',
    hasLift: 'Plataforma elevatória',
    noStepFreeAccess: 'Sem elevador, rampa ou plataforma',
    unknownAccess: 'Acessibilidade sem dados',
    accessYear: (year) => `dados de ${year}`,
  },
});
