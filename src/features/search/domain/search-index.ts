import MiniSearch from 'minisearch';

import { getItem, memoizeByObject } from '@/core/collections';
import { getLine, type TransitData } from '@/features/transit-data/domain/transit-data';

import { type Destination, findNearestStation, getStationOrPlace } from './destination';
import { getKeywordText } from './search-keywords';
import {
  createWord,
  joinSpellings,
  removeStopWords,
  type SearchWord,
  splitWords,
} from './search-words';

export interface SearchEntry {
  readonly destination: Destination;
  readonly region: string;
  /** The name, then each alias, without stop words. */
  readonly names: readonly (readonly SearchWord[])[];
}

/**
 * - `name`: the words of the name and aliases.
 * - `keyword`: the kind, synonyms, translations, and each name without its spaces.
 * - `area`: the city, the neighbourhood or address, and the lines.
 * - `sound`: the sounds of `name` and `keyword`. `areaSound`: those of `area`.
 */
const SEARCH_FIELDS = ['name', 'keyword', 'area', 'sound', 'areaSound'] as const;
export type SearchField = (typeof SEARCH_FIELDS)[number];

/** `id` is the entry's index. Each field is its terms, separated by spaces. */
type SearchDocument = { readonly id: number } & Readonly<Record<SearchField, string>>;

export interface SearchIndex {
  /** Stations, then places, each in the data's order. */
  readonly entries: readonly SearchEntry[];
  readonly engine: MiniSearch<SearchDocument>;
}

function getAreaText(data: TransitData, destination: Destination): string {
  if (destination.type === 'place') {
    return `${destination.place.neighbourhood} ${destination.place.city}`;
  }
  const { address, city, lineIds } = destination.station;
  return [address, city, ...lineIds.map((lineId) => getLine(data, lineId).name)].join(' ');
}

/** Lets "beiramar" find "Beira-Mar", and "josedealencar" find "José de Alencar". */
function listJoinedSounds(words: readonly SearchWord[]): string[] {
  const sounds = words.map(({ sound }) => sound);
  const pairs = sounds.slice(1).map((sound, index) => getItem(sounds, index) + sound);
  return [...pairs, sounds.join('')];
}

function joinTerms(terms: readonly string[]): string {
  return [...new Set(terms)].join(' ');
}

function createWordParser(): (text: string) => SearchWord[] {
  // Most words repeat across entries, and deriving a sound is the slowest step of indexing.
  const wordsByText = new Map<string, SearchWord>();
  return (text) =>
    splitWords(text).map((wordText) => {
      const word = wordsByText.get(wordText) ?? createWord(wordText);
      wordsByText.set(wordText, word);
      return word;
    });
}

export function buildSearchIndex(data: TransitData): SearchIndex {
  const { stations, places } = data.timetable;
  const destinations = [
    ...stations.map((station): Destination => ({ type: 'station', station })),
    ...places.map((place): Destination => ({ type: 'place', place })),
  ];
  const regionsByCity = new Map(stations.map(({ city, region }) => [city, region]));
  const parseWords = createWordParser();
  const engine = new MiniSearch<SearchDocument>({
    fields: [...SEARCH_FIELDS],
    tokenize: (terms) => terms.split(' '),
    processTerm: (term) => term,
  });

  const entries = destinations.map((destination, id): SearchEntry => {
    const { name, aliases, city } = getStationOrPlace(destination);
    const names = [name, ...aliases].map(parseWords);
    const nameWords = names.flat();
    const keywords = parseWords(getKeywordText(destination, nameWords));
    const areaWords = parseWords(getAreaText(data, destination));
    engine.add({
      id,
      name: joinTerms(nameWords.map(({ spelling }) => spelling)),
      keyword: joinTerms([
        ...keywords.map(({ spelling }) => spelling),
        ...names.map(joinSpellings),
      ]),
      area: joinTerms(areaWords.map(({ spelling }) => spelling)),
      sound: joinTerms([
        ...[...nameWords, ...keywords].map(({ sound }) => sound),
        ...names.flatMap(listJoinedSounds),
      ]),
      areaSound: joinTerms(areaWords.map(({ sound }) => sound)),
    });
    const region =
      destination.type === 'station'
        ? destination.station.region
        : (regionsByCity.get(city) ?? findNearestStation(data, destination.place).station.region);
    return { destination, region, names: names.map(removeStopWords) };
  });
  return { entries, engine };
}

/** Builds the index on first use, so that it costs nothing at launch. */
export const getSearchIndex = memoizeByObject(buildSearchIndex);
