import { useState } from 'react';

import { Chip, ChipGroup, ToggleChip } from '../../components/Chip.js';
import { Thumbnail } from '../../components/Photo.js';
import { PickerSheet } from '../../components/PickerSheet.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { listAppliedFilters, toggleFilterValue } from '../../domain/filters.js';
import { formatCount } from '../../domain/formatCount.js';
import { rankIngredients } from '../../domain/ingredientQuery.js';
import { queryRecipes } from '../../domain/recipeQuery.js';
import { useCatalogIndex, useUserState } from '../../hooks/useStores.js';

const GROUP_LABELS = {
  withIngredientIds: 'With an ingredient',
  withoutIngredientIds: 'Without an ingredient',
};

export function IngredientFilter({ draft: { filters, setFilters, query } }) {
  const index = useCatalogIndex();
  const userState = useUserState();
  const [pickedGroup, setPickedGroup] = useState(null);
  const appliedFilters = listAppliedFilters(index, filters).filter(
    ({ group }) => group in GROUP_LABELS,
  );

  function countRecipesWithPick(ingredientId) {
    const nextFilters = toggleFilterValue(query.filters, pickedGroup, ingredientId);
    return queryRecipes(index, { ...query, filters: nextFilters }, userState).recipes.length;
  }

  return (
    <Section title="Ingredients">
      <ChipGroup>
        {appliedFilters.map(({ key, label, remainingFilters }) => (
          <ToggleChip
            key={key}
            label={label}
            isSelected
            onPress={() => setFilters(remainingFilters)}
          />
        ))}
        {Object.entries(GROUP_LABELS).map(([group, label]) => (
          <Chip
            key={group}
            label={label}
            icon={group === 'withIngredientIds' ? 'plus' : 'minus'}
            onPress={() => setPickedGroup(group)}
          />
        ))}
      </ChipGroup>
      <Text variant="caption" color="secondaryText">
        Looks inside house-made ingredients too. It is not an allergy check: read the labels.
      </Text>
      {pickedGroup && (
        <PickerSheet
          title={GROUP_LABELS[pickedGroup]}
          searchLabel="Ingredient name"
          findItems={(searchText) =>
            rankIngredients(index, searchText).filter(
              ({ id }) => !filters[pickedGroup].includes(id),
            )
          }
          describeItem={(ingredient) => ({
            picture: <Thumbnail subject={ingredient} />,
            title: ingredient.name,
            details: [`Leaves ${formatCount(countRecipesWithPick(ingredient.id), 'recipe')}`],
          })}
          onPick={({ id }) => setFilters(toggleFilterValue(filters, pickedGroup, id))}
          onClose={() => setPickedGroup(null)}
        />
      )}
    </Section>
  );
}
