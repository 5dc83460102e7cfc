import { useState } from 'react';

import { CheckboxIcon } from '../../components/Icon.js';
import { IconTile } from '../../components/IconTile.js';
import { ListNameDialog } from '../../components/ListNameDialog.js';
import { ListRow } from '../../components/ListRow.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { Sheet } from '../../components/Sheet.js';
import { useUserStore } from '../../hooks/useStores.js';

export function AddToListSheet({ recipeId, onClose }) {
  const lists = useUserStore((state) => state.lists);
  const addRecipeToList = useUserStore((state) => state.addRecipeToList);
  const removeRecipeFromList = useUserStore((state) => state.removeRecipeFromList);
  const [isNamingList, setIsNamingList] = useState(false);
  return (
    <Sheet title="Add to list" height="60%" onDismiss={onClose}>
      <Page>
        <Row
          picture={<IconTile icon="plus" />}
          title="New list"
          onPress={() => setIsNamingList(true)}
        />
        {lists.map((list) => {
          const isListed = list.recipeIds.includes(recipeId);
          return (
            <ListRow
              key={list.id}
              list={list}
              role="checkbox"
              aria-checked={isListed}
              badge={<CheckboxIcon isChecked={isListed} />}
              onPress={() => (isListed ? removeRecipeFromList : addRecipeToList)(list.id, recipeId)}
            />
          );
        })}
      </Page>
      {isNamingList && (
        <ListNameDialog
          onCreated={(listId) => addRecipeToList(listId, recipeId)}
          onClose={() => setIsNamingList(false)}
        />
      )}
    </Sheet>
  );
}
