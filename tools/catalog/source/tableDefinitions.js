import { quantity, unit } from './amountSchemas.js';
import {
  aliasList,
  boolean,
  creatorName,
  identifier,
  multilineText,
  pageNumber,
  recipeSource,
  singleLineText,
  year,
} from './cellSchemas.js';

function defineLineTable(fileName, ownerColumn) {
  return {
    fileName,
    requiredColumns: { [ownerColumn]: singleLineText, ingredient_id: singleLineText },
    optionalColumns: { amount: quantity, unit, note: singleLineText },
  };
}

/** The editor's files, with the schema of each column. References are checked against their ids. */
export const TABLE_DEFINITIONS = {
  recipes: {
    fileName: 'recipes.csv',
    isRequired: true,
    requiredColumns: {
      id: identifier,
      name: singleLineText,
      base_spirit: singleLineText,
      type: singleLineText,
      source: recipeSource,
      glass: singleLineText,
      method: multilineText,
    },
    optionalColumns: {
      creator: creatorName,
      year,
      is_year_approximate: boolean,
      secondary_spirit: singleLineText,
      is_historic: boolean,
      garnish: singleLineText,
      description: multilineText,
    },
  },
  recipeLines: { ...defineLineTable('recipe_lines.csv', 'recipe_id'), isRequired: true },
  ingredients: {
    fileName: 'ingredients.csv',
    isRequired: true,
    requiredColumns: { id: identifier, name: singleLineText, category: singleLineText },
    optionalColumns: {
      definition: multilineText,
      reference: multilineText,
      parent_id: singleLineText,
      aliases: aliasList,
      optional_for_can_make: boolean,
    },
  },
  houseRecipes: {
    fileName: 'house_recipes.csv',
    requiredColumns: {
      ingredient_id: singleLineText,
      yield_text: singleLineText,
      method: multilineText,
    },
  },
  houseLines: defineLineTable('house_lines.csv', 'house_ingredient_id'),
  creators: {
    fileName: 'creators.csv',
    requiredColumns: { name: singleLineText },
    optionalColumns: { sort_name: singleLineText, aliases: aliasList },
  },
  bookEntries: {
    fileName: 'book_entries.csv',
    requiredColumns: { page_number: pageNumber },
    optionalColumns: {
      recipe_id: singleLineText,
      printed_name: singleLineText,
      printed_glass: singleLineText,
      printed_garnish: singleLineText,
      printed_method: multilineText,
      change_note: multilineText,
    },
  },
  bookLines: defineLineTable('book_lines.csv', 'recipe_id'),
};
