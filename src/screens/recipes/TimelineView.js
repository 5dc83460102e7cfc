import { useRef } from 'react';
import { View } from 'react-native';

import { Chip, ChipScroller } from '../../components/Chip.js';
import { DecadeChart } from '../../components/DecadeChart.js';
import { Text } from '../../components/Text.js';
import { groupRecipes } from '../../domain/browse.js';
import { formatDecade, getYearBounds } from '../../domain/years.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRecipeQuery } from '../../hooks/useRecipeQuery.js';
import { useServices } from '../../hooks/useStores.js';
import { createStyles } from '../../theme/createStyles.js';
import { GUTTER } from '../../theme/metrics.js';
import { RecipeList } from './RecipeList.js';

const DATE_ORDER_SCOPE = { sort: { key: 'date', direction: 'asc' } };
const AXIS_YEARS = [1800, 1850, 1900, 1950, 2000];

/** The drinks per decade, over the drinks in date order. A bar or chip scrolls to its decade. */
export function TimelineView() {
  const styles = useStyles();
  const { isShort } = useLayout();
  const listRef = useRef(null);
  const bounds = getYearBounds(useServices().getTime());
  const decades = groupRecipes(useRecipeQuery(DATE_ORDER_SCOPE).recipes, 'decade');
  const countsByDecade = new Map(decades.map(({ value, recipes }) => [value, recipes.length]));
  const scrollToDecade = (decade) => listRef.current.scrollToSection(formatDecade(decade));
  return (
    <>
      {decades.length > 0 && !isShort && (
        <>
          <View style={styles.chart}>
            <DecadeChart
              countsByDecade={countsByDecade}
              bounds={bounds}
              onPressDecade={scrollToDecade}
            />
            <View aria-hidden style={styles.axis}>
              {AXIS_YEARS.map((year, yearIndex) => (
                <Text
                  key={year}
                  variant="caption"
                  color="secondaryText"
                  allowFontScaling={false}
                  style={{ flex: (AXIS_YEARS[yearIndex + 1] ?? bounds.to) - year }}
                >
                  {year}
                </Text>
              ))}
            </View>
          </View>
          <ChipScroller>
            {[...countsByDecade].map(([decade, count]) => (
              <Chip
                key={decade}
                label={formatDecade(decade)}
                count={count}
                onPress={() => scrollToDecade(decade)}
              />
            ))}
          </ChipScroller>
        </>
      )}
      <RecipeList ref={listRef} scope={DATE_ORDER_SCOPE} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { paddingHorizontal: GUTTER, paddingTop: 12 },
  axis: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.controlOutline },
}));
