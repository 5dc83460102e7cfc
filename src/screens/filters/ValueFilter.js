import { memo } from 'react';

import { ChipGroup, ToggleChip } from '../../components/Chip.js';
import { Section } from '../../components/Section.js';
import { listDistinct } from '../../domain/collections.js';
import { toggleFilterValue } from '../../domain/filters.js';

/** The chips of one multi-select group: `values` (by default all), and any other selected value. */
export function ValueFilter({ draft, group, title, values, labels, getColor, accessory }) {
  const { filters, setFilters, facets, isEditable } = draft;
  if (!isEditable(group)) return null;
  const counts = facets[group];
  return (
    <Section title={title} accessory={accessory}>
      <ChipGroup>
        {listDistinct([...(values ?? counts.keys()), ...filters[group]]).map((value) => (
          <ValueChip
            key={value}
            group={group}
            value={value}
            label={labels ? labels[value] : value}
            count={counts.get(value) ?? 0}
            color={getColor?.(value)}
            isSelected={filters[group].includes(value)}
            setFilters={setFilters}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

// Memoized because the sheet renders at every step of the year slider, while few counts change.
const ValueChip = memo(function ValueChip({ group, value, setFilters, ...props }) {
  const toggleValue = () => setFilters((filters) => toggleFilterValue(filters, group, value));
  return <ToggleChip {...props} onPress={toggleValue} />;
});
