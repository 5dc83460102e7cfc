import { memo } from 'react';

import { summarizeUses } from '../domain/ingredientUses.js';
import { usePane, useSelectedId } from '../hooks/usePane.js';
import { useCatalogIndex, useIsStocked } from '../hooks/useStores.js';
import { Thumbnail } from './Photo.js';
import { Row } from './Row.js';
import { StockCheckbox } from './StockCheckbox.js';

export const IngredientRow = memo(function IngredientRow({ ingredient, details, onToggle }) {
  const index = useCatalogIndex();
  const { openScreen } = usePane();
  const selectedId = useSelectedId();
  const isStocked = useIsStocked(ingredient.id);
  return (
    <Row
      testID="ingredient-row"
      picture={<Thumbnail subject={ingredient} />}
      title={ingredient.name}
      details={
        details ?? [
          `${ingredient.isHouseMade ? 'House-made · ' : ''}${summarizeUses(index, ingredient)}`,
        ]
      }
      controls={<StockCheckbox ingredient={ingredient} onToggle={onToggle} />}
      isTinted={isStocked}
      isSelected={selectedId === ingredient.id}
      onPress={() => openScreen('Ingredient', { id: ingredient.id })}
    />
  );
});
