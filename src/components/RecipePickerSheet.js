import { queryRecipes } from '../domain/recipeQuery.js';
import { formatByline } from '../domain/recipeText.js';
import { useCatalogIndex } from '../hooks/useStores.js';
import { Thumbnail } from './Photo.js';
import { PickerSheet } from './PickerSheet.js';

export function RecipePickerSheet({ excludedIds = [], onPick, onClose }) {
  const index = useCatalogIndex();
  return (
    <PickerSheet
      title="Choose a recipe"
      searchLabel="Search recipes"
      findItems={(searchText) =>
        queryRecipes(index, { searchText }).recipes.filter(({ id }) => !excludedIds.includes(id))
      }
      describeItem={(recipe) => ({
        picture: <Thumbnail subject={recipe} />,
        title: recipe.name,
        details: [formatByline(recipe)],
      })}
      onPick={onPick}
      onClose={onClose}
    />
  );
}
