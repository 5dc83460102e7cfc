import { formatBookChange } from '../../../src/domain/bookChangeText.js';
import { BOOK_STATUS_LABELS, compareWithBook } from '../../../src/domain/bookComparison.js';
import { formatCount } from '../../../src/domain/formatCount.js';
import { listPhotoKeys } from '../../../src/domain/photoKeys.js';
import { indexRows } from '../rows.js';
import { joinRecipeLines, listChangedFields } from './content.js';

const FIELD_LABELS = { photoKey: 'photo', bookStatus: 'book status', isHouseMade: 'house recipe' };

/** Names a release field as the editor knows it, which for most fields is the CSV column. */
function toFieldLabel(field) {
  return FIELD_LABELS[field] ?? field.replace(/[A-Z]/g, '_$&').toLowerCase();
}

/** Returns the rows of each section of the preview, each with a unique `id` and a `name`. */
function listSections(content, currentRecipeIds) {
  const recipesById = indexRows(content.recipes, 'id');
  const ingredientsById = indexRows(content.ingredients, 'id');
  const createSection = (title, rows, identifyRow, removalLabel = 'Removed') => ({
    title,
    removalLabel,
    itemsById: indexRows(
      rows.map((row) => ({ row, ...identifyRow(row) })),
      'id',
    ),
  });
  return [
    createSection('Recipes', joinRecipeLines(content), ({ id, name }) => ({ id, name }), 'Retired'),
    createSection('Ingredients', content.ingredients, ({ id, name }) => ({ id, name })),
    createSection('House recipes', content.houseRecipes, ({ ingredientId }) => ({
      id: ingredientId,
      name: ingredientsById.get(ingredientId).name,
    })),
    createSection('Creators', content.creators, ({ name }) => ({ id: name, name })),
    createSection('Book entries', content.bookEntries, ({ recipeId, printedName, pageNumber }) => {
      const name = `${printedName ?? recipesById.get(recipeId).name}, page ${pageNumber}`;
      // The entry of a retired recipe loses its recipeId, so only its name and page identify it.
      return { id: currentRecipeIds.has(recipeId) ? recipeId : name, name };
    }),
  ];
}

function describeSectionChanges(previousItemsById, { itemsById, removalLabel }) {
  const addedLines = [];
  const changedLines = [];
  for (const { id, name, row } of itemsById.values()) {
    if (!previousItemsById.has(id)) {
      addedLines.push(`Added: ${name}`);
      continue;
    }
    const labels = listChangedFields(previousItemsById.get(id).row, row).map(toFieldLabel);
    if (labels.length > 0) changedLines.push(`Changed: ${name} (${labels.join(', ')})`);
  }
  const removedLines = [...previousItemsById.values()]
    .filter(({ id }) => !itemsById.has(id))
    .map(({ name }) => `${removalLabel}: ${name}`);
  return [...addedLines, ...changedLines, ...removedLines];
}

/** Describes each printed recipe as the app's Book tab shows it. */
function describeBookStatuses(content) {
  const recipesById = indexRows(joinRecipeLines(content), 'id');
  const options = { ingredientsById: indexRows(content.ingredients, 'id'), unit: 'oz' };
  return content.bookEntries
    .filter(({ recipeId }) => recipeId)
    .map((bookEntry) => {
      const recipe = recipesById.get(bookEntry.recipeId);
      const changeTexts = compareWithBook(recipe, bookEntry).map((change) =>
        formatBookChange(change, options),
      );
      const heading = `${recipe.name}, page ${bookEntry.pageNumber}: ${BOOK_STATUS_LABELS[recipe.bookStatus]}`;
      return [heading, ...changeTexts].join('\n    ');
    });
}

function formatSection(title, lines) {
  return lines.length === 0 ? [] : [title, ...lines.map((line) => `  ${line}`), ''];
}

/** Returns the output lines that list what `content` adds to, changes in and removes from a release. */
export function describeChanges(previousRelease, content) {
  const currentRecipeIds = new Set(content.recipes.map(({ id }) => id));
  const previousSections = listSections(previousRelease, currentRecipeIds);
  const previousStatuses = new Set(describeBookStatuses(previousRelease));
  return [
    ...listSections(content, currentRecipeIds).flatMap((section, index) =>
      formatSection(
        section.title,
        describeSectionChanges(previousSections[index].itemsById, section),
      ),
    ),
    ...formatSection(
      'Book owners will see',
      describeBookStatuses(content).filter((text) => !previousStatuses.has(text)),
    ),
  ];
}

export function summarizeContent(content) {
  return [
    formatCount(content.recipes.length, 'recipe'),
    formatCount(content.houseRecipes.length, 'house recipe'),
    formatCount(content.ingredients.length, 'ingredient'),
    formatCount(content.bookEntries.length, 'book entry', 'book entries'),
    formatCount(listPhotoKeys(content).length, 'photo'),
  ].join(', ');
}
