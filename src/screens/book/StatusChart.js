import { StyleSheet, View } from 'react-native';

import { Chevron } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { BOOK_STATUS_LABELS } from '../../domain/bookComparison.js';
import { countFacets } from '../../domain/facets.js';
import { useListState } from '../../hooks/useListState.js';
import { usePane } from '../../hooks/usePane.js';
import { useCatalogIndex, useUserState } from '../../hooks/useStores.js';
import { RADII } from '../../theme/metrics.js';
import { BOOK_STATUS_COLORS, PILL_TEXT_COLOR } from '../../theme/pillColors.js';
import { STATUS_MEANINGS } from './statusText.js';

/** The filtered recipes by book status: one stacked bar, then a row that opens each status. */
export function StatusChart() {
  const index = useCatalogIndex();
  const userState = useUserState();
  const { openScreen } = usePane();
  const [{ filters }, updateListState] = useListState();
  const counts = countFacets(index, { filters }, userState).bookStatuses;
  const statuses = Object.keys(STATUS_MEANINGS).map((status) => ({
    status,
    count: counts.get(status),
    backgroundColor: BOOK_STATUS_COLORS[status],
  }));

  function openStatus(status) {
    if (status === 'inBook') {
      openScreen('Collection', {
        title: 'In book, unchanged',
        filters: { bookStatuses: [status] },
        initialFilters: filters,
      });
    } else {
      updateListState({ view: status });
    }
  }

  return (
    <>
      <Section title="Your book and today’s recipes">
        <View aria-hidden style={styles.bar}>
          {statuses.map(
            ({ status, count, backgroundColor }) =>
              count > 0 && <View key={status} style={{ flexGrow: count, backgroundColor }} />,
          )}
        </View>
      </Section>
      {statuses.map(({ status, count, backgroundColor }) => (
        <Row
          key={status}
          picture={
            <View style={[styles.count, { backgroundColor }]}>
              <Text variant="amount" style={styles.countText}>
                {count}
              </Text>
            </View>
          }
          title={BOOK_STATUS_LABELS[status]}
          details={[STATUS_MEANINGS[status]]}
          badge={<Chevron />}
          onPress={() => openStatus(status)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 24,
    marginTop: 4,
    flexDirection: 'row',
    gap: 2,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  count: {
    minWidth: 52,
    minHeight: 52,
    marginLeft: 4,
    padding: 4,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  countText: { color: PILL_TEXT_COLOR },
});
