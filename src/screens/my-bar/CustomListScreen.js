import { useState } from 'react';

import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { ListNameDialog } from '../../components/ListNameDialog.js';
import { ListToolbar } from '../../components/ListToolbar.js';
import { RecipePickerSheet } from '../../components/RecipePickerSheet.js';
import { Row } from '../../components/Row.js';
import { describeSavedRecipe, SavedRecipeRow } from '../../components/SavedRecipeRow.js';
import { Screen } from '../../components/Screen.js';
import { ScrollList } from '../../components/ScrollList.js';
import { formatCount } from '../../domain/formatCount.js';
import { usePane } from '../../hooks/usePane.js';
import { useCatalogIndex, useNoticeStore, useUserStore } from '../../hooks/useStores.js';
import { MoveButtons } from './MoveButtons.js';

export function CustomListScreen({ listId }) {
  const { goBack } = usePane();
  const list = useUserStore((state) => state.lists.find(({ id }) => id === listId));
  if (list) return <CustomList list={list} />;
  return (
    <Screen>
      <Header onBack={goBack} />
      <EmptyState
        icon="playlist-remove"
        title="List deleted"
        message="Its recipes are still in the Recipes tab."
      />
    </Screen>
  );
}

function CustomList({ list }) {
  const { goBack } = usePane();
  const deleteList = useUserStore((state) => state.deleteList);
  const addRecipeToList = useUserStore((state) => state.addRecipeToList);
  const [isEditing, setIsEditing] = useState(false);
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);

  async function confirmDelete() {
    closeModal();
    if (await deleteList(list.id)) goBack();
  }

  return (
    <Screen>
      <Header title={list.displayName} onBack={goBack}>
        <IconButton
          icon="pencil-outline"
          label="Rename list"
          onPress={() => setOpenModal('rename')}
        />
        <IconButton
          icon="trash-can-outline"
          label="Delete list"
          onPress={() => setOpenModal('delete')}
        />
      </Header>
      <ListToolbar summary={formatCount(list.recipeIds.length, 'item')}>
        {list.recipeIds.length > 0 && (
          <Button label={isEditing ? 'Done' : 'Edit'} onPress={() => setIsEditing(!isEditing)} />
        )}
        <Button label="Add recipe" icon="plus" onPress={() => setOpenModal('add')} />
      </ListToolbar>
      <ScrollList
        items={list.recipeIds.map((id) => ({ id }))}
        renderItem={({ id }, recipeIndex) =>
          isEditing ? (
            <EditableRow list={list} recipeId={id} recipeIndex={recipeIndex} />
          ) : (
            <SavedRecipeRow recipeId={id} />
          )
        }
        emptyState={
          <EmptyState
            icon="playlist-plus"
            title="This list is empty"
            message="Add a recipe here, or from any recipe’s own screen."
          />
        }
      />
      {openModal === 'rename' && <ListNameDialog list={list} onClose={closeModal} />}
      {openModal === 'add' && (
        <RecipePickerSheet
          excludedIds={list.recipeIds}
          onPick={({ id }) => addRecipeToList(list.id, id)}
          onClose={closeModal}
        />
      )}
      {openModal === 'delete' && (
        <ConfirmDialog
          title={`Delete “${list.displayName}”?`}
          message="Only the list goes. Its recipes and your notes on them stay."
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onDismiss={closeModal}
        />
      )}
    </Screen>
  );
}

function EditableRow({ list, recipeId, recipeIndex }) {
  const addRecipeToList = useUserStore((state) => state.addRecipeToList);
  const moveRecipeInList = useUserStore((state) => state.moveRecipeInList);
  const removeRecipeFromList = useUserStore((state) => state.removeRecipeFromList);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const { title, details } = describeSavedRecipe(useCatalogIndex(), recipeId);
  const moveRecipe = (toIndex) => moveRecipeInList(list.id, recipeId, toIndex);

  async function restoreRecipe() {
    if (await addRecipeToList(list.id, recipeId)) await moveRecipe(recipeIndex);
  }

  async function removeRecipe() {
    if (await removeRecipeFromList(list.id, recipeId))
      showNotice(`Removed from ${list.displayName}`, { label: 'Undo', onPress: restoreRecipe });
  }

  return (
    <Row
      title={title}
      details={details}
      controls={
        <>
          <MoveButtons
            name={title}
            index={recipeIndex}
            count={list.recipeIds.length}
            onMove={moveRecipe}
          />
          <IconButton
            icon="minus-circle-outline"
            color="error"
            label={`Remove ${title}`}
            onPress={removeRecipe}
          />
        </>
      }
    />
  );
}
