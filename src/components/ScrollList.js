import {
  memo,
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import { useListState } from '../hooks/useListState.js';
import { usePane } from '../hooks/usePane.js';
import { useListStateStore } from '../hooks/useStores.js';
import { createStyles } from '../theme/createStyles.js';
import { GUTTER } from '../theme/metrics.js';
import { Page } from './Page.js';
import { RecyclingList } from './RecyclingList.js';
import { Text } from './Text.js';

const DRAW_DISTANCE = 250;
// Each keystroke replaces the rows, so few are rendered ahead of the viewport.
const SEARCH_DRAW_DISTANCE = 50;

const isSectionTitle = (cell) => typeof cell === 'string';
const getCellType = (cell) => (isSectionTitle(cell) ? 'title' : 'item');
const getId = (item) => item.id;

function insertSectionTitles(items, getSectionTitle) {
  const cells = [];
  const titleIndexes = [];
  let previousTitle = null;
  for (const item of items) {
    const title = getSectionTitle?.(item);
    if (title && title !== previousTitle) {
      titleIndexes.push(cells.length);
      cells.push(title);
    }
    previousTitle = title;
    cells.push(item);
  }
  return { cells, titleIndexes };
}

/** The first cell that is at least half in view. A rounded offset can expose the one above it. */
function findTopIndex(list) {
  const offset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const isMostlyAbove = (layout) => layout !== undefined && layout.y + layout.height / 2 < offset;
  let index = list.getFirstVisibleIndex();
  while (isMostlyAbove(list.getLayout(index))) index += 1;
  return index;
}

/**
 * The virtualised list of a list screen, with sticky section titles. It returns to the top when the
 * screen's query changes, and to the same row when a rotation or a change of top tab remounts it.
 * `ref` exposes `scrollToSection(title)`.
 */
export function ScrollList({ items, emptyState, ...props }) {
  if (items.length > 0) return <FilledList items={items} {...props} />;
  return (
    <Page>
      {props.header}
      {emptyState}
      {props.footer}
    </Page>
  );
}

const FilledList = memo(function FilledList({
  ref,
  items,
  renderItem,
  getKey = getId,
  getSectionTitle,
  header,
  footer,
  ...props
}) {
  const styles = useStyles();
  const listRef = useRef(null);
  const { cells, titleIndexes } = useMemo(
    () => insertSectionTitles(items, getSectionTitle),
    [items, getSectionTitle],
  );

  const { routeKey } = usePane();
  const [listState] = useListState();
  const getScrollIndex = useListStateStore((state) => state.getScrollIndex);
  const setScrollIndex = useListStateStore((state) => state.setScrollIndex);
  const [restoredIndex] = useState(() =>
    Math.min(getScrollIndex(routeKey, listState.view) ?? 0, cells.length - 1),
  );

  // A change of the query deletes the saved index.
  useLayoutEffect(() => {
    if (getScrollIndex(routeKey, listState.view) === undefined)
      listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [listState, routeKey, getScrollIndex]);

  function saveScrollIndex() {
    if (listRef.current) setScrollIndex(routeKey, listState.view, findTopIndex(listRef.current));
  }

  useImperativeHandle(ref, () => ({
    scrollToSection: (title) => listRef.current.scrollToIndex({ index: cells.indexOf(title) }),
  }));

  const renderCell = useCallback(
    ({ item: cell, index, target }) => {
      const isStickyCopy = target === 'StickyHeader';
      // After the data changes, FlashList's sticky index can point at an item.
      if (!isSectionTitle(cell)) return isStickyCopy ? null : renderItem(cell, index);
      return (
        <Text
          role="heading"
          aria-hidden={isStickyCopy}
          variant="badge"
          color="secondaryText"
          style={styles.sectionTitle}
        >
          {cell}
        </Text>
      );
    },
    [renderItem, styles],
  );

  return (
    <RecyclingList
      ref={listRef}
      testID="list"
      data={cells}
      getItemType={getCellType}
      keyExtractor={(cell) => (isSectionTitle(cell) ? `title:${cell}` : getKey(cell))}
      renderItem={renderCell}
      drawDistance={listState.searchText === '' ? DRAW_DISTANCE : SEARCH_DRAW_DISTANCE}
      stickyHeaderIndices={titleIndexes}
      initialScrollIndex={restoredIndex > 0 ? restoredIndex : undefined}
      onScroll={saveScrollIndex}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      {...props}
    />
  );
});

const useStyles = createStyles((colors) => ({
  sectionTitle: { paddingHorizontal: GUTTER, paddingVertical: 6, backgroundColor: colors.surface },
}));
