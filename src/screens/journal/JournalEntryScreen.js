import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { Field, FormTextField } from '../../components/Field.js';
import { Header } from '../../components/Header.js';
import { Page } from '../../components/Page.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { createJournalFormSchema } from '../../domain/journal.js';
import { usePane } from '../../hooks/usePane.js';
import { useServices, useUserStore } from '../../hooks/useStores.js';
import { GUTTER } from '../../theme/metrics.js';
import { DateField, RecipeField } from './EntryFields.js';
import { useDeleteEntry } from './useDeleteEntry.js';

const RATING_OPTIONS = { like: 'Like', dislike: 'Dislike', none: 'None' };

/** Edits the entry whose fields are the props. Without an `id` it adds one. */
export function JournalEntryScreen({ id, recipeId = '', occurredAt, note = '', rating = 'none' }) {
  const { getTime } = useServices();
  const { goBack, openScreen } = usePane();
  const saveJournalEntry = useUserStore((state) => state.saveJournalEntry);
  const deleteEntry = useDeleteEntry();
  const [defaultValues] = useState(() => ({
    recipeId,
    occurredAt: occurredAt ?? getTime(),
    note,
    rating,
  }));
  const { control, getValues, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: zodResolver(createJournalFormSchema(getTime)),
  });
  const [isFinished, setIsFinished] = useState(false);

  // Going back waits for the render in which DiscardGuard is disabled.
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished, goBack]);

  const finishAfter = async (pendingEdit) => setIsFinished(Boolean(await pendingEdit));
  const submitForm = handleSubmit((fields) => finishAfter(saveJournalEntry({ id, ...fields })));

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
          <Button
            label="Open recipe"
            icon="glass-cocktail"
            variant="outlined"
            onPress={() => openScreen('Recipe', { id: getValues('recipeId') })}
          />
        )}
        {id && (
          <Button
            label="Delete entry"
            icon="trash-can-outline"
            variant="destructive"
            onPress={() => finishAfter(deleteEntry(id))}
          />
        )}
      </Page>
      <DiscardGuard isEnabled={formState.isDirty && !isFinished} />
    </Screen>
  );
}

/** Asks before any navigation that would drop unsaved changes. */
function DiscardGuard({ isEnabled }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="This entry has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: GUTTER, paddingTop: 8, gap: GUTTER },
});
