# A station without `accessibility` has no known facts. Where platforms differ, it lists only what
# all of them have. No entrance is published, so the platforms' positions stand in for entrances.

chico-da-silva:
  name: Chico da Silva
  otherNames: [Central]
  address: Rua Padre Mororó, 405 – Moura Brasil
  city: Fortaleza
  isUnderground: true
  platforms:
    - { gtfsStopId: 1, lat: -3.720076, lon: -38.535322 }
  accessibility: { elevator: yes, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

jose-de-alencar:
  name: José de Alencar
  address: Av. Tristão Gonçalves, 511 – Centro
  city: Fortaleza
  isUnderground: true
  platforms:
    - { gtfsStopId: 12, lat: -3.72603, lon: -38.532479 }
  accessibility: { elevator: yes, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

sao-benedito:
  name: São Benedito
  address: Av. Tristão Gonçalves, 1174 – Centro
  city: Fortaleza
  isUnderground: true
  platforms:
    - { gtfsStopId: 13, lat: -3.731748, lon: -38.5349 }
  accessibility: { elevator: yes, ramp: no, lift: no, year: 2015, source: accessibility }
  source: stops

benfica:
  name: Benfica
  address: Av. Carapinima, 2087 – Benfica
  city: Fortaleza
  isUnderground: true
  platforms:
    - { gtfsStopId: 2, lat: -3.739123, lon: -38.539648 }
  accessibility: { elevator: yes, ramp: no, lift: no, year: 2015, source: accessibility }
  source: stops

padre-cicero-fortaleza:
  name: Padre Cícero
  address: Av. José Bastos, em frente ao Campo do Ceará
  city: Fortaleza
  platforms:
    - { gtfsStopId: 14, lat: -3.745701, lon: -38.545859 }
  source: stops

porangabussu:
  name: Porangabussu
  address: Rua Professor Costa Mendes, 1455 – Damas
  city: Fortaleza
  platforms:
    - { gtfsStopId: 3, lat: -3.75148, lon: -38.55165 }
  accessibility: { elevator: yes, ramp: no, lift: no, year: 2015, source: accessibility }
  source: stops

couto-fernandes:
  name: Couto Fernandes
  address: Av. José Bastos, 4655 – Demócrito Rocha
  city: Fortaleza
  platforms:
    - { gtfsStopId: 4, lat: -3.75734, lon: -38.557538 }
  accessibility: { elevator: yes, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

juscelino-kubitschek:
  name: Juscelino Kubitschek
  otherNames: [Juscelino Kubitscheck]
  address: Av. João Pessoa, 6460 – Parangaba
  city: Fortaleza
  platforms:
    - { gtfsStopId: 20, lat: -3.766238, lon: -38.560025 }
  accessibility: { elevator: yes, ramp: no, lift: no, year: 2015, source: accessibility }
  source: stops

parangaba:
  name: Parangaba
  address: Av. Carlos Amora, 190 – Parangaba
  city: Fortaleza
  platforms:
    - { gtfsStopId: 5, lat: -3.775791, lon: -38.563866 }
    - { gtfsStopId: 31, lat: -3.775791, lon: -38.563866 }
  accessibility: { elevator: yes, ramp: no, lift: no, year: 2015, source: accessibility }
  source: stops

vila-pery:
  name: Vila Pery
  address: Rua Cônego de Castro, 1399 – Vila Pery
  city: Fortaleza
  platforms:
    - { gtfsStopId: 6, lat: -3.784179, lon: -38.572383 }
  accessibility: { elevator: yes, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

manoel-satiro:
  name: Manoel Sátiro
  address: Rua Manoel Sátiro, 599 – Vila Manoel Sátiro
  city: Fortaleza
  platforms:
    - { gtfsStopId: 15, lat: -3.798532, lon: -38.574994 }
  accessibility: { elevator: yes, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

mondubim:
  name: Mondubim
  address: Rua Manoel Sátiro, 1155 – Mondubim
  city: Fortaleza
  platforms:
    - { gtfsStopId: 7, lat: -3.807445, lon: -38.577735 }
  accessibility: { elevator: yes, ramp: no, lift: no, year: 2015, source: accessibility }
  source: stops

conjunto-esperanca:
  name: Conjunto Esperança
  otherNames: [Esperança]
  address: Av. Penetração Leste, 104 – Conjunto Esperança
  city: Fortaleza
  platforms:
    - { gtfsStopId: 16, lat: -3.817101, lon: -38.585715 }
  accessibility: { elevator: yes, ramp: no, lift: no, year: 2015, source: accessibility }
  source: stops

aracape:
  name: Aracapé
  address: Rua Manoel Sátiro, s/n – Parque Santa Rosa
  city: Fortaleza
  platforms:
    - { gtfsStopId: 17, lat: -3.826729, lon: -38.592042 }
  accessibility: { elevator: yes, ramp: no, lift: no, year: 2015, source: accessibility }
  source: stops

alto-alegre:
  name: Alto Alegre
  address: Av. do Anel Viário, s/n – Alto Alegre
  city: Maracanaú
  platforms:
    - { gtfsStopId: 8, lat: -3.839444, lon: -38.600688 }
  accessibility: { elevator: yes, ramp: no, lift: no, year: 2015, source: accessibility }
  source: stops

rachel-de-queiroz:
  name: Rachel de Queiroz
  otherNames: [Raquel de Queiroz]
  address: Av. Central Sul, s/n – Acaracuzinho
  city: Maracanaú
  platforms:
    - { gtfsStopId: 9, lat: -3.851034, lon: -38.608657 }
  accessibility: { elevator: yes, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

virgilio-tavora:
  name: Virgílio Távora
  address: Av. Parque Sul, s/n – Conjunto Novo Maracanaú
  city: Maracanaú
  platforms:
    - { gtfsStopId: 18, lat: -3.867487, lon: -38.620031 }
  accessibility: { elevator: yes, ramp: no, lift: no, year: 2015, source: accessibility }
  source: stops

maracanau:
  name: Maracanaú
  address: Praça Henrique Mendes, s/n – Centro – Maracanaú
  city: Maracanaú
  platforms:
    - { gtfsStopId: 19, lat: -3.877935, lon: -38.625559 }
  accessibility:
    elevator: no
    ramp: yes
    lift: yes
    year: 2015
    helpNote:
      pt: Não há elevador. Peça a um funcionário para operar as duas plataformas elevatórias.
      en: There is no elevator. Ask staff to operate the two platform lifts.
    source: maracanau-lifts
  source: stops

jereissati:
  name: Jereissati
  otherNames: [Francisco Alves Marinho]
  address: Rua Manoel Pereira, em frente ao 389 – Boa Vista
  city: Maracanaú
  platforms:
    - { gtfsStopId: 10, lat: -3.88752, lon: -38.626873 }
  accessibility: { elevator: yes, ramp: no, lift: no, year: 2015, source: accessibility }
  source: stops

carlito-benevides:
  name: Carlito Benevides
  address: Rua 17, 01 – Bom Futuro/Vila das Flores
  city: Pacatuba
  platforms:
    - { gtfsStopId: 11, lat: -3.895013, lon: -38.620425 }
  accessibility: { elevator: yes, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

moura-brasil:
  name: Moura Brasil
  otherNames: [Tirol]
  address: Rua Aprendizes Marinheiros com Rua Padre Mororó – Moura Brasil
  city: Fortaleza
  platforms:
    - { gtfsStopId: 33, lat: -3.719291, lon: -38.536984 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

alvaro-weyne:
  name: Álvaro Weyne
  address: Av. Tenente Lisboa, 3566 – Álvaro Weyne
  city: Fortaleza
  platforms:
    - { gtfsStopId: 34, lat: -3.720413, lon: -38.565273 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

padre-andrade:
  name: Padre Andrade
  address: Av. Tenente Lisboa, 878 – Padre Andrade
  city: Fortaleza
  platforms:
    - { gtfsStopId: 35, lat: -3.729964, lon: -38.58097 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

antonio-bezerra:
  name: Antônio Bezerra
  address: Rua José Acioly, 244-A – Antônio Bezerra
  city: Fortaleza
  platforms:
    - { gtfsStopId: 36, lat: -3.734697, lon: -38.591629 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

sao-miguel:
  name: São Miguel
  otherNames: [Conjunto São Miguel]
  address: Rua São Mateus, 201 – Conjunto São Miguel
  city: Caucaia
  platforms:
    - { gtfsStopId: 37, lat: -3.749506, lon: -38.602863 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

parque-albano:
  name: Parque Albano
  address: Av. F, 539, 4ª Etapa – Conjunto Ceará
  city: Caucaia
  platforms:
    - { gtfsStopId: 38, lat: -3.758109, lon: -38.612259 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

conjunto-ceara:
  name: Conjunto Ceará
  address: Rua Nova Iguaçu ou Av. J – Conjunto Ceará
  city: Fortaleza
  platforms:
    - { gtfsStopId: 39, lat: -3.765129, lon: -38.6153 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

jurema:
  name: Jurema
  address: Av. Dom Almeida Lustosa, s/n – Jurema – Caucaia
  city: Caucaia
  platforms:
    - { gtfsStopId: 40, lat: -3.769569, lon: -38.622077 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

araturi:
  name: Araturi
  address: Av. de Contorno Oeste-Norte, 1508 – Araturi – Caucaia
  city: Caucaia
  platforms:
    - { gtfsStopId: 41, lat: -3.76257, lon: -38.640016 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

caucaia:
  name: Caucaia
  address: Rua Coronel Correia, s/n – Centro – Caucaia
  city: Caucaia
  platforms:
    - { gtfsStopId: 42, lat: -3.735765, lon: -38.660315 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

iate:
  name: Iate
  address: Av. Vicente de Castro, 80 – Cais do Porto
  city: Fortaleza
  platforms:
    - { gtfsStopId: 21, lat: -3.720624, lon: -38.477025 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

mucuripe:
  name: Mucuripe
  address: Av. Almirante Henrique Sabóia, s/n – Mucuripe
  city: Fortaleza
  platforms:
    - { gtfsStopId: 22, lat: -3.725876, lon: -38.480284 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

papicu:
  name: Papicu
  address: Av. Almirante Henrique Sabóia, 3225 – Papicu
  city: Fortaleza
  platforms:
    - { gtfsStopId: 23, lat: -3.738701, lon: -38.486563 }
  accessibility: { elevator: yes, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

antonio-sales:
  name: Antônio Sales
  address: Av. Antônio Sales, 3412, com Av. Alm. Henrique Sabóia – Dionísio Torres
  city: Fortaleza
  platforms:
    - { gtfsStopId: 24, lat: -3.74851, lon: -38.493489 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

pontes-vieira:
  name: Pontes Vieira
  address: Rua Vicente Leite, 2680 – Dionísio Torres
  city: Fortaleza
  platforms:
    - { gtfsStopId: 25, lat: -3.751961, lon: -38.500189 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

sao-joao-do-tauape:
  name: São João do Tauape
  address: Rua Capitão Melo, 4376 – São João do Tauape
  city: Fortaleza
  platforms:
    - { gtfsStopId: 26, lat: -3.760805, lon: -38.512106 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

borges-de-melo:
  name: Borges de Melo
  address: Av. Borges de Melo ou Rua Via Láctea
  city: Fortaleza
  platforms:
    - { gtfsStopId: 27, lat: -3.761192, lon: -38.529 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

vila-uniao:
  name: Vila União
  address: Rua Liueiro Gualter, 225 – Vila União
  city: Fortaleza
  platforms:
    - { gtfsStopId: 28, lat: -3.769542, lon: -38.534067 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

expedicionarios:
  name: Expedicionários
  address: Av. Lauro Vieira Chaves – Vila União
  city: Fortaleza
  platforms:
    - { gtfsStopId: 29, lat: -3.771145, lon: -38.543174 }
    - { gtfsStopId: 66, lat: -3.771941, lon: -38.543699 }
  source: stops

montese:
  name: Montese
  address: Rua Livino de Carvalho, 561, com Rua Antônio Fiuza – Itaoca
  city: Fortaleza
  platforms:
    - { gtfsStopId: 30, lat: -3.773483, lon: -38.552936 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

aeroporto:
  name: Aeroporto
  address: Passarela do Aeroporto Internacional Pinto Martins – Aeroporto
  city: Fortaleza
  platforms:
    - { gtfsStopId: 65, lat: -3.780111, lon: -38.541842 }
  accessibility: { elevator: yes, ramp: yes, lift: unknown, year: 2026, source: airport-opening }
  source: stops

novo-recanto:
  name: Novo Recanto
  address: Av. Pimentel Gomes, s/n – Novo Recanto
  city: Sobral
  platforms:
    - { gtfsStopId: 53, lat: -3.662741, lon: -40.341212 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: corrected-stops

grendene:
  name: Grendene
  address: Av. Pimentel Gomes, s/n – Alto da Expectativa
  city: Sobral
  platforms:
    - { gtfsStopId: 54, lat: -3.671954, lon: -40.343104 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: corrected-stops

alto-da-brasilia:
  name: Alto da Brasília
  address: Av. José Figueiredo de Paula Pessoa, s/n – Alto da Brasília
  city: Sobral
  platforms:
    - { gtfsStopId: 55, lat: -3.677539, lon: -40.347456 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: corrected-stops

campo-dos-velhos:
  name: Campo dos Velhos
  address: Av. Ildefonso de Holanda Cavalcante, s/n – Campo dos Velhos
  city: Sobral
  platforms:
    - { gtfsStopId: 56, lat: -3.682401, lon: -40.354179 }
  source: corrected-stops

junco:
  name: Junco
  address: Av. John Sanford, s/n – Junco
  city: Sobral
  platforms:
    - { gtfsStopId: 57, lat: -3.679835, lon: -40.363167 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: corrected-stops

jose-euclides:
  name: José Euclides
  address: Av. John Sanford, s/n – Junco
  city: Sobral
  platforms:
    - { gtfsStopId: 58, lat: -3.674447, lon: -40.368395 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

cohab-iii:
  name: Cohab III
  address: Rua Menino Jesus de Praga, 1337 – Cohab III
  city: Sobral
  platforms:
    - { gtfsStopId: 59, lat: -3.666693, lon: -40.374119 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

cohab-ii:
  name: Cohab II
  address: Rua 4, s/n – Cohab II
  city: Sobral
  platforms:
    - { gtfsStopId: 60, lat: -3.698688, lon: -40.332565 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: corrected-stops

dom-expedito:
  name: Dom Expedito
  address: Av. Othon de Alencar (CE-362), s/n – Dom Expedito
  city: Sobral
  platforms:
    - { gtfsStopId: 61, lat: -3.691638, lon: -40.341559 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

boulevard-do-arco:
  name: Boulevard do Arco
  otherNames: [Boulevar do Arco]
  address: Av. Othon de Alencar, s/n – Centro
  city: Sobral
  platforms:
    - { gtfsStopId: 62, lat: -3.685496, lon: -40.343319 }
  source: stops

dom-jose:
  name: Dom José
  address: Rua Pinto Lemos, s/n – Centro
  city: Sobral
  platforms:
    - { gtfsStopId: 63, lat: -3.689297, lon: -40.358704 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

sumare:
  name: Sumaré
  address: Rua Ferroviária ou Rua José Maria Alverne – Sumaré
  city: Sobral
  platforms:
    - { gtfsStopId: 64, lat: -3.698052, lon: -40.362841 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

crato:
  name: Crato
  address: Rua Juvêncio Barreto, 693 – Gisela Pinheiro – Crato
  city: Crato
  platforms:
    - { gtfsStopId: 43, lat: -7.232445, lon: -39.407634 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

padre-cicero-crato:
  name: Padre Cícero
  address: Rua Antônio Leite Saraiva, 1850 – São Miguel – Crato
  city: Crato
  platforms:
    - { gtfsStopId: 44, lat: -7.224912, lon: -39.393993 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

muriti:
  name: Muriti
  address: Rua Pedro Gomes de Norões, 501 – Muriti – Crato
  city: Crato
  platforms:
    - { gtfsStopId: 45, lat: -7.224874, lon: -39.380396 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

sao-jose:
  name: São José
  address: Av. Geraldo Esmeraldino de Melo, 60 – São José – Crato
  city: Crato
  platforms:
    - { gtfsStopId: 46, lat: -7.219584, lon: -39.364384 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

escola:
  name: Escola
  address: Av. Paulo Maia, s/n – São José – Juazeiro do Norte
  city: Juazeiro do Norte
  platforms:
    - { gtfsStopId: 48, lat: -7.220885, lon: -39.346568 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: corrected-stops

antonio-vieira:
  name: Antônio Vieira
  address: Av. Paulo Maia, s/n – Antônio Vieira – Juazeiro do Norte
  city: Juazeiro do Norte
  platforms:
    - { gtfsStopId: 49, lat: -7.219219, lon: -39.334529 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

teatro:
  name: Teatro
  address: Av. Paulo Maia, 35 – Salesiano – Juazeiro do Norte
  city: Juazeiro do Norte
  platforms:
    - { gtfsStopId: 50, lat: -7.218324, lon: -39.325547 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

juazeiro-do-norte:
  name: Juazeiro do Norte
  address: Av. Carlos Cruz, 1493 – Franciscano – Juazeiro do Norte
  city: Juazeiro do Norte
  platforms:
    - { gtfsStopId: 51, lat: -7.209842, lon: -39.314449 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops

fatima:
  name: Fátima
  address: Av. Carlos Cruz, 01 – Fátima – Juazeiro do Norte
  city: Juazeiro do Norte
  platforms:
    - { gtfsStopId: 52, lat: -7.206395, lon: -39.30509 }
  accessibility: { elevator: no, ramp: yes, lift: no, year: 2015, source: accessibility }
  source: stops
