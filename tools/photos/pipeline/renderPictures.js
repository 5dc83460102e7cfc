import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import pMap from 'p-map';
import { writeFileAtomically } from '../../catalog/files.js';
import { hashContent } from '../studio/hash.js';
import { composeScene } from '../studio/scene.js';
import { readOptionalFile } from './files.js';
import { openManifest } from './manifest.js';

/** Ignores whitespace, so that reformatting the source does not invalidate pictures. */
function hashScene({ mainPassText, shadowPassText, footprints }, size) {
  const content = [size, JSON.stringify(footprints), shadowPassText, mainPassText].join(' ');
  return hashContent(content.replace(/\s+/g, ' '));
}

/** The catalog also accepts a photograph such as `Negroni.PNG` in place of `negroni.jpg`. */
async function hasAlternativeFile(picturePath) {
  const { dir: directory, name, base } = path.parse(picturePath);
  const fileNames = await readdir(directory);
  return fileNames.some(
    (fileName) =>
      fileName !== base && path.parse(fileName).name.toLowerCase() === name.toLowerCase(),
  );
}

/** A file whose hash the manifest does not hold is an editor's photograph. */
async function getFileOrigin(picturePath, entry) {
  if (await hasAlternativeFile(picturePath)) return 'editor';
  const content = await readOptionalFile(picturePath);
  if (!content) return 'missing';
  const renderedHashes = [entry?.fileHash, entry?.replacedFileHash];
  return renderedHashes.includes(hashContent(content)) ? 'renderer' : 'editor';
}

/**
 * The manifest lists both the old and the new file until the new one is in place. An interrupted
 * run therefore never leaves a render that the next run would take for a photograph.
 */
async function savePicture({ id, picturePath, jpeg, sceneHash }, manifest) {
  const fileHash = hashContent(jpeg);
  const replacedContent = await readOptionalFile(picturePath);
  await manifest.saveEntry(id, {
    fileHash,
    replacedFileHash: replacedContent && hashContent(replacedContent),
  });
  await writeFileAtomically(picturePath, jpeg);
  await manifest.saveEntry(id, { sceneHash, fileHash });
}

async function updatePicture(subject, { manifest, pictureDirectory, size, renderScene }) {
  const picturePath = path.join(pictureDirectory, `${subject.id}.jpg`);
  const entry = manifest.getEntry(subject.id);
  const origin = await getFileOrigin(picturePath, entry);
  if (origin === 'editor') return 'photograph';

  const scene = composeScene(await subject.buildSubject());
  const sceneHash = hashScene(scene, size);
  if (origin === 'renderer' && entry.sceneHash === sceneHash) return 'unchanged';

  const jpeg = await renderScene(scene, size);
  // A photograph may have been added during the render.
  if ((await getFileOrigin(picturePath, entry)) === 'editor') return 'photograph';
  await savePicture({ id: subject.id, picturePath, jpeg, sceneHash }, manifest);
  return 'rendered';
}

/**
 * Brings the subjects' pictures up to date. Returns `{ id, status, error? }` for each, where status
 * is 'rendered', 'unchanged', 'photograph' or 'failed'. One failure does not stop the others.
 */
export async function renderPictures({ subjects, manifestPath, jobCount, onProgress, ...options }) {
  const manifest = await openManifest(manifestPath);
  await mkdir(options.pictureDirectory, { recursive: true });
  let completedCount = 0;
  const processSubject = async (subject) => {
    const result = await updatePicture(subject, { manifest, ...options }).then(
      (status) => ({ id: subject.id, status }),
      (error) => ({ id: subject.id, status: 'failed', error }),
    );
    completedCount += 1;
    onProgress({ ...result, completedCount, totalCount: subjects.length });
    return result;
  };
  return pMap(subjects, processSubject, { concurrency: jobCount });
}
