import { defineMessages } from '@/core/i18n/messages';

const PRIVATE_ANSWER = {
  en: 'Your answer stays on your phone.',
  pt: 'A resposta fica só no seu celular.',
};

export const onboardingMessages = defineMessages({
  en: {
    skip: 'Skip',
    start: 'Get started',
    continue: 'Continue',
    notNow: 'Not now',
    progress: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
    steps: {
      welcome: {
        title: 'Chegadinho',
        subtitle: 'The next metro or light rail train in Fortaleza, Sobral and Cariri.',
      },
      bike: { title: 'Do you take a bike?', subtitle: PRIVATE_ANSWER.en },
      access: { title: 'Do you need step-free access?', subtitle: PRIVATE_ANSWER.en },
      home: { title: 'Which station is near your home?', subtitle: PRIVATE_ANSWER.en },
      work: { title: 'And near your work or school?', subtitle: PRIVATE_ANSWER.en },
      location: {
        title: 'Find the stations near you',
        subtitle: 'Your location never leaves your phone. Without it, you pick the station.',
      },
      notifications: {
        title: 'Alerts when they matter',
        subtitle: 'No advertising. Without notifications, alerts show only inside the app.',
      },
    },
    highlights: {
      offline: { title: 'Works without internet', subtitle: 'The timetable comes with the app.' },
      private: { title: 'No account, no ads', subtitle: 'Your answers stay on your phone.' },
      unofficial: {
        title: 'Unofficial, made by passengers',
        subtitle: 'It does not represent Metrofor or any public body.',
      },
      nearest: { title: 'The two nearest stations', subtitle: 'With the time to the next train.' },
      tracking: { title: 'Your trip, stop by stop', subtitle: 'Only when you start travel mode.' },
      getOff: { title: 'When to get off', subtitle: 'Two stations before your destination.' },
      routines: { title: 'When to leave', subtitle: 'For the routines that you create.' },
      operations: { title: 'When service changes', subtitle: 'Holidays, exams and Sundays.' },
    },
    bikeAnswers: {
      yes: { title: 'Yes, I ride a bike', description: 'We show when it may go on board' },
      no: { title: 'No', description: 'I travel without one' },
    },
    chooseStation: { title: 'Choose a station', description: 'One tap then shows the way there' },
    noStation: { title: 'I’ll decide later', description: 'You can set it in Settings' },
    allow: { location: 'Allow location', notifications: 'Allow notifications' },
  },
  pt: {
    skip: 'Pular',
    start: 'Começar',
    continue: 'Continuar',
    notNow: 'Agora não',
    progress: (stepNumber, stepCount) => `Passo ${stepNumber} de ${stepCount}`,
    steps: {
      welcome: {
        title: 'Chegadinho',
        subtitle: 'O próximo metrô ou VLT em Fortaleza, em Sobral e no Cariri.',
      },
      bike: { title: 'Você anda de bike?', subtitle: PRIVATE_ANSWER.pt },
      access: { title: 'Você precisa de acesso sem escadas?', subtitle: PRIVATE_ANSWER.pt },
      home: { title: 'Qual estação fica perto de casa?', subtitle: PRIVATE_ANSWER.pt },
      work: { title: 'E perto do trabalho ou da escola?', subtitle: PRIVATE_ANSWER.pt },
      location: {
        title: 'Veja as estações perto de você',
        subtitle: 'Sua localização nunca sai do celular. Sem ela, você escolhe a estação.',
      },
      notifications: {
        title: 'Avisos na hora certa',
        subtitle: 'Nada de propaganda. Sem notificações, os avisos só aparecem dentro do app.',
      },
    },
    highlights: {
      offline: { title: 'Funciona sem internet', subtitle: 'Os horários já vêm no app.' },
      private: { title: 'Sem conta, sem anúncios', subtitle: 'Suas respostas ficam no celular.' },
      unofficial: {
        title: 'Não oficial, feito por passageiros',
        subtitle: 'Não representa o Metrofor nem qualquer órgão público.',
      },
      nearest: { title: 'As duas mais próximas', subtitle: 'Com o tempo até o próximo trem.' },
      tracking: { title: 'Sua viagem, parada a parada', subtitle: 'Só quando você iniciar uma.' },
      getOff: { title: 'Hora de descer', subtitle: 'Duas estações antes do destino.' },
      routines: { title: 'Hora de sair', subtitle: 'Nas rotinas que você criar.' },
      operations: { title: 'Mudanças na operação', subtitle: 'Feriados, provas e domingos.' },
    },
    bikeAnswers: {
      yes: { title: 'Sim, ando de bike', description: 'Mostramos quando pode embarcar' },
      no: { title: 'Não', description: 'Viajo sem bicicleta' },
    },
    chooseStation: { title: 'Escolher estação', description: 'Depois, é um toque até lá' },
    noStation: { title: 'Decido depois', description: 'Dá para escolher nos Ajustes' },
    allow: { location: 'Permitir localização', notifications: 'Permitir notificações' },
  },
});
