/** These join the words of a spoken request ("the mezcal one with ginger") and need not match. */
export const STOP_WORDS = 'a an and but by either from in n number of or the with'.split(' ');

/** Stop words only before "with" or "without", because names have them too. */
export const PLACEHOLDER_NOUNS = [
  'anything',
  'cocktail',
  'cocktails',
  'drink',
  'drinks',
  'one',
  'something',
];

export const DATE_KEYWORDS = ['after', 'before', 'between', 'since'];
export const PAGE_KEYWORDS = ['p', 'pp', 'pg', 'page'];
export const EXCLUSION_KEYWORDS = ['no', 'not', 'without'];

/** Stop words only after a negation: "not too sweet". */
export const QUANTIFIERS = ['any', 'so', 'too', 'very'];

/** These continue an exclusion: "no egg or cream". */
export const CONJUNCTIONS = ['and', 'nor', 'or'];

/** The words that name nothing by themselves. */
export const CONNECTIVES = [...STOP_WORDS, ...CONJUNCTIONS, ...EXCLUSION_KEYWORDS];
