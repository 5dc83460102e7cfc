import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';

/** A setting's current state in a title and detail lines, with `actions` under them. */
export function StatusCard({ title, details, actions, children }) {
  return (
    <Card>
      <View aria-live="polite">
        <Text variant="label">{title}</Text>
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="detail" color="secondaryText">
            {detail}
          </Text>
        ))}
      </View>
      {children}
      {actions && <View style={styles.actions}>{actions}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 4, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
