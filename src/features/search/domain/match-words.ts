import type { SearchField, SearchIndex } from './search-index';
import type { SearchWord } from './search-words';

/** The match cost of each matching entry, by entry index. Lower is better. */
export type MatchCosts = ReadonlyMap<number, number>;

const FIELD_COSTS: Readonly<Record<SearchField, number>> = {
  name: 0,
  keyword: 0,
  sound: 2,
  area: 3,
  areaSound: 5,
};
const PREFIX_COST = 1;
const TYPO_COST = 6;

const SPELLING_FIELDS: SearchField[] = ['name', 'keyword', 'area'];
const SOUND_FIELDS: SearchField[] = ['sound', 'areaSound'];
/** A shorter word sounds like too many others. */
const MIN_SOUND_LENGTH = 4;
/** A word may have one typo from 4 letters on, and two from 6. */
const MIN_LENGTHS_BY_TYPO_COUNT = [4, 6];

export const MAX_TYPO_COUNT = MIN_LENGTHS_BY_TYPO_COUNT.length;

function getTermCost(queryTerm: string, indexedTerm: string): number {
  if (indexedTerm === queryTerm) return 0;
  return indexedTerm.startsWith(queryTerm) ? PREFIX_COST : TYPO_COST;
}

function matchWord(index: SearchIndex, word: SearchWord, maxTypoCount: number): MatchCosts {
  const costs = new Map<number, number>();

  function matchTerm(term: string, fields: SearchField[]): void {
    const typoCount = MIN_LENGTHS_BY_TYPO_COUNT.filter((length) => term.length >= length).length;
    const fuzzy = Math.min(typoCount, maxTypoCount);
    for (const { id, match } of index.engine.search(term, { fields, prefix: true, fuzzy })) {
      let cost = costs.get(id) ?? Infinity;
      for (const [indexedTerm, matchedFields] of Object.entries(match)) {
        const termCost = getTermCost(term, indexedTerm);
        for (const field of fields) {
          if (matchedFields.includes(field)) cost = Math.min(cost, FIELD_COSTS[field] + termCost);
        }
      }
      costs.set(id, cost);
    }
  }

  matchTerm(word.spelling, SPELLING_FIELDS);
  if (word.spelling.length >= MIN_SOUND_LENGTH) matchTerm(word.sound, SOUND_FIELDS);
  return costs;
}

/** Returns the entries that match every one of `words`, with the sum of the words' costs. */
export function matchWords(
  index: SearchIndex,
  words: readonly SearchWord[],
  maxTypoCount: number,
): MatchCosts {
  const [word, ...otherWords] = words;
  if (word === undefined) return new Map();
  const wordCosts = matchWord(index, word, maxTypoCount);
  if (otherWords.length === 0 || wordCosts.size === 0) return wordCosts;

  const costs = new Map<number, number>();
  for (const [entryIndex, otherCost] of matchWords(index, otherWords, maxTypoCount)) {
    const wordCost = wordCosts.get(entryIndex);
    if (wordCost !== undefined) costs.set(entryIndex, wordCost + otherCost);
  }
  return costs;
}
