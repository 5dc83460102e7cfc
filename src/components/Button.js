import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';

import { createStyles } from '../theme/createStyles.js';
import { RADII, TOUCH_TARGET } from '../theme/metrics.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const LABEL_COLORS = {
  text: 'primary',
  outlined: 'primary',
  filled: 'onPrimary',
  destructive: 'error',
};

/**
 * Unlike Paper's button, this one wraps its label at large text sizes.
 *
 * @param {{ variant?: 'text' | 'outlined' | 'filled' | 'destructive' }} props
 */
export function Button({ label, icon, variant = 'text', isBusy = false, disabled, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      style={[styles.button, styles[variant]]}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  outlined: { paddingHorizontal: 16, borderWidth: 1, borderColor: colors.accent },
  filled: { paddingHorizontal: 24, backgroundColor: colors.primary },
  label: { flexShrink: 1, fontSize: 15, textAlign: 'center' },
}));
