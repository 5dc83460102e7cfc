import memoizeOne from 'memoize-one';
import { groupByKeys } from '../collections.js';
import { listLineIngredientIds } from '../ingredientIndex.js';
import { listSelfAndAncestors } from '../ingredientStyles.js';
import { formatCentury } from '../years.js';
import { getBookCandidates } from './bookCandidates.js';
import { foldText } from './foldText.js';
import { listPhraseVariants } from './synonyms.js';

/**
 * The inverted index, built on first use. Its unit is the attribute: one value of one
 * field, such as the type "Sour", as `{ field, value, phrases, recipes }`, where `phrases` are the
 * folded texts that name the value, its own name first.
 */
export const getSearchIndex = memoizeOne((index) => {
  const attributes = listAttributes(index);
  return {
    attributes,
    vocabulary: buildVocabulary(attributes, splitPhrase),
    spiritWords: new Set(index.spirits.map(foldText)),
    ingredientNames: new Set(index.ingredients.map(({ name }) => foldText(name))),
    surnames: new Set(index.creators.map(({ sortName }) => foldText(sortName.split(',')[0]))),
  };
});

/** A second vocabulary, for phrases typed without their spaces ("oldfashioned"). */
export const getCompoundVocabulary = memoizeOne((index) =>
  buildVocabulary(getSearchIndex(index).attributes, listCompounds),
);

/** The `{ word, attributes }` items of `vocabulary` whose word starts with `prefix`. */
export function findByPrefix(vocabulary, prefix) {
  return (vocabulary.get(prefix[0]) ?? []).filter(({ word }) => word.startsWith(prefix));
}

/** The attributes that have `word` as a whole word. */
export function findByWord(vocabulary, word) {
  return vocabulary.get(word[0])?.find((item) => item.word === word)?.attributes ?? [];
}

function listAttributes(index) {
  const { ingredientsById } = index;
  const creatorsByName = new Map(index.creators.map((creator) => [creator.name, creator]));
  const recipes = [...new Set([...index.recipes, ...getBookCandidates(index)])];

  function indexField(field, getValues, getTexts = (value) => [String(value)]) {
    return [...groupByKeys(recipes, getValues)]
      .filter(([value]) => value !== null)
      .map(([value, group]) => createAttribute(field, value, getTexts(value), group));
  }

  return [
    ...indexField('name', ({ name }) => [name]),
    ...indexField('printedName', ({ name, bookEntry }) =>
      bookEntry && bookEntry.printedName !== name ? [bookEntry.printedName] : [],
    ),
    ...indexField(
      'creator',
      ({ creator }) => [creator],
      (name) => listNames(creatorsByName.get(name)),
    ),
    ...indexField('spirit', ({ spirits }) => spirits),
    ...indexField('type', ({ type }) => [type]),
    ...indexField('year', ({ year }) => [year]),
    ...indexField('century', ({ year }) => [year && formatCentury(year)]),
    ...indexField('ingredient', listLineIngredientIds, (id) =>
      listSelfAndAncestors(ingredientsById.get(id), ingredientsById).flatMap(listNames),
    ),
    // A style also stands for the recipes that call for its parent: champagne for sparkling wine.
    ...index.ingredients
      .filter((ingredient) => ingredient.parentId !== null && ingredient.recipes.length > 0)
      .map((style) => createAttribute('style', style.id, listNames(style), style.recipes)),
  ];
}

function listNames({ name, aliases }) {
  return [name, ...aliases];
}

function createAttribute(field, value, texts, recipes) {
  return { field, value, phrases: texts.map(foldText).flatMap(listPhraseVariants), recipes };
}

/** Maps a first character to the `{ word, attributes }` items that start with it. */
function buildVocabulary(attributes, listWords) {
  const attributesByWord = groupByKeys(
    attributes,
    ({ phrases }) => new Set(phrases.flatMap(listWords)),
  );
  const items = [...attributesByWord].map(([word, group]) => ({ word, attributes: group }));
  return groupByKeys(items, ({ word }) => [word[0]]);
}

function splitPhrase(phrase) {
  return phrase.split(' ');
}

/** "rum old fashioned" → "rumoldfashioned", "oldfashioned". */
function listCompounds(phrase) {
  const words = splitPhrase(phrase);
  return words.slice(1).map((_, start) => words.slice(start).join(''));
}
