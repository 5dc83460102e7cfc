import { Fragment, useState } from 'react';

import { Button } from './Button.js';

const INITIAL_ITEM_COUNT = 8;
const EXPANSION_ITEM_COUNT = 30;

/** A list inside a scrolling page. It starts short, because a page renders every row at once. */
export function ExpandableList({ items, renderItem }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const nextCount = Math.min(EXPANSION_ITEM_COUNT, items.length - visibleCount);
  return (
    <>
      {items.slice(0, visibleCount).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {nextCount > 0 && (
        <Button
          label={`Show ${nextCount} more`}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </>
  );
}
