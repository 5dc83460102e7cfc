import { selectionAsync } from 'expo-haptics';

import { Chip } from '../../components/Chip.js';
import { useUserStore } from '../../hooks/useStores.js';

/** A like or dislike counter. A press adds one, and a long press undoes the last. */
export function RatingChip({ recipeId, rating, label, icon, count }) {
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
