import { getItem } from '@/core/collections';
import type { TransitData } from '@/features/transit-data/domain/transit-data';

import { type Destination, getStationOrPlace } from './destination';
import { matchWords, MAX_TYPO_COUNT } from './match-words';
import { getSearchIndex, type SearchEntry, type SearchIndex } from './search-index';
import {
  createWord,
  joinSpellings,
  removeStopWords,
  type SearchWord,
  splitWords,
} from './search-words';

export interface SearchOptions {
  /** The rider's region, which comes first among equally good matches. */
  readonly region?: string;
  readonly shouldExcludePlaces?: boolean;
}

interface Candidate {
  readonly entry: SearchEntry;
  readonly entryIndex: number;
  readonly cost: number;
}

/** Longer than any name. The rest of a query is ignored. */
export const MAX_QUERY_LENGTH = 80;

function parseWords(text: string): readonly SearchWord[] {
  return removeStopWords(splitWords(text.trim().slice(0, MAX_QUERY_LENGTH)).map(createWord));
}

function isSameWord(word: SearchWord, other: SearchWord): boolean {
  return word.spelling === other.spelling || word.sound === other.sound;
}

function startsWithWord(word: SearchWord, prefix: SearchWord): boolean {
  return word.spelling.startsWith(prefix.spelling) || word.sound === prefix.sound;
}

function countMatchedWords(name: readonly SearchWord[], query: readonly SearchWord[]): number {
  return query.filter((prefix) => name.some((word) => startsWithWord(word, prefix))).length;
}

function hasWholeName({ names }: SearchEntry, query: readonly SearchWord[]): boolean {
  return names.some((name) => name.every((word) => query.some((other) => isSameWord(word, other))));
}

function hasNamePrefix({ names }: SearchEntry, query: readonly SearchWord[]): boolean {
  return names.some((name) =>
    query.every((prefix, wordIndex) => {
      const word = name[wordIndex];
      return word !== undefined && startsWithWord(word, prefix);
    }),
  );
}

/** Tries the words as typed, then without their spaces ("uni for"), then with more and more typos. */
function findCandidates(
  index: SearchIndex,
  query: readonly SearchWord[],
  { shouldExcludePlaces = false }: SearchOptions,
): Candidate[] {
  const joinedQuery = [createWord(joinSpellings(query))];
  const queries = query.length > 1 ? [query, joinedQuery] : [query];
  for (let maxTypoCount = 0; maxTypoCount <= MAX_TYPO_COUNT; maxTypoCount++) {
    for (const words of queries) {
      const candidates = [...matchWords(index, words, maxTypoCount)]
        .map(([entryIndex, cost]) => ({
          entry: getItem(index.entries, entryIndex),
          entryIndex,
          cost,
        }))
        .filter(({ entry }) => !shouldExcludePlaces || entry.destination.type === 'station');
      if (candidates.length > 0) return candidates;
    }
  }
  return [];
}

function rankCandidates(
  candidates: readonly Candidate[],
  query: readonly SearchWord[],
  riderRegion: string | undefined,
): Destination[] {
  return candidates
    .map(({ entry, entryIndex, cost }) => ({
      entry,
      entryIndex,
      cost,
      wholeName: Number(hasWholeName(entry, query)),
      inRiderRegion: Number(entry.region === riderRegion),
      station: Number(entry.destination.type === 'station'),
      namePrefix: Number(hasNamePrefix(entry, query)),
    }))
    .sort(
      (a, b) =>
        a.cost - b.cost ||
        b.wholeName - a.wholeName ||
        b.inRiderRegion - a.inRiderRegion ||
        b.station - a.station ||
        b.namePrefix - a.namePrefix ||
        a.entryIndex - b.entryIndex,
    )
    .map(({ entry }) => entry.destination);
}

/** Returns the stations and places that match every word of `text`, best first. */
export function searchDestinations(
  data: TransitData,
  text: string,
  options: SearchOptions = {},
): Destination[] {
  const query = parseWords(text);
  if (query.length === 0) return [];
  const candidates = findCandidates(getSearchIndex(data), query, options);
  return rankCandidates(candidates, query, options.region);
}

/** Returns the alias that explains a result: one that matches more of `text` than the name does. */
export function findMatchedAlias(destination: Destination, text: string): string | undefined {
  const query = parseWords(text);
  const { name, aliases } = getStationOrPlace(destination);
  const nameMatchCount = countMatchedWords(parseWords(name), query);
  return aliases.find((alias) => countMatchedWords(parseWords(alias), query) > nameMatchCount);
}
