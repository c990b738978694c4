# Each date of an entry becomes one special operation, with the id `<key>-<date>`. Phones notify
# once per id, so never rename a published key. Without `lines`, an entry applies to every line.

enem-first-day:
  title: { pt: Primeiro domingo do Enem, en: First ENEM exam Sunday }
  description:
    pt: Operação especial e gratuita. O app não tem a grade de horários deste dia.
    en: A special service, free of charge. The app does not have this day's timetable.
  dates: [2026-11-08]
  effect: unconfirmed
  isFareWaived: true
  publishedAt: 2026-11-05
  source: &enem-news
    label: Metrofor
    url: https://www.ce.gov.br/metrofor/2026/11/05/metrofor-tera-operacao-especial-e-gratuita-nos-domingos-do-enem-2026/
    checkedAt: 2026-11

enem-second-day:
  title: { pt: Segundo domingo do Enem, en: Second ENEM exam Sunday }
  description:
    pt: Os trens circulam em horário especial, e ninguém paga passagem.
    en: Trains run to a special timetable, and nobody pays a fare.
  dates: [2026-11-15]
  effect: special_service
  service: enem-2026
  isFareWaived: true
  publishedAt: 2026-11-05
  source: *enem-news

inland-saturdays:
  title: { pt: Sábado sem VLT em Sobral e no Cariri, en: No Saturday trains in Sobral and Cariri }
  description:
    pt: Vale para todos os sábados de 19/12 a 16/01.
    en: Applies to every Saturday from 19/12 to 16/01.
  dates: [2026-12-19, 2026-12-26, 2027-01-02, 2027-01-09, 2027-01-16]
  lines: [sobral-norte, sobral-sul, cariri]
  effect: closed
  publishedAt: 2026-12-16
  source: # Known from the Metrô Ceará project's citation; the post itself was not opened.
    label: Instagram, via Metrô Ceará
    url: https://www.instagram.com/p/DhBJf6RkgAg/
    checkedAt: 2026-12

christmas-eve:
  title: { pt: Véspera de Natal, en: Christmas Eve }
  description:
    pt: As linhas fecham mais cedo. O app não tem a grade de horários deste dia.
    en: The lines close early. The app does not have this day's timetable.
  dates: [2026-12-24]
  effect: unconfirmed
  publishedAt: 2026-12-21
  source: &year-end-news
    label: Metrofor
    url: https://www.ce.gov.br/metrofor/2026/12/21/metrofor-tera-horarios-especiais-de-funcionamento-nos-dias-24-e-31-de-dezembro/
    checkedAt: 2026-12

christmas:
  title: { pt: Natal, en: Christmas Day }
  dates: [2026-12-25]
  effect: closed
  publishedAt: 2026-12-21
  source: *year-end-news

new-years-eve:
  title: { pt: Véspera de Ano-Novo, en: New Year's Eve }
  description: { pt: As linhas fecham mais cedo., en: The lines close early. }
  dates: [2026-12-31]
  effect: special_service
  service: new-years-eve-2026
  publishedAt: 2026-12-21
  source: *year-end-news

new-year:
  title: { pt: Ano-Novo, en: New Year's Day }
  dates: [2027-01-01]
  effect: closed
  publishedAt: 2026-12-21
  source: *year-end-news
