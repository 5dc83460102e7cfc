import { resolveExclusion } from './exclusions.js';
import { CONJUNCTIONS, EXCLUSION_KEYWORDS, PLACEHOLDER_NOUNS, STOP_WORDS } from './keywords.js';
import { findByWord, getSearchIndex, hasWordPrefix } from './searchIndex.js';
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
      (EXCLUSION_KEYWORDS.includes(word) && !isCatalogPhrase(index, word, nextWord)) ||
      (exclusion !== null && CONJUNCTIONS.includes(word));
    // "without alcohol" means the base spirit "No alcohol".
    const isLiteralNo = isNegation && isCatalogPhrase(index, 'no', nextWord);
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

/** Whether a name in the catalog has the two words, as "Corpse Reviver No. 2" has "no 2". */
function isCatalogPhrase(index, word, nextWord) {
  if (nextWord === undefined) return false;
  return findByWord(getSearchIndex(index).vocabulary, word).some(({ phrases }) =>
    hasWordPrefix(phrases, `${word} ${nextWord}`),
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
