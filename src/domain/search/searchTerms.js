import { resolveExclusion } from './exclusions.js';
import { findByPrefix, getFallbackVocabulary, getSearchIndex } from './searchIndex.js';

// These join the words of a spoken request ("the mezcal one with ginger") and need not match.
const STOP_WORDS = new Set('a an and by from in n number of the with'.split(' '));
const EXCLUSION_KEYWORDS = new Set(['no', 'not', 'without']);
const EXCLUSION_CONJUNCTIONS = new Set(['and', 'or']);

/**
 * Resolves folded `words` against the index. A recipe must match every term, `{ word, matches }`,
 * and no exclusion, `{ text, recipes }`. `matches` maps each attribute that the word matches to
 * whether it matches a whole word.
 */
export function resolveWords(index, words) {
  const terms = [];
  const exclusions = [];
  let position = 0;
  let isAfterExclusion = false;
  while (position < words.length) {
    const [word, ...nextWords] = words.slice(position);
    const isKeyword =
      EXCLUSION_KEYWORDS.has(word) || (isAfterExclusion && EXCLUSION_CONJUNCTIONS.has(word));
    const exclusion = isKeyword ? resolveExclusion(index, word, nextWords) : null;
    if (exclusion) exclusions.push(exclusion);
    else if (!isStopWord(word, nextWords)) terms.push({ word, matches: findMatches(index, word) });
    isAfterExclusion = exclusion !== null;
    position += 1 + (exclusion?.wordCount ?? 0);
  }
  return { terms, exclusions };
}

/** The last word is never a stop word, because "an" may be the start of "angostura". */
function isStopWord(word, [nextWord]) {
  if (nextWord === undefined) return false;
  return STOP_WORDS.has(word) || (word === 'one' && nextWord.startsWith('with'));
}

function findMatches(index, word) {
  const { vocabulary, spiritWords } = getSearchIndex(index);
  const mainItems = findByPrefix(vocabulary, word);
  const items = mainItems.length > 0 ? mainItems : findByPrefix(getFallbackVocabulary(index), word);
  const isSpirit = spiritWords.has(word);
  const matches = new Map();
  for (const item of items) {
    const isWholeWord = item.word === word;
    item.attributes.forEach((attribute) => {
      // "gin" must not list a drink for its ginger.
      if (isSpirit && !isWholeWord && attribute.field === 'ingredient') return;
      if (isWholeWord || !matches.has(attribute)) matches.set(attribute, isWholeWord);
    });
  }
  return matches;
}
