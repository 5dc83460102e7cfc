import { useCallback } from 'react';

import { ListToolbar } from '../../components/ListToolbar.js';
import { RecipeRow } from '../../components/RecipeRow.js';
import { ScrollList } from '../../components/ScrollList.js';
import { formatCount } from '../../domain/formatCount.js';
import { getSectionTitle } from '../../domain/recipeSections.js';
import { describeMatch } from '../../domain/search/matchReason.js';
import { useRecipeQuery } from '../../hooks/useRecipeQuery.js';
import { useCatalogIndex } from '../../hooks/useStores.js';
import { NoMatches } from '../filters/NoMatches.js';
import { SortMenu } from './SortMenu.js';

/** The rows of this screen's query, under their count. A `scope` with a sort hides the sort menu. */
export function RecipeList({ scope, hasDescriptions = false, ...listProps }) {
  const index = useCatalogIndex();
  const { recipes, correctedText, exclusionLabels, sort, searchText } = useRecipeQuery(scope);
  const getTitle = useCallback((recipe) => getSectionTitle(recipe, sort.key), [sort.key]);
  const renderRecipe = useCallback(
    (recipe) => (
      <RecipeRow
        recipe={recipe}
        note={describeMatch(index, recipe, searchText)}
        description={hasDescriptions ? recipe.description : null}
      />
    ),
    [index, searchText, hasDescriptions],
  );
  return (
    <>
      <ListToolbar
        summary={formatCount(recipes.length, 'recipe')}
        correctedText={correctedText}
        exclusionLabels={exclusionLabels}
      >
        {!scope?.sort && <SortMenu appliedSort={sort} />}
      </ListToolbar>
      <ScrollList
        items={recipes}
        getSectionTitle={getTitle}
        renderItem={renderRecipe}
        emptyState={<NoMatches scope={scope} />}
        {...listProps}
      />
    </>
  );
}
