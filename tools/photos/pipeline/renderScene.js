import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { FLOOR_FILE_NAME } from '../studio/backdrop.js';
import { bakeFloor, SHADOW_PASS_SIZE } from '../studio/shadow.js';
import { encodeJpeg } from './jpeg.js';
import { runPovray } from './povray.js';

const LINEAR_OUTPUT_OPTIONS = ['File_Gamma=1'];
/** Method 2 shares corner samples between pixels, so it is smoother for the same cost. */
const ANTIALIASING_OPTIONS = ['+A0.3', '+AM2', '+R2', '-J'];

/** Renders the result of composeScene and returns a JPEG of `size` pixels square. */
export async function renderScene(scene, size) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'second-pour-photo-'));
  try {
    for (const texture of new Set(scene.textures)) {
      await writeFile(path.join(directory, texture.fileName), await texture.encodePng());
    }
    const shadowImagePath = await runPovray({
      directory,
      name: 'shadow',
      sceneText: scene.shadowPassText,
      size: SHADOW_PASS_SIZE,
      options: LINEAR_OUTPUT_OPTIONS,
    });
    await writeFile(path.join(directory, FLOOR_FILE_NAME), await bakeFloor(shadowImagePath, scene));
    const imagePath = await runPovray({
      directory,
      name: 'main',
      sceneText: scene.mainPassText,
      size,
      options: ANTIALIASING_OPTIONS,
    });
    return await encodeJpeg(imagePath, size);
  } finally {
    await rm(directory, { recursive: true });
  }
}
