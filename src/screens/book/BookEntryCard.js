import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookChanges } from '../../components/BookChanges.js';
import { BookStatusPill } from '../../components/BookStatusPill.js';
import { Card } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { Thumbnail } from '../../components/Photo.js';
import { Text } from '../../components/Text.js';
import { usePane, useSelectedId } from '../../hooks/usePane.js';
import { ROW_GUTTER } from '../../theme/metrics.js';

export function getEntryKey({ bookEntry, recipe }) {
  return recipe?.id ?? `${bookEntry.pageNumber} ${bookEntry.printedName}`;
}

/** A printed drink with its page and every change. `recipe` is null if it is only in the book. */
export const BookEntryCard = memo(function BookEntryCard({
  bookEntry,
  recipe,
  hasStatusPill = true,
}) {
  const { openScreen } = usePane();
  const selectedId = useSelectedId();
  const isRevised = recipe?.bookStatus === 'revised';
  return (
    <Card
      testID="book-entry"
      isSelected={recipe !== null && selectedId === recipe.id}
      onPress={recipe ? () => openScreen('Recipe', { id: recipe.id }) : undefined}
      style={styles.card}
    >
      <View style={styles.titleLine}>
        {recipe ? (
          <Thumbnail subject={recipe} />
        ) : (
          <IconTile icon="book-outline" color="secondaryText" />
        )}
        <View style={styles.title}>
          <Text variant="heading">{recipe?.name ?? bookEntry.printedName}</Text>
          {isRevised && hasStatusPill && <BookStatusPill bookStatus="revised" />}
          {!isRevised && (
            <Text variant="caption" color="secondaryText">
              {recipe ? 'In book, unchanged' : 'In the book, not in the app'}
            </Text>
          )}
        </View>
        <Text variant="label" color="primary">
          p. {bookEntry.pageNumber}
        </Text>
      </View>
      {isRevised && <BookChanges recipe={recipe} />}
      {!recipe && bookEntry.changeNote && (
        <Text variant="caption" color="secondaryText">
          {bookEntry.changeNote}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: ROW_GUTTER, marginVertical: 5 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: ROW_GUTTER },
  title: { flex: 1, alignItems: 'flex-start', gap: 3 },
});
