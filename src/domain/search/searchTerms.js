import { resolveExclusion } from './exclusions.js';
import { CONJUNCTIONS, EXCLUSION_KEYWORDS, PLACEHOLDER_NOUNS, STOP_WORDS } from './keywords.js';
import { findByWord, getSearchIndex } from './searchIndex.js';
import { resolveTerm } from './wordMatches.js';

/**
 * Reads the words of a parsed query as `terms`, which a recipe must all match, and `exclusions`.
 * `hasUnresolvedNegation` is true when a "no" stands before something that it cannot exclude.
 */
export function resolveWords(index, { words, isLastWordComplete }) {
  const terms = [];
  const exclusions = [];
  const nextWords = [...words];
  let exclusion = null;
  let hasUnresolvedNegation = false;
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
      hasUnresolvedNegation ||= isNegation && !isLiteralNo && nextWord !== undefined;
    }
  }
  return { terms, exclusions, hasUnresolvedNegation };
}

/** True for the "2" of "Corpse Reviver No. 2" and the "alcohol" of "No alcohol". */
function followsNoInCatalog(index, word) {
  if (word === undefined) return false;
  return findByWord(getSearchIndex(index).vocabulary, 'no').some(({ phrases }) =>
    phrases.some((phrase) => ` ${phrase}`.includes(` no ${word}`)),
  );
}

/** Apart from "and", a word that is still being typed must match: "an" may become "angostura". */
function isStopWord(word, nextWord, isLastWordComplete) {
  if (nextWord === undefined)
    return word === 'and' || (isLastWordComplete && STOP_WORDS.includes(word));
  return (
    STOP_WORDS.includes(word) || (PLACEHOLDER_NOUNS.includes(word) && nextWord.startsWith('with'))
  );
}
