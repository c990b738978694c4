# Bicicletar stations, by their number.
source: bicicletar
stations:
  1: { name: Praça Luiza Tavora, lat: -3.732311, lon: -38.510288 }
  2: { name: Jose Vilar, lat: -3.734284, lon: -38.504143 }
  3: { name: Shopping Del Paseo, lat: -3.736716, lon: -38.496697 }
  4: { name: BNB Clube, lat: -3.738685, lon: -38.491601 }
  5: { name: Frederico Borges, lat: -3.735799, lon: -38.489118 }
  6: { name: Shopping Manhattan, lat: -3.73595, lon: -38.49275 }
  7: { name: Praça Portugal, lat: -3.733638, lon: -38.497011 }
  8: { name: Joaquim Nabuco, lat: -3.732187, lon: -38.500341 }
  9: { name: Moreira da Rocha, lat: -3.726848, lon: -38.506318 }
  10: { name: Campo do America, lat: -3.730324, lon: -38.502852 }
  11: { name: Circulo Militar, lat: -3.730354, lon: -38.496268 }
  12: { name: Ana Bilhar, lat: -3.730988, lon: -38.491108 }
  13: { name: Aterrinho Praia de Iracema, lat: -3.720457, lon: -38.511555 }
  14: { name: Aterro Praia de Iracema, lat: -3.722561, lon: -38.507251 }
  15: { name: Nautico, lat: -3.725933, lon: -38.494083 }
  16: { name: Praça do Carmo, lat: -3.732121, lon: -38.529381 }
  17: { name: BNB Cultural / Catedral, lat: -3.725618, lon: -38.52549 }
  18: { name: Praça do Ferreira, lat: -3.7279, lon: -38.527394 }
  19: { name: Praça Coracao de Jesus, lat: -3.73314, lon: -38.52636 }
  20: { name: Dragao do Mar, lat: -3.721788, lon: -38.519461 }
  21: { name: Monsenhor Tabosa, lat: -3.723885, lon: -38.514842 }
  22: { name: Joao Cordeiro, lat: -3.726587, lon: -38.513437 }
  23: { name: Unimed, lat: -3.730821, lon: -38.514829 }
  24: { name: Rui Barbosa, lat: -3.736813, lon: -38.509728 }
  25: { name: Torres Câmara, lat: -3.737344, lon: -38.501798 }
  26: { name: Visconde de Mauá, lat: -3.742622, lon: -38.501513 }
  27: { name: Praça das Flores, lat: -3.738532, lon: -38.498186 }
  28: { name: Antônio Sales, lat: -3.743133, lon: -38.509615 }
  29: { name: Praça da Imprensa, lat: -3.745862, lon: -38.501839 }
  30: { name: Assembleia Legislativa, lat: -3.751097, lon: -38.502116 }
  31: { name: Atacadão Papicu, lat: -3.736371, lon: -38.482252 }
  32: { name: Praça da Gentilândia, lat: -3.742555, lon: -38.537532 }
  33: { name: Shopping Benfica, lat: -3.738831, lon: -38.539526 }
  34: { name: Reitoria UFC, lat: -3.741552, lon: -38.539596 }
  35: { name: Praça da Bandeira, lat: -3.733062, lon: -38.532411 }
  36: { name: Praça Otavio Bonfim, lat: -3.73146, lon: -38.542751 }
  37: { name: Jose Sombra, lat: -3.731785, lon: -38.547847 }
  38: { name: Instituto dos Cegos, lat: -3.733114, lon: -38.552088 }
  39: { name: Praça Monte Castelo, lat: -3.72838, lon: -38.5504 }
  40: { name: Frangolândia Sgt. Herminio, lat: -3.724972, lon: -38.551083 }
  41: { name: Erico Mota, lat: -3.73542, lon: -38.563427 }
  42: { name: North Shopping, lat: -3.735507, lon: -38.5674 }
  43: { name: Campus do Pici - UFC, lat: -3.738838, lon: -38.569762 }
  44: { name: Igreja Redonda, lat: -3.740914, lon: -38.560764 }
  45: { name: Regional 3, lat: -3.739691, lon: -38.556417 }
  46: { name: Campus Porangabucu - UFC, lat: -3.748414, lon: -38.552648 }
  47: { name: Hospital Walter Cantidio, lat: -3.749092, lon: -38.55096 }
  48: { name: Praça da Lagoa do Urubu, lat: -3.724734, lon: -38.572657 }
  49: { name: Costa Mendes, lat: -3.755373, lon: -38.546358 }
  50: { name: Igreja de Nazare, lat: -3.756553, lon: -38.540696 }
  51: { name: Casa Freitas Montese, lat: -3.758807, lon: -38.543782 }
  52: { name: Casas Girao Montese, lat: -3.762761, lon: -38.54691 }
  53: { name: Pergentino Ferreira, lat: -3.748759, lon: -38.523829 }
  54: { name: Igreja de Fatima, lat: -3.751796, lon: -38.526293 }
  55: { name: Banco do Brasil - 13 de Maio, lat: -3.748363, lon: -38.530241 }
  56: { name: Centro de Humanidades - UECE, lat: -3.750764, lon: -38.531799 }
  57: { name: Rodoviaria, lat: -3.757712, lon: -38.531606 }
  58: { name: Contax Borges de Melo, lat: -3.757405, lon: -38.533236 }
  59: { name: Jornal O Povo, lat: -3.739128, lon: -38.52488 }
  60: { name: Salesiano Dom Bosco, lat: -3.739665, lon: -38.521405 }
  61: { name: Anfiteatro Parque do Coco, lat: -3.743962, lon: -38.485637 }
  62: { name: Portugalia, lat: -3.745796, lon: -38.479515 }
  63: { name: Planalto Center, lat: -3.74092, lon: -38.48358 }
  64: { name: Otavio Lobo, lat: -3.742785, lon: -38.478392 }
  65: { name: Praça Martins Dourado, lat: -3.745507, lon: -38.475784 }
  66: { name: Andrade Furtado, lat: -3.74753, lon: -38.47471 }
  67: { name: Cidade 2000, lat: -3.749253, lon: -38.471372 }
  68: { name: Hospital Geral de Fortaleza, lat: -3.740512, lon: -38.476468 }
  69: { name: Shopping RioMar, lat: -3.741615, lon: -38.473346 }
  70: { name: Shopping Iguatemi, lat: -3.75787, lon: -38.48833 }
  71: { name: Coronel Linhares, lat: -3.746748, lon: -38.497398 }
  72: { name: Praça da OAB, lat: -3.75902, lon: -38.48427 }
  73: { name: FIC Guararapes, lat: -3.76436, lon: -38.48602 }
  74: { name: Unifor, lat: -3.771372, lon: -38.481996 }
  75: { name: Santa Cecilia, lat: -3.74366, lon: -38.495622 }
  76: { name: G Barbora Washington Soares, lat: -3.774563, lon: -38.481564 }
  77: { name: Faculdade Lourenco Filho, lat: -3.736341, lon: -38.531454 }
  78: { name: Calcadao Crasa, lat: -3.727689, lon: -38.545645 }
  79: { name: Liceu do Ceara, lat: -3.723742, lon: -38.541328 }
  80: { name: SENAI Jacarecanga, lat: -3.726067, lon: -38.540644 }
  81: { name: Centro Fashion, lat: -3.71851, lon: -38.54174 }
  82: { name: Areninha Pirambu, lat: -3.71465, lon: -38.54544 }
  83: { name: Francisco Cordeiro, lat: -3.713192, lon: -38.550654 }
  84: { name: Santa Rosa, lat: -3.71231, lon: -38.55328 }
  85: { name: Escola Flavio Marcilio, lat: -3.71101, lon: -38.55875 }
  86: { name: Theberge, lat: -3.710006, lon: -38.5633 }
  87: { name: UPA Leste Oeste, lat: -3.708437, lon: -38.568399 }
  88: { name: Graca Aranha, lat: -3.706921, lon: -38.572729 }
  89: { name: Escola Estado de Alagoas, lat: -3.704195, lon: -38.57825 }
  90: { name: Rua Irapua, lat: -3.70193, lon: -38.58389 }
  91: { name: Cuca Barra, lat: -3.700201, lon: -38.587607 }
  92: { name: Marco Zero, lat: -3.69447, lon: -38.58609 }
  93: { name: Mercado dos Peixes Vila do Mar, lat: -3.694784, lon: -38.581359 }
  94: { name: Areninha do Vila do Mar, lat: -3.703051, lon: -38.567575 }
  95: { name: Escola Sao Cura D'Ars, lat: -3.706499, lon: -38.55946 }
  96: { name: Cristo Redentor, lat: -3.70569, lon: -38.5647 }
  97: { name: Cometa Francisco Sa, lat: -3.72002, lon: -38.549144 }
  98: { name: Arca Mania, lat: -3.71699, lon: -38.558243 }
  99: { name: Praça Carlito Pamplona, lat: -3.71597, lon: -38.56056 }
  100: { name: Frangolandia - Theberge, lat: -3.71442, lon: -38.56491 }
  101: { name: Transnordestina / Sopai, lat: -3.71331, lon: -38.56966 }
  102: { name: Climeo Sargento Herminio, lat: -3.725557, lon: -38.55516 }
  103: { name: Polo de Lazer Sargento Herminio, lat: -3.726567, lon: -38.558121 }
  104: { name: RioMar Kennedy, lat: -3.726767, lon: -38.568744 }
  105: { name: Supermercado Guara - Theberge, lat: -3.722931, lon: -38.567458 }
  106: { name: Farmacia Conviva Sargento Herminio, lat: -3.728628, lon: -38.571759 }
  107: { name: Empresa Guararapes, lat: -3.733862, lon: -38.584532 }
  108: { name: Terminal Antônio Bezerra, lat: -3.737657, lon: -38.583593 }
  109: { name: Parque Rachel de Queiroz, lat: -3.733814, lon: -38.569101 }
  110: { name: Dom Lino, lat: -3.735584, lon: -38.557252 }
  111: { name: Capela de Sao Sebastiao - Dendê, lat: -3.77375, lon: -38.46406 }
  112: { name: Mercado Sao Sebastiao, lat: -3.730372, lon: -38.539909 }
  113: { name: Theatro Jose de Alencar, lat: -3.727, lon: -38.530914 }
  114: { name: Praça da Estacao, lat: -3.722174, lon: -38.52934 }
  115: { name: Mercado Central, lat: -3.723283, lon: -38.524278 }
  116: { name: Rua dos Coqueiros - Dendê, lat: -3.77202, lon: -38.471557 }
  117: { name: Praça da Justica, lat: -3.772668, lon: -38.475753 }
  118: { name: Defensoria Publica do Ceara, lat: -3.77355, lon: -38.48673 }
  119: { name: Câmara Municipal de Fortaleza, lat: -3.767837, lon: -38.496649 }
  120: { name: Codisman Rogaciano Leite, lat: -3.770959, lon: -38.498029 }
  121: { name: Praça Joao Ventura Martins, lat: -3.775455, lon: -38.500344 }
  122: { name: Areninha Lagoa do Zeza, lat: -3.78113, lon: -38.50163 }
  123: { name: Jose Leon, lat: -3.787514, lon: -38.503486 }
  124: { name: Floricultura Olho D'agua, lat: -3.788147, lon: -38.500705 }
  125: { name: Praça Nossa Senhora da Aparecida, lat: -3.78714, lon: -38.49681 }
  126: { name: Ari de Sa - Washington Soares, lat: -3.789338, lon: -38.480224 }
  127: { name: Conjunto Alvorada, lat: -3.790979, lon: -38.475904 }
  128: { name: Via Sul Shopping, lat: -3.794723, lon: -38.479907 }
  129: { name: Correios Oliveira Paiva, lat: -3.796075, lon: -38.483384 }
  130: { name: Galeria Tio Sam, lat: -3.796111, lon: -38.488859 }
  131: { name: Smart Fit Oliveira Paiva, lat: -3.79557, lon: -38.49399 }
  132: { name: Igreja Nossa Senhora da Gloria, lat: -3.796495, lon: -38.500447 }
  133: { name: AMC, lat: -3.80079, lon: -38.49763 }
  134: { name: Viena Weyne, lat: -3.800496, lon: -38.493785 }
  135: { name: Praça Lago Jacarey, lat: -3.801555, lon: -38.490129 }
  136: { name: Hospital do Coracao Messejana, lat: -3.814865, lon: -38.498202 }
  137: { name: Cometa Frei Cirilo, lat: -3.81919, lon: -38.49634 }
  138: { name: Detran Messejana, lat: -3.8233, lon: -38.49458 }
  139: { name: Plaza Shopping, lat: -3.833663, lon: -38.490268 }
  140: { name: Praça Igreja Matriz Messejana, lat: -3.83152, lon: -38.494181 }
  141: { name: Terminal de Messejana, lat: -3.832133, lon: -38.50106 }
  142: { name: Praça Paulo Benevides, lat: -3.83488, lon: -38.499068 }
  143: { name: Corpo de Bombeiros Messejana, lat: -3.836983, lon: -38.494017 }
  144: { name: Patio Messejana, lat: -3.844097, lon: -38.494293 }
  145: { name: Shopping Fortaleza Sul, lat: -3.759706, lon: -38.534912 }
  146: { name: VLT Borges de Melo, lat: -3.76051, lon: -38.52884 }
  147: { name: Praça Vila Uniao, lat: -3.768606, lon: -38.533826 }
  148: { name: Cagece - Praça do Vaqueiro, lat: -3.771825, lon: -38.535379 }
  149: { name: VLT Expedicionarios, lat: -3.771003, lon: -38.54323 }
  150: { name: Raul Cabral, lat: -3.76803, lon: -38.54586 }
  151: { name: Alan Kardec, lat: -3.764971, lon: -38.54962 }
  152: { name: Nidobox - Des. Praxedes, lat: -3.75908, lon: -38.550326 }
  153: { name: Center Box - Jose Bastos, lat: -3.75453, lon: -38.55606 }
  154: { name: Humberto Monte, lat: -3.749009, lon: -38.560647 }
  155: { name: Praça Monsenhor Linhares, lat: -3.745633, lon: -38.560662 }
  156: { name: Christus Parquelândia, lat: -3.74566, lon: -38.56327 }
  157: { name: Biblioteca Campus do Pici, lat: -3.742312, lon: -38.57496 }
  158: { name: Posto Oliveira Pombo, lat: -3.754923, lon: -38.565244 }
  159: { name: Praça Maua, lat: -3.755643, lon: -38.568156 }
  160: { name: Lavanderia Lourdes Ary, lat: -3.758626, lon: -38.570616 }
  161: { name: Praça Dr Juracy Magalhaes, lat: -3.758109, lon: -38.562591 }
  162: { name: IMPARH, lat: -3.76047, lon: -38.55645 }
  163: { name: Estacao Juscelino Kubitscheck, lat: -3.766654, lon: -38.559615 }
  164: { name: Igreja N. S. Aparecida - Montese, lat: -3.768394, lon: -38.551477 }
  165: { name: VLT Montese, lat: -3.773438, lon: -38.553391 }
  166: { name: Gov. Joao Carlos, lat: -3.77685, lon: -38.55122 }
  167: { name: Credlar - Silas Munguba, lat: -3.788337, lon: -38.54674 }
  168: { name: Uece, lat: -3.785841, lon: -38.551632 }
  169: { name: Praça Parque das Nacoes, lat: -3.784459, lon: -38.556006 }
  170: { name: Jose Meneleu, lat: -3.78092, lon: -38.557938 }
  171: { name: Uninassau - Parangaba, lat: -3.777092, lon: -38.56202 }
  172: { name: Terminal da Parangaba, lat: -3.776296, lon: -38.564338 }
  173: { name: Areninha Parangaba, lat: -3.773745, lon: -38.567582 }
  174: { name: Terminal Lagoa, lat: -3.77081, lon: -38.57065 }
  175: { name: North Shopping Joquei, lat: -3.766009, lon: -38.574897 }
  176: { name: Lagoa da Parangaba, lat: -3.76517, lon: -38.56731 }
  177: { name: Frotinha Parangaba, lat: -3.778672, lon: -38.571678 }
  178: { name: Areninha Vila Betânia - Maraponga, lat: -3.783728, lon: -38.564209 }
  180: { name: BNB - Parangaba, lat: -3.77997, lon: -38.5735 }
  181: { name: Cuca Pici, lat: -3.752908, lon: -38.582035 }
  182: { name: Praça do Montenegro, lat: -3.779953, lon: -38.578011 }
  183: { name: Pavao Misterioso, lat: -3.781941, lon: -38.580567 }
  184: { name: Regional 10, lat: -3.787417, lon: -38.585383 }
  185: { name: Terminal Siqueira, lat: -3.790273, lon: -38.587997 }
  186: { name: Escola Santos Dumont, lat: -3.79369, lon: -38.5943 }
  187: { name: Praça Henrique Jorge, lat: -3.760351, lon: -38.585284 }
  188: { name: Supermercado Risorlange, lat: -3.794326, lon: -38.600566 }
  189: { name: Oscar Araripe, lat: -3.791067, lon: -38.599609 }
  190: { name: Samaria, lat: -3.789363, lon: -38.605378 }
  191: { name: Praça Santa Cecilia, lat: -3.7904, lon: -38.60952 }
  192: { name: Centro Cultural Bom Jardim, lat: -3.78624, lon: -38.609854 }
  193: { name: Braganca, lat: -3.786439, lon: -38.598064 }
  194: { name: Vital Brasil, lat: -3.78062, lon: -38.588729 }
  195: { name: CEDCE - SESI Barra, lat: -3.707651, lon: -38.583768 }
  196: { name: Praça da Juventude, lat: -3.77807, lon: -38.600234 }
  197: { name: Caixa Conjunto Ceara, lat: -3.774751, lon: -38.605353 }
  198: { name: Terminal Conjunto Ceara, lat: -3.773061, lon: -38.607396 }
  199: { name: Praça Ferroviario, lat: -3.709018, lon: -38.589982 }
  200: { name: Mercado dos Peixes Av Beira Mar, lat: -3.721899, lon: -38.480341 }
  201: { name: Otávio Paranhos, lat: -3.724265, lon: -38.586249 }
  202: { name: Igreja N. S. Saude, lat: -3.72523, lon: -38.484439 }
  203: { name: Ginasio Paulo Sarasate, lat: -3.737994, lon: -38.515033 }
  204: { name: PSF Mariusa Silva de Souza, lat: -3.781941, lon: -38.584064 }
  205: { name: Mozart Lucena, lat: -3.72071, lon: -38.59624 }
  207: { name: Praça Joaquim Tavora, lat: -3.752962, lon: -38.516696 }
  208: { name: Praça do Polar, lat: -3.710047, lon: -38.593195 }
  209: { name: Heraclito Graca, lat: -3.73444, lon: -38.52193 }
  210: { name: Igreja N. S de Lourdes, lat: -3.722267, lon: -38.560043 }
  211: { name: EM Bergson Gurjão Freitas, lat: -3.756522, lon: -38.592538 }
  212: { name: Areninha Antony Costa, lat: -3.74479, lon: -38.589818 }
  213: { name: Praça Autran Nunes, lat: -3.750394, lon: -38.592745 }
  214: { name: Praça Dom Bosco, lat: -3.764057, lon: -38.590849 }
  215: { name: Paróquia Santíssima Trindade, lat: -3.829246, lon: -38.554521 }
  216: { name: Mini Terminal José Walter, lat: -3.821204, lon: -38.558376 }
  217: { name: Mercado Público do José Walter, lat: -3.834658, lon: -38.556547 }
  218: { name: Praça Padre Cícero, lat: -3.828436, lon: -38.559757 }
  219: { name: Fontana di Genova, lat: -3.81402, lon: -38.491982 }
  220: { name: Frei Vidal, lat: -3.756431, lon: -38.517509 }
  221: { name: Hotel Mareiro, lat: -3.725043, lon: -38.499291 }
  222: { name: Praça Humberto Albano, lat: -3.784471, lon: -38.568051 }
  226: { name: Gonzaguinha Messejana, lat: -3.822617, lon: -38.481511 }
  227: { name: Areninha Jardim Iracema, lat: -3.718278, lon: -38.580486 }
  228: { name: Posto de Saude Floresta, lat: -3.717555, lon: -38.571849 }
  229: { name: Parque Dom Aloisio Lorscheider, lat: -3.809148, lon: -38.554799 }
  231: { name: Rua Benjamim Brasil, lat: -3.808486, lon: -38.557899 }
  235: { name: Praça MRV, lat: -3.794579, lon: -38.562985 }
  238: { name: Praça Joaquim Nogueira, lat: -3.738289, lon: -38.594231 }
  239: { name: Frotinha Antonio Bezerra, lat: -3.737561, lon: -38.590362 }
  240: { name: UPA Vila Velha, lat: -3.71704, lon: -38.60171 }
  244: { name: Areninha Thauzer Parente, lat: -3.724159, lon: -38.592933 }
  245: { name: Drogasil - Cel Carvalho, lat: -3.717626, lon: -38.587779 }
  246: { name: CenterBox - Coronel Carvalho, lat: -3.714074, lon: -38.588884 }
  247: { name: Conjunto Pe. Hélio Campos, lat: -3.711857, lon: -38.573778 }
  248: { name: Praça do Canal, lat: -3.717594, lon: -38.595273 }
  249: { name: EEFM Dona Hilza Diogo de Oliveira, lat: -3.714482, lon: -38.596817 }
  259: { name: Hospital da Mulher, lat: -3.761681, lon: -38.572168 }
  260: { name: Bloco IEFES - UFC, lat: -3.753239, lon: -38.573491 }
  262: { name: Praça Pirocaia, lat: -3.762794, lon: -38.543574 }
  264: { name: Maraponga Mart Moda, lat: -3.797801, lon: -38.563916 }
  267: { name: Praça do Itaperi, lat: -3.814407, lon: -38.556375 }
  269: { name: Atacadao Vila Peri, lat: -3.784974, lon: -38.58157 }
  271: { name: EMTI Maria da Hora, lat: -3.754354, lon: -38.595102 }
  282: { name: Castelo de Castro, lat: -3.835713, lon: -38.521514 }
  283: { name: COGERH Ministro José Américo, lat: -3.810199, lon: -38.493063 }
  284: { name: Cel. João de Oliveira, lat: -3.82308, lon: -38.48689 }
  286: { name: Areninha Conjunto Palmeiras, lat: -3.846117, lon: -38.522081 }
  288: { name: Feira do São Cristóvão, lat: -3.83008, lon: -38.5213 }
  289: { name: UPA do Jangurussu, lat: -3.838872, lon: -38.522126 }
  290: { name: Areninha do Jangurussu, lat: -3.828787, lon: -38.513232 }
  291: { name: Regional 9, lat: -3.829679, lon: -38.509664 }
  292: { name: Areninha Sitio Sao Joao, lat: -3.849273, lon: -38.520872 }
  293: { name: Odontoart Aguanambi, lat: -3.752459, lon: -38.523233 }
  295: { name: Polo de Lazer Cj Ceara, lat: -3.770155, lon: -38.605686 }
