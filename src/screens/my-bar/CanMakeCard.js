import { View } from 'react-native';

import { Card } from '../../components/Card.js';
import { Chevron } from '../../components/Icon.js';
import { Thumbnail } from '../../components/Photo.js';
import { Text } from '../../components/Text.js';
import { queryRecipes } from '../../domain/recipeQuery.js';
import { usePane } from '../../hooks/usePane.js';
import { useCatalogIndex, useUserState } from '../../hooks/useStores.js';
import { createStyles } from '../../theme/createStyles.js';
import { GUTTER, ROW_GUTTER } from '../../theme/metrics.js';

const PICTURE_COUNT = 2;

const CAN_MAKE_COLLECTION = {
  title: 'Can make now',
  filters: { canMakeOnly: true },
  emptyState: {
    icon: 'bottle-wine-outline',
    title: 'Nothing to make yet',
    message:
      'Tick what you have under Ingredients, or see Buy next for the bottle that helps most.',
  },
};

export function CanMakeCard() {
  const styles = useStyles();
  const { openScreen } = usePane();
  const { recipes } = queryRecipes(useCatalogIndex(), CAN_MAKE_COLLECTION, useUserState());
  return (
    <Card
      aria-label={`Can make now: ${recipes.length}`}
      onPress={() => openScreen('Collection', CAN_MAKE_COLLECTION)}
      style={styles.card}
    >
      <View style={styles.count}>
        <Text variant="display" color="primary">
          {recipes.length}
        </Text>
        <Text variant="heading">Can make now</Text>
      </View>
      {recipes.slice(0, PICTURE_COUNT).map((recipe) => (
        <Thumbnail key={recipe.id} subject={recipe} />
      ))}
      <Chevron />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    marginHorizontal: ROW_GUTTER,
    marginVertical: 4,
    paddingLeft: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: colors.stockTint,
    backgroundColor: colors.stockTint,
  },
  count: { flex: 1, paddingBottom: 4 },
}));
