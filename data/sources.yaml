# The other files name these ids in their `source` fields. `checkedAt` is when the source was read.

stops:
  label: Metrofor
  url: https://www.ce.gov.br/metrofor/gtfs/
  checkedAt: 2026-12-22
corrected-stops: # The feed's position is wrong, so the position is OpenStreetMap's.
  label: Metrofor, OpenStreetMap
  url: https://www.openstreetmap.org/copyright
  checkedAt: 2026-11
maps:
  label: Metrofor
  url: https://www.ce.gov.br/metrofor/mapas/
  checkedAt: 2026-10
rider-portal:
  label: Metrofor
  url: https://info.metrofor.ce.gov.br
  checkedAt: 2026-12-20

fares:
  label: Metrofor
  url: https://www.ce.gov.br/metrofor/tarifas/
  checkedAt: 2027-01-02
student-fare:
  label: Metrofor
  url: https://www.ce.gov.br/metrofor/meia-passagem-estudantil/
  checkedAt: 2027-01-02
free-fare:
  label: Metrofor
  url: https://www.ce.gov.br/metrofor/gratuidades/
  checkedAt: 2027-01-02
multiplo-card:
  label: Metrofor
  url: https://servicos.metrofor.ce.gov.br/servicos/cartao-multiplo/cadastrar
  checkedAt: 2026-11
cariri-card:
  label: Metrofor
  url: https://www.ce.gov.br/metrofor/bilhetagem-eletronica-no-cariri/
  checkedAt: 2027-01-02

bike-regulation:
  label: Metrofor
  url: https://www.ce.gov.br/metrofor/wp-content/uploads/sites/75/2023/03/Regula_Bikes_2023.pdf
  checkedAt: 2026-11
bike-news:
  label: Metrofor
  url: https://www.ce.gov.br/metrofor/2025/08/19/embarque-com-bicicleta-no-metro-e-vlt-promove-sustentabilidade-e-economia/
  checkedAt: 2026-11

accessibility: # The operator's tables of November 2015.
  label: Metrofor
  url: https://www.metrofor.ce.gov.br/acessibilidade/
  checkedAt: 2026-11
maracanau-lifts:
  label: Metrofor
  url: https://www.metrofor.ce.gov.br/2017/11/01/servico-saiba-como-funcionam-as-plataformas-elevatorias-no-metro-de-fortaleza/
  checkedAt: 2026-11
airport-opening:
  label: Opinião CE
  url: https://www.opiniaoce.com.br/2026/02/06/vlt-aeroporto-em-fortaleza-sera-inaugurado-na-proxima-na-sexta-feira-6
  checkedAt: 2026-11

holiday-calendar: # Days on which the operator is likely to change its hours.
  label: Chegadinho
  checkedAt: 2027-01
  isEstimate: true
openstreetmap:
  label: © OpenStreetMap contributors
  url: https://www.openstreetmap.org/copyright
  checkedAt: 2026-11
bicicletar:
  label: AMC Fortaleza
  url: https://dados.fortaleza.ce.gov.br/organization/amc
  checkedAt: 2025-07-22
gshhg:
  label: GSHHG (Wessel and Smith)
  checkedAt: 2027-01
ibge:
  label: IBGE
  checkedAt: 2027-01
metro-ceara:
  label: Metrô Ceará (giovanildo/metro-ceara-horarios)
  url: https://github.com/giovanildo/metro-ceara-horarios
  checkedAt: 2027-01
metrofor-horarios:
  label: caioapolonio/metrofor-horarios
  url: https://github.com/caioapolonio/metrofor-horarios
  checkedAt: 2027-01
