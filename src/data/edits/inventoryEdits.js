import { readRow } from '../rowRepository.js';

export async function setIngredientStocked(editor, ingredientId, have) {
  const storedItem = await readRow(editor.connection, 'inventoryItems', { ingredientId });
  await editor.saveRow('inventoryItems', storedItem, { ingredientId, have });
}
