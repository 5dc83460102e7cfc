import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

import { ROOT_DIRECTORY } from '../../../dev/commands.js';
import { Workspace } from './workspace.js';

test('check summarizes a valid catalog', (context) => {
  assert.equal(
    new Workspace(context).expectSuccess('check', 'source'),
    'No errors: 4 recipes, 2 house recipes, 9 ingredients, 3 book entries, 0 photos.\n',
  );
});

test('check reports every error in one run, with file, row, column and value', (context) => {
  const workspace = new Workspace(context);
  workspace.replaceInSource('recipes.csv', '1898,yes', '2998,perhaps');
  workspace.replaceInSource('recipe_lines.csv', 'gimlet,lime-juice', 'gimlet,lime-juce');
  assert.deepEqual(workspace.expectFailure('check', 'source').trim().split('\n').slice(-4), [
    'Error: recipe_lines.csv, row 6, column ingredient_id, value "lime-juce": No row of ingredients.csv has this id. Did you mean "lime-juice"?',
    'Error: recipes.csv, row 2, column year, value "2998": This year is in the future.',
    'Error: recipes.csv, row 2, column is_year_approximate, value "perhaps": Type "yes", or leave the cell empty.',
    'The catalog has 3 errors. Nothing was published.',
  ]);
});

test('check names a directory that does not exist', (context) => {
  assert.match(new Workspace(context).expectFailure('check', 'sauce'), /sauce is not a folder/);
});

test('npm run resolves a relative path against the directory where it was typed', (context) => {
  const npmArguments = ['--prefix', ROOT_DIRECTORY, 'run', 'catalog', '--', 'check', 'source'];
  const stdout = execFileSync('npm', npmArguments, {
    cwd: new Workspace(context).directory,
    encoding: 'utf8',
    stdio: 'pipe',
  });
  assert.match(stdout, /No errors: 4 recipes/);
});

test('a missing required file is one error, not one for each reference to it', async (context) => {
  const workspace = new Workspace(context);
  workspace.removePath('source/ingredients.csv');
  assert.deepEqual((await workspace.readSource()).errors, [
    'ingredients.csv: This required file is missing.',
  ]);
});

const END_OF_FILE = /$/;

// Each edit is the arguments of replaceInSource.
const ERROR_CASES = {
  'a recipe without lines': {
    edit: ['recipe_lines.csv', /^pink-gin.*\n/gm, ''],
    expected: /^recipes.csv, row 5, column id, value "pink-gin": This recipe has no lines/,
  },
  'a house recipe without lines': {
    edit: ['house_lines.csv', /^lime-cordial.*\n/gm, ''],
    expected: /^house_recipes.csv, row 3, .* has no lines/,
  },
  'a line of an unknown recipe': {
    edit: ['recipe_lines.csv', END_OF_FILE, 'mojito,gin,2,oz,'],
    expected: /row 14, column recipe_id, value "mojito": No row of recipes.csv/,
  },
  'a repeated id': {
    edit: ['ingredients.csv', END_OF_FILE, 'GIN,Dry gin,Gin'],
    expected: /row 11, column id, value "GIN": Row 3 already has this id/,
  },
  'an id that is not a safe file name': {
    edit: ['ingredients.csv', END_OF_FILE, '../salt,Salt,Pantry'],
    expected: /value "..\/salt": An id has only letters/,
  },
  'a cycle of parents': {
    edit: ['ingredients.csv', 'A juniper spirit.,,', 'A juniper spirit.,,old-tom-gin'],
    expected: /row 3, column parent_id, .*: gin → old-tom-gin → gin/,
  },
  'a cycle of house recipes': {
    edit: ['house_lines.csv', 'simple-syrup,sugar', 'simple-syrup,lime-cordial'],
    expected: /row 2, .*: simple-syrup → lime-cordial → simple-syrup/,
  },
  'next year': {
    edit: ['recipes.csv', '2024', `${new Date().getFullYear() + 1}`],
    expected: /row 4, column year, .* in the future/,
  },
  'a year with words': {
    edit: ['recipes.csv', '1898', 'c. 1898'],
    expected: /value "c. 1898": .* under is_year_approximate/,
  },
  'an unknown source': {
    edit: ['recipes.csv', 'house', 'ours'],
    expected: /value "ours": Type "house" or "classic"/,
  },
  'an empty required cell': {
    edit: ['recipes.csv', 'Rocks', ''],
    expected: /row 4, column glass: This cell must be filled in/,
  },
  'a formula error': {
    edit: ['recipes.csv', 'Lemon twist', '#REF!'],
    expected: /column garnish, value "#REF!": The spreadsheet saved an error/,
  },
  'a missing required column': {
    edit: ['recipes.csv', 'glass', 'vessel'],
    expected: /row 1, column glass: This required column is missing/,
  },
  'a misspelled optional column': {
    edit: ['recipes.csv', 'garnish', 'Garnsh'],
    expected: /column Garnsh: .* Did you mean "garnish"/,
  },
  'a repeated column': {
    edit: ['recipes.csv', 'description', 'Garnish'],
    expected: /column Garnish: This column appears twice/,
  },
  'a missing header': {
    edit: ['creators.csv', /.*\n/, ''],
    expected: /^creators.csv: No row of column names/,
  },
  'an unquoted comma that shifts cells into empty columns': {
    edit: ['creators.csv', '"Cox, Jennings"', 'Cox, Jennings'],
    expected: /row 2: This row has more cells/,
  },
  'an unclosed quotation mark': {
    edit: ['recipes.csv', 'Shake with ice and', '"Shake with ice and'],
    expected: /^recipes.csv, row 3, column 7: A quotation mark/,
  },
  'an alias of two creators': {
    edit: ['creators.csv', END_OF_FILE, 'Donn Beach,,Trader Vic'],
    expected: /column aliases, .* already means the creator in row 4/,
  },
  'two book entries for one recipe': {
    edit: ['book_entries.csv', END_OF_FILE, '90,gimlet'],
    expected: /row 5, .* Row 3 already has this recipe_id/,
  },
  'a book entry that names no drink': {
    edit: ['book_entries.csv', 'Café Royal', ''],
    expected: /row 4, .* Fill in recipe_id, or printed_name/,
  },
  'a book entry of an unknown recipe': {
    edit: ['book_entries.csv', END_OF_FILE, '90,mojito'],
    expected: /value "mojito": .* empty this cell and fill in printed_name/,
  },
  'a printed line without a book entry': {
    edit: ['book_lines.csv', END_OF_FILE, 'pink-gin,gin,2,oz,'],
    expected: /No row of book_entries.csv has this recipe_id/,
  },
};

for (const [description, { edit, expected }] of Object.entries(ERROR_CASES)) {
  test(`${description} is one error`, async (context) => {
    const workspace = new Workspace(context);
    workspace.replaceInSource(...edit);
    const { errors } = await workspace.readSource();
    assert.equal(errors.length, 1, errors.join('\n'));
    assert.match(errors[0], expected);
  });
}

test('a line pasted twice is a warning', async (context) => {
  const workspace = new Workspace(context);
  workspace.replaceInSource('recipe_lines.csv', END_OF_FILE, 'gimlet,gin,2,oz,');
  assert.match((await workspace.readSource()).warnings.at(-1), /row 14, .* repeats row 5/);
});

test('a misnamed CSV file is a warning', async (context) => {
  const workspace = new Workspace(context);
  workspace.writeFile('source/book_line.csv', '');
  assert.match(
    (await workspace.readSource()).warnings[0],
    /^book_line.csv: .* Did you mean "book_lines.csv"/,
  );
});

for (const [column, cells, misspelledCells, expectedSuggestion] of [
  ['type', 'Gimlet,Gin,Sour', 'Gimlet,Gin,Sours', 'Sour'],
  ['base_spirit', 'Gimlet,Gin', 'Gimlet,Rhum', 'Rum'],
  ['creator', 'Second Pour', 'Jenings Cox', 'Jennings Cox'],
]) {
  test(`a ${column} that resembles a more frequent one is a warning`, async (context) => {
    const workspace = new Workspace(context);
    workspace.replaceInSource('recipes.csv', cells, misspelledCells);
    assert.match(
      (await workspace.readSource()).warnings.at(-1),
      new RegExp(`column ${column}, .* Did you mean "${expectedSuggestion}"`),
    );
  });
}

test('milliliters typed as ounces are a warning', async (context) => {
  const workspace = new Workspace(context);
  workspace.setDaiquiriLime('22.5');
  assert.match(
    (await workspace.readSource()).warnings.at(-1),
    /^recipe_lines.csv, row 3, column amount, value "22.5": .* Check the unit/,
  );
});

test('a file of lines without any amount is one warning', async (context) => {
  const workspace = new Workspace(context);
  workspace.writeFile('source/book_lines.csv', 'recipe_id,ingredient_id\ngimlet,gin\ngimlet,water');
  const { warnings } = await workspace.readSource();
  assert.deepEqual(
    warnings.filter((warning) => warning.startsWith('book_lines.csv')),
    ['book_lines.csv: No row has an amount, so the app shows only the ingredients.'],
  );
});
