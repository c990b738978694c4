import type { PlaceKind } from '@/features/transit-data/domain/timetable';

import type { Destination } from './destination';
import type { SearchWord } from './search-words';

const STATION_KEYWORDS = 'estação metrô metrofor trem vlt station subway train';

/** What riders call any place of a kind, in Portuguese and English. */
const KIND_KEYWORDS: Readonly<Record<PlaceKind, string>> = {
  airport: 'aeroporto airport terminal',
  beach: 'praia beach',
  bus_terminal: 'terminal ônibus bus',
  church: 'igreja church',
  court: 'fórum justiça tribunal court courthouse',
  culture: 'cultura culture',
  government: 'governo government',
  health: 'saúde health',
  mall: 'shopping mall center centre',
  market: 'mercado market',
  museum: 'museu museum',
  park: 'parque park',
  school: 'escola colégio school',
  square: 'praça square',
  stadium: 'estádio futebol stadium football soccer',
  theatre: 'teatro theatre theater',
  university: 'universidade faculdade university college',
};

/** Abbreviations, synonyms and English translations, by the unaccented word of a name. */
const WORD_KEYWORDS = new Map(
  Object.entries({
    aeroporto: 'airport',
    arco: 'arch',
    arte: 'art',
    artes: 'arts',
    basica: 'posto ubs clinic',
    biblioteca: 'library',
    camara: 'vereadores council',
    catedral: 'cathedral',
    cemiterio: 'cemetery',
    centro: 'center centre',
    cinema: 'movies',
    cinemas: 'cinema movies',
    cinepolis: 'cinema movies',
    cineteatro: 'cinema movies',
    conjunto: 'cj',
    crianca: 'infantil children',
    delegacia: 'polícia police',
    delegacias: 'delegacia polícia police',
    direito: 'law',
    doutor: 'dr',
    dr: 'doutor',
    estatua: 'statue',
    eventos: 'convenções convention events',
    exercito: 'militar army military',
    familia: 'posto csf psf ubs clinic',
    feira: 'fair',
    feirinha: 'feira fair',
    fotografia: 'photography',
    ifce: 'instituto federal ceará',
    geral: 'general',
    industria: 'industry',
    infantil: 'criança children',
    inss: 'previdência social',
    jardim: 'jd',
    kinoplex: 'cinema movies',
    lagoa: 'lake lagoon',
    maternidade: 'maternity',
    medicina: 'medicine',
    mulher: 'women',
    multicine: 'cinema movies',
    nossa: 'ns nsa',
    padre: 'pe',
    parque: 'pq park',
    passaporte: 'passport',
    policia: 'police',
    policial: 'delegacia dp polícia police',
    policlinica: 'clínica clinic',
    posto: 'ubs clinic',
    praca: 'pça',
    prefeitura: 'city town hall',
    pronto: 'emergência emergency',
    rodoviaria: 'rodoviário bus coach station',
    sangue: 'doar blood donation',
    santa: 'sta',
    senhora: 'sra',
    ubs: 'posto unidade básica clinic',
    uece: 'universidade estadual ceará',
    ufc: 'universidade federal ceará',
    ufca: 'universidade federal cariri',
    universitario: 'university',
    upa: 'unidade pronto atendimento emergência emergency',
    urca: 'universidade regional cariri',
    uva: 'universidade estadual vale acaraú',
    vila: 'vl',
  }),
);

/** Returns the words that find `destination` although its `nameWords` do not include them. */
export function getKeywordText(destination: Destination, nameWords: readonly SearchWord[]): string {
  const keywords = nameWords.flatMap(({ spelling }) => WORD_KEYWORDS.get(spelling) ?? []);
  if (destination.type === 'station') return [STATION_KEYWORDS, ...keywords].join(' ');
  const { kind, category } = destination.place;
  if (category === 'hospital') keywords.push('hospital');
  return [KIND_KEYWORDS[kind], ...keywords].join(' ');
}
