import { z } from 'zod';

import { BOOK_STATUSES } from './bookComparison.js';
import { findCycles } from './findCycles.js';

export const RELEASE_SCHEMA_VERSION = 1;

export class ReleaseError extends Error {
  /** @param {'invalid' | 'newerSchema'} code */
  constructor(code, message, options) {
    super(message, options);
    this.name = 'ReleaseError';
    this.code = code;
  }
}

const requiredText = z.string().min(1);
const nullableText = z.string().nullable();
const count = z.int().nonnegative();
const releaseNumber = z.int().positive();
// A photoKey becomes a file name and a URL path segment.
const photoKey = z
  .string()
  .regex(/^[\w-]+$/)
  .nullable();

const lineSchema = z.object({
  position: count,
  ingredientId: requiredText,
  amountMl: z.number().positive().nullable(),
  countUnit: z.enum(['dash', 'barspoon', 'drop', 'whole', 'pinch', 'gram', 'none']),
  countQty: z.number().positive().nullable(),
  note: nullableText,
});

const recipeSchema = z.object({
  id: requiredText,
  name: requiredText,
  creator: nullableText,
  year: z.int().nullable(),
  isYearApproximate: z.boolean(),
  baseSpirit: requiredText,
  secondarySpirit: nullableText,
  type: requiredText,
  source: z.enum(['house', 'classic']),
  bookStatus: z.enum(BOOK_STATUSES),
  glass: requiredText,
  garnish: nullableText,
  method: requiredText,
  description: nullableText,
  photoKey,
  addedRelease: releaseNumber,
  updatedRelease: releaseNumber,
});

const ingredientSchema = z.object({
  id: requiredText,
  name: requiredText,
  category: requiredText,
  definition: z.string(),
  reference: z.string(),
  photoKey,
  isHouseMade: z.boolean(),
  optionalForCanMake: z.boolean(),
  parentId: nullableText,
  aliases: z.array(requiredText),
});

const houseRecipeSchema = z.object({
  ingredientId: requiredText,
  yieldText: requiredText,
  method: requiredText,
  lines: z.array(lineSchema),
});

const bookEntrySchema = z.object({
  pageNumber: z.int().positive(),
  recipeId: nullableText,
  printedName: nullableText,
  printedGlass: nullableText,
  printedGarnish: nullableText,
  printedMethod: nullableText,
  changeNote: nullableText,
  lines: z.array(lineSchema),
});

const releaseSchema = z.object({
  schemaVersion: z.literal(RELEASE_SCHEMA_VERSION),
  meta: z.object({
    release: releaseNumber,
    publishedAt: z.iso.datetime({ offset: true }),
    recipeCount: count,
    houseCount: count,
    photoByteCount: count,
  }),
  recipes: z.array(recipeSchema).min(1),
  recipeLines: z.array(z.object({ recipeId: requiredText, ...lineSchema.shape })),
  ingredients: z.array(ingredientSchema),
  houseRecipes: z.array(houseRecipeSchema),
  creators: z.array(
    z.object({ name: requiredText, sortName: requiredText, aliases: z.array(requiredText) }),
  ),
  bookEntries: z.array(bookEntrySchema),
  retiredRecipes: z.array(z.object({ id: requiredText, name: requiredText })),
});

function assertValid(condition, message) {
  if (!condition) throw new ReleaseError('invalid', `Invalid release: ${message}`);
}

function collectUniqueKeys(rows, field) {
  const keys = new Set();
  for (const { [field]: key } of rows) {
    assertValid(!keys.has(key), `duplicate ${field} "${key}"`);
    keys.add(key);
  }
  return keys;
}

function assertKnownKeys(rows, field, knownKeys) {
  for (const { [field]: key } of rows) {
    assertValid(key === null || knownKeys.has(key), `unknown ${field} "${key}"`);
  }
}

function assertCounts({ meta, recipes, houseRecipes }) {
  assertValid(
    meta.recipeCount === recipes.length,
    `recipeCount is ${meta.recipeCount}, but recipes has ${recipes.length} rows`,
  );
  assertValid(
    meta.houseCount === houseRecipes.length,
    `houseCount is ${meta.houseCount}, but houseRecipes has ${houseRecipes.length} rows`,
  );
}

function assertReferences(release) {
  const { recipes, recipeLines, ingredients, houseRecipes, creators, bookEntries } = release;
  const recipeIds = collectUniqueKeys(recipes, 'id');
  const ingredientIds = collectUniqueKeys(ingredients, 'id');
  const nestedLines = [...houseRecipes, ...bookEntries].flatMap(({ lines }) => lines);
  assertKnownKeys([...recipeLines, ...bookEntries], 'recipeId', recipeIds);
  assertKnownKeys([...recipeLines, ...nestedLines, ...houseRecipes], 'ingredientId', ingredientIds);
  assertKnownKeys(ingredients, 'parentId', ingredientIds);
  assertKnownKeys(recipes, 'creator', collectUniqueKeys(creators, 'name'));

  const recipeIdsWithLines = new Set(recipeLines.map(({ recipeId }) => recipeId));
  for (const id of recipeIds)
    assertValid(recipeIdsWithLines.has(id), `recipe "${id}" has no lines`);
}

function assertAcyclic(graphName, edges) {
  const [cycle] = findCycles(new Map(edges));
  assertValid(!cycle, `cycle in ${graphName}: ${cycle?.join(' → ')}`);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ReleaseError('invalid', `Invalid release: ${error.message}`, { cause: error });
  }
}

/**
 * Parses the JSON `text` of a release and validates its shape, counts, references and cycles.
 *
 * @throws {ReleaseError}
 */
export function parseRelease(text) {
  const json = parseJson(text);
  if (json?.schemaVersion > RELEASE_SCHEMA_VERSION) {
    throw new ReleaseError(
      'newerSchema',
      `schemaVersion ${json.schemaVersion} is newer than the supported ${RELEASE_SCHEMA_VERSION}`,
    );
  }
  const { data: release, error } = releaseSchema.safeParse(json);
  const issue = error?.issues[0];
  assertValid(!issue, `${issue?.path.join('.')}: ${issue?.message}`);

  assertCounts(release);
  assertReferences(release);
  assertAcyclic(
    'parentId',
    release.ingredients.map(({ id, parentId }) => [id, parentId ? [parentId] : []]),
  );
  assertAcyclic(
    'houseRecipes',
    release.houseRecipes.map(({ ingredientId, lines }) => [
      ingredientId,
      lines.map((line) => line.ingredientId),
    ]),
  );
  return release;
}
