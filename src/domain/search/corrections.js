import { distance } from 'fastest-levenshtein';
import { sortByKey } from '../collections.js';
import { findByPrefix, getSearchIndex } from './searchIndex.js';

const MAX_ALTERNATIVES = 4;
const PREFIX_PENALTY = 0.5;
const MIN_NEGATED_WORD_LENGTH = 5;

/**
 * Yields the word lists that `words` may have been meant as, likeliest first. `terms` are the
 * resolved words. A word that the catalog knows is only respelled to complete a recipe's name.
 */
export function* generateCorrections(index, words, terms) {
  // A short word is one edit from too many others: "no nuts" must not become "no nutmeg".
  if (terms.some(({ word, isNegated }) => isNegated && word.length < MIN_NEGATED_WORD_LENGTH))
    return;
  const { vocabulary } = getSearchIndex(index);
  yield* listDecadeCorrections(words);
  yield* listJoinedWordCorrections(vocabulary, words);
  const unknownWords = terms.filter(({ matches }) => matches.size === 0).map(({ word }) => word);
  yield* listNameCorrections(words, terms);
  yield* listSpellingCorrections(vocabulary, words, unknownWords);
}

/** "1930" → "1930s", which is one keystroke away. */
function listDecadeCorrections(words) {
  const lastWord = words[words.length - 1];
  return /^\d{3}0$/.test(lastWord) ? [[...words.slice(0, -1), `${lastWord}s`]] : [];
}

/** "side car" → "sidecar". */
function listJoinedWordCorrections(vocabulary, words) {
  return words.slice(1).flatMap((word, previousPosition) => {
    const joinedWord = words[previousPosition] + word;
    if (findByPrefix(vocabulary, joinedWord).length === 0) return [];
    return [
      [...words.slice(0, previousPosition), joinedWord, ...words.slice(previousPosition + 2)],
    ];
  });
}

/** "mai thai" → "mai tai": a name that has one of the words and is one edit from the whole text. */
function listNameCorrections(words, terms) {
  const text = words.join(' ');
  return terms
    .flatMap(({ matches }) => [...matches.keys()].filter(({ field }) => field === 'name'))
    .map(({ phrases }) => phrases[0])
    .filter((name) => countEdits(text, name, 1) <= 1)
    .map((name) => name.split(' '));
}

/** "daquiri" → "daiquiri". Alternatives are tried for the first unknown word only. */
function listSpellingCorrections(vocabulary, words, unknownWords) {
  const spellingsByWord = new Map();
  for (const word of unknownWords) {
    const spellings = findSimilarWords(vocabulary, word);
    if (spellings.length === 0) return [];
    spellingsByWord.set(word, spellings);
  }
  const [firstUnknownWord] = unknownWords;
  return (spellingsByWord.get(firstUnknownWord) ?? []).map((spelling) =>
    words.map((word) =>
      word === firstUnknownWord ? spelling : (spellingsByWord.get(word)?.[0] ?? word),
    ),
  );
}

function findSimilarWords(vocabulary, typedWord) {
  if (typedWord.length < 3 || /\d/.test(typedWord)) return [];
  const maxEdits = typedWord.length < 7 ? 1 : 2;

  // The first letter is rarely the wrong one, so the other words are only compared as a last resort.
  const sameInitialWords = rankWords(vocabulary.get(typedWord[0]) ?? [], (word) =>
    Math.min(countEdits(typedWord, word, maxEdits), countPrefixEdits(typedWord, word)),
  );
  if (sameInitialWords.length > 0 || typedWord.length < 4) return sameInitialWords;
  return rankWords([...vocabulary.values()].flat(), (word) => countEdits(typedWord, word, 1));
}

/** The closest words of `items`; among equally close words, those of more recipes first. */
function rankWords(items, getEditCount) {
  const closeItems = items.filter(({ word }) => getEditCount(word) < Infinity);
  const countRecipes = ({ attributes }) =>
    attributes.reduce((count, { recipes }) => count + recipes.length, 0);
  return sortByKey(sortByKey(closeItems, countRecipes, 'desc'), ({ word }) => getEditCount(word))
    .slice(0, MAX_ALTERNATIVES)
    .map(({ word }) => word);
}

/** Compares a half-typed word with the start of `word`, so that "daqui" already finds "daiquiri". */
function countPrefixEdits(typedWord, word) {
  const { length } = typedWord;
  if (length < 4 || word.length <= length) return Infinity;
  const editCount = Math.min(
    countEdits(typedWord, word.slice(0, length), 1),
    countEdits(typedWord, word.slice(0, length + 1), 1),
  );
  return editCount + PREFIX_PENALTY;
}

/** The edit distance, where two swapped letters are one edit; Infinity above `maxEdits`. */
function countEdits(left, right, maxEdits) {
  if (Math.abs(left.length - right.length) > maxEdits) return Infinity;
  let editCount = distance(left, right);
  if (editCount === 2 && sortLetters(left) === sortLetters(right)) editCount = 1;
  return editCount <= maxEdits ? editCount : Infinity;
}

function sortLetters(word) {
  return [...word].sort().join('');
}
