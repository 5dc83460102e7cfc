import { resolveExclusion } from './exclusions.js';
import { CONJUNCTIONS, EXCLUSION_KEYWORDS, PLACEHOLDER_NOUNS, STOP_WORDS } from './keywords.js';
import { findByPrefix, findByWord, getCompoundVocabulary, getSearchIndex } from './searchIndex.js';
import { toSingular } from './synonyms.js';

const INGREDIENT_FIELDS = new Set(['ingredient', 'style']);

/**
 * Resolves the words of a parsed query against the index. A recipe must match every term,
 * `{ word, matches }`, and be in no exclusion, `{ text, recipes }`. `matches` maps each attribute
 * that the word matches to whether it matches a whole word.
 */
export function resolveWords(index, { words, isLastWordComplete }) {
  const terms = [];
  const exclusions = [];
  const nextWords = [...words];
  let exclusion = null;
  while (nextWords.length > 0) {
    const word = nextWords.shift();
    const [nextWord] = nextWords;
    const isNegation =
      EXCLUSION_KEYWORDS.includes(word) || (exclusion !== null && CONJUNCTIONS.includes(word));
    const isLiteralNo = isNegation && followsNoInCatalog(index, nextWord);
    exclusion = isNegation && !isLiteralNo ? resolveExclusion(index, nextWords) : null;

    if (exclusion) {
      exclusions.push(exclusion);
      nextWords.splice(0, exclusion.wordCount);
    } else if (!isStopWord(word, nextWord, isLastWordComplete)) {
      terms.push(resolveTerm(index, isLiteralNo ? 'no' : word, words));
    }
  }
  return { terms, exclusions };
}

/** True for the "2" of "Corpse Reviver No. 2" and the "alcohol" of "No alcohol". */
function followsNoInCatalog(index, word) {
  if (word === undefined) return false;
  return findByWord(getSearchIndex(index).vocabulary, 'no').some(({ phrases }) =>
    phrases.some((phrase) => ` ${phrase}`.includes(` no ${word}`)),
  );
}

/** A word that is still being typed is no stop word: "an" may be the start of "angostura". */
function isStopWord(word, nextWord, isLastWordComplete) {
  if (nextWord === undefined) return isLastWordComplete && STOP_WORDS.includes(word);
  return (
    STOP_WORDS.includes(word) || (PLACEHOLDER_NOUNS.includes(word) && nextWord.startsWith('with'))
  );
}

function resolveTerm(index, typedWord, words) {
  const { word, items } = lookUpWord(index, typedWord);
  const isSpirit = getSearchIndex(index).spiritWords.has(word);
  const matches = new Map();
  const partialStyleMatches = new Map();
  for (const item of items) {
    const isWholeWord = item.word === word;
    item.attributes.forEach((attribute) => {
      // "gin" must not list a drink for its ginger.
      if (isSpirit && !isWholeWord && INGREDIENT_FIELDS.has(attribute.field)) return;
      const isPartialStyle = attribute.field === 'style' && !isFullyTyped(attribute, words);
      const target = isPartialStyle ? partialStyleMatches : matches;
      if (isWholeWord || !target.has(attribute)) target.set(attribute, isWholeWord);
    });
  }
  // Part of a style's name counts only when the word matches nothing else: "plymouth" lists the
  // gin drinks, but "vanilla" does not list every drink whose vodka could be vanilla vodka.
  return { word, matches: matches.size > 0 ? matches : partialStyleMatches };
}

function isFullyTyped({ phrases }, words) {
  return phrases.some((phrase) => phrase.split(' ').every((word) => words.includes(word)));
}

/** The vocabulary items that start with `word`, else its singular's, else its compounds'. */
function lookUpWord(index, word) {
  const { vocabulary } = getSearchIndex(index);
  const items = findByPrefix(vocabulary, word);
  if (items.length > 0) return { word, items };

  const singular = toSingular(word);
  const attributes = findByWord(vocabulary, singular);
  if (attributes.length > 0) return { word: singular, items: [{ word: singular, attributes }] };

  return { word, items: findByPrefix(getCompoundVocabulary(index), word) };
}
