import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { renderPictures } from '../pipeline/renderPictures.js';

let directory;
let pictureDirectory;
let manifestPath;
let picturePath;

beforeEach(async () => {
  directory = await mkdtemp(path.join(os.tmpdir(), 'render-pictures-'));
  pictureDirectory = path.join(directory, 'recipes');
  manifestPath = path.join(directory, 'rendered-recipes.json');
  picturePath = path.join(pictureDirectory, 'ball.jpg');
  await mkdir(pictureDirectory);
});

afterEach(() => rm(directory, { recursive: true }));

function createSubject(id, sceneText = 'sphere{y,1}') {
  const bounds = { min: [-1, 0, -1], max: [1, 2, 1] };
  return { id, buildSubject: () => ({ sceneText, bounds, textures: [] }) };
}

/** Runs the pipeline with a fake in place of POV-Ray, and returns the status of each subject. */
async function runPipeline(overrides) {
  const results = await renderPictures({
    subjects: [createSubject('ball')],
    pictureDirectory,
    manifestPath,
    size: 720,
    jobCount: 2,
    renderScene: async () => Buffer.from('render'),
    onProgress: () => {},
    ...overrides,
  });
  return results.map(({ status }) => status);
}

test('a missing picture is rendered and no temporary file remains', async () => {
  assert.deepEqual(await runPipeline(), ['rendered']);
  assert.deepEqual(await readdir(pictureDirectory), ['ball.jpg']);
});

test('an unchanged scene is skipped', async () => {
  await runPipeline();
  assert.deepEqual(await runPipeline({ renderScene: assert.fail }), ['unchanged']);
});

test('a changed scene is rendered again', async () => {
  await runPipeline();
  assert.deepEqual(await runPipeline({ subjects: [createSubject('ball', 'sphere{y,.5}')] }), [
    'rendered',
  ]);
});

test('a changed size is rendered again', async () => {
  await runPipeline();
  assert.deepEqual(await runPipeline({ size: 240 }), ['rendered']);
});

test('a deleted picture is rendered again', async () => {
  await runPipeline();
  await rm(picturePath);
  assert.deepEqual(await runPipeline(), ['rendered']);
});

test('a photograph that the manifest does not list is kept', async () => {
  await writeFile(picturePath, 'photograph');
  assert.deepEqual(await runPipeline(), ['photograph']);
  assert.equal(await readFile(picturePath, 'utf8'), 'photograph');
});

test('a photograph that replaced a render is kept when the scene changes', async () => {
  await runPipeline();
  await writeFile(picturePath, 'photograph');
  assert.deepEqual(await runPipeline({ subjects: [createSubject('ball', 'box{0,1}')] }), [
    'photograph',
  ]);
  assert.equal(await readFile(picturePath, 'utf8'), 'photograph');
});

test('a photograph in another format gets no render beside it', async () => {
  await writeFile(path.join(pictureDirectory, 'Ball.PNG'), 'photograph');
  assert.deepEqual(await runPipeline(), ['photograph']);
  assert.deepEqual(await readdir(pictureDirectory), ['Ball.PNG']);
});

test('a photograph added during the render is kept', async () => {
  const renderScene = async () => {
    await writeFile(picturePath, 'photograph');
    return Buffer.from('render');
  };
  assert.deepEqual(await runPipeline({ renderScene }), ['photograph']);
  assert.equal(await readFile(picturePath, 'utf8'), 'photograph');
});

test('a failed render keeps the previous picture', async () => {
  await runPipeline();
  const renderScene = () => Promise.reject(new Error('povray failed'));
  assert.deepEqual(await runPipeline({ size: 240, renderScene }), ['failed']);
  assert.equal(await readFile(picturePath, 'utf8'), 'render');
});

test('a run that stops while saving a picture renders it again next time', async () => {
  await runPipeline();
  const overrides = { size: 240, renderScene: async () => Buffer.from('second render') };
  // A directory at the temporary path makes the write fail after the manifest has changed.
  const temporaryPath = path.join(pictureDirectory, `.ball.jpg.${process.pid}.tmp`);
  await mkdir(temporaryPath);
  assert.deepEqual(await runPipeline(overrides), ['failed']);
  await rm(temporaryPath, { recursive: true });
  assert.deepEqual(await runPipeline(overrides), ['rendered']);
});

test('a run goes on past a failure, and the next run renders only what is left', async () => {
  const brokenSubject = { id: 'cube', buildSubject: assert.fail };
  assert.deepEqual(await runPipeline({ subjects: [brokenSubject, createSubject('ball')] }), [
    'failed',
    'rendered',
  ]);
  assert.deepEqual(
    await runPipeline({ subjects: [createSubject('cube'), createSubject('ball')] }),
    ['rendered', 'unchanged'],
  );
});

test('concurrent jobs all reach the manifest, sorted by id', async () => {
  await runPipeline({ subjects: ['d', 'b', 'c', 'a'].map((id) => createSubject(id)), jobCount: 4 });
  assert.deepEqual(Object.keys(JSON.parse(await readFile(manifestPath))), ['a', 'b', 'c', 'd']);
});

test('progress counts every subject', async () => {
  const counts = [];
  await runPipeline({
    subjects: [createSubject('a'), createSubject('b')],
    onProgress: ({ completedCount, totalCount }) => counts.push(`${completedCount}/${totalCount}`),
  });
  assert.deepEqual(counts, ['1/2', '2/2']);
});

test('a corrupt manifest stops the run and is named', async () => {
  await writeFile(manifestPath, '{');
  await assert.rejects(runPipeline(), /rendered-recipes\.json is not valid JSON/);
});
