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
          <ToggleChip
            key={value}
            label={labels ? labels[value] : value}
            count={counts.get(value) ?? 0}
            color={getColor?.(value)}
            isSelected={filters[group].includes(value)}
            onPress={() => setFilters(toggleFilterValue(filters, group, value))}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
