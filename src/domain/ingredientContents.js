import memoizeOne from 'memoize-one';
import { groupByKeys, listDistinct } from './collections.js';
import { listLineIngredientIds } from './ingredientIndex.js';
import { listSelfAndAncestors } from './ingredientStyles.js';
import { foldText } from './search/foldText.js';
import { listSingulars } from './search/synonyms.js';
import { hasWholeWords, hasWordPrefix } from './search/wordBoundaries.js';

// Beside one of its qualifiers, a word names something else: ginger beer is not beer.
const QUALIFIERS_BY_WORD = new Map([
  ['beer', ['ginger']],
  ['brandy', ['apricot', 'cherry']],
  ['cider', ['vinegar']],
  ['cream', ['coconut', 'sherry', 'tartar']],
  ['maraschino', ['cherry']],
  ['orange', ['bitter', 'blossom', 'flower']],
  ['water', ['blossom', 'chickpea', 'coconut', 'flower', 'rose', 'soda', 'sparkling', 'tonic']],
  ['wine', ['vinegar']],
]);

// Each ingredient that some recipe contains, with the ids of the line ingredients that contain it.
const getContents = memoizeOne((index) => {
  const containerIdsByIngredient = groupByKeys(
    [...index.recipesByIngredientId.keys()],
    (id) => new Set(listContainedIngredients(index, id)),
  );
  return Array.from(containerIdsByIngredient, ([ingredient, containerIds]) => ({
    ingredient,
    names: listFoldedNames(index, ingredient),
    containerIds,
  }));
});

const getContentsByWord = memoizeOne((index) =>
  groupByKeys(getContents(index), ({ names }) => new Set(names.join(' ').split(' '))),
);

/** The folded names and aliases of every ingredient that some recipe contains. */
export function listContentNames(index) {
  return getContents(index).flatMap(({ names }) => names);
}

/**
 * The `ingredients` that have the folded `phrase` in a name ("White peach purée" for "peach"), the
 * base `spirit` that it names, if any, and the `recipes` of both, which may repeat.
 */
export function findContents(index, phrase) {
  const forms = [phrase, ...listSingulars(phrase)];
  const contents = listDistinct(forms.flatMap((form) => findContentsNamedAfter(index, form)));
  const containerIds = listDistinct(contents.flatMap((content) => content.containerIds));
  const spirit = index.spirits.find((name) => forms.includes(foldText(name)));
  const spiritRecipes = spirit
    ? index.recipes.filter(({ spirits }) => spirits.includes(spirit))
    : [];
  return {
    spirit,
    ingredients: contents.map(({ ingredient }) => ingredient),
    recipes: spiritRecipes.concat(...containerIds.map((id) => index.recipesByIngredientId.get(id))),
  };
}

/** The Set of recipes that contain any of `ingredientIds`. An unknown id is in no recipe. */
export function findRecipesContaining(index, ingredientIds) {
  const ingredients = ingredientIds.flatMap((id) => index.ingredientsById.get(id) ?? []);
  return new Set(ingredients.flatMap(({ name }) => findContents(index, foldText(name)).recipes));
}

/** The ingredient, what it is a style of, and what it is house-made from, at any depth. */
function listContainedIngredients(index, ingredientId) {
  const ingredient = index.ingredientsById.get(ingredientId);
  const componentIds = ingredient.houseRecipe ? listLineIngredientIds(ingredient.houseRecipe) : [];
  return [
    ...listSelfAndAncestors(ingredient, index.ingredientsById),
    ...componentIds.flatMap((id) => listContainedIngredients(index, id)),
  ];
}

/** A category that is a base spirit counts as a name: pisco is a brandy. */
function listFoldedNames(index, { name, aliases, category }) {
  const names = [name, ...aliases, ...index.spirits.filter((spirit) => spirit === category)];
  return names.map(foldText).flatMap((foldedName) => [foldedName, ...listSingulars(foldedName)]);
}

function findContentsNamedAfter(index, phrase) {
  const lastWord = phrase.split(' ').at(-1);
  const qualifiers = (QUALIFIERS_BY_WORD.get(lastWord) ?? []).filter(
    (word) => !hasWordPrefix(phrase, word),
  );
  const isMatch = (name) =>
    hasWholeWords(name, phrase) && !qualifiers.some((word) => hasWordPrefix(name, word));
  return (getContentsByWord(index).get(lastWord) ?? []).filter(({ names }) => names.some(isMatch));
}
