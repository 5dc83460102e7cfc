import { mergeMarks } from './marks.js';

/**
 * Merges two versions of one row of `table`: the later edit wins, and `stored` wins a tie.
 * Returns `stored` itself when `incoming` changes nothing.
 */
export function mergeRows(table, stored, incoming) {
  if (!stored) return incoming;
  if (table !== 'recipeMarks') return incoming.updatedAt > stored.updatedAt ? incoming : stored;
  const merged = mergeMarks(stored, incoming);
  return Object.keys(merged).every((field) => merged[field] === stored[field]) ? stored : merged;
}
