/** One word of a name or a query. */
export interface SearchWord {
  /** In lower case, without accents. */
  readonly spelling: string;
  /** Equal for the spellings that Brazilian Portuguese pronounces alike. */
  readonly sound: string;
}

const STOP_WORDS = new Set('a as da das de do dos e em na no o of os the'.split(' '));

/** Roman numerals are the canonical form, because "I" must remain a prefix of "II" and of "Iate". */
const ROMAN_NUMERALS = new Map([
  ['2', 'ii'],
  ['dois', 'ii'],
  ['two', 'ii'],
  ['3', 'iii'],
  ['tres', 'iii'],
  ['three', 'iii'],
  ['4', 'iv'],
  ['quatro', 'iv'],
  ['four', 'iv'],
]);
const NUMERAL_PATTERN = /^(\d+|i+|iv)$/;

/** Applied in order to a word whose only diacritic is the cedilla. */
const SOUND_RULES: readonly (readonly [RegExp, string])[] = [
  [/y/g, 'i'],
  [/w/g, 'v'],
  [/ph/g, 'f'],
  [/s?ch|sh/g, 'x'],
  [/([ln])h/g, '$1i'],
  [/h/g, ''],
  [/ç|z|[sx]?c(?=[ei])/g, 's'],
  [/qu(?=[ei])|[cq]/g, 'k'],
  [/g(?=[ei])/g, 'j'],
  [/gu(?=[ei])/g, 'g'],
  [/([lm])\1/g, '$1'],
  // At the end of a syllable, "m" and "n" both nasalise the vowel and "l" sounds like "u".
  [/m(?![aeiou])/g, 'n'],
  [/l(?![aeiou])/g, 'u'],
  // Unstressed "e" and "o" sound like "i" and "u".
  [/e/g, 'i'],
  [/o/g, 'u'],
  [/(.)\1+/g, '$1'],
];

export function createWord(text: string): SearchWord {
  const unaccented = text.replaceAll('ç', 'c');
  const spelling = ROMAN_NUMERALS.get(unaccented) ?? unaccented;
  if (NUMERAL_PATTERN.test(spelling)) return { spelling, sound: spelling };
  let sound = text;
  for (const [pattern, replacement] of SOUND_RULES) sound = sound.replace(pattern, replacement);
  return { spelling, sound };
}

/** Returns the words of `text` in lower case, with no punctuation and no diacritic but "ç". */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('c\u0327', 'ç')
    .replace(/\p{M}/gu, '')
    // "H.G.F." is one word.
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1');
  return foldedText.match(/\p{L}+|\d+/gu) ?? [];
}

/** Removes articles and prepositions, unless `words` has nothing else. */
export function removeStopWords(words: readonly SearchWord[]): readonly SearchWord[] {
  const contentWords = words.filter(({ spelling }) => !STOP_WORDS.has(spelling));
  return contentWords.length > 0 ? contentWords : words;
}

export function joinSpellings(words: readonly SearchWord[]): string {
  return words.map(({ spelling }) => spelling).join('');
}
