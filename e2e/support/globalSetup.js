import { exportPreview } from '../../dev/previewBuild.js';
import { buildServer } from '../../dev/rustServer.js';
import { publishStarterCatalog } from './editor.js';

export default async function buildEverything() {
  await Promise.all([exportPreview(), buildServer(), publishStarterCatalog()]);
}
