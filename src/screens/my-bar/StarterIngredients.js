import { useMemo } from 'react';

import { ChipGroup, ToggleChip } from '../../components/Chip.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { getAvailability, listMostUsedIngredients } from '../../domain/availability.js';
import { useCatalogIndex, useStockedIds, useUserStore } from '../../hooks/useStores.js';
import { useVisitState } from '../../hooks/useVisitState.js';

const INGREDIENT_COUNT = 20;

/** Offers the most used ingredients until a drink can be made and the user has left the screen. */
export function StarterIngredients() {
  const index = useCatalogIndex();
  const stockedIds = useStockedIds();
  const setIngredientStocked = useUserStore((state) => state.setIngredientStocked);
  const [isInUse, setIsInUse] = useVisitState(false);
  const ingredients = useMemo(() => listMostUsedIngredients(index, INGREDIENT_COUNT), [index]);
  if (getAvailability(index, stockedIds).makeableRecipes.size > 0 && !isInUse) return null;

  function toggleStock(id) {
    setIsInUse(true);
    setIngredientStocked(id, !stockedIds.has(id));
  }

  return (
    <Section title="What’s on your shelf?">
      <Text variant="detail" color="secondaryText">
        These go into the most drinks. Tick the ones you have.
      </Text>
      <ChipGroup>
        {ingredients.map(({ id, name }) => (
          <ToggleChip
            key={id}
            label={name}
            isSelected={stockedIds.has(id)}
            onPress={() => toggleStock(id)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
