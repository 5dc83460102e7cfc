import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card.js';
import { Thumbnail } from '../../components/Photo.js';
import { ScrollList } from '../../components/ScrollList.js';
import { Text } from '../../components/Text.js';
import { groupRecipes } from '../../domain/browse.js';
import { sortByKey } from '../../domain/collections.js';
import { formatCount } from '../../domain/formatCount.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useListState } from '../../hooks/useListState.js';
import { useRecipeQuery } from '../../hooks/useRecipeQuery.js';
import { DEFAULT_PILL_COLOR, getCategoryColor } from '../../theme/pillColors.js';
import { NoMatches } from '../filters/NoMatches.js';

// A tile replaces its own group's filter, so its count ignores that group.
const ANY_SPIRIT_SCOPE = { filters: { spirits: [] } };
const ANY_TYPE_SCOPE = { filters: { types: [] } };

export function SpiritsView() {
  return (
    <TileGrid
      grouping="spirit"
      filterGroup="spirits"
      scope={ANY_SPIRIT_SCOPE}
      getColor={getCategoryColor}
    />
  );
}

export function TypesView() {
  return (
    <TileGrid
      grouping="type"
      filterGroup="types"
      scope={ANY_TYPE_SCOPE}
      getColor={() => DEFAULT_PILL_COLOR}
    />
  );
}

function TileGrid({ grouping, filterGroup, scope, getColor }) {
  const [{ filters }, updateListState] = useListState();
  const { recipes } = useRecipeQuery(scope);
  return (
    <ScrollList
      items={groupRecipes(recipes, grouping)}
      getKey={({ value }) => value}
      numColumns={2}
      contentContainerStyle={styles.grid}
      renderItem={(group) => (
        <Tile
          group={group}
          color={getColor(group.value)}
          onPress={() =>
            updateListState({ view: 'all', filters: { ...filters, [filterGroup]: [group.value] } })
          }
        />
      )}
      emptyState={<NoMatches scope={scope} />}
    />
  );
}

/** A typical drink: the recipe with the group's name, else its simplest credited and garnished classic. */
function selectCoverRecipe(value, recipes) {
  const sameNameRecipe = recipes.find(({ name }) => name.toLowerCase() === value.toLowerCase());
  const classics = recipes.filter(
    ({ creator, source, garnish, spirits }) =>
      source === 'classic' && creator && garnish && spirits.length === 1,
  );
  return sameNameRecipe ?? sortByKey(classics, ({ lines }) => lines.length)[0] ?? recipes[0];
}

function Tile({ group: { value, recipes }, color, onPress }) {
  const { isShort } = useLayout();
  return (
    <Card style={styles.tile} onPress={onPress}>
      <Thumbnail
        subject={selectCoverRecipe(value, recipes)}
        isLarge
        style={{ width: '100%', aspectRatio: isShort ? 2 : 1 }}
      />
      <View style={[styles.caption, { borderColor: color }]}>
        <Text variant="heading" maxFontSizeMultiplier={1.4}>
          {value}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatCount(recipes.length, 'recipe')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { padding: 6 },
  tile: { margin: 6, padding: 0, gap: 0, overflow: 'hidden' },
  caption: { paddingHorizontal: 10, paddingVertical: 8, borderTopWidth: 4 },
});
