import { StyleSheet, View } from 'react-native';

import { usePane, useSelectedId } from '../hooks/usePane.js';
import { useCatalogIndex } from '../hooks/useStores.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { describeSavedRecipe } from './SavedRecipeRow.js';
import { Text } from './Text.js';

const RATING_BADGES = {
  like: { label: 'Like', icon: 'thumb-up', color: 'primary' },
  dislike: { label: 'Dislike', icon: 'thumb-down', color: 'secondaryText' },
};

/** An entry under its recipe's name. Pressing it opens the entry's form. */
export function JournalEntryRow({ entry, ...props }) {
  const index = useCatalogIndex();
  const { openScreen } = usePane();
  const selectedId = useSelectedId();
  const badge = RATING_BADGES[entry.rating];
  return (
    <Row
      testID="journal-entry"
      {...describeSavedRecipe(index, entry.recipeId)}
      badge={
        badge && (
          <View style={styles.badge}>
            <Icon name={badge.icon} size={16} color={badge.color} />
            <Text variant="badge" color={badge.color}>
              {badge.label}
            </Text>
          </View>
        )
      }
      isSelected={selectedId === entry.id}
      onPress={() => openScreen('JournalEntry', entry)}
      {...props}
    >
      {entry.note !== '' && (
        <Text variant="detail" color="secondaryText" numberOfLines={3}>
          {entry.note}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ badge: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
