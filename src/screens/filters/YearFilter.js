import { RangeSlider } from '@react-native-assets/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { DecadeChart } from '../../components/DecadeChart.js';
import { TextField } from '../../components/Field.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { normalizeFilters } from '../../domain/filters.js';
import { formatYearRange, getYearBounds, isYearInRange } from '../../domain/years.js';
import { useCatalogIndex, useServices } from '../../hooks/useStores.js';
import { TOUCH_TARGET } from '../../theme/metrics.js';

const THUMB_SIZE = 24;
const YEAR_LENGTH = 4;

/** A two-thumb slider over the drinks per decade, with both years also typed. */
export function YearFilter({ draft: { filters, setFilters, facets }, onSlidingChange }) {
  const { colors } = useTheme();
  const bounds = getYearBounds(useServices().getTime());
  const range = filters.yearRange ?? bounds;
  const isNarrowed = normalizeFilters(useCatalogIndex(), filters).yearRange !== null;
  const setRange = (from, to) => setFilters((current) => ({ ...current, yearRange: { from, to } }));

  return (
    <Section
      title="Year"
      accessory={
        <Text variant="detail" color="secondaryText">
          {isNarrowed ? formatYearRange(range) : 'Any year'}
        </Text>
      }
    >
      <View style={styles.chart}>
        <DecadeChart countsByDecade={facets.decades} bounds={bounds} range={range} />
        <RangeSlider
          testID="year-slider"
          range={[range.from, range.to]}
          minimumValue={bounds.from}
          maximumValue={bounds.to}
          step={1}
          minimumRange={0}
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.primary}
          inboundColor={colors.primary}
          outboundColor={colors.divider}
          onSlidingStart={() => onSlidingChange(true)}
          onSlidingComplete={() => onSlidingChange(false)}
          onValueChange={([from, to]) => setRange(from, to)}
          style={styles.slider}
          // Screen readers use the two fields, which have names; the thumbs have none.
          aria-hidden
        />
      </View>
      <View style={styles.fields}>
        <YearField
          label="From year"
          year={range.from}
          bounds={bounds}
          onChange={(year) => setRange(year, Math.max(year, range.to))}
        />
        <YearField
          label="To year"
          year={range.to}
          bounds={bounds}
          onChange={(year) => setRange(Math.min(year, range.from), year)}
        />
      </View>
    </Section>
  );
}

/** Reports a year as soon as it is complete and within `bounds`. */
function YearField({ label, year, bounds, onChange }) {
  const [invalidText, setInvalidText] = useState(null);

  function changeText(text) {
    const isValid = /^\d+$/.test(text) && isYearInRange(Number(text), bounds);
    setInvalidText(isValid ? null : text);
    if (isValid) onChange(Number(text));
  }

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        inputMode="numeric"
        maxLength={YEAR_LENGTH}
        selectTextOnFocus
        value={invalidText ?? String(year)}
        errorMessage={
          invalidText?.length === YEAR_LENGTH ? `Use ${bounds.from} to ${bounds.to}` : null
        }
        onChangeText={changeText}
        onBlur={() => setInvalidText(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: THUMB_SIZE / 2 },
  slider: { height: TOUCH_TARGET, marginTop: 2 - TOUCH_TARGET / 2 },
  fields: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
});
