import { TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { createStyles } from '../theme/createStyles.js';
import { RADII, TOUCH_TARGET } from '../theme/metrics.js';
import { FONT_FAMILIES } from '../theme/typography.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';

export function SearchField({ label, value, onChangeText, ...props }) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={styles.field}>
      <View style={styles.fill} />
      <Icon name="magnify" size={20} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="secondaryText"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: 10 },
  // The visible field is shorter than the input, which keeps the full touch target.
  fill: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: RADII.field,
    backgroundColor: colors.field,
  },
  input: {
    position: 'relative',
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET,
    paddingHorizontal: 8,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
