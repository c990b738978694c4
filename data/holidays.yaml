# The timetable of these days is shown as unconfirmed until special-operations.yaml announces it.
source: holiday-calendar
holidays:
  - date: 2027-02-09
    name: { pt: Carnaval, en: Carnival }
  - date: 2027-02-10
    name: { pt: Quarta-feira de Cinzas, en: Ash Wednesday }
  - date: 2027-03-19
    name: { pt: Dia de São José, en: Saint Joseph's Day }
  - date: 2027-03-25
    name: { pt: Data Magna do Ceará, en: Ceará Abolition Day }
  - date: 2027-03-26
    name: { pt: Sexta-feira Santa, en: Good Friday }
  - date: 2027-04-13
    name: { pt: Aniversário de Fortaleza, en: Fortaleza's anniversary }
    region: Fortaleza
  - date: 2027-04-21
    name: { pt: Tiradentes, en: Tiradentes Day }
  - date: 2027-05-01
    name: { pt: Dia do Trabalho, en: Labour Day }
  - date: 2027-05-27
    name: { pt: Corpus Christi, en: Corpus Christi }
  - date: 2027-09-07
    name: { pt: Independência do Brasil, en: Independence Day }
  - date: 2027-10-12
    name: { pt: Nossa Senhora Aparecida, en: Our Lady of Aparecida }
  - date: 2027-11-02
    name: { pt: Finados, en: All Souls' Day }
  - date: 2027-11-15
    name: { pt: Proclamação da República, en: Republic Day }
  - date: 2027-11-20
    name: { pt: Dia da Consciência Negra, en: Black Consciousness Day }
  - date: 2027-12-24
    name: { pt: Véspera de Natal, en: Christmas Eve }
  - date: 2027-12-25
    name: { pt: Natal, en: Christmas Day }
  - date: 2027-12-31
    name: { pt: Véspera de Ano-Novo, en: New Year's Eve }
