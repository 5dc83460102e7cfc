import { Button } from '../../components/Button.js';
import { Menu } from '../../components/Menu.js';
import { useListState } from '../../hooks/useListState.js';

const KEY_LABELS = { relevance: 'Best match', name: 'Name', date: 'Date', creator: 'Creator' };

const SORT_OPTIONS = [
  { label: 'Name, A to Z', key: 'name', direction: 'asc' },
  { label: 'Name, Z to A', key: 'name', direction: 'desc' },
  { label: 'Date, oldest first', key: 'date', direction: 'asc' },
  { label: 'Date, newest first', key: 'date', direction: 'desc' },
  { label: 'Creator, A to Z', key: 'creator', direction: 'asc' },
  { label: 'Creator, Z to A', key: 'creator', direction: 'desc' },
];

export function SortMenu({ appliedSort }) {
  const [{ searchText }, updateListState] = useListState();
  const createItem = (label, sort, isApplied) => ({
    label,
    icon: isApplied ? 'check' : undefined,
    onPress: () => updateListState({ sort }),
  });
  const items = SORT_OPTIONS.map(({ label, ...sort }) => {
    // Picking the default order outside a search must not switch ranking off for later searches.
    const isDefault = sort.key === 'name' && sort.direction === 'asc' && searchText === '';
    return createItem(
      label,
      isDefault ? null : sort,
      sort.key === appliedSort.key && sort.direction === appliedSort.direction,
    );
  });
  const relevanceItem = createItem(KEY_LABELS.relevance, null, appliedSort.key === 'relevance');
  return (
    <Menu
      items={searchText ? [relevanceItem, ...items] : items}
      renderAnchor={(openMenu) => (
        <Button
          label={KEY_LABELS[appliedSort.key]}
          aria-label={`Sort: ${KEY_LABELS[appliedSort.key]}`}
          icon={appliedSort.direction === 'asc' ? 'sort-ascending' : 'sort-descending'}
          onPress={openMenu}
        />
      )}
    />
  );
}
