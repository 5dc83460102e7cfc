import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip.js';
import { Text } from '../../components/Text.js';
import { usePane } from '../../hooks/usePane.js';
import { useUserStore } from '../../hooks/useStores.js';
import { GUTTER } from '../../theme/metrics.js';
import { CommentField } from './CommentField.js';
import { RatingChip } from './RatingChip.js';
import { RecipeEntries } from './RecipeEntries.js';

/** The user's likes, comment and journal entries for one recipe. */
export function PersonalNotes({ recipeId }) {
  const { openScreen } = usePane();
  const {
    likes = 0,
    dislikes = 0,
    comment = '',
  } = useUserStore((state) => state.marks.get(recipeId)) ?? {};
  return (
    <>
      <View style={styles.block}>
        <ChipGroup>
          <RatingChip
            recipeId={recipeId}
            rating="like"
            label="Like"
            icon="thumb-up-outline"
            count={likes}
          />
          <RatingChip
            recipeId={recipeId}
            rating="dislike"
            label="Dislike"
            icon="thumb-down-outline"
            count={dislikes}
          />
          <Chip
            label="Add to journal"
            icon="notebook-plus-outline"
            onPress={() => openScreen('JournalEntry', { recipeId })}
          />
        </ChipGroup>
        {likes + dislikes > 0 && (
          <Text variant="caption" color="secondaryText">
            Press and hold a thumb to undo your last tap.
          </Text>
        )}
      </View>
      <View style={styles.block}>
        <CommentField recipeId={recipeId} comment={comment} />
      </View>
      <RecipeEntries recipeId={recipeId} />
    </>
  );
}

const styles = StyleSheet.create({ block: { paddingHorizontal: GUTTER, paddingTop: 12 } });
