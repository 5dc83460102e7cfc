import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { createListFormSchema } from '../domain/lists.js';
import { useUserStore } from '../hooks/useStores.js';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';
import { FormTextField } from './Field.js';

/** Renames `list`, or without one creates a list and passes its id to `onCreated`. */
export function ListNameDialog({ list, onCreated, onClose }) {
  const lists = useUserStore((state) => state.lists);
  const createList = useUserStore((state) => state.createList);
  const renameList = useUserStore((state) => state.renameList);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: list?.name ?? '' },
    resolver: zodResolver(createListFormSchema(lists.filter(({ id }) => id !== list?.id))),
  });

  const submitForm = handleSubmit(async ({ name }) => {
    const result = await (list ? renameList(list.id, name) : createList(name));
    if (!result) return;
    onCreated?.(result);
    onClose();
  });

  return (
    <Dialog
      title={list ? 'Rename list' : 'New list'}
      hasInput
      onDismiss={onClose}
      actions={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button
            label={list ? 'Rename' : 'Create'}
            variant="filled"
            disabled={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="List name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
