import { defineMessages } from '@/core/i18n/messages';

export const itineraryMessages = defineMessages({
  en: {
    share: 'Share this trip',
    startTravel: 'Travel mode',
    startTravelLabel: 'Start travel mode',
    remindMe: 'Remind me',
    planAgain: 'Next trains',
    saveRoutine: 'Save routine',
    transferCount: (count: number) =>
      count === 0 ? 'direct' : count === 1 ? '1 transfer' : `${count} transfers`,
    tripLength: (duration: string) => `${duration} trip`,
    stopCount: (count: number) => (count === 1 ? '1 stop' : `${count} stops`),
    flaggedStopCount: (count: number) => `${count} with an access warning`,
    board: (time: string, station: string) => `At ${time}, board at ${station}`,
    leave: (time: string, station: string) => `At ${time}, get off at ${station}`,
    noElevator: 'No elevator or lift.',
    noStepFreeAccess: 'No elevator, ramp or lift.',
    unknownAccess: 'No accessibility data.',
    hasRamp: 'There is a ramp.',
    defaultHelp: 'Ask staff at the entrance for help.',
    howToPay: 'How to pay',
    fareWaived: 'No fare is charged on this day',
    halfFare: 'Half fare and free fare',
    sourceSubjects: {
      timetable: 'Timetable',
      fares: 'Fares',
      transfers: 'Transfers',
      accessibility: 'Accessibility',
      place: 'Place',
    },
    staffCard: 'Card to show staff',
    shareHeading: (from: string, to: string, day: string) => `${from} to ${to}, ${day}`,
    shareFooter: 'Scheduled times, from Chegadinho (unofficial).',
  },
  pt: {
    share: 'Compartilhar esta viagem',
    startTravel: 'Iniciar viagem',
    startTravelLabel: 'Iniciar viagem com aviso para descer',
    remindMe: 'Criar lembrete',
    planAgain: 'Próximos trens',
    saveRoutine: 'Salvar rotina',
    transferCount: (count) =>
      count === 0 ? 'direto' : count === 1 ? '1 troca' : `${count} trocas`,
    tripLength: (duration) => `${duration} de viagem`,
    stopCount: (count) => (count === 1 ? '1 parada' : `${count} paradas`),
    flaggedStopCount: (count) => `${count} com aviso de acesso`,
    board: (time, station) => `Às ${time}, embarque em ${station}`,
    leave: (time, station) => `Às ${time}, desça em ${station}`,
    noElevator: 'Sem elevador nem plataforma elevatória.',
    noStepFreeAccess: 'Sem elevador, rampa ou plataforma elevatória.',
    unknownAccess: 'Sem dados de acessibilidade.',
    hasRamp: 'Tem rampa.',
    defaultHelp: 'Peça ajuda a um funcionário na entrada.',
    howToPay: 'Como pagar',
    fareWaived: 'Neste dia não se cobra tarifa',
    halfFare: 'Meia passagem e gratuidade',
    sourceSubjects: {
      timetable: 'Horários',
      fares: 'Tarifas',
      transfers: 'Integrações',
      accessibility: 'Acessibilidade',
      place: 'Lugar',
    },
    staffCard: 'Cartão para o funcionário',
    shareHeading: (from, to, day) => `De ${from} a ${to}, ${day}`,
    shareFooter: 'Horários programados, pelo Chegadinho (não oficial).',
  },
});

/** Staff read the `pt` texts. The `en` texts tell an English-speaking rider what the card says. */
export const staffCardMessages = defineMessages({
  en: {
    needs: {
      wheelchair: 'I use a wheelchair. Could you help me, please?',
      step_free: 'I need an elevator or a ramp. Could you help me, please?',
    },
    destination: (station: string) => `I am going to ${station}.`,
    firstTrain: (time: string, line: string, terminus: string) =>
      `The ${time} train, ${line}, towards ${terminus}.`,
    nextTrain: (time: string, line: string, terminus: string, station: string) =>
      `Then, at ${station}: the ${time} train, ${line}, towards ${terminus}.`,
  },
  pt: {
    needs: {
      wheelchair: 'Uso cadeira de rodas. Pode me ajudar, por favor?',
      step_free: 'Preciso de elevador ou rampa. Pode me ajudar, por favor?',
    },
    destination: (station) => `Vou para ${station}.`,
    firstTrain: (time, line, terminus) => `Trem das ${time}, ${line}, sentido ${terminus}.`,
    nextTrain: (time, line, terminus, station) =>
      `Depois, em ${station}: trem das ${time}, ${line}, sentido ${terminus}.`,
  },
});
