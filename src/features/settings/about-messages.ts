import { defineMessages } from '@/core/i18n/messages';

export const aboutMessages = defineMessages({
  en: {
    appName: 'Chegadinho',
    disclaimerTitle: 'An unofficial app',
    disclaimer:
      'Chegadinho is made by passengers. It does not represent Metrofor or any public body.',
    scheduledTimes:
      'The times are the published schedule, not live positions. Trains can run early or late, so arrive a few minutes ahead.',
    licence: { title: 'Free software', subtitle: 'GNU GPL, version 3 or later. No warranty.' },
    privacy: { title: 'Privacy', subtitle: 'No account, ads or trackers' },
    dataSources: { title: 'Data sources', subtitle: 'Where each fact comes from' },
    openSource: { title: 'Open-source notices', subtitle: 'The software that the app is built on' },
    statements: {
      tracking: {
        title: 'Nobody tracks you',
        text: 'The app has no account, advertising, analytics or crash reporting.',
      },
      location: {
        title: 'Your location stays on your phone',
        text: 'It finds the nearest stations and follows a trip that you start. The app never sends it, and keeps none of it after the trip.',
      },
      storage: {
        title: 'So do your answers',
        text: 'Your profile, stations, commutes, routines and searches are saved only on this phone, and are left out of its backups. You can erase them in Settings.',
      },
      network: {
        title: 'The internet is only for downloads',
        text: 'The app downloads two public files, the timetable and the rules, with no identifier or cookie. Like any website, their host sees your IP address.',
      },
      links: {
        title: 'Links lead out of the app',
        text: 'Websites and your maps app have their own privacy terms. For walking directions, the maps app receives only the destination.',
      },
    },
    dataLicence: (name: string) => `Licence: ${name}`,
    noDataLicence: 'No licence recorded',
    componentCount: (count: number) => (count === 1 ? '1 component' : `${count} components`),
  },
  pt: {
    appName: 'Chegadinho',
    disclaimerTitle: 'Um app não oficial',
    disclaimer:
      'O Chegadinho é feito por passageiros. Não representa o Metrofor nem qualquer órgão público.',
    scheduledTimes:
      'Os horários são os publicados, não em tempo real. O trem pode adiantar ou atrasar: chegue alguns minutos antes.',
    licence: { title: 'Software livre', subtitle: 'GNU GPL, versão 3 ou posterior. Sem garantia.' },
    privacy: { title: 'Privacidade', subtitle: 'Sem conta, anúncios ou rastreadores' },
    dataSources: { title: 'Fontes dos dados', subtitle: 'De onde vem cada informação' },
    openSource: { title: 'Licenças de código aberto', subtitle: 'Os programas que o app usa' },
    statements: {
      tracking: {
        title: 'Ninguém rastreia você',
        text: 'O app não tem conta, propaganda, estatísticas de uso nem relatório de falhas.',
      },
      location: {
        title: 'Sua localização fica no celular',
        text: 'Ela serve para achar as estações próximas e acompanhar a viagem que você iniciar. O app nunca a envia, nem a guarda depois da viagem.',
      },
      storage: {
        title: 'Suas respostas também',
        text: 'Perfil, estações, trajetos, rotinas e buscas ficam salvos só neste celular e não entram no backup. Você pode apagar tudo nos Ajustes.',
      },
      network: {
        title: 'Internet só para baixar dados',
        text: 'O app baixa dois arquivos públicos, os horários e as regras, sem identificador nem cookie. Como em qualquer site, o servidor vê seu endereço IP.',
      },
      links: {
        title: 'Links levam para fora do app',
        text: 'Sites e o seu app de mapas têm regras de privacidade próprias. Para o caminho a pé, o app de mapas recebe só o destino.',
      },
    },
    dataLicence: (name) => `Licença: ${name}`,
    noDataLicence: 'Sem licença registrada',
    componentCount: (count) => (count === 1 ? '1 componente' : `${count} componentes`),
  },
});
