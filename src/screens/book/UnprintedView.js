import { RecipeList } from '../recipes/RecipeList.js';
import { EmptyBookView } from './EmptyBookView.js';
import { STATUS_MEANINGS } from './statusText.js';
import { ViewNote } from './ViewNote.js';

/** The New or the Historic drinks, each with its description. */
export function UnprintedView({ scope }) {
  const [bookStatus] = scope.filters.bookStatuses;
  return (
    <>
      <ViewNote>{STATUS_MEANINGS[bookStatus]}</ViewNote>
      <RecipeList scope={scope} hasDescriptions emptyState={<EmptyBookView scope={scope} />} />
    </>
  );
}
