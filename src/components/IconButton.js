import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../theme/metrics.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, label, color, size, children, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} color={color} size={size} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
