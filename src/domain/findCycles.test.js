import { findCycles } from './findCycles.js';

const createGraph = (successors) => new Map(Object.entries(successors));

test('two paths to one node are not a cycle', () => {
  expect(findCycles(createGraph({ a: ['b', 'c'], b: ['d'], c: ['d'] }))).toEqual([]);
});

test('each cycle is reported once, without the path that leads to it', () => {
  expect(findCycles(createGraph({ a: ['b'], b: ['c'], c: ['b'], d: ['d', 'd'] }))).toEqual([
    ['b', 'c', 'b'],
    ['d', 'd'],
  ]);
});

test('a long chain does not overflow the stack', () => {
  const edges = Array.from({ length: 50_000 }, (_, index) => [`${index}`, [`${index + 1}`]]);
  expect(findCycles(new Map(edges))).toEqual([]);
});
