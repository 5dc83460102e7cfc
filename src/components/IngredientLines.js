import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { formatAmount } from '../domain/amounts.js';
import { isIngredientAvailable } from '../domain/availability.js';
import { useLayout } from '../hooks/useLayout.js';
import { usePane } from '../hooks/usePane.js';
import { useCatalogIndex, useUnit, useUserStore } from '../hooks/useStores.js';
import { createStyles } from '../theme/createStyles.js';
import { GUTTER } from '../theme/metrics.js';
import { BOOK_STATUS_COLORS } from '../theme/pillColors.js';
import { Chevron } from './Icon.js';
import { Pill } from './Pill.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * The lines of a drink or house recipe in the user's unit. `describeChange` gives the text that
 * marks a line as differing from the book, or null.
 */
export function IngredientLines({ lines, servings = 1, describeChange, isNarrow = false }) {
  const isStacked = useLayout().isDetailCompact || isNarrow;
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      {lines.map((line) => (
        <IngredientLine
          key={line.position}
          line={line}
          servings={servings}
          isStacked={isStacked}
          changeText={describeChange?.(line)}
        />
      ))}
    </View>
  );
}

function IngredientLine({ line, servings, isStacked, changeText }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { openScreen } = usePane();
  const index = useCatalogIndex();
  const unit = useUnit();
  const ingredient = index.ingredientsById.get(line.ingredientId);
  const isAvailable = useUserStore(({ userState }) =>
    isIngredientAvailable(index, userState.stockedIngredientIds, ingredient.id),
  );
  const notes = [line.note, ingredient.isHouseMade && 'House-made', changeText].filter(Boolean);
  const amount = (
    <Text variant="amount" style={styles.amount}>
      {formatAmount(line, unit, servings)}
    </Text>
  );
  const missingMark = !isAvailable && !ingredient.optionalForCanMake && (
    <Pill label="missing" color={colors.errorContainer} textColor={colors.onErrorContainer} />
  );
  return (
    <Touchable
      testID="ingredient-line"
      onPress={() => openScreen('Ingredient', { id: ingredient.id })}
      style={[styles.line, isAvailable && styles.available, changeText && styles.changed]}
    >
      <View style={isStacked ? styles.stacked : styles.inline}>
        {amount}
        <View style={!isStacked && styles.name}>
          <Text>{ingredient.name}</Text>
          {notes.length > 0 && (
            <Text variant="caption" color="secondaryText">
              {notes.join(' · ')}
            </Text>
          )}
        </View>
        {missingMark}
      </View>
      <Chevron />
    </Touchable>
  );
}

const CHANGE_BAR_WIDTH = 4;

const useStyles = createStyles((colors) => ({
  lines: { paddingVertical: 1, gap: 1, backgroundColor: colors.divider },
  line: {
    minHeight: 50,
    paddingVertical: 5,
    paddingLeft: GUTTER - CHANGE_BAR_WIDTH,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderLeftWidth: CHANGE_BAR_WIDTH,
    borderColor: 'transparent',
    backgroundColor: colors.background,
  },
  available: { backgroundColor: colors.stockTint },
  changed: { borderColor: BOOK_STATUS_COLORS.revised },
  inline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  stacked: { flex: 1, alignItems: 'flex-start' },
  amount: { minWidth: 84 },
  name: { flex: 1 },
}));
