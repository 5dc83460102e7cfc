import { View } from 'react-native';

import { createStyles } from '../theme/createStyles.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Says why there is nothing to show. `children` are the buttons for the next step. */
export function EmptyState({ icon, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={32} color="primary" />
      </View>
      <Text role="heading" variant="subtitle" style={styles.text}>
        {title}
      </Text>
      {message && (
        <Text variant="detail" color="secondaryText" style={styles.text}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexGrow: 1, padding: 32, alignItems: 'center', justifyContent: 'center', gap: 8 },
  iconCircle: {
    width: 72,
    height: 72,
    marginBottom: 8,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.field,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: { marginTop: 12, gap: 8 },
}));
