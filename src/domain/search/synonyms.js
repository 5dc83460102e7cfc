const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

const WORD_PAIRS = [
  ...NUMBER_WORDS.map((word, index) => [word, String(index + 1)]),
  ['eighteenth', '18th'],
  ['nineteenth', '19th'],
  ['twentieth', '20th'],
  ['saint', 'st'],
  ['doctor', 'dr'],
  ['mister', 'mr'],
];

const SYNONYM_BY_WORD = new Map([
  ...WORD_PAIRS,
  ...WORD_PAIRS.map(([word, abbreviation]) => [abbreviation, word]),
  ['n', 'and'],
]);

const SYNONYMS_BY_PHRASE = new Map([['no alcohol', ['non alcoholic', 'alcohol free', 'mocktail']]]);

/** Words for several ingredients. The catalog's categories ("Pantry", "Juices") are too broad. */
export const INGREDIENT_FAMILIES = new Map([
  ['citrus', ['grapefruit', 'lemon', 'lime', 'orange', 'yuzu']],
  ['dairy', ['butter', 'cream', 'milk']],
]);

/** A folded `phrase` and the other ways to type it: "ward eight" is also "ward 8". */
export function listPhraseVariants(phrase) {
  const variant = phrase
    .split(' ')
    .map((word) => SYNONYM_BY_WORD.get(word) ?? word)
    .join(' ');
  return variant === phrase
    ? [phrase, ...(SYNONYMS_BY_PHRASE.get(phrase) ?? [])]
    : [phrase, variant];
}

/** What `word` could be the plural of: "cherries" → "cherrie", "cherry". */
export function listSingulars(word) {
  if (!/[a-z]{3}s$/.test(word)) return [];
  const singulars = [word.slice(0, -1)];
  if (word.endsWith('ies')) singulars.push(`${word.slice(0, -3)}y`);
  if (/(ch|sh|[osxz])es$/.test(word)) singulars.push(word.slice(0, -2));
  return singulars;
}
