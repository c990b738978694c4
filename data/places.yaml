# An id is permanent: links and riders' recent destinations store it. Aliases are in aliases.yaml.
source: openstreetmap
places:
  rodoviaria-de-fortaleza:
    name: Rodoviária de Fortaleza
    category: transport
    kind: bus_terminal
    lat: -3.757769
    lon: -38.530635
    neighbourhood: Fátima
    city: Fortaleza
    osm: way/1093711036
  rodoviaria-do-antonio-bezerra:
    name: Rodoviária do Antônio Bezerra
    category: transport
    kind: bus_terminal
    lat: -3.739378
    lon: -38.596539
    neighbourhood: Antônio Bezerra
    city: Fortaleza
    osm: way/357283831
  terminal-de-onibus-da-parangaba:
    name: Terminal de ônibus da Parangaba
    category: transport
    kind: bus_terminal
    lat: -3.776319
    lon: -38.563326
    neighbourhood: Parangaba
    city: Fortaleza
    osm: way/214742865
  terminal-de-onibus-do-papicu:
    name: Terminal de ônibus do Papicu
    category: transport
    kind: bus_terminal
    lat: -3.738323
    lon: -38.485172
    neighbourhood: Papicu
    city: Fortaleza
    osm: way/1167431012
  terminal-de-onibus-do-antonio-bezerra:
    name: Terminal de ônibus do Antônio Bezerra
    category: transport
    kind: bus_terminal
    lat: -3.737447
    lon: -38.584137
    neighbourhood: Padre Andrade
    city: Fortaleza
    osm: way/489434301
  terminal-de-onibus-do-conjunto-ceara:
    name: Terminal de ônibus do Conjunto Ceará
    category: transport
    kind: bus_terminal
    lat: -3.772858
    lon: -38.607635
    neighbourhood: Conjunto Ceará II
    city: Fortaleza
    osm: relation/5767970
  terminal-de-onibus-da-lagoa:
    name: Terminal de ônibus da Lagoa
    category: transport
    kind: bus_terminal
    lat: -3.771304
    lon: -38.570326
    neighbourhood: Parangaba
    city: Fortaleza
    osm: way/710288672
  terminal-do-acaracuzinho:
    name: Terminal do Acaracuzinho
    category: transport
    kind: bus_terminal
    lat: -3.850798
    lon: -38.610439
    neighbourhood: Acaracuzinho
    city: Maracanaú
    osm: way/1060160691
  terminal-do-araturi:
    name: Terminal do Araturi
    category: transport
    kind: bus_terminal
    lat: -3.763127
    lon: -38.639744
    neighbourhood: Araturi
    city: Caucaia
    osm: way/599479562
  aeroporto-de-fortaleza:
    name: Aeroporto de Fortaleza (Pinto Martins)
    category: transport
    kind: airport
    lat: -3.778418
    lon: -38.541605
    neighbourhood: Aeroporto
    city: Fortaleza
    osm: node/10016179954
  hospital-geral-cesar-cals:
    name: Hospital Geral César Cals (HGCC)
    category: hospital
    kind: health
    lat: -3.726153
    lon: -38.533562
    neighbourhood: Centro
    city: Fortaleza
    osm: way/258491132
  hospital-universitario-walter-cantidio:
    name: Hospital Universitário Walter Cantídio (HUWC)
    category: hospital
    kind: health
    lat: -3.74929
    lon: -38.551573
    neighbourhood: Rodolfo Teófilo
    city: Fortaleza
    osm: node/10820477580
  hemoce:
    name: Hemoce (doação de sangue)
    category: other
    kind: health
    lat: -3.748841
    lon: -38.549901
    neighbourhood: Rodolfo Teófilo
    city: Fortaleza
    osm: way/1163496622
  maternidade-escola-assis-chateaubriand:
    name: Maternidade Escola Assis Chateaubriand (MEAC)
    category: hospital
    kind: health
    lat: -3.748647
    lon: -38.553198
    neighbourhood: Rodolfo Teófilo
    city: Fortaleza
    osm: node/10820397704
  hospital-infantil-albert-sabin:
    name: Hospital Infantil Albert Sabin
    category: hospital
    kind: health
    lat: -3.762878
    lon: -38.53181
    neighbourhood: Vila União
    city: Fortaleza
    osm: way/578557556
  instituto-dr-jose-frota:
    name: Instituto Dr. José Frota (IJF)
    category: hospital
    kind: health
    lat: -3.734291
    lon: -38.531305
    neighbourhood: Centro
    city: Fortaleza
    osm: way/966269424
  hospital-geral-de-fortaleza:
    name: Hospital Geral de Fortaleza (HGF)
    category: hospital
    kind: health
    lat: -3.739538
    lon: -38.47639
    neighbourhood: Papicu
    city: Fortaleza
    osm: way/324294653
  hospital-sao-jose:
    name: Hospital São José (doenças infecciosas)
    category: hospital
    kind: health
    lat: -3.744963
    lon: -38.558207
    neighbourhood: Amadeu Furtado
    city: Fortaleza
    osm: way/704224474
  hospital-haroldo-juacaba:
    name: Hospital Haroldo Juaçaba (Instituto do Câncer)
    category: hospital
    kind: health
    lat: -3.747079
    lon: -38.553474
    neighbourhood: Rodolfo Teófilo
    city: Fortaleza
    osm: way/975274094
  santa-casa-de-misericordia-de-fortaleza:
    name: Santa Casa de Misericórdia de Fortaleza
    category: hospital
    kind: health
    lat: -3.722231
    lon: -38.527561
    neighbourhood: Moura Brasil
    city: Fortaleza
    osm: way/1080100534
  hospital-distrital-evandro-ayres-de-moura:
    name: Hospital Distrital Evandro Ayres de Moura
    category: hospital
    kind: health
    lat: -3.737022
    lon: -38.589426
    neighbourhood: Antônio Bezerra
    city: Fortaleza
    osm: way/975400191
  hospital-distrital-maria-jose-barroso:
    name: Hospital Distrital Maria José Barroso (Frotinha da Parangaba)
    category: hospital
    kind: health
    lat: -3.779554
    lon: -38.571442
    neighbourhood: Parangaba
    city: Fortaleza
    osm: way/757443881
  hospital-distrital-nossa-senhora-da-conceicao:
    name: Hospital Distrital Nossa Senhora da Conceição
    category: hospital
    kind: health
    lat: -3.770734
    lon: -38.616254
    neighbourhood: Conjunto Ceará II
    city: Fortaleza
    osm: way/965219166
  hospital-e-maternidade-jose-martiniano-de-alencar:
    name: Hospital e Maternidade José Martiniano de Alencar
    category: hospital
    kind: health
    lat: -3.73397
    lon: -38.538252
    neighbourhood: Farias Brito
    city: Fortaleza
    osm: way/965609643
  hospital-infantil-de-fortaleza:
    name: Hospital Infantil de Fortaleza
    category: hospital
    kind: health
    lat: -3.775183
    lon: -38.572273
    neighbourhood: Parangaba
    city: Fortaleza
    osm: relation/16166726
  hospital-da-crianca:
    name: Hospital da Criança (Montese)
    category: hospital
    kind: health
    lat: -3.766597
    lon: -38.555784
    neighbourhood: Montese
    city: Fortaleza
    osm: way/1074106314
  hospital-menino-jesus:
    name: Hospital Menino Jesus
    category: hospital
    kind: health
    lat: -3.777462
    lon: -38.563273
    neighbourhood: Parangaba
    city: Fortaleza
    osm: way/1194877444
  hospital-sao-carlos:
    name: Hospital São Carlos
    category: hospital
    kind: health
    lat: -3.750744
    lon: -38.498883
    neighbourhood: Dionísio Torres
    city: Fortaleza
    osm: way/1079681421
  hospital-batista-memorial:
    name: Hospital Batista Memorial
    category: hospital
    kind: health
    lat: -3.74269
    lon: -38.494316
    neighbourhood: Aldeota
    city: Fortaleza
    osm: way/963274493
  hospital-antonio-prudente:
    name: Hospital Antônio Prudente (Hapvida)
    category: hospital
    kind: health
    lat: -3.753279
    lon: -38.522848
    neighbourhood: Fátima
    city: Fortaleza
    osm: way/243311748
  hospital-regional-unimed:
    name: Hospital Regional Unimed
    category: hospital
    kind: health
    lat: -3.756298
    lon: -38.520667
    neighbourhood: Fátima
    city: Fortaleza
    osm: node/10870566382
  hospital-monte-klinikum:
    name: Hospital Monte Klinikum
    category: hospital
    kind: health
    lat: -3.732052
    lon: -38.493232
    neighbourhood: Meireles
    city: Fortaleza
    osm: way/755503614
  hospital-sao-vicente-de-paulo:
    name: Hospital São Vicente de Paulo
    category: hospital
    kind: health
    lat: -3.76759
    lon: -38.561064
    neighbourhood: Demócrito Rocha
    city: Fortaleza
    osm: way/731578679
  hospital-fernandes-tavora:
    name: Hospital Fernandes Távora
    category: hospital
    kind: health
    lat: -3.712587
    lon: -38.573016
    neighbourhood: Floresta
    city: Fortaleza
    osm: way/193187815
  hospital-geral-do-exercito:
    name: Hospital Geral do Exército
    category: hospital
    kind: health
    lat: -3.739048
    lon: -38.49977
    neighbourhood: Aldeota
    city: Fortaleza
    osm: node/11065945795
  casa-vida:
    name: Casa Vida (Instituto do Câncer)
    category: other
    kind: health
    lat: -3.745522
    lon: -38.552111
    neighbourhood: Rodolfo Teófilo
    city: Fortaleza
    osm: relation/15708896
  hospital-de-messejana:
    name: Hospital de Messejana
    category: hospital
    kind: health
    lat: -3.815466
    lon: -38.499752
    neighbourhood: Cajazeiras
    city: Fortaleza
    osm: way/242944986
  hospital-geral-de-maracanau:
    name: Hospital Geral de Maracanaú
    category: hospital
    kind: health
    lat: -3.877708
    lon: -38.623348
    neighbourhood: Centro
    city: Maracanaú
    osm: way/103427884
  hospital-municipal-de-caucaia:
    name: Hospital Municipal de Caucaia
    category: hospital
    kind: health
    lat: -3.739133
    lon: -38.650267
    neighbourhood: Parque Soledade
    city: Caucaia
    osm: way/395135688
  upa-de-caucaia:
    name: UPA de Caucaia
    category: hospital
    kind: health
    lat: -3.731724
    lon: -38.656646
    neighbourhood: Centro
    city: Caucaia
    osm: way/944457140
  upa-do-potira:
    name: UPA do Potira
    category: hospital
    kind: health
    lat: -3.756954
    lon: -38.63581
    neighbourhood: Parque Potira
    city: Caucaia
    osm: way/944432624
  upa-de-pacatuba:
    name: UPA de Pacatuba
    category: hospital
    kind: health
    lat: -3.894609
    lon: -38.615226
    neighbourhood: Jereissati III
    city: Pacatuba
    osm: way/741757858
  policlinica-da-jurema:
    name: Policlínica da Jurema
    category: other
    kind: health
    lat: -3.764771
    lon: -38.625917
    neighbourhood: Parque Potira
    city: Caucaia
    osm: relation/10979161
  ufc-reitoria:
    name: UFC - Reitoria
    category: university
    kind: university
    lat: -3.742029
    lon: -38.538938
    neighbourhood: Benfica
    city: Fortaleza
    osm: way/184280442
  ufc-centro-de-humanidades:
    name: UFC - Centro de Humanidades
    category: university
    kind: university
    lat: -3.741284
    lon: -38.537484
    neighbourhood: Benfica
    city: Fortaleza
    osm: way/371204666
  ufc-feaac:
    name: UFC - FEAAC
    category: university
    kind: university
    lat: -3.738675
    lon: -38.536583
    neighbourhood: Benfica
    city: Fortaleza
    osm: way/495275295
  ufc-faculdade-de-direito:
    name: UFC - Faculdade de Direito
    category: university
    kind: university
    lat: -3.733696
    lon: -38.532205
    neighbourhood: Centro
    city: Fortaleza
    osm: way/541401653
  ufc-campus-do-porangabucu:
    name: UFC - Campus do Porangabuçu
    category: university
    kind: university
    lat: -3.748658
    lon: -38.551858
    neighbourhood: Rodolfo Teófilo
    city: Fortaleza
    osm: way/370270323
  ufc-campus-do-pici:
    name: UFC - Campus do Pici
    category: university
    kind: university
    lat: -3.747131
    lon: -38.575518
    neighbourhood: Pici
    city: Fortaleza
    osm: relation/5816671
  ifce-campus-fortaleza:
    name: IFCE - Campus Fortaleza
    category: university
    kind: university
    lat: -3.744451
    lon: -38.536108
    neighbourhood: Benfica
    city: Fortaleza
    osm: way/184283455
  ifce-campus-maracanau:
    name: IFCE - Campus Maracanaú
    category: university
    kind: university
    lat: -3.871958
    lon: -38.611786
    neighbourhood: Distrito Industrial I
    city: Maracanaú
    osm: way/248655974
  uece-campus-do-itaperi:
    name: UECE - Campus do Itaperi
    category: university
    kind: university
    lat: -3.785806
    lon: -38.552621
    neighbourhood: Itaperi
    city: Fortaleza
    osm: relation/15764802
  uece-centro-de-humanidades:
    name: UECE - Centro de Humanidades (Fátima)
    category: university
    kind: university
    lat: -3.751159
    lon: -38.531968
    neighbourhood: Fátima
    city: Fortaleza
    osm: way/370209385
  unifor:
    name: Unifor
    category: university
    kind: university
    lat: -3.769352
    lon: -38.47759
    neighbourhood: Edson Queiroz
    city: Fortaleza
    osm: relation/3297673
  unichristus:
    name: Unichristus
    category: university
    kind: university
    lat: -3.734288
    lon: -38.493149
    neighbourhood: Meireles
    city: Fortaleza
    osm: way/484559414
  fac-faculdade-cearense:
    name: FAC - Faculdade Cearense
    category: university
    kind: university
    lat: -3.748033
    lon: -38.545743
    neighbourhood: Damas
    city: Fortaleza
    osm: node/4493543518
  uninassau-parangaba:
    name: Uninassau Parangaba
    category: university
    kind: university
    lat: -3.7774
    lon: -38.561403
    neighbourhood: Parangaba
    city: Fortaleza
    osm: way/527525277
  unifametro-centro:
    name: Unifametro (Centro)
    category: university
    kind: university
    lat: -3.723179
    lon: -38.539341
    neighbourhood: Centro
    city: Fortaleza
    osm: way/682747164
  estacio-centro:
    name: Estácio (Centro)
    category: university
    kind: university
    lat: -3.733889
    lon: -38.525196
    neighbourhood: Centro
    city: Fortaleza
    osm: way/646969955
  uniateneu:
    name: UniAteneu (Antônio Bezerra)
    category: university
    kind: university
    lat: -3.738269
    lon: -38.598027
    neighbourhood: Quintino Cunha
    city: Fortaleza
    osm: relation/8126348
  fatene:
    name: Fatene
    category: university
    kind: university
    lat: -3.757956
    lon: -38.556863
    neighbourhood: Bela Vista
    city: Fortaleza
    osm: way/1079372708
  senac:
    name: Senac (Centro)
    category: university
    kind: university
    lat: -3.732856
    lon: -38.534629
    neighbourhood: Centro
    city: Fortaleza
    osm: way/1185376181
  senai-jacarecanga:
    name: Senai Jacarecanga
    category: university
    kind: university
    lat: -3.726436
    lon: -38.5419
    neighbourhood: Jacarecanga
    city: Fortaleza
    osm: way/574779203
  liceu-do-ceara:
    name: Liceu do Ceará
    category: other
    kind: school
    lat: -3.724383
    lon: -38.541124
    neighbourhood: Centro
    city: Fortaleza
    osm: way/48485248
  colegio-militar-de-fortaleza:
    name: Colégio Militar de Fortaleza
    category: other
    kind: school
    lat: -3.729524
    lon: -38.517912
    neighbourhood: Centro
    city: Fortaleza
    osm: relation/6958347
  cuca-mondubim:
    name: Cuca Mondubim
    category: other
    kind: culture
    lat: -3.806032
    lon: -38.580069
    neighbourhood: Novo Mondubim
    city: Fortaleza
    osm: way/558002799
  cuca-mucuripe:
    name: Cuca Mucuripe
    category: other
    kind: culture
    lat: -3.722239
    lon: -38.471413
    neighbourhood: Cais do Porto
    city: Fortaleza
    osm: way/791304272
  cuca-pici:
    name: Cuca Pici
    category: other
    kind: culture
    lat: -3.752791
    lon: -38.58193
    neighbourhood: Pici
    city: Fortaleza
    osm: way/511606084
  shopping-benfica:
    name: Shopping Benfica
    category: mall
    kind: mall
    lat: -3.739074
    lon: -38.540183
    neighbourhood: Benfica
    city: Fortaleza
    osm: way/39915300
  shopping-parangaba:
    name: Shopping Parangaba
    category: mall
    kind: mall
    lat: -3.775671
    lon: -38.561883
    neighbourhood: Parangaba
    city: Fortaleza
    osm: relation/8840250
  north-shopping-maracanau:
    name: North Shopping Maracanaú
    category: mall
    kind: mall
    lat: -3.879858
    lon: -38.621624
    neighbourhood: Jereissati - Setor D
    city: Maracanaú
    osm: way/248470515
  shopping-pitaguary:
    name: Shopping Pitaguary
    category: mall
    kind: mall
    lat: -3.878629
    lon: -38.621916
    neighbourhood: Jereissati - Setor D
    city: Maracanaú
    osm: way/248656840
  iande-shopping-caucaia:
    name: Iandê Shopping Caucaia
    category: mall
    kind: mall
    lat: -3.733891
    lon: -38.655891
    neighbourhood: Centro
    city: Caucaia
    osm: way/548257183
  shopping-metro:
    name: Shopping Metrô
    category: mall
    kind: mall
    lat: -3.725492
    lon: -38.53209
    neighbourhood: Centro
    city: Fortaleza
    osm: way/683623008
  shopping-central:
    name: Shopping Central
    category: mall
    kind: mall
    lat: -3.726086
    lon: -38.52996
    neighbourhood: Centro
    city: Fortaleza
    osm: way/1169928680
  riomar-kennedy:
    name: RioMar Kennedy
    category: mall
    kind: mall
    lat: -3.726432
    lon: -38.567128
    neighbourhood: Presidente Kennedy
    city: Fortaleza
    osm: relation/15771487
  riomar-fortaleza:
    name: RioMar Fortaleza
    category: mall
    kind: mall
    lat: -3.741275
    lon: -38.471578
    neighbourhood: Papicu
    city: Fortaleza
    osm: relation/15687105
  north-shopping-fortaleza:
    name: North Shopping Fortaleza
    category: mall
    kind: mall
    lat: -3.734939
    lon: -38.566229
    neighbourhood: Presidente Kennedy
    city: Fortaleza
    osm: relation/8887597
  north-shopping-joquei:
    name: North Shopping Jóquei
    category: mall
    kind: mall
    lat: -3.764709
    lon: -38.574855
    neighbourhood: Jóquei Clube
    city: Fortaleza
    osm: way/289964398
  iguatemi-bosque:
    name: Iguatemi Bosque
    category: mall
    kind: mall
    lat: -3.755427
    lon: -38.487341
    neighbourhood: Edson Queiroz
    city: Fortaleza
    osm: way/732810579
  patio-dom-luis:
    name: Pátio Dom Luís
    category: mall
    kind: mall
    lat: -3.736135
    lon: -38.49027
    neighbourhood: Aldeota
    city: Fortaleza
    osm: way/1191862713
  shopping-del-paseo:
    name: Shopping Del Paseo
    category: mall
    kind: mall
    lat: -3.736197
    lon: -38.496801
    neighbourhood: Aldeota
    city: Fortaleza
    osm: way/1218054834
  shopping-aldeota:
    name: Shopping Aldeota
    category: mall
    kind: mall
    lat: -3.733994
    lon: -38.49706
    neighbourhood: Aldeota
    city: Fortaleza
    osm: way/1218054831
  centro-fashion-fortaleza:
    name: Centro Fashion Fortaleza
    category: mall
    kind: mall
    lat: -3.71903
    lon: -38.542874
    neighbourhood: Jacarecanga
    city: Fortaleza
    osm: way/1202372695
  patio-coco:
    name: Pátio Cocó
    category: mall
    kind: mall
    lat: -3.745984
    lon: -38.488984
    neighbourhood: Cocó
    city: Fortaleza
    osm: way/976722320
  shopping-fortaleza-sul:
    name: Shopping Fortaleza Sul
    category: mall
    kind: mall
    lat: -3.759951
    lon: -38.534799
    neighbourhood: Parreão
    city: Fortaleza
    osm: way/1111633516
  patio-damas:
    name: Pátio Damas
    category: mall
    kind: mall
    lat: -3.754713
    lon: -38.551842
    neighbourhood: Damas
    city: Fortaleza
    osm: way/731585944
  red-mall-parangaba:
    name: Red Mall Parangaba
    category: mall
    kind: mall
    lat: -3.778913
    lon: -38.559528
    neighbourhood: Parangaba
    city: Fortaleza
    osm: way/1154235818
  mercado-central-de-fortaleza:
    name: Mercado Central de Fortaleza
    category: other
    kind: market
    lat: -3.72343
    lon: -38.52384
    neighbourhood: Centro
    city: Fortaleza
    osm: way/24395456
  mercado-sao-sebastiao:
    name: Mercado São Sebastião
    category: other
    kind: market
    lat: -3.730059
    lon: -38.539262
    neighbourhood: Centro
    city: Fortaleza
    osm: relation/16025914
  feira-da-parangaba:
    name: Feira da Parangaba
    category: other
    kind: market
    lat: -3.768184
    lon: -38.563115
    neighbourhood: Parangaba
    city: Fortaleza
    osm: way/1166291419
  mercado-da-parangaba:
    name: Mercado da Parangaba
    category: other
    kind: market
    lat: -3.774021
    lon: -38.562653
    neighbourhood: Parangaba
    city: Fortaleza
    osm: node/4472084188
  feirinha-da-beira-mar:
    name: Feirinha da Beira-Mar
    category: other
    kind: market
    lat: -3.725264
    lon: -38.496478
    neighbourhood: Meireles
    city: Fortaleza
    osm: node/8042618634
  ceasa:
    name: Ceasa
    category: other
    kind: market
    lat: -3.847139
    lon: -38.589223
    neighbourhood: Distrito Industrial I
    city: Maracanaú
    osm: way/248821100
  mercado-de-caucaia:
    name: Mercado de Caucaia
    category: other
    kind: market
    lat: -3.734918
    lon: -38.65815
    neighbourhood: Centro
    city: Caucaia
    osm: way/483591389
  mercado-central-de-maracanau:
    name: Mercado Central de Maracanaú
    category: other
    kind: market
    lat: -3.878553
    lon: -38.61514
    neighbourhood: Jereissati - Setor D
    city: Maracanaú
    osm: way/248508408
  theatro-jose-de-alencar:
    name: Theatro José de Alencar
    category: other
    kind: theatre
    lat: -3.727696
    lon: -38.531675
    neighbourhood: Centro
    city: Fortaleza
    osm: relation/15829061
  praca-do-ferreira:
    name: Praça do Ferreira
    category: other
    kind: square
    lat: -3.727498
    lon: -38.527627
    neighbourhood: Centro
    city: Fortaleza
    osm: relation/15924844
  catedral-metropolitana-de-fortaleza:
    name: Catedral Metropolitana de Fortaleza
    category: other
    kind: church
    lat: -3.724751
    lon: -38.524369
    neighbourhood: Centro
    city: Fortaleza
    osm: way/1170435911
  passeio-publico:
    name: Passeio Público
    category: other
    kind: square
    lat: -3.722658
    lon: -38.526303
    neighbourhood: Centro
    city: Fortaleza
    osm: relation/8778624
  estacao-das-artes:
    name: Estação das Artes
    category: other
    kind: culture
    lat: -3.721656
    lon: -38.530433
    neighbourhood: Centro
    city: Fortaleza
    osm: way/243227510
  museu-do-ceara:
    name: Museu do Ceará
    category: other
    kind: museum
    lat: -3.726437
    lon: -38.526583
    neighbourhood: Centro
    city: Fortaleza
    osm: node/11184346747
  pinacoteca-do-ceara:
    name: Pinacoteca do Ceará
    category: other
    kind: museum
    lat: -3.721972
    lon: -38.530814
    neighbourhood: Centro
    city: Fortaleza
    osm: way/731743952
  centro-cultural-banco-do-nordeste:
    name: Centro Cultural Banco do Nordeste
    category: other
    kind: culture
    lat: -3.725629
    lon: -38.525731
    neighbourhood: Centro
    city: Fortaleza
    osm: way/1170435372
  cineteatro-sao-luiz:
    name: Cineteatro São Luiz
    category: other
    kind: theatre
    lat: -3.727451
    lon: -38.527869
    neighbourhood: Centro
    city: Fortaleza
    osm: node/7313731406
  centro-dragao-do-mar:
    name: Centro Dragão do Mar
    category: other
    kind: culture
    lat: -3.722142
    lon: -38.520176
    neighbourhood: Centro
    city: Fortaleza
    osm: relation/5626526
  vila-das-artes:
    name: Vila das Artes
    category: other
    kind: culture
    lat: -3.732496
    lon: -38.533548
    neighbourhood: Centro
    city: Fortaleza
    osm: way/1169920745
  museu-de-arte-da-ufc:
    name: Museu de Arte da UFC (MAUC)
    category: other
    kind: museum
    lat: -3.740912
    lon: -38.53964
    neighbourhood: Benfica
    city: Fortaleza
    osm: way/354974043
  casa-de-juvenal-galeno:
    name: Casa de Juvenal Galeno
    category: other
    kind: culture
    lat: -3.728387
    lon: -38.53132
    neighbourhood: Centro
    city: Fortaleza
    osm: node/12852371580
  teatro-carlos-camara:
    name: Teatro Carlos Câmara
    category: other
    kind: theatre
    lat: -3.722517
    lon: -38.528944
    neighbourhood: Centro
    city: Fortaleza
    osm: way/357303733
  fortaleza-de-nossa-senhora-da-assuncao:
    name: Fortaleza de Nossa Senhora da Assunção
    category: other
    kind: museum
    lat: -3.722766
    lon: -38.525127
    neighbourhood: Centro
    city: Fortaleza
    osm: relation/8778623
  museu-da-fotografia:
    name: Museu da Fotografia
    category: other
    kind: museum
    lat: -3.734436
    lon: -38.48906
    neighbourhood: Meireles
    city: Fortaleza
    osm: node/6791664821
  museu-da-industria:
    name: Museu da Indústria
    category: other
    kind: museum
    lat: -3.723405
    lon: -38.525999
    neighbourhood: Centro
    city: Fortaleza
    osm: way/434287222
  praia-de-iracema:
    name: Praia de Iracema
    category: other
    kind: beach
    lat: -3.718784
    lon: -38.515407
    neighbourhood: Meireles
    city: Fortaleza
    osm: relation/5522182
  parque-do-coco:
    name: Parque do Cocó
    category: other
    kind: park
    lat: -3.750154
    lon: -38.486095
    neighbourhood: Cocó
    city: Fortaleza
    osm: relation/8812173
  lagoa-da-parangaba:
    name: Lagoa da Parangaba
    category: other
    kind: park
    lat: -3.76929
    lon: -38.566453
    neighbourhood: Parangaba
    city: Fortaleza
    osm: way/632498330
  lagoa-do-opaia:
    name: Lagoa do Opaia
    category: other
    kind: park
    lat: -3.7672
    lon: -38.530179
    neighbourhood: Vila União
    city: Fortaleza
    osm: relation/10121952
  lagoa-da-maraponga:
    name: Lagoa da Maraponga
    category: other
    kind: park
    lat: -3.790117
    lon: -38.570553
    neighbourhood: Parangaba
    city: Fortaleza
    osm: relation/14879375
  lagoa-do-mondubim:
    name: Lagoa do Mondubim
    category: other
    kind: park
    lat: -3.804375
    lon: -38.580027
    neighbourhood: Novo Mondubim
    city: Fortaleza
    osm: way/632496920
  praca-da-gentilandia:
    name: Praça da Gentilândia
    category: other
    kind: square
    lat: -3.743077
    lon: -38.537729
    neighbourhood: Benfica
    city: Fortaleza
    osm: way/183802041
  praca-jose-bonifacio:
    name: Praça José Bonifácio
    category: other
    kind: square
    lat: -3.735591
    lon: -38.529428
    neighbourhood: José Bonifácio
    city: Fortaleza
    osm: way/361282720
  estadio-presidente-vargas:
    name: Estádio Presidente Vargas (PV)
    category: other
    kind: stadium
    lat: -3.746077
    lon: -38.536894
    neighbourhood: Benfica
    city: Fortaleza
    osm: way/179073475
  arena-castelao:
    name: Arena Castelão
    category: other
    kind: stadium
    lat: -3.806745
    lon: -38.521639
    neighbourhood: Boa Vista/Castelão
    city: Fortaleza
    osm: relation/8822987
  ceara-sporting-club:
    name: 'Ceará Sporting Club (sede, CT e Vovozão)'
    category: other
    kind: stadium
    lat: -3.746389
    lon: -38.545342
    neighbourhood: Damas
    city: Fortaleza
    osm: relation/8835049
  centro-de-eventos-do-ceara:
    name: Centro de Eventos do Ceará
    category: other
    kind: culture
    lat: -3.764534
    lon: -38.480421
    neighbourhood: Edson Queiroz
    city: Fortaleza
    osm: relation/15800219
  igreja-dos-remedios:
    name: Igreja dos Remédios
    category: other
    kind: church
    lat: -3.741664
    lon: -38.540824
    neighbourhood: Benfica
    city: Fortaleza
    osm: relation/15708016
  igreja-matriz-da-parangaba:
    name: Igreja Matriz da Parangaba
    category: other
    kind: church
    lat: -3.774814
    lon: -38.563758
    neighbourhood: Parangaba
    city: Fortaleza
    osm: way/383496875
  santuario-de-sao-benedito:
    name: Santuário de São Benedito
    category: other
    kind: church
    lat: -3.731511
    lon: -38.535345
    neighbourhood: Centro
    city: Fortaleza
    osm: way/1185379531
  igreja-de-fatima:
    name: Igreja de Fátima
    category: other
    kind: church
    lat: -3.752494
    lon: -38.526609
    neighbourhood: Fátima
    city: Fortaleza
    osm: way/1161529959
  igreja-do-patrocinio:
    name: Igreja do Patrocínio
    category: other
    kind: church
    lat: -3.72573
    lon: -38.531077
    neighbourhood: Centro
    city: Fortaleza
    osm: way/683623007
  igreja-matriz-do-mondubim:
    name: Igreja Matriz do Mondubim
    category: other
    kind: church
    lat: -3.809603
    lon: -38.578093
    neighbourhood: Mondubim
    city: Fortaleza
    osm: way/682322358
  cemiterio-sao-joao-batista:
    name: Cemitério São João Batista
    category: other
    kind: square
    lat: -3.720032
    lon: -38.538748
    neighbourhood: Centro
    city: Fortaleza
    osm: relation/9483010
  praca-da-matriz-de-caucaia:
    name: Praça da Matriz de Caucaia
    category: other
    kind: square
    lat: -3.734728
    lon: -38.655258
    neighbourhood: Centro
    city: Caucaia
    osm: relation/7551543
  vapt-vupt-centro:
    name: Vapt Vupt (Centro)
    category: other
    kind: government
    lat: -3.725882
    lon: -38.530389
    neighbourhood: Centro
    city: Fortaleza
    osm: node/13415919046
  vapt-vupt-antonio-bezerra:
    name: Vapt Vupt (Antônio Bezerra)
    category: other
    kind: government
    lat: -3.73753
    lon: -38.58487
    neighbourhood: Padre Andrade
    city: Fortaleza
    osm: way/556875936
  casa-do-cidadao:
    name: Casa do Cidadão
    category: other
    kind: government
    lat: -3.751489
    lon: -38.501085
    neighbourhood: Dionísio Torres
    city: Fortaleza
    osm: node/13443969877
  detran-ce:
    name: Detran-CE (sede)
    category: other
    kind: government
    lat: -3.800489
    lon: -38.573002
    neighbourhood: Maraponga
    city: Fortaleza
    osm: relation/14878529
  policia-federal:
    name: Polícia Federal (passaporte)
    category: other
    kind: government
    lat: -3.759992
    lon: -38.526725
    neighbourhood: Aeroporto
    city: Fortaleza
    osm: way/662516747
  forum-autran-nunes:
    name: Fórum Autran Nunes
    category: other
    kind: court
    lat: -3.730109
    lon: -38.534399
    neighbourhood: Centro
    city: Fortaleza
    osm: way/731739083
  forum-clovis-bevilaqua:
    name: Fórum Clóvis Beviláqua
    category: other
    kind: court
    lat: -3.773596
    lon: -38.479916
    neighbourhood: Edson Queiroz
    city: Fortaleza
    osm: node/10863577387
  justica-federal:
    name: Justiça Federal
    category: other
    kind: court
    lat: -3.7309
    lon: -38.527882
    neighbourhood: Centro
    city: Fortaleza
    osm: way/655439737
  tribunal-regional-eleitoral:
    name: Tribunal Regional Eleitoral (TRE)
    category: other
    kind: court
    lat: -3.732579
    lon: -38.525347
    neighbourhood: Centro
    city: Fortaleza
    osm: way/943071646
  tribunal-regional-do-trabalho:
    name: Tribunal Regional do Trabalho (TRT)
    category: other
    kind: court
    lat: -3.737661
    lon: -38.494685
    neighbourhood: Aldeota
    city: Fortaleza
    osm: node/4370783871
  prefeitura-de-fortaleza:
    name: Prefeitura de Fortaleza (Paço Municipal)
    category: other
    kind: government
    lat: -3.725164
    lon: -38.52359
    neighbourhood: Centro
    city: Fortaleza
    osm: way/1170435755
  assembleia-legislativa:
    name: Assembleia Legislativa
    category: other
    kind: government
    lat: -3.750378
    lon: -38.50233
    neighbourhood: Dionísio Torres
    city: Fortaleza
    osm: relation/5891636
  inss-centro:
    name: INSS (Centro)
    category: other
    kind: government
    lat: -3.72267
    lon: -38.540238
    neighbourhood: Centro
    city: Fortaleza
    osm: way/685448431
  prefeitura-de-maracanau:
    name: Prefeitura de Maracanaú
    category: other
    kind: government
    lat: -3.861884
    lon: -38.622735
    neighbourhood: Jenipapeiro
    city: Maracanaú
    osm: way/248661236
  justica-federal-maracanau:
    name: Justiça Federal (Maracanaú)
    category: other
    kind: court
    lat: -3.870223
    lon: -38.618786
    neighbourhood: Distrito Industrial I
    city: Maracanaú
    osm: node/12214039670
  sesc:
    name: Sesc (Centro)
    category: other
    kind: culture
    lat: -3.72932
    lon: -38.539108
    neighbourhood: Centro
    city: Fortaleza
    osm: way/462410219
  arco-de-nossa-senhora-de-fatima:
    name: Arco de Nossa Senhora de Fátima
    category: other
    kind: square
    lat: -3.685754
    lon: -40.344394
    neighbourhood: Coração de Jesus
    city: Sobral
    osm: way/603124912
  hospital-regional-norte:
    name: Hospital Regional Norte
    category: hospital
    kind: health
    lat: -3.67642
    lon: -40.368725
    neighbourhood: Junco
    city: Sobral
    osm: relation/10979461
  santa-casa-de-sobral:
    name: Santa Casa de Sobral
    category: hospital
    kind: health
    lat: -3.692931
    lon: -40.358946
    neighbourhood: Centro
    city: Sobral
    osm: way/603130198
  hospital-dr-estevam:
    name: Hospital Dr. Estevam
    category: hospital
    kind: health
    lat: -3.683779
    lon: -40.346728
    neighbourhood: Coração de Jesus
    city: Sobral
    osm: way/1123116057
  hospital-do-coracao-de-sobral:
    name: Hospital do Coração de Sobral
    category: hospital
    kind: health
    lat: -3.685858
    lon: -40.336817
    neighbourhood: Jocely Dantas de Andrade Torres
    city: Sobral
    osm: way/130437368
  uva-campus-junco:
    name: UVA - Campus Junco
    category: university
    kind: university
    lat: -3.674132
    lon: -40.369504
    neighbourhood: Junco
    city: Sobral
    osm: way/446226885
  uva-campus-betania:
    name: UVA - Campus Betânia
    category: university
    kind: university
    lat: -3.676793
    lon: -40.340158
    neighbourhood: Alto da Brasília
    city: Sobral
    osm: way/240827019
  uva-campus-derby:
    name: UVA - Campus Derby
    category: university
    kind: university
    lat: -3.681143
    lon: -40.336815
    neighbourhood: Jocely Dantas de Andrade Torres
    city: Sobral
    osm: way/462230335
  ifce-sobral:
    name: IFCE Sobral (Campus Cidao)
    category: university
    kind: university
    lat: -3.683678
    lon: -40.340637
    neighbourhood: Jocely Dantas de Andrade Torres
    city: Sobral
    osm: way/462230332
  ufc-sobral:
    name: UFC Sobral (Mucambinho)
    category: university
    kind: university
    lat: -3.693374
    lon: -40.354886
    neighbourhood: Centro
    city: Sobral
    osm: way/471155642
  ufc-sobral-medicina:
    name: UFC Sobral - Medicina
    category: university
    kind: university
    lat: -3.681475
    lon: -40.336816
    neighbourhood: Jocely Dantas de Andrade Torres
    city: Sobral
    osm: way/462230334
  uninta:
    name: Uninta
    category: university
    kind: university
    lat: -3.694939
    lon: -40.343671
    neighbourhood: Dom Expedito
    city: Sobral
    osm: way/658946203
  theatro-sao-joao:
    name: Theatro São João
    category: other
    kind: theatre
    lat: -3.687577
    lon: -40.346971
    neighbourhood: Centro
    city: Sobral
    osm: way/240839743
  museu-do-eclipse:
    name: Museu do Eclipse
    category: other
    kind: museum
    lat: -3.689068
    lon: -40.355036
    neighbourhood: Centro
    city: Sobral
    osm: way/603124907
  museu-dom-jose:
    name: Museu Dom José
    category: other
    kind: museum
    lat: -3.688137
    lon: -40.348335
    neighbourhood: Centro
    city: Sobral
    osm: way/736348301
  casa-da-cultura-de-sobral:
    name: Casa da Cultura de Sobral
    category: other
    kind: culture
    lat: -3.688563
    lon: -40.347976
    neighbourhood: Centro
    city: Sobral
    osm: way/469214979
  museu-madi:
    name: Museu Madi
    category: other
    kind: museum
    lat: -3.692924
    lon: -40.34795
    neighbourhood: Centro
    city: Sobral
    osm: way/786049253
  margem-esquerda-do-rio-acarau:
    name: Margem Esquerda do Rio Acaraú
    category: other
    kind: park
    lat: -3.693291
    lon: -40.34797
    neighbourhood: Centro
    city: Sobral
    osm: way/786049252
  parque-da-lagoa-da-fazenda:
    name: Parque da Lagoa da Fazenda
    category: other
    kind: park
    lat: -3.680604
    lon: -40.344583
    neighbourhood: Jocely Dantas de Andrade Torres
    city: Sobral
    osm: relation/15437314
  prefeitura-de-sobral:
    name: Prefeitura de Sobral
    category: other
    kind: government
    lat: -3.683739
    lon: -40.356167
    neighbourhood: Campo dos Velhos
    city: Sobral
    osm: way/240987134
  rodoviaria-de-sobral:
    name: Rodoviária de Sobral
    category: transport
    kind: bus_terminal
    lat: -3.69344
    lon: -40.350998
    neighbourhood: Centro
    city: Sobral
    osm: way/469214965
  parque-da-estacao:
    name: Parque da Estação
    category: other
    kind: park
    lat: -3.688306
    lon: -40.357837
    neighbourhood: Alto do Cristo
    city: Sobral
    osm: way/1212377244
  sobral-shopping:
    name: Sobral Shopping
    category: mall
    kind: mall
    lat: -3.697736
    lon: -40.348223
    neighbourhood: Dom Expedito
    city: Sobral
    osm: way/240824779
  catedral-da-se:
    name: Catedral da Sé (Matriz)
    category: other
    kind: church
    lat: -3.691609
    lon: -40.347904
    neighbourhood: Centro
    city: Sobral
    osm: way/469214969
  estadio-do-junco:
    name: Estádio do Junco
    category: other
    kind: stadium
    lat: -3.674148
    lon: -40.363671
    neighbourhood: Junco
    city: Sobral
    osm: relation/10979460
  detran-sobral:
    name: Detran Sobral
    category: other
    kind: government
    lat: -3.669425
    lon: -40.374983
    neighbourhood: Nova Caiçara
    city: Sobral
    osm: relation/7724074
  forum-trabalhista-de-sobral:
    name: Fórum Trabalhista de Sobral
    category: other
    kind: court
    lat: -3.691075
    lon: -40.352919
    neighbourhood: Centro
    city: Sobral
    osm: way/1121001226
  centro-cultural-do-araripe:
    name: Centro Cultural do Araripe (antiga estação)
    category: other
    kind: culture
    lat: -7.233383
    lon: -39.408496
    neighbourhood: Pinto Madeira
    city: Crato
    osm: way/681625092
  catedral-do-crato:
    name: Catedral do Crato (Sé)
    category: other
    kind: church
    lat: -7.231674
    lon: -39.40759
    neighbourhood: Centro
    city: Crato
    osm: node/13061112152
  mercado-central-do-crato:
    name: Mercado Central do Crato
    category: other
    kind: market
    lat: -7.228837
    lon: -39.407846
    neighbourhood: Centro
    city: Crato
    osm: node/5272095608
  prefeitura-do-crato:
    name: Prefeitura do Crato
    category: other
    kind: government
    lat: -7.23069
    lon: -39.412866
    neighbourhood: Centro
    city: Crato
    osm: way/581576141
  praca-da-se:
    name: Praça da Sé (Crato)
    category: other
    kind: square
    lat: -7.234194
    lon: -39.412462
    neighbourhood: Centro
    city: Crato
    osm: way/140008325
  museu-historico-do-crato:
    name: Museu Histórico do Crato
    category: other
    kind: museum
    lat: -7.234193
    lon: -39.412264
    neighbourhood: Centro
    city: Crato
    osm: node/13061111899
  rodoviaria-do-crato:
    name: Rodoviária do Crato
    category: transport
    kind: bus_terminal
    lat: -7.229147
    lon: -39.397611
    neighbourhood: Santa Luzia
    city: Crato
    osm: node/7787467677
  urca-crato:
    name: URCA (Crato)
    category: university
    kind: university
    lat: -7.237818
    lon: -39.415787
    neighbourhood: Pimenta
    city: Crato
    osm: node/2430295458
  sesc-crato:
    name: Sesc Crato
    category: other
    kind: culture
    lat: -7.229019
    lon: -39.404553
    neighbourhood: São Miguel
    city: Crato
    osm: node/5272095609
  geopark-araripe:
    name: Geopark Araripe
    category: other
    kind: museum
    lat: -7.238403
    lon: -39.415166
    neighbourhood: Pimenta
    city: Crato
    osm: way/235012102
  hospital-sao-raimundo:
    name: Hospital São Raimundo
    category: hospital
    kind: health
    lat: -7.230943
    lon: -39.406801
    neighbourhood: Centro
    city: Crato
    osm: way/681625093
  memorial-padre-cicero:
    name: Memorial Padre Cícero
    category: other
    kind: museum
    lat: -7.201078
    lon: -39.320664
    neighbourhood: Socorro
    city: Juazeiro do Norte
    osm: way/241053536
  casa-museu-do-padre-cicero:
    name: Casa Museu do Padre Cícero
    category: other
    kind: museum
    lat: -7.200145
    lon: -39.318433
    neighbourhood: Salgadinho
    city: Juazeiro do Norte
    osm: node/10596491106
  basilica-de-nossa-senhora-das-dores:
    name: Basílica de Nossa Senhora das Dores
    category: other
    kind: church
    lat: -7.199225
    lon: -39.316983
    neighbourhood: Centro
    city: Juazeiro do Norte
    osm: way/234886950
  igreja-dos-franciscanos:
    name: Igreja dos Franciscanos
    category: other
    kind: church
    lat: -7.212133
    lon: -39.313908
    neighbourhood: Franciscanos
    city: Juazeiro do Norte
    osm: way/235021711
  praca-padre-cicero:
    name: Praça Padre Cícero
    category: other
    kind: square
    lat: -7.201601
    lon: -39.317691
    neighbourhood: Centro
    city: Juazeiro do Norte
    osm: way/159331073
  mercado-central-de-juazeiro:
    name: Mercado Central de Juazeiro
    category: other
    kind: market
    lat: -7.204874
    lon: -39.31745
    neighbourhood: Centro
    city: Juazeiro do Norte
    osm: way/159330730
  prefeitura-de-juazeiro-do-norte:
    name: Prefeitura de Juazeiro do Norte
    category: other
    kind: government
    lat: -7.208777
    lon: -39.318445
    neighbourhood: Centro
    city: Juazeiro do Norte
    osm: way/234851374
  cariri-garden-shopping:
    name: Cariri Garden Shopping
    category: mall
    kind: mall
    lat: -7.223618
    lon: -39.324702
    neighbourhood: Triângulo
    city: Juazeiro do Norte
    osm: way/159153495
  hospital-regional-do-cariri:
    name: Hospital Regional do Cariri
    category: hospital
    kind: health
    lat: -7.226313
    lon: -39.325427
    neighbourhood: Triângulo
    city: Juazeiro do Norte
    osm: way/235036151
  rodoviaria-de-juazeiro-do-norte:
    name: Rodoviária de Juazeiro do Norte
    category: transport
    kind: bus_terminal
    lat: -7.226532
    lon: -39.32258
    neighbourhood: Triângulo
    city: Juazeiro do Norte
    osm: relation/3163383
  faculdade-de-juazeiro-do-norte:
    name: Faculdade de Juazeiro do Norte (FJN)
    category: university
    kind: university
    lat: -7.205321
    lon: -39.309336
    neighbourhood: São Miguel
    city: Juazeiro do Norte
    osm: way/238522427
  ufca-juazeiro:
    name: UFCA (Juazeiro)
    category: university
    kind: university
    lat: -7.256828
    lon: -39.303664
    neighbourhood: Cidade Universitária
    city: Juazeiro do Norte
    osm: way/237314819
  colina-do-horto:
    name: Colina do Horto (estátua do Padre Cícero)
    category: other
    kind: square
    lat: -7.179834
    lon: -39.330005
    neighbourhood: Horto
    city: Juazeiro do Norte
    osm: way/159117399
  teatro-marquise-branca:
    name: Teatro Marquise Branca
    category: other
    kind: theatre
    lat: -7.217157
    lon: -39.32477
    neighbourhood: Salesianos
    city: Juazeiro do Norte
    osm: way/234908274
  hospital-sao-lucas:
    name: Hospital São Lucas
    category: hospital
    kind: health
    lat: -7.205747
    lon: -39.309654
    neighbourhood: São Miguel
    city: Juazeiro do Norte
    osm: way/816190136
  hospital-geral-padre-cicero:
    name: Hospital Geral Padre Cícero
    category: hospital
    kind: health
    lat: -7.226865
    lon: -39.328442
    neighbourhood: Triângulo
    city: Juazeiro do Norte
    osm: way/253390761
  terminal-da-praca-jose-de-alencar:
    name: Terminal da Praça José de Alencar
    category: transport
    kind: bus_terminal
    lat: -3.726374
    lon: -38.532085
    neighbourhood: Centro
    city: Fortaleza
    osm: way/734033545
  hospital-jorio-da-escossia:
    name: Hospital Jório da Escóssia
    category: hospital
    kind: health
    lat: -3.748239
    lon: -38.49185
    neighbourhood: Cocó
    city: Fortaleza
    osm: way/1093810561
  hospital-nosso-lar:
    name: Hospital Nosso Lar
    category: hospital
    kind: health
    lat: -3.740294
    lon: -38.541292
    neighbourhood: Benfica
    city: Fortaleza
    osm: way/965654139
  hospital-sos:
    name: Hospital SOS
    category: hospital
    kind: health
    lat: -3.733899
    lon: -38.535033
    neighbourhood: Benfica
    city: Fortaleza
    osm: node/4477147297
  hospital-central-de-fortaleza:
    name: Hospital Central de Fortaleza
    category: hospital
    kind: health
    lat: -3.733956
    lon: -38.535051
    neighbourhood: Benfica
    city: Fortaleza
    osm: node/10864861110
  hospital-dr-francisco-alves:
    name: Hospital Dr. Francisco Alves
    category: hospital
    kind: health
    lat: -3.685745
    lon: -40.345736
    neighbourhood: Coração de Jesus
    city: Sobral
    osm: way/1122922938
  pronto-atendimento-da-parangaba:
    name: Pronto Atendimento da Parangaba
    category: hospital
    kind: health
    lat: -3.778134
    lon: -38.565407
    neighbourhood: Parangaba
    city: Fortaleza
    osm: node/11090579836
  instituto-peter-pan:
    name: Instituto Peter Pan
    category: other
    kind: health
    lat: -3.762692
    lon: -38.532409
    neighbourhood: Vila União
    city: Fortaleza
    osm: node/9644392018
  terminal-financas:
    name: Terminal Finanças (Caucaia)
    category: transport
    kind: bus_terminal
    lat: -3.733117
    lon: -38.657109
    neighbourhood: Centro
    city: Caucaia
    osm: node/6566313041
  hospital-prontomedico:
    name: Hospital Prontomédico
    category: hospital
    kind: health
    lat: -3.733355
    lon: -38.530527
    neighbourhood: Centro
    city: Fortaleza
    osm: node/4477147298
  maternidade-santa-terezinha:
    name: Maternidade Santa Terezinha
    category: hospital
    kind: health
    lat: -3.77177
    lon: -38.626641
    neighbourhood: Araturi
    city: Caucaia
    osm: way/699224230
  hospital-unimed-sobral:
    name: Hospital Unimed Sobral
    category: hospital
    kind: health
    lat: -3.690915
    lon: -40.352243
    neighbourhood: Centro
    city: Sobral
    osm: way/693650753
  policlinica-regional-do-crato:
    name: Policlínica Regional do Crato
    category: other
    kind: health
    lat: -7.232586
    lon: -39.394819
    neighbourhood: Mirandão
    city: Crato
    osm: way/1469834166
  terminal-do-potira:
    name: Terminal do Potira
    category: transport
    kind: bus_terminal
    lat: -3.754356
    lon: -38.638824
    neighbourhood: Parque Potira
    city: Caucaia
    osm: node/8743133293
  hospital-sao-camilo:
    name: Hospital São Camilo (Crato)
    category: hospital
    kind: health
    lat: -7.236972
    lon: -39.415307
    neighbourhood: Pimenta
    city: Crato
    osm: node/13061110278
  hospital-e-maternidade-sao-francisco-de-assis:
    name: Hospital e Maternidade São Francisco de Assis (Crato)
    category: hospital
    kind: health
    lat: -7.236674
    lon: -39.415621
    neighbourhood: Centro
    city: Crato
    osm: way/241389378
  centro-regional-integrado-de-oncologia:
    name: Centro Regional Integrado de Oncologia (CRIO)
    category: other
    kind: health
    lat: -3.713312
    lon: -38.573147
    neighbourhood: Floresta
    city: Fortaleza
    osm: way/220689267
  upa-autran-nunes:
    name: UPA Autran Nunes
    category: hospital
    kind: health
    lat: -3.756197
    lon: -38.594293
    neighbourhood: Autran Nunes
    city: Fortaleza
    osm: way/329552695
  posto-de-saude-clodoaldo-pinto:
    name: Posto de Saúde Clodoaldo Pinto
    category: other
    kind: health
    lat: -3.730748
    lon: -38.580971
    neighbourhood: Padre Andrade
    city: Fortaleza
    osm: node/8866958077
  unidade-basica-de-saude-maria-julia-ferreira-da-silva:
    name: Unidade Básica de Saúde Maria Júlia Ferreira da Silva
    category: other
    kind: health
    lat: -3.749229
    lon: -38.603623
    neighbourhood: São Miguel
    city: Caucaia
    osm: way/963272727
  posto-de-saude-maria-cirino-souza:
    name: Posto de Saúde Maria Cirino Souza
    category: other
    kind: health
    lat: -3.719097
    lon: -38.535031
    neighbourhood: Moura Brasil
    city: Fortaleza
    osm: way/1080269620
  instituto-dom-jose:
    name: Instituto Dom José (IDJ)
    category: university
    kind: university
    lat: -3.767171
    lon: -38.559437
    neighbourhood: Parangaba
    city: Fortaleza
    osm: node/4492724840
  eeep-lysia-pimentel-gomes:
    name: EEEP Lysia Pimentel Gomes
    category: other
    kind: school
    lat: -3.666387
    lon: -40.37541
    neighbourhood: Nova Caiçara
    city: Sobral
    osm: way/539723993
  centro-de-saude-da-familia-dr-jose-nilson-ferreira-gomes:
    name: Centro de Saúde da Família Dr. José Nilson Ferreira Gomes
    category: other
    kind: health
    lat: -3.662972
    lon: -40.339746
    neighbourhood: Novo Recanto
    city: Sobral
    osm: way/756596400
  posto-de-saude-doutor-roberto-da-silva-bruno:
    name: Posto de Saúde Doutor Roberto da Silva Bruno
    category: other
    kind: health
    lat: -3.759994
    lon: -38.527907
    neighbourhood: Aeroporto
    city: Fortaleza
    osm: way/961625231
  casa-amarela-euselio-oliveira:
    name: Casa Amarela Eusélio Oliveira (UFC)
    category: other
    kind: culture
    lat: -3.739724
    lon: -38.537469
    neighbourhood: Benfica
    city: Fortaleza
    osm: way/1073792408
  faculdade-farias-brito:
    name: Faculdade Farias Brito
    category: university
    kind: university
    lat: -3.736434
    lon: -38.486196
    neighbourhood: Varjota
    city: Fortaleza
    osm: relation/14429743
  centro-de-saude-da-familia-maria-adeodato:
    name: Centro de Saúde da Família Maria Adeodato
    category: other
    kind: health
    lat: -3.676266
    lon: -40.349449
    neighbourhood: Expectativa
    city: Sobral
    osm: node/6407771230
  posto-de-saude-flavio-marcilio:
    name: Posto de Saúde Flávio Marcílio
    category: other
    kind: health
    lat: -3.723395
    lon: -38.480389
    neighbourhood: Mucuripe
    city: Fortaleza
    osm: way/957182032
  faculdade-rodolfo-teofilo:
    name: Faculdade Rodolfo Teófilo
    category: university
    kind: university
    lat: -3.733311
    lon: -38.536884
    neighbourhood: Centro
    city: Fortaleza
    osm: way/723500208
  posto-de-saude-miriam-porto-mota:
    name: Posto de Saúde Miriam Porto Mota
    category: other
    kind: health
    lat: -3.746015
    lon: -38.494164
    neighbourhood: Aldeota
    city: Fortaleza
    osm: way/957263295
  centro-de-saude-da-familia-terezinha-neves-de-vasconcelos:
    name: Centro de Saúde da Família Terezinha Neves de Vasconcelos
    category: other
    kind: health
    lat: -3.681329
    lon: -40.351813
    neighbourhood: Coração de Jesus
    city: Sobral
    osm: way/549212821
  posto-de-saude-jose-paracampos:
    name: Posto de Saúde José Paracampos
    category: other
    kind: health
    lat: -3.807748
    lon: -38.580514
    neighbourhood: Novo Mondubim
    city: Fortaleza
    osm: way/961659193
  posto-de-saude-odorico-de-morais:
    name: Posto de Saúde Odorico de Morais
    category: other
    kind: health
    lat: -3.721907
    lon: -38.474488
    neighbourhood: Cais do Porto
    city: Fortaleza
    osm: way/957182945
  posto-de-saude-maria-viviane-benevides-gouveia:
    name: Posto de Saúde Maria Viviane Benevides Gouveia
    category: other
    kind: health
    lat: -3.801005
    lon: -38.576627
    neighbourhood: Manoel Sátiro
    city: Fortaleza
    osm: way/961657598
  posto-de-saude-maria-jose-turbay-barreira:
    name: Posto de Saúde Maria José Turbay Barreira
    category: other
    kind: health
    lat: -3.768576
    lon: -38.530869
    neighbourhood: Vila União
    city: Fortaleza
    osm: way/961628706
  posto-de-saude-ocelo-pinheiro:
    name: Posto de Saúde Ocelo Pinheiro
    category: other
    kind: health
    lat: -3.771015
    lon: -38.555502
    neighbourhood: Itaoca
    city: Fortaleza
    osm: way/971709505
  posto-de-saude-doutor-joao-elisio-holanda:
    name: Posto de Saúde Doutor João Elísio Holanda
    category: other
    kind: health
    lat: -3.829802
    lon: -38.590197
    neighbourhood: Aracapé
    city: Fortaleza
    osm: way/961397811
  ubs-francisca-de-fatima-lucas-da-costa:
    name: UBS Francisca de Fátima Lucas da Costa
    category: other
    kind: health
    lat: -3.765854
    lon: -38.622823
    neighbourhood: Guadalajara
    city: Caucaia
    osm: way/591288882
  posto-de-saude-cesar-cals-de-oliveira:
    name: Posto de Saúde Cesar Cals de Oliveira
    category: other
    kind: health
    lat: -3.764594
    lon: -38.512483
    neighbourhood: Alto da Balança
    city: Fortaleza
    osm: way/544234375
  posto-de-saude-doutor-gothardo-peixoto-figueredo-lima:
    name: Posto de Saúde Doutor Gothardo Peixoto Figueredo Lima
    category: other
    kind: health
    lat: -3.760961
    lon: -38.555616
    neighbourhood: Montese
    city: Fortaleza
    osm: way/960331629
  posto-de-saude-elza-alves-cavalcante:
    name: Posto de Saúde Elza Alves Cavalcante
    category: other
    kind: health
    lat: -3.893253
    lon: -38.616347
    neighbourhood: Vila das Flores
    city: Pacatuba
    osm: way/1073587650
  unidade-basica-de-saude-francisco-paulo-pontes:
    name: Unidade Básica de Saúde Francisco Paulo Pontes
    category: other
    kind: health
    lat: -3.772295
    lon: -38.625704
    neighbourhood: Marechal Rondon
    city: Caucaia
    osm: relation/12938536
  mercado-da-jurema:
    name: Mercado da Jurema
    category: other
    kind: market
    lat: -3.764353
    lon: -38.619829
    neighbourhood: Guadalajara
    city: Caucaia
    osm: way/479821651
  sesi-senai-sobral:
    name: Sesi / Senai Sobral
    category: university
    kind: university
    lat: -3.676732
    lon: -40.359727
    neighbourhood: Junco
    city: Sobral
    osm: way/1005204841
  mercado-senhora-santana:
    name: Mercado Senhora Santana
    category: other
    kind: market
    lat: -7.212726
    lon: -39.318196
    neighbourhood: Salesianos
    city: Juazeiro do Norte
    osm: way/234908685
  posto-de-saude-professor-jose-valdevino-de-carvalho:
    name: Posto de Saúde Professor José Valdevino de Carvalho
    category: other
    kind: health
    lat: -3.77629
    lon: -38.559134
    neighbourhood: Parangaba
    city: Fortaleza
    osm: way/958669899
  posto-de-saude-herminia-leitao:
    name: Posto de Saúde Hermínia Leitão
    category: other
    kind: health
    lat: -3.73129
    lon: -38.588158
    neighbourhood: Olavo Oliveira
    city: Fortaleza
    osm: way/365020875
  centro-de-saude-da-familia-doutor-guarani-mont-alverne:
    name: Centro de Saúde da Família Doutor Guarani Mont'Alverne
    category: other
    kind: health
    lat: -3.70357
    lon: -40.331315
    neighbourhood: COHAB II
    city: Sobral
    osm: way/693650743
  posto-de-saude-jose-galba-de-araujo:
    name: Posto de Saúde José Galba de Araújo
    category: other
    kind: health
    lat: -3.754544
    lon: -38.602651
    neighbourhood: Genibaú
    city: Fortaleza
    osm: way/958449044
  posto-de-saude-ametista-de-oliveira-bastos:
    name: Posto de Saúde Ametista de Oliveira Bastos
    category: other
    kind: health
    lat: -3.758338
    lon: -38.617514
    neighbourhood: Guadalajara
    city: Caucaia
    osm: way/470790668
  posto-de-saude-fernando-facanha:
    name: Posto de Saúde Fernando Façanha
    category: other
    kind: health
    lat: -3.724613
    lon: -38.581172
    neighbourhood: Floresta
    city: Fortaleza
    osm: way/957926095
  upa-jacarecanga:
    name: UPA Jacarecanga (Eduíno França Barreira)
    category: hospital
    kind: health
    lat: -3.708745
    lon: -38.568373
    neighbourhood: Cristo Redentor
    city: Fortaleza
    osm: way/975305866
  hospital-ana-lima:
    name: Hospital Ana Lima (Maracanaú)
    category: hospital
    kind: health
    lat: -3.850729
    lon: -38.596349
    neighbourhood: Distrito Industrial I
    city: Maracanaú
    osm: relation/8846662
  policlinica-de-caucaia:
    name: Policlínica de Caucaia
    category: other
    kind: health
    lat: -3.73677
    lon: -38.64669
    neighbourhood: Itambé
    city: Caucaia
    osm: way/727313471
  hospital-da-mulher:
    name: Hospital da Mulher
    category: hospital
    kind: health
    lat: -3.762215
    lon: -38.573714
    neighbourhood: Jóquei Clube
    city: Fortaleza
    osm: relation/19069460
  terminal-do-siqueira:
    name: Terminal do Siqueira
    category: transport
    kind: bus_terminal
    lat: -3.789853
    lon: -38.586758
    neighbourhood: Vila Peri
    city: Fortaleza
    osm: way/1203331385
  terminal-metropolitano-de-juazeiro-do-norte:
    name: Terminal Metropolitano de Juazeiro do Norte
    category: transport
    kind: bus_terminal
    lat: -7.195141
    lon: -39.316093
    neighbourhood: Centro
    city: Juazeiro do Norte
    osm: node/6432107985
  terminal-do-jereissati:
    name: Terminal do Jereissati
    category: transport
    kind: bus_terminal
    lat: -3.885914
    lon: -38.608376
    neighbourhood: Jereissati III
    city: Pacatuba
    osm: way/449794864
  hospital-da-crianca-de-fortaleza:
    name: Hospital da Criança de Fortaleza
    category: hospital
    kind: health
    lat: -3.762299
    lon: -38.574634
    neighbourhood: Jóquei Clube
    city: Fortaleza
    osm: node/10825359008
  hospital-leonardo-da-vinci:
    name: Hospital Leonardo da Vinci
    category: hospital
    kind: health
    lat: -3.740026
    lon: -38.510256
    neighbourhood: Aldeota
    city: Fortaleza
    osm: relation/16504800
  upa-do-conjunto-ceara:
    name: UPA do Conjunto Ceará
    category: hospital
    kind: health
    lat: -3.768862
    lon: -38.599824
    neighbourhood: Conjunto Ceará I
    city: Fortaleza
    osm: way/975407517
  hospital-universitario-do-ceara:
    name: Hospital Universitário do Ceará
    category: hospital
    kind: health
    lat: -3.80061
    lon: -38.558648
    neighbourhood: Rachel de Queiroz
    city: Fortaleza
    osm: relation/16460619
  hospital-cura-d-ars:
    name: Hospital Cura d'Ars
    category: hospital
    kind: health
    lat: -3.728334
    lon: -38.516031
    neighbourhood: Centro
    city: Fortaleza
    osm: way/966209852
  upa-do-canindezinho:
    name: UPA do Canindezinho
    category: hospital
    kind: health
    lat: -3.821689
    lon: -38.608744
    neighbourhood: Canindezinho
    city: Fortaleza
    osm: way/1092489765
  uninassau-maracanau:
    name: Uninassau Maracanaú
    category: university
    kind: university
    lat: -3.870807
    lon: -38.614431
    neighbourhood: Distrito Industrial I
    city: Maracanaú
    osm: way/964093475
  unifametro-conselheiro-estelita:
    name: Unifametro (Conselheiro Estelita)
    category: university
    kind: university
    lat: -3.725421
    lon: -38.540206
    neighbourhood: Centro
    city: Fortaleza
    osm: way/626673485
  estacio-crato:
    name: Estácio (Crato)
    category: university
    kind: university
    lat: -7.236123
    lon: -39.414246
    neighbourhood: Centro
    city: Crato
    osm: node/13061112028
  fatene-caucaia:
    name: Fatene (Caucaia)
    category: university
    kind: university
    lat: -3.73672
    lon: -38.651758
    neighbourhood: Parque São Gerardo
    city: Caucaia
    osm: way/584417986
  reitoria-do-ifce:
    name: Reitoria do IFCE
    category: university
    kind: university
    lat: -3.75091
    lon: -38.538448
    neighbourhood: Jardim América
    city: Fortaleza
    osm: way/544549580
  urca-juazeiro-do-norte:
    name: URCA (Juazeiro do Norte)
    category: university
    kind: university
    lat: -7.227437
    lon: -39.325385
    neighbourhood: Triângulo
    city: Juazeiro do Norte
    osm: way/234884912
  mercado-da-aerolandia:
    name: Mercado da Aerolândia
    category: other
    kind: market
    lat: -3.768551
    lon: -38.517001
    neighbourhood: Alto da Balança
    city: Fortaleza
    osm: way/546683529
  mercado-joaquim-tavora:
    name: Mercado Joaquim Távora
    category: other
    kind: market
    lat: -3.752484
    lon: -38.516443
    neighbourhood: Joaquim Távora
    city: Fortaleza
    osm: way/281852513
  mercado-das-flores:
    name: Mercado das Flores
    category: other
    kind: market
    lat: -3.752564
    lon: -38.516937
    neighbourhood: Joaquim Távora
    city: Fortaleza
    osm: way/701188701
  estacio-moreira-campos:
    name: Estácio (Moreira Campos)
    category: university
    kind: university
    lat: -3.742163
    lon: -38.501893
    neighbourhood: Aldeota
    city: Fortaleza
    osm: way/976742152
  eeep-presidente-roosevelt:
    name: EEEP Presidente Roosevelt
    category: other
    kind: school
    lat: -3.733049
    lon: -38.548556
    neighbourhood: Parque Araxá
    city: Fortaleza
    osm: way/725213094
  ufc-labomar:
    name: UFC - Labomar
    category: university
    kind: university
    lat: -3.726112
    lon: -38.491095
    neighbourhood: Meireles
    city: Fortaleza
    osm: way/766272090
  cinema-renato-aragao:
    name: Cinema Renato Aragão (Sobral)
    category: other
    kind: theatre
    lat: -3.674149
    lon: -40.36789
    neighbourhood: Junco
    city: Sobral
    osm: node/4633314991
  vila-olimpica-do-conjunto-ceara:
    name: Vila Olímpica do Conjunto Ceará
    category: other
    kind: stadium
    lat: -3.758428
    lon: -38.610948
    neighbourhood: Conjunto Ceará I
    city: Fortaleza
    osm: relation/5739519
  juazeiro-open-mall:
    name: Juazeiro Open Mall
    category: mall
    kind: mall
    lat: -7.218831
    lon: -39.323746
    neighbourhood: Santa Tereza
    city: Juazeiro do Norte
    osm: way/175521827
  receita-federal:
    name: Receita Federal (Sobral)
    category: other
    kind: government
    lat: -3.683424
    lon: -40.342578
    neighbourhood: Jocely Dantas de Andrade Torres
    city: Sobral
    osm: way/468889541
  mix-mateus:
    name: Mix Mateus (Juazeiro do Norte)
    category: other
    kind: market
    lat: -7.218942
    lon: -39.323136
    neighbourhood: Santa Tereza
    city: Juazeiro do Norte
    osm: way/234850959
  assai-atacadista:
    name: Assaí Atacadista
    category: other
    kind: market
    lat: -3.778331
    lon: -38.564713
    neighbourhood: Parangaba
    city: Fortaleza
    osm: node/11090579838
  justica-federal-sobral:
    name: Justiça Federal (Sobral)
    category: other
    kind: court
    lat: -3.683016
    lon: -40.342141
    neighbourhood: Jocely Dantas de Andrade Torres
    city: Sobral
    osm: way/603119401
  minimuseu-firmeza:
    name: Minimuseu Firmeza
    category: other
    kind: museum
    lat: -3.809772
    lon: -38.579366
    neighbourhood: Mondubim
    city: Fortaleza
    osm: node/7313158548
  atacadao:
    name: Atacadão
    category: other
    kind: market
    lat: -3.78232
    lon: -38.539976
    neighbourhood: Serrinha
    city: Fortaleza
    osm: way/629123797
  vapt-vupt-sobral:
    name: Vapt Vupt Sobral
    category: other
    kind: government
    lat: -3.685781
    lon: -40.353803
    neighbourhood: Centro
    city: Sobral
    osm: way/850286851
  inss-crato:
    name: INSS (Crato)
    category: other
    kind: government
    lat: -7.235535
    lon: -39.409325
    neighbourhood: Pinto Madeira
    city: Crato
    osm: way/1442669764
  vila-olimpica-de-sobral:
    name: Vila Olímpica de Sobral
    category: other
    kind: stadium
    lat: -3.6949
    lon: -40.364432
    neighbourhood: Dom José
    city: Sobral
    osm: node/12832146757
  mix-mateus-caucaia:
    name: Mix Mateus Caucaia
    category: other
    kind: market
    lat: -3.761648
    lon: -38.616305
    neighbourhood: Guadalajara
    city: Caucaia
    osm: node/13046375273
  mix-atacarejo:
    name: Mix Atacarejo (Sobral)
    category: other
    kind: market
    lat: -3.681734
    lon: -40.342273
    neighbourhood: Jocely Dantas de Andrade Torres
    city: Sobral
    osm: way/1089558462
  policia-civil-do-ceara:
    name: Polícia Civil do Ceará (sede)
    category: other
    kind: government
    lat: -3.759251
    lon: -38.525488
    neighbourhood: Aeroporto
    city: Fortaleza
    osm: way/1059725855
  secretaria-da-fazenda-do-ceara:
    name: Secretaria da Fazenda do Ceará (Sefaz)
    category: other
    kind: government
    lat: -3.776981
    lon: -38.544908
    neighbourhood: Aeroporto
    city: Fortaleza
    osm: way/1093019828
  shopping-popular-do-crato:
    name: Shopping Popular do Crato
    category: mall
    kind: mall
    lat: -7.231074
    lon: -39.411858
    neighbourhood: Centro
    city: Crato
    osm: node/13061112291
  instituto-do-ceara:
    name: Instituto do Ceará
    category: other
    kind: museum
    lat: -3.732273
    lon: -38.53036
    neighbourhood: Centro
    city: Fortaleza
    osm: node/6303412726
  teatro-chico-anysio:
    name: Teatro Chico Anysio
    category: other
    kind: theatre
    lat: -3.736967
    lon: -38.535064
    neighbourhood: Benfica
    city: Fortaleza
    osm: way/1161348980
  secretaria-da-seguranca-publica:
    name: Secretaria da Segurança Pública (SSPDS)
    category: other
    kind: government
    lat: -3.759222
    lon: -38.524302
    neighbourhood: Aeroporto
    city: Fortaleza
    osm: way/1060372410
  teatro-dorian-sampaio:
    name: Teatro Dorian Sampaio (Maracanaú)
    category: other
    kind: theatre
    lat: -3.880744
    lon: -38.63007
    neighbourhood: Centro
    city: Maracanaú
    osm: way/248654356
  estadio-de-maracanau:
    name: Estádio de Maracanaú
    category: other
    kind: stadium
    lat: -3.881988
    lon: -38.629915
    neighbourhood: Centro
    city: Maracanaú
    osm: way/536168541
  inss-sobral:
    name: INSS (Sobral)
    category: other
    kind: government
    lat: -3.692353
    lon: -40.353287
    neighbourhood: Centro
    city: Sobral
    osm: way/1118342171
  faculdade-luciano-feijao-flf:
    name: Faculdade Luciano Feijão - FLF
    category: university
    kind: university
    lat: -3.700988
    lon: -40.348683
    neighbourhood: Dom Expedito
    city: Sobral
    osm: way/736348316
  upa-de-sobral:
    name: UPA de Sobral (Hugo Mendes Parente)
    category: hospital
    kind: health
    lat: -3.707162
    lon: -40.341895
    neighbourhood: Cidade Gerardo Cristino de Menezes
    city: Sobral
    osm: way/539014055
  ifce-campus-caucaia:
    name: IFCE - Campus Caucaia
    category: university
    kind: university
    lat: -3.730773
    lon: -38.672437
    neighbourhood: Pabussu
    city: Caucaia
    osm: way/692271677
  policlinica-de-sobral:
    name: Policlínica de Sobral
    category: other
    kind: health
    lat: -3.707501
    lon: -40.342534
    neighbourhood: Cidade Gerardo Cristino de Menezes
    city: Sobral
    osm: way/469554465
  porto-iracema-das-artes:
    name: Porto Iracema das Artes
    category: other
    kind: culture
    lat: -3.722126
    lon: -38.51961
    neighbourhood: Centro
    city: Fortaleza
    osm: way/1082792616
  policlinica-doutor-lusmar-veras-rodrigues:
    name: Policlínica Doutor Lusmar Veras Rodrigues
    category: other
    kind: health
    lat: -3.761359
    lon: -38.572659
    neighbourhood: Jóquei Clube
    city: Fortaleza
    osm: node/10825359009
  ufca-crato:
    name: UFCA (Crato)
    category: university
    kind: university
    lat: -7.23331
    lon: -39.369692
    neighbourhood: São José
    city: Crato
    osm: way/1469834158
  policlinica-doutor-jose-eloy-da-costa-filho:
    name: Policlínica Doutor José Eloy da Costa Filho
    category: other
    kind: health
    lat: -3.786854
    lon: -38.586012
    neighbourhood: Bonsucesso
    city: Fortaleza
    osm: node/8848956472
  unifanor-wyden:
    name: UniFanor Wyden (Bezerra de Menezes)
    category: university
    kind: university
    lat: -3.734435
    lon: -38.555998
    neighbourhood: Parquelândia
    city: Fortaleza
    osm: way/722531337
  unileao:
    name: Unileão
    category: university
    kind: university
    lat: -7.23482
    lon: -39.323847
    neighbourhood: Triângulo
    city: Juazeiro do Norte
    osm: way/1002804069
  mercado-dos-pinhoes:
    name: Mercado dos Pinhões
    category: other
    kind: market
    lat: -3.72667
    lon: -38.515636
    neighbourhood: Centro
    city: Fortaleza
    osm: node/11383915017
  estacio-via-corpvs:
    name: Estácio (Via Corpvs)
    category: university
    kind: university
    lat: -3.764398
    lon: -38.486798
    neighbourhood: Guararapes
    city: Fortaleza
    osm: way/1072944393
  shopping-varanda-mall:
    name: Shopping Varanda Mall
    category: mall
    kind: mall
    lat: -3.7353
    lon: -38.492317
    neighbourhood: Aldeota
    city: Fortaleza
    osm: way/148879931
  camara-municipal-de-maracanau:
    name: Câmara Municipal de Maracanaú
    category: other
    kind: government
    lat: -3.882728
    lon: -38.631602
    neighbourhood: Piratininga
    city: Maracanaú
    osm: way/496925932
  shopping-montese:
    name: Shopping Montese
    category: mall
    kind: mall
    lat: -3.766848
    lon: -38.551299
    neighbourhood: Montese
    city: Fortaleza
    osm: way/1165272277
  casa-do-capitao-mor:
    name: Casa do Capitão-Mor
    category: other
    kind: museum
    lat: -3.691466
    lon: -40.348691
    neighbourhood: Centro
    city: Sobral
    osm: node/4638821541
  camara-municipal-de-sobral:
    name: Câmara Municipal de Sobral
    category: other
    kind: government
    lat: -3.690985
    lon: -40.348745
    neighbourhood: Centro
    city: Sobral
    osm: way/469214977
  tribunal-de-contas-do-estado:
    name: Tribunal de Contas do Estado (TCE)
    category: other
    kind: court
    lat: -3.730303
    lon: -38.525008
    neighbourhood: Centro
    city: Fortaleza
    osm: way/1170435097
  anfiteatro-da-beira-mar-flavio-ponte:
    name: Anfiteatro da Beira Mar Flávio Ponte
    category: other
    kind: theatre
    lat: -3.723283
    lon: -38.488633
    neighbourhood: Mucuripe
    city: Fortaleza
    osm: way/385939106
  estadio-de-caucaia:
    name: Estádio de Caucaia
    category: other
    kind: stadium
    lat: -3.731496
    lon: -38.651746
    neighbourhood: Centro
    city: Caucaia
    osm: way/562124778
  arena-romeirao:
    name: Arena Romeirão (Mauro Sampaio)
    category: other
    kind: stadium
    lat: -7.224163
    lon: -39.317915
    neighbourhood: Romeirão
    city: Juazeiro do Norte
    osm: way/235239174
  estadio-mirandao:
    name: Estádio Mirandão
    category: other
    kind: stadium
    lat: -7.23467
    lon: -39.394592
    neighbourhood: Mirandão
    city: Crato
    osm: way/235238421
  teatro-antonieta-noronha:
    name: Teatro Antonieta Noronha
    category: other
    kind: theatre
    lat: -3.725356
    lon: -38.522455
    neighbourhood: Centro
    city: Fortaleza
    osm: node/13059274801
  maraponga-mall:
    name: Maraponga Mall
    category: mall
    kind: mall
    lat: -3.79603
    lon: -38.564541
    neighbourhood: Maraponga
    city: Fortaleza
    osm: relation/14901799
  forum-de-caucaia:
    name: Fórum de Caucaia
    category: other
    kind: court
    lat: -3.730202
    lon: -38.669948
    neighbourhood: Pabussu
    city: Caucaia
    osm: way/692271676
  praca-do-pirulito:
    name: Praça do Pirulito
    category: other
    kind: square
    lat: -3.677697
    lon: -40.347612
    neighbourhood: Coração de Jesus
    city: Sobral
    osm: way/690485036
  eefm-irapuan-cavalcante-pinheiro:
    name: EEFM Irapuan Cavalcante Pinheiro
    category: other
    kind: school
    lat: -3.816324
    lon: -38.586378
    neighbourhood: Conjunto Esperança
    city: Fortaleza
    osm: way/679299396
  praca-jose-de-alencar:
    name: Praça José de Alencar
    category: other
    kind: square
    lat: -3.726643
    lon: -38.531338
    neighbourhood: Centro
    city: Fortaleza
    osm: relation/17776895
  eemti-monsenhor-dourado:
    name: EEMTI Monsenhor Dourado
    category: other
    kind: school
    lat: -3.731559
    lon: -38.580931
    neighbourhood: Padre Andrade
    city: Fortaleza
    osm: way/1160499778
  biblioteca-publica-municipal-dolor-barreira:
    name: Biblioteca Pública Municipal Dolor Barreira
    category: other
    kind: culture
    lat: -3.739244
    lon: -38.537772
    neighbourhood: Benfica
    city: Fortaleza
    osm: node/6803062883
  colegio-liceu-do-conjunto-ceara:
    name: Colégio Liceu do Conjunto Ceará
    category: other
    kind: school
    lat: -3.7584
    lon: -38.610139
    neighbourhood: Conjunto Ceará I
    city: Fortaleza
    osm: relation/5739515
  34-distrito-policial:
    name: '34º Distrito Policial'
    category: other
    kind: government
    lat: -3.731656
    lon: -38.537245
    neighbourhood: Centro
    city: Fortaleza
    osm: way/1170435970
  polo-de-lazer-da-parangaba:
    name: Polo de Lazer da Parangaba
    category: other
    kind: park
    lat: -3.774861
    lon: -38.566208
    neighbourhood: Parangaba
    city: Fortaleza
    osm: relation/5707546
  delegacia-da-policia-civil:
    name: Delegacia da Polícia Civil (Sobral)
    category: other
    kind: government
    lat: -3.692322
    lon: -40.359388
    neighbourhood: Alto do Cristo
    city: Sobral
    osm: node/13877616902
  praca-da-bandeira:
    name: Praça da Bandeira
    category: other
    kind: square
    lat: -3.732705
    lon: -38.531933
    neighbourhood: Centro
    city: Fortaleza
    osm: way/361282718
  praca-luzia-homem:
    name: Praça Luzia Homem
    category: other
    kind: square
    lat: -3.684924
    lon: -40.352104
    neighbourhood: Centro
    city: Sobral
    osm: way/736348311
  parque-da-cidade:
    name: Parque da Cidade (Sobral)
    category: other
    kind: park
    lat: -3.679448
    lon: -40.352773
    neighbourhood: Campo dos Velhos
    city: Sobral
    osm: relation/7716338
  polo-de-lazer-do-conjunto-esperanca:
    name: Polo de Lazer do Conjunto Esperança
    category: other
    kind: park
    lat: -3.814571
    lon: -38.587942
    neighbourhood: Conjunto Esperança
    city: Fortaleza
    osm: way/679299400
  eemti-maria-tomasia:
    name: EEMTI Maria Tomásia
    category: other
    kind: school
    lat: -3.787591
    lon: -38.572323
    neighbourhood: Parangaba
    city: Fortaleza
    osm: way/548860865
  parque-bisao:
    name: Parque Bisão
    category: other
    kind: park
    lat: -3.723794
    lon: -38.483222
    neighbourhood: Mucuripe
    city: Fortaleza
    osm: relation/14756000
  complexo-de-delegacias-especializadas:
    name: Complexo de Delegacias Especializadas
    category: other
    kind: government
    lat: -3.758817
    lon: -38.526047
    neighbourhood: Fátima
    city: Fortaleza
    osm: relation/16833309
  25-distrito-policial:
    name: '25º Distrito Policial'
    category: other
    kind: government
    lat: -3.771897
    lon: -38.537178
    neighbourhood: Vila União
    city: Fortaleza
    osm: way/1109823703
  eemti-professora-carmesina-ferreira-gomes:
    name: EEMTI Professora Carmesina Ferreira Gomes
    category: other
    kind: school
    lat: -3.701403
    lon: -40.365082
    neighbourhood: Sumaré
    city: Sobral
    osm: way/539279621
  parque-linear-do-riacho-maceio:
    name: Parque Linear do Riacho Maceió
    category: other
    kind: park
    lat: -3.729369
    lon: -38.478167
    neighbourhood: Vicente Pinzón
    city: Fortaleza
    osm: relation/8796630
  liceu-estadual-de-maracanau:
    name: Liceu Estadual de Maracanaú
    category: other
    kind: school
    lat: -3.875467
    lon: -38.628986
    neighbourhood: Centro
    city: Maracanaú
    osm: way/103363013
  18-distrito-policial:
    name: '18º Distrito Policial'
    category: other
    kind: government
    lat: -3.772131
    lon: -38.625574
    neighbourhood: Marechal Rondon
    city: Caucaia
    osm: relation/12938537
  parque-adahil-barreto:
    name: Parque Adahil Barreto
    category: other
    kind: park
    lat: -3.755893
    lon: -38.497757
    neighbourhood: São João do Tauape
    city: Fortaleza
    osm: relation/5668092
  eemti-governador-cesar-cals:
    name: EEMTI Governador César Cals
    category: other
    kind: school
    lat: -3.733601
    lon: -38.539284
    neighbourhood: Farias Brito
    city: Fortaleza
    osm: way/684183243
  praca-do-bosque:
    name: Praça do Bosque
    category: other
    kind: square
    lat: -3.686736
    lon: -40.348044
    neighbourhood: Centro
    city: Sobral
    osm: way/376585487
  praca-sao-joao:
    name: Praça São João
    category: other
    kind: square
    lat: -3.68814
    lon: -40.347436
    neighbourhood: Centro
    city: Sobral
    osm: relation/10170766
  eefm-presidente-geisel-polivalente:
    name: EEFM Presidente Geisel - Polivalente
    category: other
    kind: school
    lat: -7.221428
    lon: -39.321733
    neighbourhood: Santa Tereza
    city: Juazeiro do Norte
    osm: way/234850945
  praca-do-carmo:
    name: Praça do Carmo
    category: other
    kind: square
    lat: -3.732359
    lon: -38.529762
    neighbourhood: Centro
    city: Fortaleza
    osm: relation/20281289
  praca-do-jardim-america:
    name: Praça do Jardim América (Presidente Roosevelt)
    category: other
    kind: square
    lat: -3.750997
    lon: -38.545894
    neighbourhood: Damas
    city: Fortaleza
    osm: way/589000348
  praca-da-imprensa:
    name: Praça da Imprensa
    category: other
    kind: square
    lat: -3.746025
    lon: -38.502052
    neighbourhood: Dionísio Torres
    city: Fortaleza
    osm: way/327696083
  eemti-dom-jose-tupinamba-da-frota:
    name: EEMTI Dom José Tupinambá da Frota
    category: other
    kind: school
    lat: -3.681259
    lon: -40.338729
    neighbourhood: Jocely Dantas de Andrade Torres
    city: Sobral
    osm: way/469961970
  teatro-sao-jose:
    name: Teatro São José
    category: other
    kind: theatre
    lat: -3.723614
    lon: -38.520782
    neighbourhood: Centro
    city: Fortaleza
    osm: relation/8856859
  caixa-cultural:
    name: Caixa Cultural
    category: other
    kind: culture
    lat: -3.720507
    lon: -38.520471
    neighbourhood: Centro
    city: Fortaleza
    osm: relation/12467959
  forum-de-sobral:
    name: Fórum de Sobral
    category: other
    kind: court
    lat: -3.704923
    lon: -40.344568
    neighbourhood: Cidade Gerardo Cristino de Menezes
    city: Sobral
    osm: way/538983495
  liceu-de-caucaia:
    name: Liceu de Caucaia
    category: other
    kind: school
    lat: -3.762289
    lon: -38.625274
    neighbourhood: Parque Potira
    city: Caucaia
    osm: way/385177294
  praca-das-flores:
    name: Praça das Flores
    category: other
    kind: square
    lat: -3.739363
    lon: -38.49878
    neighbourhood: Aldeota
    city: Fortaleza
    osm: way/183990155
  igreja-nossa-senhora-da-saude:
    name: Igreja Nossa Senhora da Saúde
    category: other
    kind: church
    lat: -3.724905
    lon: -38.483923
    neighbourhood: Mucuripe
    city: Fortaleza
    osm: way/1108799903
  paroquia-nossa-senhora-das-gracas:
    name: Paróquia Nossa Senhora das Graças
    category: other
    kind: church
    lat: -3.797787
    lon: -38.579076
    neighbourhood: Manoel Sátiro
    city: Fortaleza
    osm: way/686480775
  santuario-nossa-senhora-de-lourdes:
    name: Santuário Nossa Senhora de Lourdes
    category: other
    kind: church
    lat: -3.742831
    lon: -38.548883
    neighbourhood: Rodolfo Teófilo
    city: Fortaleza
    osm: node/4495699131
  igreja-nossa-senhora-dos-navegantes:
    name: Igreja Nossa Senhora dos Navegantes
    category: other
    kind: church
    lat: -3.718031
    lon: -38.54144
    neighbourhood: Centro
    city: Fortaleza
    osm: way/243227509
  estatua-de-iracema-e-martim:
    name: Estátua de Iracema e Martim
    category: other
    kind: square
    lat: -3.723055
    lon: -38.484349
    neighbourhood: Mucuripe
    city: Fortaleza
    osm: node/4743315528
  igreja-de-nossa-senhora-das-dores:
    name: Igreja de Nossa Senhora das Dores (Sobral)
    category: other
    kind: church
    lat: -3.691712
    lon: -40.346911
    neighbourhood: Centro
    city: Sobral
    osm: way/469214970
  igreja-matriz-de-caucaia:
    name: Igreja Matriz de Caucaia (N. Sra. dos Prazeres)
    category: other
    kind: church
    lat: -3.734739
    lon: -38.654623
    neighbourhood: Centro
    city: Caucaia
    osm: way/363404238
  igreja-de-nossa-senhora-do-rosario:
    name: Igreja de Nossa Senhora do Rosário
    category: other
    kind: church
    lat: -3.727311
    lon: -38.526492
    neighbourhood: Centro
    city: Fortaleza
    osm: way/1170435536
  praca-portugal:
    name: Praça Portugal
    category: other
    kind: square
    lat: -3.733255
    lon: -38.497398
    neighbourhood: Aldeota
    city: Fortaleza
    osm: relation/5891639
  santuario-do-sagrado-coracao-de-jesus:
    name: Santuário do Sagrado Coração de Jesus (Igreja dos Salesianos)
    category: other
    kind: church
    lat: -7.210949
    lon: -39.322
    neighbourhood: Salesianos
    city: Juazeiro do Norte
    osm: way/159330779
  santuario-sagrado-coracao-de-jesus:
    name: Santuário Sagrado Coração de Jesus
    category: other
    kind: church
    lat: -3.732476
    lon: -38.526236
    neighbourhood: Centro
    city: Fortaleza
    osm: way/1170435739
  igreja-da-prainha:
    name: Igreja da Prainha
    category: other
    kind: church
    lat: -3.723838
    lon: -38.519408
    neighbourhood: Centro
    city: Fortaleza
    osm: node/11007723919
  paroquia-cristo-rei:
    name: Paróquia Cristo Rei
    category: other
    kind: church
    lat: -3.731155
    lon: -38.516626
    neighbourhood: Centro
    city: Fortaleza
    osm: way/1184546058
  praia-do-mucuripe:
    name: Praia do Mucuripe
    category: other
    kind: beach
    lat: -3.722633
    lon: -38.485551
    neighbourhood: Mucuripe
    city: Fortaleza
    osm: relation/5899925
  praia-da-leste-oeste:
    name: Praia da Leste-Oeste
    category: other
    kind: beach
    lat: -3.715446
    lon: -38.540845
    neighbourhood: Moura Brasil
    city: Fortaleza
    osm: relation/5899933
  praia-da-marina:
    name: Praia da Marina
    category: other
    kind: beach
    lat: -3.719137
    lon: -38.531268
    neighbourhood: Moura Brasil
    city: Fortaleza
    osm: relation/5891638
  praia-do-titanzinho:
    name: Praia do Titanzinho
    category: other
    kind: beach
    lat: -3.708427
    lon: -38.467562
    neighbourhood: Cais do Porto
    city: Fortaleza
    osm: way/428024507
  praia-do-meireles:
    name: Praia do Meireles
    category: other
    kind: beach
    lat: -3.723526
    lon: -38.499584
    neighbourhood: Meireles
    city: Fortaleza
    osm: relation/5899928
  praia-do-futuro:
    name: Praia do Futuro
    category: other
    kind: beach
    lat: -3.731227
    lon: -38.456403
    neighbourhood: Praia do Futuro I
    city: Fortaleza
    osm: node/9550067918
  lagoa-de-maracanau:
    name: Lagoa de Maracanaú
    category: other
    kind: park
    lat: -3.878367
    lon: -38.627968
    neighbourhood: Centro
    city: Maracanaú
    osm: way/24302850
  lagoa-do-porangabussu:
    name: Lagoa do Porangabussu
    category: other
    kind: park
    lat: -3.744209
    lon: -38.550119
    neighbourhood: Rodolfo Teófilo
    city: Fortaleza
    osm: way/24332865
  lagoa-da-itaperaoba:
    name: Lagoa da Itaperaoba
    category: other
    kind: park
    lat: -3.783721
    lon: -38.550887
    neighbourhood: Serrinha
    city: Fortaleza
    osm: way/632498251
  lagoa-do-mingau:
    name: Lagoa do Mingau
    category: other
    kind: park
    lat: -3.838373
    lon: -38.589356
    neighbourhood: Conjunto Industrial
    city: Maracanaú
    osm: way/692242331
  lagoa-do-acaracuzinho:
    name: Lagoa do Acaracuzinho
    category: other
    kind: park
    lat: -3.845722
    lon: -38.595893
    neighbourhood: Distrito Industrial I
    city: Maracanaú
    osm: way/158232377
  lagoa-da-libania:
    name: Lagoa da Libânia
    category: other
    kind: park
    lat: -3.815746
    lon: -38.576434
    neighbourhood: Mondubim
    city: Fortaleza
    osm: way/158219415
  lagoa-do-albano:
    name: Lagoa do Albano
    category: other
    kind: park
    lat: -3.753996
    lon: -38.617684
    neighbourhood: Tabapuá Brasília II
    city: Caucaia
    osm: relation/8126242
  lagoa-do-papicu:
    name: Lagoa do Papicu
    category: other
    kind: park
    lat: -3.742344
    lon: -38.46717
    neighbourhood: Papicu
    city: Fortaleza
    osm: relation/15682885
  lagoa-do-urubu:
    name: Lagoa do Urubu
    category: other
    kind: park
    lat: -3.721819
    lon: -38.575426
    neighbourhood: Floresta
    city: Fortaleza
    osm: way/220684335
  lagoa-do-alagadico:
    name: Lagoa do Alagadiço
    category: other
    kind: park
    lat: -3.729404
    lon: -38.557254
    neighbourhood: São Gerardo
    city: Fortaleza
    osm: way/385180538
  lagoa-do-pabussu:
    name: Lagoa do Pabussu (Caucaia)
    category: other
    kind: park
    lat: -3.732262
    lon: -38.66753
    neighbourhood: Pabussu
    city: Caucaia
    osm: relation/12454327
  cinemas-benfica:
    name: Cinemas Benfica
    category: other
    kind: theatre
    lat: -3.738804
    lon: -38.539934
    neighbourhood: Benfica
    city: Fortaleza
    osm: node/5150109497
  uci-kinoplex:
    name: UCI Kinoplex (Iguatemi)
    category: other
    kind: theatre
    lat: -3.757032
    lon: -38.487957
    neighbourhood: Edson Queiroz
    city: Fortaleza
    osm: node/571724629
  cinema-do-dragao:
    name: Cinema do Dragão
    category: other
    kind: theatre
    lat: -3.72145
    lon: -38.520506
    neighbourhood: Centro
    city: Fortaleza
    osm: node/627226828
  cinema-do-cariri-garden-shopping:
    name: Cinema do Cariri Garden Shopping (Orient)
    category: other
    kind: theatre
    lat: -7.223445
    lon: -39.323882
    neighbourhood: Triângulo
    city: Juazeiro do Norte
    osm: node/4988921676
  multicine-sobral:
    name: Multicine Sobral
    category: other
    kind: theatre
    lat: -3.697918
    lon: -40.348603
    neighbourhood: Dom Expedito
    city: Sobral
    osm: node/6512361184
  cinepolis:
    name: Cinépolis (North Shopping Jóquei)
    category: other
    kind: theatre
    lat: -3.764738
    lon: -38.574468
    neighbourhood: Jóquei Clube
    city: Fortaleza
    osm: node/6579949939
  cinema-severiano-ribeiro:
    name: Cinema Severiano Ribeiro (North Shopping Fortaleza)
    category: other
    kind: theatre
    lat: -3.735275
    lon: -38.565502
    neighbourhood: Presidente Kennedy
    city: Fortaleza
    osm: relation/8890428
  cinema-arcoiris:
    name: Cinema Arcoíris (Shopping Del Paseo)
    category: other
    kind: theatre
    lat: -3.736206
    lon: -38.496906
    neighbourhood: Aldeota
    city: Fortaleza
    osm: node/623200407
