import { memo } from 'react';

import { formatCount } from '../domain/formatCount.js';
import { usePane, useSelectedId } from '../hooks/usePane.js';
import { useIsStocked } from '../hooks/useStores.js';
import { Thumbnail } from './Photo.js';
import { Row } from './Row.js';
import { StockCheckbox } from './StockCheckbox.js';

function describeUse({ recipes, houseUses }) {
  if (recipes.length > 0) return `Used in ${formatCount(recipes.length, 'drink')}`;
  if (houseUses.length > 0) return `Used in ${formatCount(houseUses.length, 'house recipe')}`;
  return 'No drink requires it';
}

export const IngredientRow = memo(function IngredientRow({ ingredient, details, onToggle }) {
  const { openScreen } = usePane();
  const selectedId = useSelectedId();
  const isStocked = useIsStocked(ingredient.id);
  return (
    <Row
      testID="ingredient-row"
      picture={<Thumbnail subject={ingredient} />}
      title={ingredient.name}
      details={
        details ?? [`${ingredient.isHouseMade ? 'House-made · ' : ''}${describeUse(ingredient)}`]
      }
      controls={<StockCheckbox ingredient={ingredient} onToggle={onToggle} />}
      isTinted={isStocked}
      isSelected={selectedId === ingredient.id}
      onPress={() => openScreen('Ingredient', { id: ingredient.id })}
    />
  );
});
