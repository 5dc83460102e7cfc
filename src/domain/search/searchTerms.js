import { resolveExclusion } from './exclusions.js';
import { isAmbiguousPrefix } from './halfTyped.js';
import {
  CONJUNCTIONS,
  CONNECTIVES,
  EXCLUSION_KEYWORDS,
  PLACEHOLDER_NOUNS,
  QUANTIFIERS,
  STOP_WORDS,
} from './keywords.js';
import { findByWord, getSearchIndex } from './searchIndex.js';
import { hasWholeWords, hasWordPrefix } from './wordBoundaries.js';
import { resolveTerm } from './wordMatches.js';

/** Reads the words of a parsed `query` as `terms`, which a recipe must match, and `exclusions`. */
export function resolveWords(index, query) {
  const parts = [];
  let { words } = query;
  while (words.length > 0) {
    const part = readPart(index, words, query, parts.at(-1));
    parts.push(part);
    words = part.remainingWords;
  }
  return {
    terms: parts.flatMap(({ term }) => term ?? []),
    exclusions: parts.flatMap(({ exclusion }) => exclusion ?? []),
  };
}

/** Reads the start of `words` as `{ term, exclusion, remainingWords }`; a stop word has neither. */
function readPart(index, words, query, previousPart) {
  if (startsNegation(index, words) || continuesExclusion(previousPart, words))
    return readNegation(index, words.slice(1), query);
  if (startsAlternative(previousPart, words)) return readAlternative(index, words.slice(1), query);
  return readWord(index, words, query);
}

function startsNegation(index, [word, nextWord]) {
  if (!EXCLUSION_KEYWORDS.includes(word) || nextWord === undefined) return false;
  // In "daiquiri no 3", "no" abbreviates "number".
  if (word === 'no' && /^\d$/.test(nextWord)) return false;
  return !isCatalogPhrase(index, word, nextWord);
}

/** True for "no egg and cream"; false for "no egg and with cream" and "no egg and 1934". */
function continuesExclusion(previousPart, [word, nextWord]) {
  if (!previousPart?.exclusion || !CONJUNCTIONS.includes(word)) return false;
  return nextWord !== undefined && !CONNECTIVES.includes(nextWord) && !/^\d/.test(nextWord);
}

/** A final "or" may still become "orange". */
function startsAlternative(previousPart, [word, nextWord]) {
  if (!previousPart?.term || previousPart.term.isNegated) return false;
  return word === 'or' && nextWord !== undefined;
}

function readWord(index, [word, ...remainingWords], query) {
  if (isStopWord(word, remainingWords[0], query)) return { remainingWords };
  return { term: resolveTerm(index, word, query.words), remainingWords };
}

function readAlternative(index, alternativeWords, query) {
  const words = dropLeadingStopWords(alternativeWords, query);
  if (words.length === 0) return { remainingWords: [] };
  const part = readPart(index, words, query);
  return part.term ? { ...part, term: { ...part.term, isAlternative: true } } : part;
}

function readNegation(index, negatedWords, query) {
  const words = dropLeadingStopWords(negatedWords, query);
  if (words.length === 0) return { remainingWords: [] };
  // "without alcohol" means the base spirit "No alcohol".
  if (isCatalogPhrase(index, 'no', words[0])) return readWord(index, ['no', ...words], query);

  const exclusion = resolveExclusion(index, words, query.isLastWordComplete);
  if (exclusion) return { exclusion, remainingWords: words.slice(exclusion.wordCount) };
  // A term without matches empties the list, so that no drink seems free of an unknown ingredient.
  const term = { word: words[0], matches: new Map(), isNegated: true };
  return { term, remainingWords: words.slice(1) };
}

/** Whether a name in the catalog has the two words, as "Corpse Reviver No. 2" has "no 2". */
function isCatalogPhrase(index, word, nextWord) {
  return findByWord(getSearchIndex(index).vocabulary, word).some(({ field, phrases }) => {
    // "no al" may become "no almond" as well as "no alcohol".
    const isAmbiguous = field !== 'name' && isAmbiguousPrefix(nextWord);
    const hasPhrase = isAmbiguous ? hasWholeWords : hasWordPrefix;
    return phrases.some((phrase) => hasPhrase(phrase, `${word} ${nextWord}`));
  });
}

function dropLeadingStopWords(words, query) {
  const start = words.findIndex(
    (word, position) =>
      !QUANTIFIERS.includes(word) && !isStopWord(word, words[position + 1], query),
  );
  return start === -1 ? [] : words.slice(start);
}

/** Apart from "and", a word that is still being typed must match: "an" may become "angostura". */
function isStopWord(word, nextWord, { isLastWordComplete }) {
  if (nextWord === undefined)
    return word === 'and' || (isLastWordComplete && CONNECTIVES.includes(word));
  return (
    STOP_WORDS.includes(word) ||
    (PLACEHOLDER_NOUNS.includes(word) && 'without'.startsWith(nextWord))
  );
}
