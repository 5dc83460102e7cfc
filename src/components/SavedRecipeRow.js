import { usePane } from '../hooks/usePane.js';
import { useCatalogIndex } from '../hooks/useStores.js';
import { IconTile } from './IconTile.js';
import { Thumbnail } from './Photo.js';
import { RecipeRow } from './RecipeRow.js';
import { Row } from './Row.js';

/** The Row props that identify the recipe of a user's record, which the catalog may have retired. */
export function describeSavedRecipe(index, recipeId) {
  const recipe = index.recipesById.get(recipeId);
  if (recipe) return { picture: <Thumbnail subject={recipe} />, title: recipe.name };
  return {
    picture: <IconTile icon="archive-outline" color="secondaryText" />,
    title: 'Recipe retired',
    details: [index.retiredRecipesById.get(recipeId)?.name],
  };
}

/** A RecipeRow, or the "Recipe retired" row. */
export function SavedRecipeRow({ recipeId }) {
  const index = useCatalogIndex();
  const { openScreen } = usePane();
  const recipe = index.recipesById.get(recipeId);
  if (recipe) return <RecipeRow recipe={recipe} />;
  return (
    <Row
      {...describeSavedRecipe(index, recipeId)}
      onPress={() => openScreen('Recipe', { id: recipeId })}
    />
  );
}
