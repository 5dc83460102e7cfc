import { summarizeContent } from '../release/describeChanges.js';
import { readCatalog } from '../source/readCatalog.js';

export async function checkCatalog(sourceDirectory) {
  const { content } = await readCatalog(sourceDirectory);
  console.log(`No errors: ${summarizeContent(content)}.`);
}
