import { StyleSheet, View } from 'react-native';

import { describeBookChange } from '../domain/bookChangeText.js';
import { useCatalogIndex, useUnit } from '../hooks/useStores.js';
import { Text } from './Text.js';

/** Each difference from the printed recipe as "printed → current", then the editor's note. */
export function BookChanges({ recipe, servings }) {
  const { ingredientsById } = useCatalogIndex();
  const unit = useUnit();
  const descriptions = recipe.bookChanges.map((change) =>
    describeBookChange(change, { ingredientsById, unit, servings }),
  );
  return (
    <>
      {descriptions.map(({ label, printedText, currentText }, changeIndex) => (
        <View key={changeIndex} style={styles.change}>
          <Text variant="detail">{label}</Text>
          <Text variant="detail" color="secondaryText" style={styles.values}>
            {printedText} → <Text variant="label">{currentText}</Text>
          </Text>
        </View>
      ))}
      {recipe.bookEntry.changeNote && (
        <Text variant="caption" color="secondaryText">
          {recipe.bookEntry.changeNote}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
  },
  values: { flexShrink: 1 },
});
