import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';

import sharp from 'sharp';

import { createImage, findRow, Workspace } from './workspace.js';

function getPublishedPhotoPath(workspace) {
  const { photoKey } = findRow(workspace.readActiveRelease().recipes, 'daiquiri');
  return workspace.resolvePath(`output/photos/${photoKey}.jpg`);
}

async function publishPhoto(context, fileName, image) {
  const workspace = new Workspace(context);
  await workspace.writePhoto(`recipes/${fileName}`, image);
  workspace.publishRelease();
  return workspace;
}

test('a camera photo is rotated, resized and stripped of metadata', async (context) => {
  const image = createImage({ width: 4000, height: 3000 }).withMetadata({ orientation: 6 }).jpeg();
  const workspace = await publishPhoto(context, 'Daiquiri.JPG', image);
  const { width, height, exif, icc } = await sharp(getPublishedPhotoPath(workspace)).metadata();
  assert.deepEqual([width, height, exif, icc], [900, 1200, undefined, undefined]);
});

test('a small photo is stripped of its location and is not enlarged', async (context) => {
  const image = createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg();
  const workspace = await publishPhoto(context, 'daiquiri.jpg', image);
  const { width, exif } = await sharp(getPublishedPhotoPath(workspace)).metadata();
  assert.deepEqual([width, exif], [300, undefined]);
});

test('a PNG is published as a JPEG', async (context) => {
  const workspace = await publishPhoto(context, 'daiquiri.png', createImage().png());
  assert.equal((await sharp(getPublishedPhotoPath(workspace)).metadata()).format, 'jpeg');
});

test('a JPEG that needs no processing is not re-encoded', async (context) => {
  const workspace = await publishPhoto(context, 'daiquiri.jpg');
  assert.deepEqual(
    readFileSync(getPublishedPhotoPath(workspace)),
    readFileSync(workspace.resolvePath('source/photos/recipes/daiquiri.jpg')),
  );
});

test('a replaced photo gets a new key without marking the recipe as updated', async (context) => {
  const workspace = await publishPhoto(context, 'daiquiri.jpg');
  const previousKey = findRow(workspace.readActiveRelease().recipes, 'daiquiri').photoKey;
  await workspace.writePhoto('recipes/daiquiri.jpg', createImage({ background: 'green' }).jpeg());
  const { photoKey, updatedRelease } = findRow(workspace.publishRelease().recipes, 'daiquiri');
  assert.match(photoKey, /^recipe-daiquiri-[0-9a-f]{8}$/);
  assert.notEqual(photoKey, previousKey);
  assert.equal(updatedRelease, 1);
});

test('photoByteCount counts only the photos of the release', async (context) => {
  const workspace = await publishPhoto(context, 'daiquiri.jpg');
  await workspace.writePhoto('recipes/daiquiri.jpg', createImage({ width: 2000 }).jpeg());
  const { photoByteCount } = workspace.publishRelease().meta;
  assert.equal(photoByteCount, statSync(getPublishedPhotoPath(workspace)).size);
});

test('an already published photo is not written again', async (context) => {
  const workspace = await publishPhoto(context, 'daiquiri.jpg');
  const { mtimeMs } = statSync(getPublishedPhotoPath(workspace));
  workspace.setDaiquiriLime('1');
  workspace.publishRelease();
  assert.equal(statSync(getPublishedPhotoPath(workspace)).mtimeMs, mtimeMs);
});

test('missing photos are one warning for each kind', async (context) => {
  const workspace = new Workspace(context);
  await workspace.writePhoto('recipes/daiquiri.jpg');
  const { warnings } = await workspace.readSource();
  assert.equal(warnings.length, 2);
  assert.match(warnings[0], /No photo for 9 ingredients: white-rum, .* and 1 more\.$/);
  assert.match(warnings[1], /No photo for 3 recipes: gimlet, pina-sour, pink-gin\.$/);
});

test('a system file among the photos is ignored', async (context) => {
  const workspace = new Workspace(context);
  await workspace.writePhoto('recipes/daiquiri.jpg');
  const expectedWarnings = (await workspace.readSource()).warnings;
  workspace.writeFile('source/photos/recipes/.DS_Store', '');
  assert.deepEqual((await workspace.readSource()).warnings, expectedWarnings);
});

test('a misnamed photo is a warning that suggests the id', async (context) => {
  const workspace = new Workspace(context);
  await workspace.writePhoto('recipes/Pink Gin.jpg');
  assert.match(
    (await workspace.readSource()).warnings.at(-1),
    /^photos\/recipes\/Pink Gin.jpg: No recipe has this id.* Did you mean "pink-gin"/,
  );
});

const jpegBytes = await createImage().jpeg().toBuffer();

for (const [description, fileName, bytes, expectedError] of [
  ['an empty file', 'gimlet.jpg', '', /gimlet.jpg: This photo is damaged/],
  ['a text file', 'gimlet.jpg', 'Not a picture', /gimlet.jpg: This photo is damaged/],
  [
    'a truncated JPEG',
    'gimlet.jpg',
    jpegBytes.subarray(0, -200),
    /gimlet.jpg: This photo is damaged/,
  ],
  ['a HEIC file', 'gimlet.HEIC', '', /Export it as a JPEG named gimlet.jpg/],
  ['a second photo of one recipe', 'daiquiri.jpeg', jpegBytes, /also has the photo/],
]) {
  test(`${description} is one error`, async (context) => {
    const workspace = new Workspace(context);
    await workspace.writePhoto('recipes/daiquiri.jpg');
    workspace.writeFile(`source/photos/recipes/${fileName}`, bytes);
    const { errors } = await workspace.readSource();
    assert.equal(errors.length, 1);
    assert.match(errors[0], expectedError);
  });
}
