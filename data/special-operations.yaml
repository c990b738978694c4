# Each date of an entry becomes one special operation, with the id `<key>-<date>`. Phones notify
# once per id, so never rename a published key. Without `lines`, an entry applies to every line.
# A banner shows only the date and the title, so the title says what changes.

enem-first-day:
  title:
    pt: Trens de graça no primeiro domingo do Enem
    en: Free trains on the first ENEM exam Sunday
  description:
    pt: O app não tem os horários deste dia.
    en: The app does not have this day's timetable.
  dates: [2026-11-08]
  effect: unconfirmed
  isFareWaived: true
  publishedAt: 2026-11-05
  source: &enem-news
    label: Metrofor
    url: https://www.ce.gov.br/metrofor/2026/11/05/metrofor-tera-operacao-especial-e-gratuita-nos-domingos-do-enem-2026/
    checkedAt: 2026-11

enem-second-day:
  title:
    pt: Trens de graça no segundo domingo do Enem
    en: Free trains on the second ENEM exam Sunday
  dates: [2026-11-15]
  effect: special_service
  service: enem-2026
  isFareWaived: true
  publishedAt: 2026-11-05
  source: *enem-news

inland-saturdays:
  title:
    pt: Sem VLT em Sobral e no Cariri
    en: No trains in Sobral and Cariri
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
  title:
    pt: Linhas fecham mais cedo na véspera de Natal
    en: Lines close early on Christmas Eve
  description:
    pt: O app não tem os horários deste dia.
    en: The app does not have this day's timetable.
  dates: [2026-12-24]
  effect: unconfirmed
  publishedAt: 2026-12-21
  source: &year-end-news
    label: Metrofor
    url: https://www.ce.gov.br/metrofor/2026/12/21/metrofor-tera-horarios-especiais-de-funcionamento-nos-dias-24-e-31-de-dezembro/
    checkedAt: 2026-12

christmas:
  title:
    pt: Sem trens no Natal
    en: No trains on Christmas Day
  dates: [2026-12-25]
  effect: closed
  publishedAt: 2026-12-21
  source: *year-end-news

new-years-eve:
  title:
    pt: Linhas fecham mais cedo na véspera de Ano-Novo
    en: Lines close early on New Year's Eve
  dates: [2026-12-31]
  effect: special_service
  service: new-years-eve-2026
  publishedAt: 2026-12-21
  source: *year-end-news

new-year:
  title:
    pt: Sem trens no Ano-Novo
    en: No trains on New Year's Day
  dates: [2027-01-01]
  effect: closed
  publishedAt: 2026-12-21
  source: *year-end-news
