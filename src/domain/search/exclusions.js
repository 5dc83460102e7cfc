import memoizeOne from 'memoize-one';
import { listDistinct, sortByKey } from '../collections.js';
import { findContents, listContentNames } from '../ingredientContents.js';
import { formatIngredientInSentence } from '../ingredientNames.js';
import { foldText } from './foldText.js';
import { isAmbiguousPrefix } from './halfTyped.js';
import { CONNECTIVES } from './keywords.js';
import { findByWord, getSearchIndex } from './searchIndex.js';
import { INGREDIENT_FAMILIES, listSingulars } from './synonyms.js';
import { completeWordPrefix, hasWholeWords, hasWordPrefix } from './wordBoundaries.js';

const MAX_LABEL_COUNT = 2;
const OTHER_FIELDS = ['name', 'printedName', 'creator', 'spirit', 'year', 'century', 'style'];

// What a half-typed exclusion can become, likeliest first.
const getCompletionPhrases = memoizeOne((index) => {
  const { attributes } = getSearchIndex(index);
  const likelyAttributes = attributes.filter(({ field }) => ['ingredient', 'type'].includes(field));
  const mostUsedFirst = sortByKey(likelyAttributes, ({ recipes }) => recipes.length, 'desc');
  return listDistinct([
    ...mostUsedFirst.flatMap(({ phrases }) => phrases),
    ...listContentNames(index),
    ...INGREDIENT_FAMILIES.keys(),
    ...attributes.flatMap(({ phrases }) => phrases),
  ]);
});

/**
 * Excludes the longest run at the start of `words` that names something, such as "egg white".
 * Returns `{ text, wordCount, labels, recipes }`, or null when the first word names nothing.
 */
export function resolveExclusion(index, words, isLastWordComplete) {
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const typedPhrase = words.slice(0, wordCount).join(' ');
    const isHalfTyped = wordCount === words.length && !isLastWordComplete;
    const exclusion = isHalfTyped
      ? excludePrefix(index, typedPhrase)
      : excludePhrase(index, typedPhrase);
    if (exclusion) return { ...exclusion, wordCount };
  }
  return null;
}

/** Prefers whole words, so "no gin" keeps ginger; but "no e" is not the "e" of Punt e Mes. */
function excludePrefix(index, prefix) {
  const exclusion = isAmbiguousPrefix(prefix) ? null : excludePhrase(index, prefix);
  if (exclusion) return exclusion;
  const phrase = getCompletionPhrases(index).find((text) => hasWordPrefix(text, prefix));
  return phrase ? excludePhrase(index, completeWordPrefix(phrase, prefix)) : null;
}

function excludePhrase(index, phrase) {
  // In "no gin and rum", "gin and" is not the start of Gin and Tonic.
  if (CONNECTIVES.includes(phrase.split(' ').at(-1))) return null;
  const match =
    matchType(index, phrase) ?? matchIngredients(index, phrase) ?? matchOtherFields(index, phrase);
  if (!match) return null;
  return {
    text: `no ${phrase}`,
    labels: summarizeNames(match.names, phrase),
    recipes: new Set([].concat(...match.recipeGroups)),
  };
}

/** A type includes the drinks that are named after it, such as the Espresso Martini. */
function matchType(index, phrase) {
  const types = findAttributes(index, phrase, ['type']);
  if (types.length === 0) return null;
  return {
    names: types.map(({ value }) => value),
    recipeGroups: findAttributes(index, phrase, ['type', 'name']).map(({ recipes }) => recipes),
  };
}

function matchIngredients(index, phrase) {
  const phrases = [phrase, ...(INGREDIENT_FAMILIES.get(phrase) ?? [])];
  const contents = phrases.map((member) => findContents(index, member));
  if (contents.every(({ recipes }) => recipes.length === 0)) return null;
  return {
    names: contents.flatMap(({ spirit, ingredients }) =>
      spirit
        ? spirit.toLowerCase()
        : ingredients.map(({ id }) => formatIngredientInSentence(index, id)),
    ),
    recipeGroups: contents.map(({ recipes }) => recipes),
  };
}

function matchOtherFields(index, phrase) {
  const attributes = findAttributes(index, phrase, OTHER_FIELDS);
  if (attributes.length === 0) return null;
  return {
    names: attributes.map(({ field, value }) =>
      field === 'style' ? formatIngredientInSentence(index, value) : String(value),
    ),
    recipeGroups: attributes.map(({ recipes }) => recipes),
  };
}

/** The attributes of `fields` that have `phrase`, or its singular, as whole words. */
function findAttributes(index, phrase, fields) {
  const { vocabulary } = getSearchIndex(index);
  return [phrase, ...listSingulars(phrase)].flatMap((form) =>
    findByWord(vocabulary, form.split(' ')[0]).filter(
      ({ field, phrases }) =>
        fields.includes(field) && phrases.some((text) => hasWholeWords(text, form)),
    ),
  );
}

/** The name that equals `phrase`; else all `names` if they are few; else `phrase` itself. */
function summarizeNames(names, phrase) {
  const forms = [phrase, ...listSingulars(phrase)];
  const exactName = names.find((name) => forms.includes(foldText(name)));
  if (exactName) return [exactName];
  return names.length <= MAX_LABEL_COUNT ? names : [phrase];
}
