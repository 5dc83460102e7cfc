import { parseSrgb } from '../../studio/color.js';
import { createRange, lerp, smoothstep } from '../../studio/math.js';
import { memoizeByKey } from '../../studio/memoize.js';
import { createMesh } from '../../studio/mesh.js';
import { sampleNoise } from '../../studio/random.js';
import { createPixelTexture } from '../../studio/texture.js';
import { listDiscPoints, mergeParts, repeatText, transformPart } from '../part.js';
import { createLeafPart } from './herbs.js';
import { formatCutFaceTexture, formatOrganicTexture } from './materials.js';

const CUCUMBER_RADIUS = 2.1;
const CUCUMBER_SEED_COUNT = 15;
const CELERY_HEIGHT = 4.2;
const CHILE_RADIUS = 1.15;

const getCucumberTexture = memoizeByKey(() => {
  const [flesh, gel, seed, rind, skin] = [
    '#dcebb4',
    '#b4cf84',
    '#f2f5d8',
    '#9cc454',
    '#24501a',
  ].map(parseSrgb);
  return createPixelTexture(256, (u, v) => {
    const angle = Math.atan2(v - 0.5, u - 0.5);
    const radius = 2 * Math.hypot(u - 0.5, v - 0.5) + 0.012 * sampleNoise(u * 40, v * 40);
    const chamber =
      smoothstep(0.6, 0.5, radius) *
      smoothstep(0.04, 0.12, radius * Math.abs(Math.sin(angle * 1.5)));
    const seedDistance = Math.hypot(
      Math.cos((angle * CUCUMBER_SEED_COUNT) / 2) * 0.2,
      radius - 0.38,
    );
    let color = lerp(flesh, gel, chamber);
    color = lerp(color, seed, chamber * smoothstep(0.12, 0.08, seedDistance));
    color = lerp(color, rind, smoothstep(0.72, 0.96, radius));
    return lerp(color, skin, smoothstep(0.92, 0.96, radius));
  });
});

export function createCucumberSlice() {
  const texture = getCucumberTexture();
  return {
    sceneText: `cylinder{-z*.16,z*.16,${CUCUMBER_RADIUS} ${formatCutFaceTexture(texture, CUCUMBER_RADIUS)}}`,
    textures: [texture],
    points: listDiscPoints(CUCUMBER_RADIUS),
  };
}

/** A ribbed stalk along y that starts `depth` below the origin, with leaves on top. */
export function createCeleryStalk(depth, random) {
  const getPoint = (u, v) => {
    const arc = 1.5 * Math.cos(u * 2 * Math.PI);
    const radius =
      lerp(0.8, 0.5, v) * (1 + 0.25 * Math.sin(u * 2 * Math.PI) + 0.04 * Math.sin(arc * 14));
    return [radius * Math.sin(arc), lerp(-depth, CELERY_HEIGHT, v), 0.3 - radius * Math.cos(arc)];
  };
  const stalk = `object{${createMesh([getPoint], 72, 4)}
    ${formatOrganicTexture({ colors: ['#8cb848', '#c4dc84'], finish: 'waxy', grain: [0.12, 6, 0.12] })}}`;
  const leaves = createRange(9).map((index) =>
    transformPart(
      createLeafPart({ herb: 'mint', length: 1.9 + random(), curl: 0.8, seed: index }),
      {
        rotation: [-10 - random() * 20, random() * 80 - 40, (index - 4) * 21],
        position: [0, CELERY_HEIGHT - 0.3, 0],
      },
    ),
  );
  return mergeParts([{ sceneText: stalk }, ...leaves]);
}

/** A ring of red chile in the xy plane, with its ribs and seeds. */
export function createChileSlice() {
  const ribs = repeatText(
    3,
    (index) => `cone{0,.2,x*${CHILE_RADIUS - 0.15},.08 rotate z*${index * 120 + 20}}`,
  );
  const seeds = repeatText(
    8,
    (index) => `sphere{0,1 scale <.2,.14,.06> translate <.42,0,-.12> rotate z*${index * 47}}`,
  );
  return {
    sceneText: `torus{${CHILE_RADIUS - 0.15},.17 scale <1,1.8,1> rotate x*90
        ${formatOrganicTexture({ colors: ['#c0140c', '#e83c18'], finish: 'wet' })}}
      union{${ribs} ${formatOrganicTexture({ colors: ['#ec8c54', '#f4c890'], finish: 'translucent' })}}
      union{${seeds} ${formatOrganicTexture({ colors: ['#ecd078', '#f8e8b0'], finish: 'waxy' })}}`,
    points: listDiscPoints(CHILE_RADIUS),
  };
}
