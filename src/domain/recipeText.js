import { formatAmount } from './amounts.js';
import { formatIngredientInSentence } from './ingredientNames.js';

const MAX_NAMED_MISSING_COUNT = 2;

/** "1934", "c. 1919", or null for an undated recipe. */
export function formatYear({ year, isYearApproximate }) {
  if (year === null) return null;
  return isYearApproximate ? `c. ${year}` : String(year);
}

/** "Rum · Jennings Cox · c. 1898". */
export function formatByline(recipe) {
  return [recipe.spirits.join(' & '), recipe.creator, formatYear(recipe)]
    .filter(Boolean)
    .join(' · ');
}

/** Names one or two missing ingredients and counts more. Null when none is missing. */
export function formatMissingIngredients(index, missingIds) {
  if (missingIds.length === 0) return null;
  if (missingIds.length > MAX_NAMED_MISSING_COUNT)
    return `Missing ${missingIds.length} ingredients`;
  return `Missing: ${missingIds.map((id) => formatIngredientInSentence(index, id)).join(', ')}`;
}

function formatRecipeNames(recipes) {
  return recipes.map(({ name }) => name).join(', ');
}

/** The recipe as shareable text, in `unit` and scaled to `servings`. */
export function formatRecipe(recipe, { ingredientsById, unit, servings = 1 }) {
  const formatLine = (line) =>
    [
      formatAmount(line, unit, servings),
      ingredientsById.get(line.ingredientId).name,
      line.note && `(${line.note})`,
    ]
      .filter(Boolean)
      .join(' ');
  const paragraphs = [
    [recipe.name, formatByline(recipe), servings > 1 && `For ${servings} drinks`],
    recipe.lines.map(formatLine),
    [recipe.method],
    [`Glass: ${recipe.glass}`, recipe.garnish && `Garnish: ${recipe.garnish}`],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}

/** The results of `listBuyNext` as shareable text. */
export function formatShoppingList(suggestions) {
  const lines = suggestions.map(
    ({ ingredient, recipes }) => `• ${ingredient.name} (for ${formatRecipeNames(recipes)})`,
  );
  return ['Shopping list', ...lines].join('\n');
}
