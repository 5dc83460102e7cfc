import { useMemo, useState } from 'react';

import { Button } from '../../components/Button.js';
import { Thumbnail } from '../../components/Photo.js';
import { PickerSheet } from '../../components/PickerSheet.js';
import { listDistinct, sortByKey } from '../../domain/collections.js';
import { formatCount } from '../../domain/formatCount.js';
import { searchCreators } from '../../domain/search/creatorSearch.js';
import { useCatalogIndex } from '../../hooks/useStores.js';
import { ValueFilter } from './ValueFilter.js';

const FREQUENT_CREATOR_COUNT = 6;

export function CreatorFilter({ draft }) {
  const { filters, setFilters, facets } = draft;
  const index = useCatalogIndex();
  const [isPicking, setIsPicking] = useState(false);
  const frequentNames = useMemo(
    () =>
      sortByKey(index.creators, ({ recipes }) => recipes.length, 'desc')
        .slice(0, FREQUENT_CREATOR_COUNT)
        .map(({ name }) => name),
    [index],
  );
  return (
    <>
      <ValueFilter
        draft={draft}
        group="creators"
        title="Creator"
        values={frequentNames}
        accessory={
          <Button label="Find a creator" icon="magnify" onPress={() => setIsPicking(true)} />
        }
      />
      {isPicking && (
        <PickerSheet
          title="Creator"
          searchLabel="Creator’s name"
          findItems={(searchText) => searchCreators(index, searchText)}
          describeItem={({ name, recipes }) => ({
            picture: <Thumbnail subject={recipes[0]} />,
            title: name,
            details: [formatCount(facets.creators.get(name), 'recipe')],
          })}
          onPick={({ name }) =>
            setFilters({ ...filters, creators: listDistinct([...filters.creators, name]) })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
