/**
 * Finds the cycles of a directed graph by iterative depth-first search, in linear time.
 *
 * @param {Map<string, string[]>} successorsById
 * @returns {string[][]} One path for each back edge, such as `['a', 'b', 'a']`.
 */
export function findCycles(successorsById) {
  const cycles = [];
  const visitedIds = new Set();
  const depthsById = new Map();
  const stack = [];

  function pushNode(id) {
    visitedIds.add(id);
    depthsById.set(id, stack.length);
    stack.push({ id, pendingIds: [...new Set(successorsById.get(id))] });
  }

  for (const rootId of successorsById.keys()) {
    if (!visitedIds.has(rootId)) pushNode(rootId);
    while (stack.length > 0) {
      const nextId = stack[stack.length - 1].pendingIds.pop();
      if (nextId === undefined) {
        depthsById.delete(stack.pop().id);
      } else if (depthsById.has(nextId)) {
        cycles.push([...stack.slice(depthsById.get(nextId)).map(({ id }) => id), nextId]);
      } else if (!visitedIds.has(nextId)) {
        pushNode(nextId);
      }
    }
  }
  return cycles;
}
