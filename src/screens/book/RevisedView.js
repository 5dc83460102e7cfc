import { IconButton } from '../../components/IconButton.js';
import { ListToolbar } from '../../components/ListToolbar.js';
import { ScrollList } from '../../components/ScrollList.js';
import { formatRevisionList } from '../../domain/bookChangeText.js';
import { formatCount } from '../../domain/recipeText.js';
import { useRecipeQuery } from '../../hooks/useRecipeQuery.js';
import { useShareText } from '../../hooks/useShareText.js';
import { useCatalogIndex, useUnit } from '../../hooks/useStores.js';
import { BookEntryCard } from './BookEntryCard.js';
import { EmptyBookView } from './EmptyBookView.js';
import { STATUS_MEANINGS } from './statusText.js';
import { ViewNote } from './ViewNote.js';

export function RevisedView({ scope }) {
  const { ingredientsById } = useCatalogIndex();
  const unit = useUnit();
  const shareText = useShareText();
  const { recipes, correctedText } = useRecipeQuery(scope);
  return (
    <>
      <ViewNote>{STATUS_MEANINGS.revised}</ViewNote>
      <ListToolbar summary={formatCount(recipes.length, 'recipe')} correctedText={correctedText}>
        <IconButton
          icon="share-variant-outline"
          color="primary"
          label="Share revisions"
          disabled={recipes.length === 0}
          onPress={() => shareText(formatRevisionList(recipes, { ingredientsById, unit }))}
        />
      </ListToolbar>
      <ScrollList
        items={recipes}
        renderItem={(recipe) => (
          <BookEntryCard bookEntry={recipe.bookEntry} recipe={recipe} hasStatusPill={false} />
        )}
        emptyState={<EmptyBookView scope={scope} />}
      />
    </>
  );
}
