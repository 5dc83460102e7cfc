import * as fc from 'fast-check';

import { planMove, sortByPosition } from './ordering.js';

const buildRows = (positions) => positions.map((position, index) => ({ id: `${index}`, position }));
const listSortedIds = (rows) => sortByPosition(rows, 'position').map(({ id }) => id);

test('a move puts the row at the index, also among equal and adjacent positions', () => {
  const positions = fc.array(fc.integer({ min: -3, max: 6 }), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(positions.map(buildRows), fc.nat(8), (rows, toIndex) => {
      const expectedIds = listSortedIds(rows.slice(1));
      expectedIds.splice(toIndex, 0, rows[0].id);

      for (const { row, position } of planMove(rows, 'position', rows[0], toIndex)) {
        row.position = position;
      }

      expect(listSortedIds(rows)).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([0, 1, 3])('a move to index %i among spaced rows changes only that row', (toIndex) => {
  const rows = buildRows([1024, 2048, 3072, 4096]);
  expect(planMove(rows, 'position', rows[2], toIndex).map(({ row }) => row)).toEqual([rows[2]]);
});
