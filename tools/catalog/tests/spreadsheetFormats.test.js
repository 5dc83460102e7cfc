import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import * as fc from 'fast-check';

import { findRow, Workspace } from './workspace.js';

const transformRows = (transform) => (text) => stringify(transform(parse(text)));
const transformCells = (transform) =>
  transformRows((rows) => rows.map((row) => row.map(transform)));

const EQUIVALENT_FORMATS = {
  'a byte order mark': (text) => `\ufeff${text}`,
  'CRLF line endings': (text) => text.replaceAll('\n', '\r\n'),
  'CR line endings': (text) => text.replaceAll('\n', '\r'),
  'empty rows': (text) => text.replaceAll('\n', '\n\n,,\n'),
  'a title above the header': (text) => `Second Pour; spring menu,,\n\n${text}`,
  'column names like "RECIPE ID"': (text) =>
    text.replace(/.*/, (header) => header.toUpperCase().replaceAll('_', ' ')),
  'a repeated header': (text) => text + text.split('\n')[0],
  'a trailing delimiter on the data rows': (text) => text.replace(/(?<=\n.+)\n/g, ',\n'),
  semicolons: (text) => stringify(parse(text), { delimiter: ';' }),
  tabs: (text) => stringify(parse(text), { delimiter: '\t' }),
  'every cell quoted': (text) => stringify(parse(text), { quoted: true, quoted_empty: true }),
  'reordered columns': transformRows((rows) => rows.map((row) => row.toReversed())),
  "a column of the editor's own": transformRows((rows) =>
    rows.map((row, index) => [...row, index ? 'ok' : 'Checked']),
  ),
  'invisible padding': transformCells((cell) => `\u00a0${cell}\u200b `),
  'decomposed accents': transformCells((cell) => cell.normalize('NFD')),
  '"N/A" in empty cells': transformCells((cell) => cell || 'N/A'),
};

for (const [description, transformText] of Object.entries(EQUIVALENT_FORMATS)) {
  test(`files with ${description} read as the clean files`, async (context) => {
    const workspace = new Workspace(context);
    const expected = (await workspace.readSource()).content;
    for (const name of workspace.listDirectory('source')) workspace.editSource(name, transformText);
    const { content, errors } = await workspace.readSource();
    assert.deepEqual(errors, []);
    assert.deepEqual(content, expected);
  });
}

test('4,5 cl in a semicolon-separated file is 45 ml', async (context) => {
  const workspace = new Workspace(context);
  workspace.writeFile(
    'source/book_lines.csv',
    'Recipe ID;Ingredient ID;Amount;Unit\ndaiquiri;gin;4,5;cl\n',
  );
  assert.equal((await workspace.readSource()).content.bookEntries[0].lines[0].amountMl, 45);
});

for (const encoding of ['latin1', 'utf16le']) {
  test(`a ${encoding} file is one error that says to save as CSV UTF-8`, async (context) => {
    const workspace = new Workspace(context);
    workspace.editSource('recipes.csv', (text) => Buffer.from(text, encoding));
    assert.deepEqual((await workspace.readSource()).errors, [
      'recipes.csv: This file is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".',
    ]);
  });
}

test("row numbers are the spreadsheet's, after titles, empty rows and multi-line cells", async (context) => {
  const workspace = new Workspace(context);
  workspace.writeFile(
    'source/book_entries.csv',
    'The book\n\npage_number,recipe_id,change_note\n12,daiquiri,"One\nTwo"\n\nxii,gimlet,\n',
  );
  assert.match(
    (await workspace.readSource()).errors[0],
    /^book_entries\.csv, row 6, column page_number/,
  );
});

test('a file name matches in any case and spacing', async (context) => {
  const workspace = new Workspace(context);
  workspace.writeFile('source/Book Entries.CSV', workspace.readText('source/book_entries.csv'));
  workspace.removePath('source/book_entries.csv');
  assert.equal((await workspace.readSource()).content.bookEntries.length, 3);
});

test('text with delimiters, quotes and line breaks is preserved under any delimiter', async (context) => {
  const workspace = new Workspace(context);
  const rows = parse(workspace.readText('source/recipes.csv'), { columns: true });
  const methodArbitrary = fc
    .string({ unit: fc.constantFrom(...',;|"\'\n\\=é½🍸a') })
    .map((text) => `Stir${text}.`);
  await fc.assert(
    fc.asyncProperty(
      methodArbitrary,
      fc.constantFrom(',', ';', '\t'),
      async (method, delimiter) => {
        findRow(rows, 'gimlet').method = method;
        workspace.writeFile('source/recipes.csv', stringify(rows, { header: true, delimiter }));
        assert.equal(
          findRow((await workspace.readSource()).content.recipes, 'gimlet').method,
          method,
        );
      },
    ),
    { seed: 1862, numRuns: 50 },
  );
});

test('any corruption of a file gives content or errors, never an exception', async (context) => {
  const workspace = new Workspace(context);
  const corruptionArbitrary = fc.record({
    fileName: fc.constantFrom(...workspace.listDirectory('source')),
    offset: fc.nat(),
    deletedLength: fc.nat(30),
    insertedText: fc.string({ unit: fc.constantFrom(...',;"\n\0 a1/-'), maxLength: 4 }),
  });
  await fc.assert(
    fc.asyncProperty(
      corruptionArbitrary,
      async ({ fileName, offset, deletedLength, insertedText }) => {
        const text = workspace.readText(`source/${fileName}`);
        const index = offset % text.length;
        workspace.writeFile(
          `source/${fileName}`,
          text.slice(0, index) + insertedText + text.slice(index + deletedLength),
        );
        const { content, errors } = await workspace.readSource();
        workspace.writeFile(`source/${fileName}`, text);
        assert.equal(Boolean(content), errors.length === 0);
      },
    ),
    { seed: 1862, numRuns: 150 },
  );
});
