import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { Chip, ChipScroller } from '../../components/Chip.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { IngredientRow } from '../../components/IngredientRow.js';
import { ListToolbar } from '../../components/ListToolbar.js';
import { Screen } from '../../components/Screen.js';
import { ScrollList } from '../../components/ScrollList.js';
import { listBuyNext } from '../../domain/availability.js';
import { formatCount } from '../../domain/formatCount.js';
import { formatShoppingList } from '../../domain/recipeText.js';
import { usePane } from '../../hooks/usePane.js';
import { useShareText } from '../../hooks/useShareText.js';
import { useCatalogIndex, useStockedIds } from '../../hooks/useStores.js';
import { useVisitState } from '../../hooks/useVisitState.js';
import { ROW_GUTTER } from '../../theme/metrics.js';

const SUGGESTION_COUNT = 20;

export function BuyNextScreen() {
  const index = useCatalogIndex();
  const stockedIds = useStockedIds();
  const { goBack, openScreen } = usePane();
  const shareText = useShareText();
  const latestSuggestions = useMemo(
    () => listBuyNext(index, stockedIds).slice(0, SUGGESTION_COUNT),
    [index, stockedIds],
  );
  // The first tick fixes the rows, so that they do not move while the user shops.
  const [pinnedSuggestions, setPinnedSuggestions] = useVisitState(null);
  const suggestions = pinnedSuggestions ?? latestSuggestions;
  const unstockedSuggestions = suggestions.filter(
    ({ ingredient }) => !stockedIds.has(ingredient.id),
  );

  const renderSuggestion = ({ ingredient, recipes }) => (
    <Card style={styles.card}>
      <IngredientRow
        ingredient={ingredient}
        details={[`Unlocks ${formatCount(recipes.length, 'drink')}`]}
        onToggle={() => setPinnedSuggestions(suggestions)}
      />
      <ChipScroller key={ingredient.id}>
        {recipes.map(({ id, name }) => (
          <Chip key={id} label={name} onPress={() => openScreen('Recipe', { id })} />
        ))}
      </ChipScroller>
    </Card>
  );

  return (
    <Screen>
      <Header title="Buy next" onBack={goBack}>
        <IconButton
          icon="share-variant-outline"
          label="Share shopping list"
          disabled={unstockedSuggestions.length === 0}
          onPress={() => shareText(formatShoppingList(unstockedSuggestions))}
        />
      </Header>
      {suggestions.length > 0 && (
        <ListToolbar summary="Buy one, and you can make the drinks under it." />
      )}
      <ScrollList
        items={suggestions}
        getKey={({ ingredient }) => ingredient.id}
        renderItem={renderSuggestion}
        emptyState={
          <EmptyState
            icon="cart-outline"
            title="No drink is one ingredient away"
            message="Tick more of what you have under Ingredients, and the best buys appear here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: ROW_GUTTER,
    marginBottom: 10,
    padding: 0,
    paddingBottom: 6,
    gap: 0,
    overflow: 'hidden',
  },
});
