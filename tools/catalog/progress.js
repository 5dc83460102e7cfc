import { availableParallelism } from 'node:os';

import pMap from 'p-map';

const REPORT_INTERVAL_MS = 2000;

/**
 * Maps `items` concurrently and reports progress to stderr once the step proves to be long.
 * Every item is attempted; failures are thrown together as an AggregateError.
 */
export function mapWithProgress(label, items, mapItem) {
  let completedCount = 0;
  let lastReportTime = performance.now();
  return pMap(
    items,
    async (item) => {
      const result = await mapItem(item);
      completedCount += 1;
      if (performance.now() - lastReportTime >= REPORT_INTERVAL_MS) {
        lastReportTime = performance.now();
        console.error(`${label}: ${completedCount} of ${items.length}`);
      }
      return result;
    },
    { concurrency: availableParallelism() * 2, stopOnError: false },
  );
}
