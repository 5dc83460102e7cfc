import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { useListState } from '../hooks/useListState.js';
import { usePane } from '../hooks/usePane.js';
import { useListStateStore } from '../hooks/useStores.js';
import { createStyles } from '../theme/createStyles.js';
import { GUTTER } from '../theme/metrics.js';
import { Text } from './Text.js';

const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: () => Keyboard.dismiss(),
};
// FlashList would otherwise follow a row to its position in the next search result.
const NO_SCROLL_ANCHORING = { disabled: true };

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

/**
 * The virtualised list of a list screen, with sticky section titles. It returns to the top when the
 * screen's list state changes, and to the same row when a rotation remounts it.
 * `ref` exposes `scrollToSection(title)`.
 */
export function ScrollList({ items, emptyState, ...props }) {
  const styles = useStyles();
  if (items.length > 0) return <FilledList items={items} {...props} />;
  return (
    <ScrollView {...SCROLL_PROPS} contentContainerStyle={styles.emptyContent}>
      {props.header}
      {emptyState}
      {props.footer}
    </ScrollView>
  );
}

function FilledList({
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
  const scrollIndexes = useListStateStore((state) => state.scrollIndexes);
  const [restoredIndex] = useState(() =>
    Math.min(scrollIndexes.get(routeKey) ?? 0, cells.length - 1),
  );

  // A change of `listState` deletes the saved index.
  useLayoutEffect(() => {
    if (!scrollIndexes.has(routeKey))
      listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [listState, routeKey, scrollIndexes]);

  function saveScrollIndex() {
    if (listRef.current) scrollIndexes.set(routeKey, listRef.current.getFirstVisibleIndex());
  }

  useImperativeHandle(ref, () => ({
    scrollToSection: (title) => listRef.current.scrollToIndex({ index: cells.indexOf(title) }),
  }));

  function renderCell({ item: cell, index, target }) {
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
  }

  return (
    <FlashList
      ref={listRef}
      testID="list"
      data={cells}
      getItemType={getCellType}
      keyExtractor={(cell) => (isSectionTitle(cell) ? `title:${cell}` : getKey(cell))}
      renderItem={renderCell}
      stickyHeaderIndices={titleIndexes}
      initialScrollIndex={restoredIndex > 0 ? restoredIndex : undefined}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onScroll={saveScrollIndex}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      {...SCROLL_PROPS}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  emptyContent: { flexGrow: 1 },
  sectionTitle: { paddingHorizontal: GUTTER, paddingVertical: 6, backgroundColor: colors.surface },
}));
