import { StyleSheet, View } from 'react-native';

import { BookStatusPill } from '../../components/BookStatusPill.js';
import { Hero } from '../../components/Hero.js';
import { Pill } from '../../components/Pill.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { formatYear } from '../../domain/recipeText.js';
import { formatDecade, getDecade, getDecadeRange } from '../../domain/years.js';
import { usePane } from '../../hooks/usePane.js';
import { TOUCH_TARGET } from '../../theme/metrics.js';
import { getCategoryColor } from '../../theme/pillColors.js';

const LINK_HEIGHT = 32;
const LINK_HIT_SLOP = (TOUCH_TARGET - LINK_HEIGHT) / 2;

/** Picture and name. Creator, year, spirits and type each open the list of such drinks. */
export function RecipeHero({ recipe }) {
  const { creator, year, spirits, type, bookStatus, bookEntry } = recipe;
  return (
    <Hero subject={recipe}>
      <View style={styles.links}>
        {creator && (
          <CollectionLink title={creator} filters={{ creators: [creator] }}>
            <Text variant="detail" color="primary">
              {creator}
            </Text>
          </CollectionLink>
        )}
        {year !== null && (
          <CollectionLink
            title={`The ${formatDecade(getDecade(year))}`}
            filters={{ yearRange: getDecadeRange(getDecade(year)) }}
          >
            <Text variant="detail" color="primary">
              {formatYear(recipe)}
            </Text>
          </CollectionLink>
        )}
      </View>
      <View style={styles.pills}>
        {spirits.map((spirit) => (
          <CollectionLink key={spirit} title={spirit} filters={{ spirits: [spirit] }}>
            <Pill label={spirit} color={getCategoryColor(spirit)} />
          </CollectionLink>
        ))}
        <CollectionLink title={type} filters={{ types: [type] }}>
          <Pill label={type} />
        </CollectionLink>
        <View style={styles.link}>
          <BookStatusPill bookStatus={bookStatus} pageNumber={bookEntry?.pageNumber} />
        </View>
      </View>
    </Hero>
  );
}

function CollectionLink({ title, filters, children }) {
  const { openScreen } = usePane();
  return (
    <Touchable
      role="link"
      hitSlop={LINK_HIT_SLOP}
      onPress={() => openScreen('Collection', { title, filters })}
      style={styles.link}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  link: { minHeight: LINK_HEIGHT, flexShrink: 1, justifyContent: 'center' },
});
