import { formatCount } from '../../../src/domain/formatCount.js';
import { describeChanges, summarizeContent } from '../release/describeChanges.js';
import { needsNewRelease, readHistory } from '../release/history.js';
import { listNewlyRetiredRecipes } from '../release/retirement.js';
import { readCatalog } from '../source/readCatalog.js';

export async function previewCatalog(sourceDirectory, options) {
  const { content } = await readCatalog(sourceDirectory);
  const history = await readHistory(options);
  const previousNumber = history.predecessor.meta.release;
  if (!needsNewRelease(content, history)) {
    console.log(`No changes since release ${previousNumber}.`);
    return;
  }
  for (const line of describeChanges(history.predecessor, content)) console.log(line);
  console.log(`Publishing would make release ${previousNumber + 1}: ${summarizeContent(content)}.`);
  const retiredCount = listNewlyRetiredRecipes(content, history).length;
  if (retiredCount > 0) {
    console.log(`It retires ${formatCount(retiredCount, 'recipe')}, so it needs --confirm-retire.`);
  }
}
