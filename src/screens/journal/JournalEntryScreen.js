import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { Field, FormTextField } from '../../components/Field.js';
import { Header } from '../../components/Header.js';
import { Page } from '../../components/Page.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { createJournalFormSchema } from '../../domain/journal.js';
import { useJournalEntries } from '../../hooks/useJournalEntries.js';
import { usePane } from '../../hooks/usePane.js';
import { useNoticeStore, useServices, useUserStore } from '../../hooks/useStores.js';
import { GUTTER } from '../../theme/metrics.js';
import { DateField, RecipeField } from './EntryFields.js';
import { useDeleteEntry } from './useDeleteEntry.js';

const RATING_OPTIONS = { like: 'Like', dislike: 'Dislike', none: 'None' };

/** The props are a stored entry to edit or, without an `id`, the preset fields of a new one. */
export function JournalEntryScreen(fields) {
  return fields.id ? <StoredEntryForm initialEntry={fields} /> : <NewEntryForm {...fields} />;
}

function NewEntryForm({ recipeId = '', rating = 'none' }) {
  const [occurredAt] = useState(useServices().getTime);
  return <EntryForm entry={{ recipeId, occurredAt, note: '', rating }} />;
}

/** Follows the stored row, so that Save never restores what sync or another screen has changed. */
function StoredEntryForm({ initialEntry }) {
  const { entries, hasFailed } = useJournalEntries({ id: initialEntry.id, pageSize: 1 });
  const isDeleted = entries?.length === 0 && !hasFailed;
  return <EntryForm entry={entries?.[0] ?? initialEntry} isDeleted={isDeleted} />;
}

function EntryForm({ entry: { id, recipeId, occurredAt, note, rating }, isDeleted = false }) {
  const { getTime } = useServices();
  const { goBack, openScreen } = usePane();
  const isFocused = useIsFocused();
  const saveJournalEntry = useUserStore((state) => state.saveJournalEntry);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const deleteEntry = useDeleteEntry();
  const { control, getValues, handleSubmit, formState } = useForm({
    values: { recipeId, occurredAt, note, rating },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(createJournalFormSchema(getTime)),
  });
  const [isFinished, setIsFinished] = useState(false);
  const hasEdits = Object.keys(formState.dirtyFields).length > 0;
  const shouldClose = isFinished || (isDeleted && !hasEdits && isFocused);

  // Going back waits for the render in which DiscardGuard is disabled.
  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose, goBack]);

  const submitForm = handleSubmit(async (fields) => {
    if (!(await saveJournalEntry({ id, ...fields }))) return;
    showNotice('Entry saved');
    setIsFinished(true);
  });

  return (
    <Screen>
      <Header title={id ? 'Edit entry' : 'New entry'} hasEndGutter onBack={goBack}>
        <Button
          label="Save"
          variant="filled"
          disabled={formState.isSubmitting || isFinished}
          onPress={submitForm}
        />
      </Header>
      <Page isNarrow style={styles.form}>
        <RecipeField control={control} />
        <DateField control={control} />
        <Field label="Rating">
          <Controller
            control={control}
            name="rating"
            render={({ field }) => (
              <SegmentedControl
                label="Rating"
                options={RATING_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="How was it? What would you change?"
          multiline
        />
        {id && (
          <>
            <Button
              label="Open recipe"
              icon="glass-cocktail"
              variant="outlined"
              onPress={() => openScreen('Recipe', { id: getValues('recipeId') })}
            />
            <Button
              label="Delete entry"
              icon="trash-can-outline"
              variant="destructive"
              onPress={async () => setIsFinished(Boolean(await deleteEntry(id)))}
            />
          </>
        )}
      </Page>
      <DiscardGuard isEnabled={hasEdits && !isFinished} message="This entry has not been saved." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: GUTTER, paddingTop: 8, gap: GUTTER },
});
