import { useCallback, useMemo } from 'react';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { IngredientRow } from '../../components/IngredientRow.js';
import { ListToolbar } from '../../components/ListToolbar.js';
import { Screen } from '../../components/Screen.js';
import { ScrollList } from '../../components/ScrollList.js';
import { SearchField } from '../../components/SearchField.js';
import { TopTabs } from '../../components/TopTabs.js';
import { formatCount } from '../../domain/formatCount.js';
import { queryIngredients } from '../../domain/ingredientQuery.js';
import { useListState } from '../../hooks/useListState.js';
import { useCatalogIndex, useStockedIds } from '../../hooks/useStores.js';
import { useVisitState } from '../../hooks/useVisitState.js';

const VIEWS = {
  all: { label: 'All' },
  stocked: { label: 'In stock' },
  houseMade: { label: 'Show house-made' },
};
const NO_IDS = [];

const getCategory = ({ category }) => category;

export function IngredientsScreen() {
  const [{ view, searchText }, updateListState] = useListState();
  return (
    <Screen>
      <Header hasEndGutter>
        <SearchField
          label="Ingredient or brand"
          value={searchText}
          onChangeText={(text) => updateListState({ searchText: text })}
        />
      </Header>
      <TopTabs
        tabs={VIEWS}
        value={view}
        onChange={(nextView) => updateListState({ view: nextView })}
      />
      <IngredientList
        key={view}
        view={view}
        searchText={searchText}
        updateListState={updateListState}
      />
    </Screen>
  );
}

function IngredientList({ view, searchText, updateListState }) {
  const index = useCatalogIndex();
  const stockedIds = useStockedIds();
  const [toggledIds, setToggledIds] = useVisitState(NO_IDS);
  const renderIngredient = useCallback(
    (ingredient) => (
      <IngredientRow
        ingredient={ingredient}
        onToggle={(id) => setToggledIds((ids) => [...ids, id])}
      />
    ),
    [setToggledIds],
  );

  const matches = useMemo(() => queryIngredients(index, { searchText }), [index, searchText]);
  const ingredients = useMemo(() => {
    if (view === 'houseMade') return matches.filter(({ isHouseMade }) => isHouseMade);
    if (view === 'stocked')
      return matches.filter(({ id }) => stockedIds.has(id) || toggledIds.includes(id));
    return matches;
  }, [matches, view, stockedIds, toggledIds]);
  // The stock can hold ids that this catalog lacks.
  const stockedCount = [...stockedIds].filter((id) => index.ingredientsById.has(id)).length;

  const isInventoryEmpty = view === 'stocked' && stockedCount === 0;
  return (
    <>
      <ListToolbar summary={formatCount(ingredients.length, 'ingredient')}>
        <Button
          label={`In stock: ${stockedCount}`}
          onPress={() => updateListState({ view: 'stocked', searchText: '' })}
        />
      </ListToolbar>
      <ScrollList
        items={ingredients}
        getSectionTitle={searchText === '' ? getCategory : undefined}
        renderItem={renderIngredient}
        emptyState={
          <EmptyState
            icon={isInventoryEmpty ? 'bottle-wine-outline' : 'magnify'}
            title={isInventoryEmpty ? 'Nothing in stock yet' : 'No ingredients match'}
            message={
              isInventoryEmpty
                ? 'Tick what you have, and see which drinks you can make.'
                : 'Check the spelling, or try a more general name.'
            }
          >
            <Button
              label="Show all ingredients"
              variant="filled"
              onPress={() => updateListState({ view: 'all', searchText: '' })}
            />
          </EmptyState>
        }
      />
    </>
  );
}
