import { formatCount } from '../domain/formatCount.js';
import { useCatalogIndex } from '../hooks/useStores.js';
import { IconTile } from './IconTile.js';
import { Thumbnail } from './Photo.js';
import { Row } from './Row.js';

/** The row of one of the user's lists, pictured by its first drink. */
export function ListRow({ list, ...props }) {
  const firstRecipe = useCatalogIndex().recipesById.get(list.recipeIds[0]);
  return (
    <Row
      testID="list-row"
      picture={
        firstRecipe ? <Thumbnail subject={firstRecipe} /> : <IconTile icon="format-list-bulleted" />
      }
      title={list.displayName}
      details={[formatCount(list.recipeIds.length, 'item')]}
      {...props}
    />
  );
}
