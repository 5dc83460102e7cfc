import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Chevron } from '../../components/Icon.js';
import { ListToolbar } from '../../components/ListToolbar.js';
import { Thumbnail } from '../../components/Photo.js';
import { Row } from '../../components/Row.js';
import { ScrollList } from '../../components/ScrollList.js';
import { groupRecipes } from '../../domain/browse.js';
import { formatCount } from '../../domain/formatCount.js';
import { queryRecipes } from '../../domain/recipeQuery.js';
import { searchCreators } from '../../domain/search/creatorSearch.js';
import { toSortKey } from '../../domain/search/foldText.js';
import { formatYearRange } from '../../domain/years.js';
import { useListState } from '../../hooks/useListState.js';
import { usePane } from '../../hooks/usePane.js';
import { useCatalogIndex, useUserState } from '../../hooks/useStores.js';
import { NoMatches } from '../filters/NoMatches.js';

const getSurnameInitial = ({ recipes }) =>
  toSortKey(recipes[0].creatorSortName).charAt(0).toUpperCase();

/** The creators of the filtered recipes, by surname. Here the search box matches their names. */
export function CreatorsView() {
  const index = useCatalogIndex();
  const userState = useUserState();
  const { openScreen } = usePane();
  const [{ searchText, filters }, updateListState] = useListState();
  const matchingNames = new Set(searchCreators(index, searchText).map(({ name }) => name));
  const creators = groupRecipes(
    queryRecipes(index, { filters }, userState).recipes,
    'creator',
  ).filter(({ value }) => matchingNames.has(value));
  return (
    <>
      <ListToolbar summary={formatCount(creators.length, 'creator')} />
      <ScrollList
        items={creators}
        getKey={({ value }) => value}
        getSectionTitle={getSurnameInitial}
        renderItem={({ value: name, recipes, firstYear, lastYear }) => (
          <Row
            picture={<Thumbnail subject={recipes[0]} />}
            title={name}
            details={[
              [
                formatCount(recipes.length, 'recipe'),
                firstYear && formatYearRange({ from: firstYear, to: lastYear }),
              ]
                .filter(Boolean)
                .join(' · '),
            ]}
            badge={<Chevron />}
            onPress={() =>
              openScreen('Collection', {
                title: name,
                filters: { creators: [name] },
                initialFilters: filters,
              })
            }
          />
        )}
        emptyState={
          searchText === '' ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="account-search-outline"
              title="No creators match"
              message="This view searches creators’ names only."
            >
              <Button
                label="Search all recipes"
                variant="filled"
                onPress={() => updateListState({ view: 'all' })}
              />
            </EmptyState>
          )
        }
      />
    </>
  );
}
