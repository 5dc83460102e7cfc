import memoizeOne from 'memoize-one';
import { findRecipesContaining, getContainerIdsByIngredientId } from '../ingredientContents.js';
import { foldText } from './foldText.js';
import { findByPrefix, getSearchIndex } from './searchIndex.js';

// What "no …" can name. An ingredient excludes the same recipes as the without-ingredient filter.
const getExcludables = memoizeOne((index) => {
  const ingredients = [...getContainerIdsByIngredientId(index).keys()].map((id) => {
    const { name, aliases } = index.ingredientsById.get(id);
    return {
      text: joinPhrases([name, ...aliases].map(foldText)),
      listRecipes: () => [...findRecipesContaining(index, [id])],
    };
  });
  const spiritsAndTypes = getSearchIndex(index)
    .attributes.filter(({ field }) => field === 'spirit' || field === 'type')
    .map(({ phrases, recipes }) => ({ text: joinPhrases(phrases), listRecipes: () => recipes }));
  return [...ingredients, ...spiritsAndTypes];
});

/**
 * Reads "no egg white": `keyword`, then the longest run of `nextWords` that names an ingredient,
 * spirit or type. Returns `{ text, wordCount, recipes }`, or null when the words name nothing or
 * when `keyword` is itself part of a phrase ("Corpse Reviver No. 2", "No alcohol").
 */
export function resolveExclusion(index, keyword, nextWords) {
  if (nextWords.length === 0 || isPartOfPhrase(index, keyword, nextWords[0])) return null;

  let excludables = getExcludables(index);
  const words = [];
  for (const word of nextWords) {
    const narrowed = filterByPhrase(excludables, [...words, word].join(' '));
    if (narrowed.length === 0) break;
    excludables = narrowed;
    words.push(word);
  }
  if (words.length === 0) return null;
  return {
    text: [keyword, ...words].join(' '),
    wordCount: words.length,
    recipes: new Set(excludables.flatMap(({ listRecipes }) => listRecipes())),
  };
}

function isPartOfPhrase(index, word, nextWord) {
  return findByPrefix(getSearchIndex(index).vocabulary, word)
    .filter((item) => item.word === word)
    .flatMap(({ attributes }) => attributes)
    .some(({ phrases }) => joinPhrases(phrases).includes(` ${word} ${nextWord}`));
}

/** Prefers whole words, so "no gin" keeps ginger; a prefix serves while the word is half-typed. */
function filterByPhrase(excludables, phrase) {
  const phraseStart = ` ${phrase}`;
  const prefixMatches = excludables.filter(({ text }) => text.includes(phraseStart));
  const wholeMatches = prefixMatches.filter(({ text }) => text.includes(`${phraseStart} `));
  return wholeMatches.length > 0 ? wholeMatches : prefixMatches;
}

/** A space on both sides of every word lets `includes` test for word boundaries. */
function joinPhrases(phrases) {
  return phrases.map((phrase) => ` ${phrase} `).join('');
}
