import { useState } from 'react';
import { View } from 'react-native';

import { BookChanges } from '../../components/BookChanges.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { TopTabs } from '../../components/TopTabs.js';
import { describeLineChange, getPrintedVersion } from '../../domain/printedVersion.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useCatalogIndex, useUnit } from '../../hooks/useStores.js';
import { createStyles } from '../../theme/createStyles.js';
import { GUTTER } from '../../theme/metrics.js';
import { RecipeSpec } from './RecipeSpec.js';

/** A revised drink's two versions, side by side where they fit, and what changed between them. */
export function RevisedSpec({ recipe, servings }) {
  const styles = useStyles();
  const { ingredientsById } = useCatalogIndex();
  const unit = useUnit();
  const { isTwoPane, isShort, isDetailWide, isDetailCompact } = useLayout();
  const hasColumns = isTwoPane && !isShort && !isDetailCompact;
  const [versionKey, setVersionKey] = useState('current');
  const versions = {
    current: { label: 'Now', spec: recipe },
    printed: { label: 'As printed', spec: getPrintedVersion(recipe) },
  };
  const renderSpec = ({ spec }) => (
    <RecipeSpec
      recipe={spec}
      isNarrow={hasColumns && !isDetailWide}
      servings={servings}
      describeChange={(line) =>
        describeLineChange(recipe, line, { ingredientsById, unit, servings })
      }
    />
  );

  return (
    <>
      {hasColumns ? (
        <View style={styles.columns}>
          {Object.values(versions).map((version) => (
            <View key={version.label} style={styles.column}>
              <Text role="heading" variant="label" style={styles.columnTitle}>
                {version.label}
              </Text>
              {renderSpec(version)}
            </View>
          ))}
        </View>
      ) : (
        <>
          <TopTabs tabs={versions} value={versionKey} onChange={setVersionKey} />
          {renderSpec(versions[versionKey])}
        </>
      )}
      <Card style={styles.changes}>
        <Text role="heading" variant="label">
          Changed since the book
        </Text>
        <BookChanges recipe={recipe} servings={servings} />
      </Card>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  columns: { flexDirection: 'row', gap: 1, backgroundColor: colors.divider },
  column: { flex: 1, backgroundColor: colors.background },
  columnTitle: { paddingHorizontal: GUTTER, paddingVertical: 10, backgroundColor: colors.surface },
  changes: {
    marginHorizontal: GUTTER,
    marginTop: 12,
    borderColor: colors.revisionOutline,
    backgroundColor: colors.revisionTint,
  },
}));
