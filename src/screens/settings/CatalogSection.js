import { Button } from '../../components/Button.js';
import { ErrorText } from '../../components/ErrorText.js';
import { Section } from '../../components/Section.js';
import { formatDate } from '../../domain/dateText.js';
import { formatCount } from '../../domain/formatCount.js';
import { useCatalogStore } from '../../hooks/useStores.js';
import { StatusCard } from './StatusCard.js';

export function CatalogSection() {
  const { index, updateStatus, updateMessage, checkForUpdate } = useCatalogStore();
  const { release, publishedAt, recipeCount, houseCount } = index.meta;
  const hasFailed = updateStatus === 'failed';
  return (
    <Section title="Catalog">
      <StatusCard
        title={`Release ${release}, ${formatDate(publishedAt)}`}
        details={[
          `${formatCount(recipeCount, 'recipe')} and ${formatCount(houseCount, 'house-made ingredient')}`,
          !hasFailed && updateMessage,
        ]}
        actions={
          <Button
            label="Check for update"
            variant="outlined"
            isBusy={updateStatus === 'checking' || updateStatus === 'downloading'}
            onPress={() => checkForUpdate()}
          />
        }
      >
        {hasFailed && <ErrorText message={updateMessage} />}
      </StatusCard>
    </Section>
  );
}
