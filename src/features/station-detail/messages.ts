import { defineMessages } from '@/core/i18n/messages';

export const stationDetailMessages = defineMessages({
  en: {
    goHere: 'Go here',
    leaveFromHere: 'Leave from here',

    timetable: 'Timetable',
    day: 'Day',
    direction: 'Direction',
    showWholeDay: (lastTime: string) => `Whole day · last at ${lastTime}`,
    lastTag: 'last',
    spokenLast: 'last train',
    spokenStatus: { past: 'departed', next: 'next train', future: undefined },
    endsAt: (stationName: string) => `only as far as ${stationName}`,
    hasReminder: 'reminder set',
    reminderHint: 'Tap a time to set a reminder.',
    estimateTitle: 'Estimate.',
    unconfirmedHoliday: (name: string) =>
      `${name}: the holiday timetable is not published. These are the regular times.`,
    unconfirmedOperation:
      'Special hours were announced without a timetable. These are the regular times.',
    closedTitle: 'No trains on this day',
    resumes: (weekday: string, date: string, time: string) =>
      `Resumes ${weekday}, ${date}, at ${time}.`,
    showDay: (weekday: string) => `See ${weekday}`,
    unpublishedTitle: 'Timetable not published',
    unpublishedDescription:
      'Service was announced for this day without its times. Ask at the station.',
    expiredTitle: 'Timetable expired',
    expiredDescription: 'The saved timetable does not cover this day. Trains may still run.',
    updateData: 'Update in Settings',

    connections: 'Connections',
    transfer: (fromLine: string, toLine: string) => `From ${fromLine} to ${toLine}`,
    freeTransfer: 'Free',
    waivedTransfer: 'Free today',
    paidTransfer: (price: string) => `Paid · ${price}`,
    transferTime: (duration: string) => `Allow ${duration} to change (estimate)`,
    transferWalk: (duration: string, stationName: string) =>
      `${duration} on foot to ${stationName} (estimate)`,
    noWaitGuarantee: 'The trains may not wait for each other',
    catchable: 'can still catch',
    noMoreTrains: 'no more trains today',

    accessibility: 'Accessibility',
    availability: { yes: 'Yes', no: 'No', unknown: 'Unknown' },
    noAccessData: 'No published data for this station. Ask staff at the entrance for help.',

    nearby: 'Nearby',
    showAllPlaces: (count: number) => `Show all ${count} places`,
    noNearbyPlaces: (minutes: number) => `No listed place within a ${minutes}-minute walk.`,

    bikeShare: 'Bike share',

    about: 'About the station',
    underground: 'Underground: the phone may have no signal',
    lineDetails: 'Stations and hours',
  },
  pt: {
    goHere: 'Ir para cá',
    leaveFromHere: 'Sair daqui',

    timetable: 'Horários',
    day: 'Dia',
    direction: 'Sentido',
    showWholeDay: (lastTime) => `Dia inteiro · último às ${lastTime}`,
    lastTag: 'último',
    spokenLast: 'último trem',
    spokenStatus: { past: 'já partiu', next: 'próximo trem', future: undefined },
    endsAt: (stationName) => `só até ${stationName}`,
    hasReminder: 'com lembrete',
    reminderHint: 'Toque em um horário para criar um lembrete.',
    estimateTitle: 'Estimativa.',
    unconfirmedHoliday: (name) =>
      `${name}: o horário do feriado não foi publicado. Estes são os horários normais.`,
    unconfirmedOperation:
      'Foi anunciada uma operação especial, sem os horários. Estes são os habituais.',
    closedTitle: 'Não tem trem neste dia',
    resumes: (weekday, date, time) => `Volta ${weekday}, ${date}, às ${time}.`,
    showDay: (weekday) => `Ver ${weekday}`,
    unpublishedTitle: 'Horário não publicado',
    unpublishedDescription:
      'A operação deste dia foi anunciada sem os horários. Pergunte na estação.',
    expiredTitle: 'Horários vencidos',
    expiredDescription: 'Os horários salvos não cobrem este dia. Pode haver trem mesmo assim.',
    updateData: 'Atualizar em Ajustes',

    connections: 'Integrações',
    transfer: (fromLine, toLine) => `De ${fromLine} para ${toLine}`,
    freeTransfer: 'Gratuita',
    waivedTransfer: 'Gratuita hoje',
    paidTransfer: (price) => `Paga · ${price}`,
    transferTime: (duration) => `Conte ${duration} para a troca (estimativa)`,
    transferWalk: (duration, stationName) => `${duration} a pé até ${stationName} (estimativa)`,
    noWaitGuarantee: 'Um trem pode não esperar pelo outro',
    catchable: 'dá tempo',
    noMoreTrains: 'sem mais trens hoje',

    accessibility: 'Acessibilidade',
    availability: { yes: 'Sim', no: 'Não', unknown: 'Sem dados' },
    noAccessData: 'Não há dados publicados desta estação. Peça ajuda a um funcionário na entrada.',

    nearby: 'Perto daqui',
    showAllPlaces: (count) => `Mostrar os ${count} lugares`,
    noNearbyPlaces: (minutes) => `Nenhum lugar cadastrado a até ${minutes} minutos a pé.`,

    bikeShare: 'Bike compartilhada',

    about: 'Sobre a estação',
    underground: 'Subterrânea: o celular pode ficar sem sinal',
    lineDetails: 'Estações e horários',
  },
});
