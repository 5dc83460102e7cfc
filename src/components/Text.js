import { Text as NativeText } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TEXT_VARIANTS } from '../theme/typography.js';

/** `variant` names a text variant and `color` a colour token of the theme. */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]} {...props} />
  );
}
