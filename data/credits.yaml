# Shown on the About screen, in this order.

- subject: { pt: Horários e estações, en: Timetables and stations }
  licence: CC BY
  source: stops
- subject: { pt: 'Tarifas, cartões e benefícios', en: 'Fares, cards and concessions' }
  source: fares
- subject:
    pt: Lugares, trilhos e posição de sete estações
    en: Places, tracks and the position of seven stations
  licence: ODbL
  source: openstreetmap
- subject: { pt: Estações do Bicicletar, en: Bicicletar stations }
  source: bicicletar
- subject: { pt: Litoral, en: Coastline }
  licence: LGPL-3.0-or-later
  source: gshhg
- subject: { pt: Município de cada estação, en: Each station's city }
  source: ibge
- subject:
    pt: Coleta dos horários, dos dados das estações e dos lugares
    en: Collection of the timetables, station facts and places
  source: metro-ceara
- subject: { pt: Coleta do traçado dos trilhos, en: Collection of the track alignments }
  source: metrofor-horarios
