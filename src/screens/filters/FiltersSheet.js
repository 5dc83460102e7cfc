import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { AfterFirstPaint } from '../../components/AfterFirstPaint.js';
import { Button } from '../../components/Button.js';
import { Page } from '../../components/Page.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { BOOK_STATUS_LABELS } from '../../domain/bookComparison.js';
import { countFacets } from '../../domain/facets.js';
import { EMPTY_FILTERS, FLAG_STATE_LABELS, SOURCE_LABELS } from '../../domain/filters.js';
import { formatCount } from '../../domain/formatCount.js';
import { applyScope, isGroupEditable } from '../../domain/queryScope.js';
import { useCatalogIndex, useUserState } from '../../hooks/useStores.js';
import { createStyles } from '../../theme/createStyles.js';
import { GUTTER } from '../../theme/metrics.js';
import { BOOK_STATUS_COLORS, getCategoryColor } from '../../theme/pillColors.js';
import { CreatorFilter } from './CreatorFilter.js';
import { IngredientFilter } from './IngredientFilter.js';
import { ToggleFilters } from './ToggleFilters.js';
import { ValueFilter } from './ValueFilter.js';
import { YearFilter } from './YearFilter.js';

/** Edits a draft of the filters with live counts. Apply commits it; dismissing discards it. */
export function FiltersSheet({ listState, scope, onApply, onDismiss }) {
  const sheetRef = useRef(null);

  function applyFilters(filters) {
    onApply(filters);
    sheetRef.current.close();
  }

  return (
    <Sheet ref={sheetRef} title="Filters" onDismiss={onDismiss}>
      <FiltersForm listState={listState} scope={scope} onApply={applyFilters} />
    </Sheet>
  );
}

function FiltersForm({ listState, scope, onApply }) {
  const styles = useStyles();
  const index = useCatalogIndex();
  const userState = useUserState();
  const [filters, setFilters] = useState(listState.filters);
  const [isSliding, setIsSliding] = useState(false);
  const query = useMemo(
    () => applyScope({ ...listState, filters }, scope),
    [listState, filters, scope],
  );
  const facets = useMemo(() => countFacets(index, query, userState), [index, query, userState]);
  const draft = {
    filters,
    setFilters,
    query,
    facets,
    isEditable: (group) => isGroupEditable(scope, group),
  };

  return (
    <>
      <Page scrollEnabled={!isSliding}>
        <ToggleFilters draft={draft} />
        <ValueFilter
          draft={draft}
          group="spirits"
          title="Base spirit"
          getColor={getCategoryColor}
        />
        <ValueFilter draft={draft} group="types" title="Type" />
        <AfterFirstPaint>
          {draft.isEditable('yearRange') && (
            <YearFilter draft={draft} onSlidingChange={setIsSliding} />
          )}
          <ValueFilter
            draft={draft}
            group="bookStatuses"
            title="Book"
            labels={BOOK_STATUS_LABELS}
            getColor={(bookStatus) => BOOK_STATUS_COLORS[bookStatus]}
          />
          <CreatorFilter draft={draft} />
          <IngredientFilter draft={draft} />
          <ValueFilter draft={draft} group="sources" title="Source" labels={SOURCE_LABELS} />
          <ValueFilter draft={draft} group="flagStates" title="Flag" labels={FLAG_STATE_LABELS} />
        </AfterFirstPaint>
      </Page>
      <View style={styles.footer}>
        <Button label="Clear" onPress={() => setFilters(EMPTY_FILTERS)} />
        <View aria-live="polite" style={styles.counts}>
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            {formatCount(facets.recipeCount, 'recipe')}
          </Text>
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
            {facets.toggles.canMakeOnly} you can make
          </Text>
        </View>
        <Button label="Apply" variant="filled" onPress={() => onApply(filters)} />
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  footer: {
    paddingVertical: 10,
    paddingLeft: 4,
    paddingRight: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  counts: { flex: 1, alignItems: 'center' },
}));
