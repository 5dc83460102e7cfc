import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { TextField } from '../../components/Field.js';
import { JournalEntryRow } from '../../components/JournalEntryRow.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { formatDay } from '../../domain/dateText.js';
import { commentSchema } from '../../domain/marks.js';
import { useJournalEntries } from '../../hooks/useJournalEntries.js';
import { usePane } from '../../hooks/usePane.js';
import { useServices, useUserStore } from '../../hooks/useStores.js';
import { GUTTER } from '../../theme/metrics.js';

const ENTRY_PAGE_SIZE = 5;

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

function RatingChip({ recipeId, rating, label, icon, count }) {
  const addRating = useUserStore((state) => state.addRating);
  const undoRating = useUserStore((state) => state.undoRating);

  function undoLastTap() {
    selectionAsync();
    undoRating(recipeId, rating);
  }

  return (
    <Chip
      label={String(count)}
      icon={icon}
      aria-label={`${label}, ${count}`}
      accessibilityActions={[{ name: 'undo', label: `Undo last ${rating}` }]}
      onAccessibilityAction={undoLastTap}
      onPress={() => addRating(recipeId, rating)}
      onLongPress={undoLastTap}
    />
  );
}

/** Saves at every keystroke, so that leaving the screen or the app loses nothing. */
function CommentField({ recipeId, comment }) {
  const saveComment = useUserStore((state) => state.saveComment);
  // Typed text that SQLite does not hold yet.
  const [unsavedText, setUnsavedText] = useState(null);
  const text = unsavedText ?? comment;
  const validateText = (value) => commentSchema.safeParse(value).error?.issues[0].message;

  async function changeText(nextText) {
    setUnsavedText(nextText);
    if (validateText(nextText) || !(await saveComment(recipeId, nextText))) return;
    setUnsavedText((latestText) => (latestText === nextText ? null : latestText));
  }

  return (
    <>
      <TextField
        label="My comment"
        placeholder="Your own tweaks, brands and reminders"
        multiline
        value={text}
        errorMessage={validateText(text)}
        onChangeText={changeText}
      />
      <DiscardGuard
        isEnabled={Boolean(validateText(text))}
        message="Your comment is too long to be saved."
      />
    </>
  );
}

function RecipeEntries({ recipeId }) {
  const { getTime } = useServices();
  const { entries, hasMore, loadMore } = useJournalEntries({ recipeId, pageSize: ENTRY_PAGE_SIZE });
  if (!entries?.length) return null;
  return (
    <>
      <Section title="In my journal" />
      {entries.map((entry) => (
        <JournalEntryRow
          key={entry.id}
          entry={entry}
          title={formatDay(entry.occurredAt, getTime())}
        />
      ))}
      {hasMore && <Button label="Show earlier entries" onPress={loadMore} />}
    </>
  );
}

const styles = StyleSheet.create({ block: { paddingHorizontal: GUTTER, paddingTop: 12 } });
