import { Button } from '../../components/Button.js';
import { ErrorText } from '../../components/ErrorText.js';
import { JournalEntryRow } from '../../components/JournalEntryRow.js';
import { Section } from '../../components/Section.js';
import { formatDay } from '../../domain/dateText.js';
import { useJournalEntries } from '../../hooks/useJournalEntries.js';
import { useServices } from '../../hooks/useStores.js';

const PAGE_SIZE = 5;

/** The journal entries of one recipe, newest first. */
export function RecipeEntries({ recipeId }) {
  const { getTime } = useServices();
  const { entries, hasMore, hasFailed, loadMore, reloadEntries } = useJournalEntries({
    recipeId,
    pageSize: PAGE_SIZE,
  });
  if (hasFailed) {
    return (
      <Section
        title="In my journal"
        accessory={<Button label="Try again" onPress={reloadEntries} />}
      >
        <ErrorText message="The journal did not open. Your entries are still on this device." />
      </Section>
    );
  }
  if (!entries?.length) return null;
  return (
    <>
      <Section title="In my journal" />
      {entries.map((entry) => (
        <JournalEntryRow
          key={entry.id}
          entry={entry}
          title={formatDay(entry.occurredAt, getTime())}
        />
      ))}
      {hasMore && <Button label="Show earlier entries" onPress={loadMore} />}
    </>
  );
}
