import { getSearchIndex } from './searchIndex.js';

// Fields are further apart than WHOLE_WORD_BONUS, so for one word the field decides first.
const FIELD_SCORES = {
  name: 70,
  printedName: 60,
  creator: 50,
  spirit: 40,
  type: 40,
  year: 30,
  century: 30,
  ingredient: 20,
  style: 10,
};
const WHOLE_WORD_BONUS = 4;
const SAME_ATTRIBUTE_BONUS = 60;
const NAME_START_BONUS = 1;
const EXACT_INGREDIENT_BONUS = 1000;
const EXACT_NAME_BONUS = 10000;
const UNLIKELY_PREFIX_DIVISOR = 10;
const MAX_RECIPES_ABOVE_PREFIX = 5;

/** Maps each recipe that matches all `terms` (at least one) to its relevance for the typed `words`. */
export function scoreRecipes(index, terms, words) {
  if (terms.some(({ matches }) => matches.size === 0)) return new Map();
  let totals = null;
  terms.forEach((term, position) => {
    totals = addTermScores(totals, scoreAttributes(index, term, terms[position - 1]));
  });
  addNameBonuses(totals, terms, words);
  return totals;
}

export function scoreMatch({ field }, isWholeWord) {
  return FIELD_SCORES[field] + (isWholeWord ? WHOLE_WORD_BONUS : 0);
}

function scoreAttributes(index, term, previousTerm) {
  const { matches } = term;
  const prefixDivisor = isPrefixUnlikely(index, term) ? UNLIKELY_PREFIX_DIVISOR : 1;
  return Array.from(matches.keys(), (attribute) => {
    const isWholeWord = matches.get(attribute);
    let score = scoreMatch(attribute, isWholeWord);
    if (!isWholeWord) score /= prefixDivisor;
    // For "dry vermouth", that ingredient ranks above dry gin with sweet vermouth.
    if (previousTerm?.matches.has(attribute)) score += SAME_ATTRIBUTE_BONUS;
    return { recipes: attribute.recipes, score };
  });
}

/** A spirit, surname or ingredient is rarely meant as a prefix: "cola" is not "Colada". */
function isPrefixUnlikely(index, { word, matches }) {
  const { spiritWords, surnames, ingredientNames } = getSearchIndex(index);
  if (spiritWords.has(word) || surnames.has(word)) return true;
  if (!ingredientNames.has(word)) return false;
  // A common ingredient would push a half-typed name off the screen: "salt" for the Salty Dog.
  const wholeWordMatches = [...matches.keys()].filter((attribute) => matches.get(attribute));
  const recipes = new Set([].concat(...wholeWordMatches.map((attribute) => attribute.recipes)));
  return recipes.size <= MAX_RECIPES_ABOVE_PREFIX;
}

/** A term adds its best score to each recipe that matched the earlier terms, and drops the rest. */
function addTermScores(previousTotals, scoredAttributes) {
  const totals = new Map();
  scoredAttributes.forEach(({ recipes, score }) => {
    recipes.forEach((recipe) => {
      const previousTotal = previousTotals ? previousTotals.get(recipe) : 0;
      if (previousTotal === undefined) return;
      const total = previousTotal + score;
      if (total > (totals.get(recipe) ?? 0)) totals.set(recipe, total);
    });
  });
  return totals;
}

/** Names are compared without spaces, as typed and without stop words ("an old fashioned"). */
function addNameBonuses(totals, terms, words) {
  const typedName = words.join('');
  const resolvedName = terms.map(({ word }) => word).join('');
  terms.at(-1).matches.forEach((_, { field, phrases, recipes }) => {
    const isName = field === 'name' || field === 'printedName';
    // "old tom gin" means that ingredient, though each word also matches a better field.
    if (!isName && !(field === 'ingredient' && terms.length > 1)) return;
    const names = phrases.map((phrase) => phrase.replaceAll(' ', ''));
    const isExact = names.includes(typedName) || names.includes(resolvedName);
    if (!isExact && !names.some((name) => name.startsWith(typedName))) return;
    const exactBonus = isName ? EXACT_NAME_BONUS : EXACT_INGREDIENT_BONUS;
    const bonus = isExact ? exactBonus : NAME_START_BONUS;
    for (const recipe of recipes) {
      if (totals.has(recipe)) totals.set(recipe, totals.get(recipe) + bonus);
    }
  });
}
