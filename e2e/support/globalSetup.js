import { exportPreview } from '../../dev/previewBuild.js';
import { buildServer } from '../../dev/rustServer.js';
import { publishStarterCatalog } from './editor.js';

export default async function buildTestArtifacts() {
  await Promise.all([exportPreview(), buildServer(), publishStarterCatalog()]);
}
