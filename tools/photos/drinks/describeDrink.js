import { parseColor } from '../studio/color.js';
import { parseGarnish } from './garnishes/index.js';
import { mixLines } from './mixing.js';

/** An ingredient without a row of its own looks like its nearest ancestor that has one. */
function findLiquid(ingredientId, { ingredients, liquids }) {
  const visitedIds = new Set();
  let id = ingredientId;
  while (id && !visitedIds.has(id)) {
    const row = liquids.find((liquid) => liquid.ingredient_id === id);
    if (row) {
      const { cloudiness, carbonation } = row;
      return {
        color: parseColor(row.color),
        tintStrength: row.tint_strength,
        cloudiness,
        carbonation,
      };
    }
    visitedIds.add(id);
    id = ingredients.find((ingredient) => ingredient.id === id)?.parent_id;
  }
  throw new Error(`appearance/liquids.csv has no row for "${ingredientId}" or its parents`);
}

/** A float or a sink keeps its ingredient's own look. */
function describeLayer(ingredientId, lines) {
  if (!ingredientId) return null;
  const line = lines.find((candidate) => candidate.ingredient_id === ingredientId);
  if (!line)
    throw new Error(
      `appearance/recipes.csv layers "${ingredientId}", which is not a line of the recipe`,
    );
  return { color: line.liquid.color, cloudiness: line.liquid.cloudiness };
}

/** Everything that shows in the picture of `recipe`, from the result of readDrinkTables. */
export function describeDrink(recipe, tables) {
  const appearance = tables.appearances.find((row) => row.recipe_id === recipe.id);
  if (!appearance) throw new Error(`appearance/recipes.csv has no row for "${recipe.id}"`);
  const { float_ingredient_id: floatId, sink_ingredient_id: sinkId } = appearance;
  const lines = tables.recipeLines
    .filter((line) => line.recipe_id === recipe.id)
    .map((line) => ({ ...line, liquid: findLiquid(line.ingredient_id, tables) }));
  return {
    id: recipe.id,
    glass: recipe.glass,
    ice: appearance.ice,
    foam: appearance.foam,
    solids: appearance.in_glass,
    garnishes: parseGarnish(recipe.garnish ?? ''),
    body: mixLines(lines.filter((line) => ![floatId, sinkId].includes(line.ingredient_id))),
    // Floated cream is drawn once, as the foam.
    float: appearance.foam === 'cream' ? null : describeLayer(floatId, lines),
    sink: describeLayer(sinkId, lines),
  };
}
