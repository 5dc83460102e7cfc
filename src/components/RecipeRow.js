import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { getMissingIngredientIds } from '../domain/availability.js';
import { formatByline, formatMissingIngredients } from '../domain/recipeText.js';
import { usePane, useSelectedId } from '../hooks/usePane.js';
import { useCatalogIndex, useUserStore } from '../hooks/useStores.js';
import { BookStatusPill } from './BookStatusPill.js';
import { Icon } from './Icon.js';
import { Thumbnail } from './Photo.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/** Selects only the text that it shows, so a tick re-renders only the rows that it changes. */
export const RecipeRow = memo(function RecipeRow({ recipe, note, description }) {
  const index = useCatalogIndex();
  const { openScreen } = usePane();
  const selectedId = useSelectedId();
  const { canMake, missingText } = useUserStore(
    useShallow(({ userState: { stockedIngredientIds } }) => {
      const missingIds = getMissingIngredientIds(index, stockedIngredientIds, recipe);
      return {
        canMake: missingIds.length === 0,
        missingText:
          stockedIngredientIds.size > 0 ? formatMissingIngredients(index, missingIds) : null,
      };
    }),
  );
  return (
    <Row
      testID="recipe-row"
      picture={<Thumbnail subject={recipe} />}
      title={recipe.name}
      details={[formatByline(recipe), missingText]}
      badge={<RecipeBadges recipe={recipe} canMake={canMake} hasStatus={!description} />}
      isTinted={canMake}
      isTopAligned={Boolean(description)}
      isSelected={selectedId === recipe.id}
      onPress={() => openScreen('Recipe', { id: recipe.id })}
    >
      {note && (
        <Text variant="caption" color="primary">
          {note}
        </Text>
      )}
      {description && (
        <Text variant="detail" style={styles.description}>
          {description}
        </Text>
      )}
    </Row>
  );
});

function RecipeBadges({ recipe: { id, bookStatus }, canMake, hasStatus }) {
  const mark = useUserStore((state) => state.marks.get(id));
  return (
    <View style={styles.badges}>
      {canMake && (
        <View style={styles.badgeLine}>
          <Icon name="check-circle" size={16} color="primary" />
          <Text variant="badge" color="primary" maxFontSizeMultiplier={1.3}>
            Can make
          </Text>
        </View>
      )}
      {hasStatus && bookStatus !== 'inBook' && <BookStatusPill bookStatus={bookStatus} />}
      {(mark?.favorite || mark?.flagged) && (
        <View style={styles.badgeLine}>
          {mark.favorite && <MarkIcon icon="heart" label="Favorite" />}
          {mark.flagged && <MarkIcon icon="flag" label="Flagged" />}
        </View>
      )}
    </View>
  );
}

function MarkIcon({ icon, label }) {
  return (
    <View role="img" aria-label={label}>
      <Icon name={icon} size={16} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: 4 },
  badgeLine: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  description: { marginTop: 4 },
});
