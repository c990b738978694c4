import { defineMessages } from '@/core/i18n/messages';

export const plannerMessages = defineMessages({
  en: {
    title: 'Plan a trip',
    from: 'From',
    to: 'To',
    fromPrompt: 'Where from?',
    toPrompt: 'Where to?',
    viaStation: (station: string) => `via ${station}`,
    swap: 'Swap origin and destination',
    when: 'When',
    timeOptions: { now: 'Now', depart: 'Leave at', arrive: 'Arrive by', tomorrow: 'Tomorrow' },
    pickerTitles: { depart: 'Leave at', arrive: 'Arrive by', tomorrow: 'Leave tomorrow at' },
    chosenTimes: {
      depart: (day: string, time: string) => `Leaving ${day} at ${time}`,
      arrive: (day: string, time: string) => `Arriving ${day} by ${time}`,
    },
    moreResults: { depart: 'Later trains', arrive: 'Earlier trains' },
    walkIncluded: (station: string, walk: string) =>
      `Arrivals include the walk from ${station}: ${walk}`,
    twoPartsTitle: 'This trip comes in two parts.',
    twoPartsText: (transferCount: number) =>
      `It takes ${transferCount} transfers. Open each part to see its trains.`,
    part: (partNumber: number, from: string, to: string) => `Part ${partNumber}: ${from} to ${to}`,
    bikeAlternativeTitle: 'With your bike:',
    bikeAlternative: (day: string, departure: string, arrival: string) =>
      `the next trip that allows it on every train leaves ${day} at ${departure} and arrives at ${arrival}.`,
  },
  pt: {
    title: 'Planejar',
    from: 'Origem',
    to: 'Destino',
    fromPrompt: 'De onde?',
    toPrompt: 'Para onde?',
    viaStation: (station) => `pela estação ${station}`,
    swap: 'Inverter origem e destino',
    when: 'Quando',
    timeOptions: { now: 'Agora', depart: 'Sair às', arrive: 'Chegar até', tomorrow: 'Amanhã' },
    pickerTitles: { depart: 'Sair às', arrive: 'Chegar até', tomorrow: 'Sair amanhã às' },
    chosenTimes: {
      depart: (day, time) => `Saindo ${day} às ${time}`,
      arrive: (day, time) => `Chegando ${day} até ${time}`,
    },
    moreResults: { depart: 'Trens mais tarde', arrive: 'Trens mais cedo' },
    walkIncluded: (station, walk) => `A chegada inclui a caminhada desde ${station}: ${walk}`,
    twoPartsTitle: 'Esta viagem é em duas partes.',
    twoPartsText: (transferCount) =>
      `São ${transferCount} trocas. Abra cada parte para ver os trens.`,
    part: (partNumber, from, to) => `Parte ${partNumber}: de ${from} a ${to}`,
    bikeAlternativeTitle: 'Com a bike:',
    bikeAlternative: (day, departure, arrival) =>
      `a próxima viagem em que ela pode ir em todos os trens sai ${day} às ${departure} e chega às ${arrival}.`,
  },
});
