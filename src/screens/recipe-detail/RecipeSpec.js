import { StyleSheet, View } from 'react-native';

import { IngredientLines } from '../../components/IngredientLines.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';

/** How to make one version of a drink: lines, method, glass and garnish. */
export function RecipeSpec({
  recipe: { lines, method, isMethodUnrecorded, glass, garnish },
  ...lineProps
}) {
  return (
    <>
      <IngredientLines lines={lines} {...lineProps} />
      <Section title={isMethodUnrecorded ? 'Today’s method' : 'Method'}>
        <Text>{method}</Text>
        <View style={styles.facts}>
          <Fact label="Glass" value={glass} />
          <Fact label="Garnish" value={garnish ?? 'None'} />
        </View>
      </Section>
    </>
  );
}

function Fact({ label, value }) {
  return (
    <View accessible style={styles.fact}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { marginTop: 8, flexDirection: 'row', gap: 16 },
  fact: { flex: 1 },
});
