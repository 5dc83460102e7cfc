import { useState } from 'react';
import { useController } from 'react-hook-form';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';

import { PickerField } from '../../components/Field.js';
import { RecipePickerSheet } from '../../components/RecipePickerSheet.js';
import { describeSavedRecipe } from '../../components/SavedRecipeRow.js';
import { formatDate } from '../../domain/dateText.js';
import { replaceLocalDay } from '../../domain/journal.js';
import { useCatalogIndex } from '../../hooks/useStores.js';

registerTranslation('en', en);

export function RecipeField({ control }) {
  const index = useCatalogIndex();
  const { field, fieldState } = useController({ control, name: 'recipeId' });
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <PickerField
        label="Recipe"
        value={field.value ? describeSavedRecipe(index, field.value).title : undefined}
        placeholder="Which drink?"
        icon="magnify"
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <RecipePickerSheet
          onPick={({ id }) => field.onChange(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function DateField({ control }) {
  const { field, fieldState } = useController({ control, name: 'occurredAt' });
  // One Date per opening: the picker resets its selection whenever this prop changes identity.
  const [initialDate, setInitialDate] = useState(null);

  function confirmDate({ date = initialDate }) {
    field.onChange(replaceLocalDay(field.value, date));
    setInitialDate(null);
  }

  return (
    <>
      <PickerField
        label="Date"
        value={formatDate(field.value)}
        icon="calendar-outline"
        errorMessage={fieldState.error?.message}
        onPress={() => setInitialDate(new Date(field.value))}
      />
      {initialDate && (
        <DatePickerModal
          visible
          locale="en"
          mode="single"
          saveLabel="Done"
          date={initialDate}
          onConfirm={confirmDate}
          onDismiss={() => setInitialDate(null)}
        />
      )}
    </>
  );
}
