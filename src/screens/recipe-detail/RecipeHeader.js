import { useState } from 'react';

import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { formatRecipe } from '../../domain/recipeText.js';
import { usePane } from '../../hooks/usePane.js';
import { useShareText } from '../../hooks/useShareText.js';
import { useCatalogIndex, useUnit, useUserStore } from '../../hooks/useStores.js';
import { AddToListSheet } from './AddToListSheet.js';

/** `recipe` is undefined for a retired recipe, whose marks can still be removed. */
export function RecipeHeader({ recipeId, recipe, servings }) {
  const { goBack } = usePane();
  const { ingredientsById } = useCatalogIndex();
  const unit = useUnit();
  const shareText = useShareText();
  const mark = useUserStore((state) => state.marks.get(recipeId));
  const toggleFavorite = useUserStore((state) => state.toggleFavorite);
  const toggleFlag = useUserStore((state) => state.toggleFlag);
  const [isChoosingList, setIsChoosingList] = useState(false);
  return (
    <Header onBack={goBack}>
      <MarkToggle
        label="Favorite"
        icon="heart"
        isOn={mark?.favorite}
        onPress={() => toggleFavorite(recipeId)}
      />
      <MarkToggle
        label="Flag"
        icon="flag"
        isOn={mark?.flagged}
        onPress={() => toggleFlag(recipeId)}
      />
      <IconButton
        label="Add to list"
        icon="playlist-plus"
        onPress={() => setIsChoosingList(true)}
      />
      {recipe && (
        <IconButton
          label="Share recipe"
          icon="share-variant-outline"
          onPress={() => shareText(formatRecipe(recipe, { ingredientsById, unit, servings }))}
        />
      )}
      {isChoosingList && (
        <AddToListSheet recipeId={recipeId} onClose={() => setIsChoosingList(false)} />
      )}
    </Header>
  );
}

function MarkToggle({ icon, isOn = false, ...props }) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={isOn}
      icon={isOn ? icon : `${icon}-outline`}
      color={isOn ? 'primary' : 'text'}
      {...props}
    />
  );
}
