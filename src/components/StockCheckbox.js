import { selectionAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';

import { useIsStocked, useUserStore } from '../hooks/useStores.js';
import { TOUCH_TARGET } from '../theme/metrics.js';
import { CheckboxIcon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** The "I have it" checkbox. `onToggle` is told before the stock changes. */
export function StockCheckbox({ ingredient, hasVisibleLabel = false, onToggle, style }) {
  const isStocked = useIsStocked(ingredient.id);
  const setIngredientStocked = useUserStore((state) => state.setIngredientStocked);

  function toggleStock() {
    selectionAsync();
    onToggle?.(ingredient.id);
    setIngredientStocked(ingredient.id, !isStocked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isStocked}
      aria-label={`I have it: ${ingredient.name}`}
      onPress={toggleStock}
      style={[styles.checkbox, style]}
    >
      <CheckboxIcon isChecked={isStocked} />
      {hasVisibleLabel && (
        <Text variant="label" color={isStocked ? 'primary' : 'text'}>
          I have it
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 15,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
