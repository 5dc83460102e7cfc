// Each schema parses the trimmed text of a non-empty cell. Its messages are shown to the editor.
import { z } from 'zod';

const MAX_ID_LENGTH = 100;
const INTEGER_PATTERN = /^(\d{1,6}|[1-9][,.'’ ]\d{3})([.,]0{1,2})?$/;

export const multilineText = z.string();

export const singleLineText = z.string().overwrite((text) => text.replace(/\s+/g, ' '));

export const identifier = z
  .string()
  .max(MAX_ID_LENGTH, `An id can have at most ${MAX_ID_LENGTH} characters.`)
  .regex(
    /^[a-z0-9][\w-]*$/i,
    'An id has only letters without accents, digits and hyphens, like "old-fashioned".',
  );

export const aliasList = z.string().transform((text) => {
  const aliases = text.split(/[;\n]/).map((alias) => alias.trim());
  return [...new Set(aliases.filter(Boolean))];
});

export const boolean = z.stringbool({
  truthy: ['yes', 'y', 'true', '1', 'x'],
  falsy: ['no', 'n', 'false', '0'],
  error: 'Type "yes", or leave the cell empty.',
});

export const recipeSource = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['house', 'classic'], 'Type "house" or "classic".'));

export const creatorName = singleLineText.transform((name) =>
  /^unknown$/i.test(name) ? null : name,
);

/** Also accepts a spreadsheet's number formats, such as "1,934" and "1934.00". */
function createIntegerSchema(message) {
  return z
    .string()
    .normalize('NFKC')
    .regex(INTEGER_PATTERN, message)
    .transform((text) => Number(text.match(INTEGER_PATTERN)[1].replace(/\D/g, '')));
}

export const year = createIntegerSchema(
  'Type one year, like 1934. For an uncertain year, also type "yes" under is_year_approximate.',
).pipe(
  z
    .number()
    .min(1000, 'Type the year with four digits, like 1934.')
    .max(new Date().getFullYear(), 'This year is in the future.'),
);

export const pageNumber = createIntegerSchema(
  'Type the number of the page on which the recipe starts, like 64.',
).pipe(z.number().min(1, 'Page numbers start at 1.'));
