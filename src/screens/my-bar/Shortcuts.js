import { Chevron } from '../../components/Icon.js';
import { IconTile } from '../../components/IconTile.js';
import { Row } from '../../components/Row.js';
import { listBuyNext } from '../../domain/availability.js';
import { formatCount } from '../../domain/formatCount.js';
import { queryRecipes } from '../../domain/recipeQuery.js';
import { usePane } from '../../hooks/usePane.js';
import { useCatalogIndex, useUserState } from '../../hooks/useStores.js';

const MARKED_COLLECTIONS = [
  {
    title: 'Favorites',
    filters: { favoritesOnly: true },
    markedIdsKey: 'favoriteRecipeIds',
    emptyState: {
      icon: 'heart-outline',
      title: 'No favorites yet',
      message: 'Tap the heart on a recipe to keep it here.',
    },
  },
  {
    title: 'Flagged',
    filters: { flagStates: ['flagged'] },
    markedIdsKey: 'flaggedRecipeIds',
    emptyState: {
      icon: 'flag-outline',
      title: 'Nothing flagged',
      message: 'Tap the flag on a recipe to come back to it later.',
    },
  },
];

/** The rows that open Buy next, Favorites and Flagged. */
export function Shortcuts() {
  const { openScreen } = usePane();
  const userState = useUserState();
  const index = useCatalogIndex();
  const [topSuggestion] = listBuyNext(index, userState.stockedIngredientIds);

  function summarizeCollection({ filters, markedIdsKey }) {
    const recipeCount = queryRecipes(index, { filters }, userState).recipes.length;
    const retiredCount = userState[markedIdsKey].size - recipeCount;
    return (
      formatCount(recipeCount, 'recipe') + (retiredCount > 0 ? ` · ${retiredCount} retired` : '')
    );
  }

  return (
    <>
      <Row
        picture={<IconTile icon="cart-outline" />}
        title="Buy next"
        details={[
          topSuggestion
            ? `${topSuggestion.ingredient.name} unlocks ${formatCount(topSuggestion.recipes.length, 'drink')}`
            : 'The ingredients that unlock most drinks',
        ]}
        badge={<Chevron />}
        onPress={() => openScreen('BuyNext')}
      />
      {MARKED_COLLECTIONS.map((collection) => (
        <Row
          key={collection.title}
          picture={<IconTile icon={collection.emptyState.icon} />}
          title={collection.title}
          details={[summarizeCollection(collection)]}
          badge={<Chevron />}
          onPress={() => openScreen('Collection', collection)}
        />
      ))}
    </>
  );
}
