import { IconButton } from '../../components/IconButton.js';
import { ListToolbar } from '../../components/ListToolbar.js';
import { ScrollList } from '../../components/ScrollList.js';
import { formatRevisionList } from '../../domain/bookChangeText.js';
import { formatCount } from '../../domain/formatCount.js';
import { queryRecipes } from '../../domain/recipeQuery.js';
import { useRecipeQuery } from '../../hooks/useRecipeQuery.js';
import { useShareText } from '../../hooks/useShareText.js';
import { useCatalogIndex, useUnit } from '../../hooks/useStores.js';
import { BookEntryCard } from './BookEntryCard.js';
import { EmptyBookView } from './EmptyBookView.js';
import { STATUS_MEANINGS } from './statusText.js';
import { ViewNote } from './ViewNote.js';

export function RevisedView({ scope }) {
  const index = useCatalogIndex();
  const unit = useUnit();
  const shareText = useShareText();
  const { recipes, correctedText, exclusionLabels } = useRecipeQuery(scope);

  function shareRevisions() {
    const text = formatRevisionList(recipes, { ingredientsById: index.ingredientsById, unit });
    const totalCount = queryRecipes(index, scope).recipes.length;
    shareText(
      recipes.length < totalCount
        ? `${text}\n\nThis is ${recipes.length} of ${totalCount} revisions.`
        : text,
    );
  }

  return (
    <>
      <ViewNote>{STATUS_MEANINGS.revised}</ViewNote>
      <ListToolbar
        summary={formatCount(recipes.length, 'recipe')}
        correctedText={correctedText}
        exclusionLabels={exclusionLabels}
      >
        <IconButton
          icon="share-variant-outline"
          color="primary"
          label="Share revisions"
          disabled={recipes.length === 0}
          onPress={shareRevisions}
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
