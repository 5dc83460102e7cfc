import memoizeOne from 'memoize-one';
import { findRecipesContaining, getContainerIdsByIngredientId } from '../ingredientContents.js';
import { foldText } from './foldText.js';
import { EXCLUSION_KEYWORDS } from './keywords.js';
import { getSearchIndex } from './searchIndex.js';
import { listSingulars } from './synonyms.js';

// What "no …" can name. An ingredient excludes the same recipes as the without-ingredient filter.
const getExcludables = memoizeOne((index) => {
  const ingredients = [...getContainerIdsByIngredientId(index).keys()].map((id) => {
    const { name, aliases } = index.ingredientsById.get(id);
    return {
      text: joinPhrases([name, ...aliases].map(foldText)),
      listRecipes: () => [...findRecipesContaining(index, [id])],
    };
  });
  const spirits = getSearchIndex(index)
    .attributes.filter(({ field }) => field === 'spirit')
    .map(({ phrases, recipes }) => ({ text: joinPhrases(phrases), listRecipes: () => recipes }));
  return [...ingredients, ...spirits];
});

/**
 * Excludes the longest run at the start of `nextWords` that names an ingredient or a spirit, such
 * as "egg white". Returns `{ text, wordCount, recipes }`, or null when the first word names none.
 */
export function resolveExclusion(index, nextWords) {
  let excludables = getExcludables(index);
  const words = [];
  for (const word of nextWords) {
    const narrowed = filterByPhrase(excludables, [...words, word].join(' '));
    if (narrowed.length === 0 || EXCLUSION_KEYWORDS.includes(word)) break;
    excludables = narrowed;
    words.push(word);
  }
  if (words.length === 0) return null;
  return {
    text: ['no', ...words].join(' '),
    wordCount: words.length,
    recipes: new Set(excludables.flatMap(({ listRecipes }) => listRecipes())),
  };
}

/** Prefers whole words, so "no gin" keeps ginger; a prefix serves while the word is half-typed. */
function filterByPhrase(excludables, phrase) {
  const filterByText = (part) => excludables.filter(({ text }) => text.includes(part));
  const matches = [phrase, ...listSingulars(phrase)].flatMap((form) => filterByText(` ${form} `));
  return matches.length > 0 ? matches : filterByText(` ${phrase}`);
}

/** A space on both sides of every word lets `includes` test for word boundaries. */
function joinPhrases(phrases) {
  return phrases.map((phrase) => ` ${phrase} `).join('');
}
