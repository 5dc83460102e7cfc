import memoizeOne from 'memoize-one';

const getCatalogProse = memoizeOne(({ ingredients, recipes }) =>
  [
    ...ingredients.map(({ definition, reference }) => `${definition}\n${reference}`),
    ...recipes.map(({ description }) => description),
  ].join('\n'),
);

/**
 * An ingredient's name as it reads inside a sentence: "ginger syrup", but "Campari". Names are
 * stored in sentence case, so the first word counts as a proper noun when the catalog's prose only
 * ever capitalizes it. An `ingredientId` that a later release dropped is spelled out.
 */
export function formatIngredientInSentence(index, ingredientId) {
  const name = index.ingredientsById.get(ingredientId)?.name ?? ingredientId.replaceAll('-', ' ');
  const [firstWord] = name.split(/[ -]/);
  const prose = getCatalogProse(index);
  const isProperNoun =
    !prose.includes(` ${firstWord.toLowerCase()}`) && prose.includes(` ${firstWord}`);
  return isProperNoun ? name : name.replace(firstWord, firstWord.toLowerCase());
}
