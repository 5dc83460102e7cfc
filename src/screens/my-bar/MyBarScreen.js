import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { Chevron } from '../../components/Icon.js';
import { ListNameDialog } from '../../components/ListNameDialog.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { ScrollList } from '../../components/ScrollList.js';
import { Section } from '../../components/Section.js';
import { usePane } from '../../hooks/usePane.js';
import { useUserStore } from '../../hooks/useStores.js';
import { CanMakeCard } from './CanMakeCard.js';
import { MoveButtons } from './MoveButtons.js';
import { Shortcuts } from './Shortcuts.js';
import { StarterIngredients } from './StarterIngredients.js';

export function MyBarScreen() {
  const { openScreen } = usePane();
  const lists = useUserStore((state) => state.lists);
  const moveList = useUserStore((state) => state.moveList);
  const [isNamingList, setIsNamingList] = useState(false);
  const [isReordering, setIsReordering] = useState(false);

  const listActions = (
    <View style={styles.listActions}>
      {lists.length > 1 && (
        <Button
          label={isReordering ? 'Done' : 'Reorder'}
          onPress={() => setIsReordering(!isReordering)}
        />
      )}
      <Button label="New list" icon="plus" onPress={() => setIsNamingList(true)} />
    </View>
  );

  const renderList = (list, listIndex) =>
    isReordering && lists.length > 1 ? (
      <ListRow
        list={list}
        controls={
          <MoveButtons
            name={list.displayName}
            index={listIndex}
            count={lists.length}
            onMove={(toIndex) => moveList(list.id, toIndex)}
          />
        }
      />
    ) : (
      <ListRow
        list={list}
        badge={<Chevron />}
        onPress={() => openScreen('CustomList', { listId: list.id })}
      />
    );

  return (
    <Screen>
      <Header title="My Bar" />
      <ScrollList
        items={lists}
        renderItem={renderList}
        header={
          <>
            <CanMakeCard />
            <StarterIngredients />
            <Shortcuts />
            <Section title="Lists" accessory={listActions} />
          </>
        }
        emptyState={
          <EmptyState
            icon="playlist-plus"
            title="No lists yet"
            message="Make one for a menu, a party or a season."
          />
        }
      />
      {isNamingList && <ListNameDialog onClose={() => setIsNamingList(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listActions: { flexDirection: 'row', marginRight: -12, marginVertical: -8 },
});
