import type { SearchField, SearchIndex } from './search-index';
import type { SearchWord } from './search-words';

/** The match cost of each matching entry, by entry index. Lower is better. */
export type MatchCosts = ReadonlyMap<number, number>;

/** One look-up in the index. */
interface Lookup {
  readonly term: string;
  readonly fields: SearchField[];
  /** Added to the cost of each match. */
  readonly cost: number;
  /** Without it, `term` matches a whole word or its prefix. */
  readonly maxEditCount?: number;
}

const FIELD_COSTS: Readonly<Record<SearchField, number>> = {
  name: 0,
  keyword: 0,
  sound: 2,
  area: 3,
  areaSound: 5,
};
const INEXACT_COST = 1;
const TYPO_COST = 6;

/** A shorter word, or a shorter sound, resembles too many others. */
const MIN_INEXACT_WORD_LENGTH = 4;
const MIN_SOUND_LENGTH = 3;
/** A word may have one typo from 4 letters on, and two from 7. */
const MIN_LENGTHS_BY_TYPO_COUNT = [MIN_INEXACT_WORD_LENGTH, 7];

export const MAX_TYPO_COUNT = MIN_LENGTHS_BY_TYPO_COUNT.length;

/** The library counts two swapped letters as two edits, but they are one typo. */
function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}

function listTypoLookups(term: string, fields: SearchField[], maxTypoCount: number): Lookup[] {
  const typoCount = MIN_LENGTHS_BY_TYPO_COUNT.filter((length) => term.length >= length).length;
  const maxEditCount = Math.min(typoCount, maxTypoCount);
  if (maxEditCount === 0) return [];
  return [
    { term, fields, cost: TYPO_COST, maxEditCount },
    ...listTranspositions(term).map((other) => ({
      term: other,
      fields,
      cost: TYPO_COST,
      maxEditCount: 0,
    })),
  ];
}

function listLookups({ spelling, sound }: SearchWord, maxTypoCount: number): Lookup[] {
  const lookups: Lookup[] = [
    { term: spelling, fields: ['name', 'keyword', 'area'], cost: 0 },
    ...listTypoLookups(spelling, ['name', 'keyword'], maxTypoCount),
  ];
  if (spelling.length < MIN_INEXACT_WORD_LENGTH || sound.length < MIN_SOUND_LENGTH) return lookups;
  return [
    ...lookups,
    { term: sound, fields: ['sound', 'areaSound'], cost: 0 },
    ...listTypoLookups(sound, ['sound'], maxTypoCount),
  ];
}

/** `match` lists the fields in which each indexed term of one entry occurs. */
function getMatchCost({ term, fields, cost }: Lookup, match: Record<string, string[]>): number {
  let minCost = Infinity;
  for (const [indexedTerm, matchedFields] of Object.entries(match)) {
    const termCost = indexedTerm === term ? cost : cost + INEXACT_COST;
    for (const field of fields) {
      if (matchedFields.includes(field)) minCost = Math.min(minCost, termCost + FIELD_COSTS[field]);
    }
  }
  return minCost;
}

function matchWord(index: SearchIndex, word: SearchWord, maxTypoCount: number): MatchCosts {
  const costs = new Map<number, number>();
  for (const lookup of listLookups(word, maxTypoCount)) {
    const { term, fields, maxEditCount } = lookup;
    const options = { fields, prefix: maxEditCount === undefined, fuzzy: maxEditCount };
    for (const { id, match } of index.engine.search(term, options)) {
      costs.set(id, Math.min(costs.get(id) ?? Infinity, getMatchCost(lookup, match)));
    }
  }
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
