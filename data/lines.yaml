# `stations` is in the order of the feed's direction 0. Colours follow the maps in the stations.

sul:
  name: Linha Sul
  shortName: Sul
  mode: metro
  region: Fortaleza
  color: '#CE0F2E'
  gtfsRouteId: 1
  stations:
    - chico-da-silva
    - jose-de-alencar
    - sao-benedito
    - benfica
    - padre-cicero-fortaleza
    - porangabussu
    - couto-fernandes
    - juscelino-kubitschek
    - parangaba
    - vila-pery
    - manoel-satiro
    - mondubim
    - conjunto-esperanca
    - aracape
    - alto-alegre
    - rachel-de-queiroz
    - virgilio-tavora
    - maracanau
    - jereissati
    - carlito-benevides
  source: maps

oeste:
  name: Linha Oeste
  shortName: Oeste
  mode: metro
  region: Fortaleza
  color: '#01823F'
  gtfsRouteId: 2
  stations:
    - moura-brasil
    - alvaro-weyne
    - padre-andrade
    - antonio-bezerra
    - sao-miguel
    - parque-albano
    - conjunto-ceara
    - jurema
    - araturi
    - caucaia
  source: maps

nordeste:
  name: Linha Nordeste
  shortName: Nordeste
  mode: metro
  region: Fortaleza
  color: '#014687'
  gtfsRouteId: 3
  stations:
    - iate
    - mucuripe
    - papicu
    - antonio-sales
    - pontes-vieira
    - sao-joao-do-tauape
    - borges-de-melo
    - vila-uniao
    - expedicionarios
    - montese
    - parangaba
  source: maps

aeroporto:
  name: VLT Aeroporto
  shortName: Aeroporto
  mode: light_rail
  region: Fortaleza
  color: '#FF8402'
  gtfsRouteId: 7
  stations:
    - expedicionarios
    - aeroporto
  source: maps

sobral-norte:
  name: VLT Sobral, Linha Norte
  shortName: Sobral Norte
  mode: light_rail
  region: Sobral
  color: '#FF8402'
  gtfsRouteId: 4
  stations:
    - novo-recanto
    - grendene
    - alto-da-brasilia
    - campo-dos-velhos
    - junco
    - jose-euclides
    - cohab-iii
  source: maps

sobral-sul:
  name: VLT Sobral, Linha Sul
  shortName: Sobral Sul
  mode: light_rail
  region: Sobral
  color: '#CE0F2E'
  gtfsRouteId: 5
  stations:
    - cohab-ii
    - dom-expedito
    - boulevard-do-arco
    - campo-dos-velhos
    - dom-jose
    - sumare
  source: maps

cariri:
  name: VLT do Cariri
  shortName: Cariri
  mode: light_rail
  region: Cariri
  color: '#CE0F2E'
  gtfsRouteId: 6
  stations:
    - crato
    - padre-cicero-crato
    - muriti
    - sao-jose
    - escola
    - antonio-vieira
    - teatro
    - juazeiro-do-norte
    - fatima
  source: maps
