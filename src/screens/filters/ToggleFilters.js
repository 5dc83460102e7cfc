import { StyleSheet, View } from 'react-native';

import { ChipGroup, ToggleChip } from '../../components/Chip.js';
import { TOGGLE_LABELS } from '../../domain/filters.js';
import { GUTTER } from '../../theme/metrics.js';

const SHEET_LABELS = {
  ...TOGGLE_LABELS,
  canMakeOnly: 'Only drinks I can make',
  favoritesOnly: 'Favorites only',
};

export function ToggleFilters({ draft: { filters, setFilters, facets, isEditable } }) {
  // "Flagged only" is a second view of the flag chips, not state of its own.
  const isFlaggedOnly = filters.flagStates.length === 1 && filters.flagStates[0] === 'flagged';
  return (
    <View style={styles.container}>
      <ChipGroup>
        {Object.keys(SHEET_LABELS)
          .filter(isEditable)
          .map((toggle) => (
            <ToggleChip
              key={toggle}
              label={SHEET_LABELS[toggle]}
              count={facets.toggles[toggle]}
              isSelected={filters[toggle]}
              onPress={() => setFilters({ ...filters, [toggle]: !filters[toggle] })}
            />
          ))}
        {isEditable('flagStates') && (
          <ToggleChip
            label="Flagged only"
            count={facets.flagStates.get('flagged')}
            isSelected={isFlaggedOnly}
            onPress={() => setFilters({ ...filters, flagStates: isFlaggedOnly ? [] : ['flagged'] })}
          />
        )}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: GUTTER } });
