/** An expected failure. Its message is written for the editor and is printed without a stack. */
export class CatalogError extends Error {
  name = 'CatalogError';
}
