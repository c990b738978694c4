import { defineMessages } from '@/core/i18n/messages';

/** The texts of notifications and speech. They name no abbreviation that a voice could misread. */
export const announcementMessages = defineMessages({
  en: {
    alertTitle: (station: string, remainingCount: number): string => {
      if (remainingCount === 0) return `${station}: get off now`;
      if (remainingCount === 1) return `${station} is the next station`;
      return `${station} in ${remainingCount} stations`;
    },
    getOffAfter: (stations: string) => `Get off after ${stations}.`,
    getReady: 'Get ready to get off.',
    connection: (train: string) => `Then take ${train}.`,
    missedConnection: 'Your connection has probably left: check the next train at the station.',
    noConnection: (station: string) =>
      `There is no later train to ${station} today. Ask the station staff.`,
    train: (line: string, terminus: string, station: string, time: string) =>
      `${line} towards ${terminus}, from ${station} at ${time}`,
    checkStationName: 'This is an estimate: check the station’s name.',
    oppositeTitle: 'You are going the opposite way',
    oppositeBody: (terminus: string) =>
      `Your train goes towards ${terminus}. The get-off alert stays on.`,
    missedConnectionTitle: 'Missed connection: new times',
    lastConnectionTitle: 'Too late for the last connection',
    restoredConnectionTitle: 'You can make the connection again',
    missedTrainTitle: 'Missed train: new times',
    replannedBody: (train: string, station: string, time: string) =>
      `Take ${train}. You reach ${station} at ${time}.`,
    lastTrainTitle: 'No later train today',
    lastTrainBody: (station: string) =>
      `The timetable has no other way to ${station} today. Ask the station staff.`,
    expiredTitle: 'The get-off alert is off',
    expiredBody: (station: string) =>
      `The trip to ${station} is 30 minutes past its arrival time. Start a new one to be alerted.`,
    trackingTitle: (station: string) => `On the way to ${station}`,
    trackingBody: 'You will be alerted before you get off.',
    previewSpeech: 'This is the get-off alert. It comes two stations before yours.',
  },
  pt: {
    alertTitle: (station, remainingCount) => {
      if (remainingCount === 0) return `${station}: desça agora`;
      if (remainingCount === 1) return `${station} é a próxima estação`;
      return `${station} em ${remainingCount} estações`;
    },
    getOffAfter: (stations) => `Desça depois de ${stations}.`,
    getReady: 'Prepare-se para descer.',
    connection: (train) => `Em seguida, pegue ${train}.`,
    missedConnection: 'Sua conexão já deve ter saído: confira o próximo trem na estação.',
    noConnection: (station) => `Não há mais trem para ${station} hoje. Procure um funcionário.`,
    train: (line, terminus, station, time) =>
      `${line}, sentido ${terminus}, em ${station} às ${time}`,
    checkStationName: 'É uma estimativa: confira o nome da estação.',
    oppositeTitle: 'Você está no sentido contrário',
    oppositeBody: (terminus) =>
      `Seu trem vai no sentido ${terminus}. O aviso de descida continua ligado.`,
    missedConnectionTitle: 'Conexão perdida: novos horários',
    lastConnectionTitle: 'Não dá tempo de pegar a última conexão',
    restoredConnectionTitle: 'Agora dá tempo de pegar a conexão',
    missedTrainTitle: 'Trem perdido: novos horários',
    replannedBody: (train, station, time) => `Pegue ${train}. Você chega a ${station} às ${time}.`,
    lastTrainTitle: 'Não há mais trem hoje',
    lastTrainBody: (station) =>
      `Pelos horários, não dá mais para chegar a ${station} hoje. Procure um funcionário.`,
    expiredTitle: 'O aviso de descida foi desligado',
    expiredBody: (station) =>
      `A viagem até ${station} passou 30 minutos da chegada prevista. Inicie outra para ter o aviso.`,
    trackingTitle: (station) => `A caminho de ${station}`,
    trackingBody: 'Você recebe um aviso antes de descer.',
    previewSpeech: 'Este é o aviso de descida. Ele toca duas estações antes da sua.',
  },
});
