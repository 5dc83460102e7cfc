import { parseSrgb } from '../../studio/color.js';
import { lerp, smoothstep } from '../../studio/math.js';
import { memoizeByKey } from '../../studio/memoize.js';
import { createMesh } from '../../studio/mesh.js';
import { formatNumber, formatVector } from '../../studio/pov.js';
import { sampleNoise } from '../../studio/random.js';
import { createPixelTexture } from '../../studio/texture.js';
import { getPolarPoint, listDiscPoints, mergeParts, repeatText, transformPart } from '../part.js';
import { formatCutFaceTexture, formatOrganicTexture } from './materials.js';

const PINEAPPLE_RADIUS = 4.6;
const PINEAPPLE_HALF_ANGLE = 27;
const PINEAPPLE_EYE_COUNT = 6;
const PINEAPPLE_LEAVES = [
  { height: 7, bend: 0.5, offset: 0 },
  { height: 5.6, bend: -1.9, offset: -0.15 },
  { height: 4.8, bend: 2.1, offset: 0.15 },
];
const APPLE_RADIUS = 2.9;
const PASSION_FRUIT_RADIUS = 2.1;

const getPineappleTexture = memoizeByKey(() => {
  const [dark, light, core] = ['#eebc28', '#fce678', '#f8eeb0'].map(parseSrgb);
  return createPixelTexture(384, (u, v) => {
    const radius = 2 * Math.hypot(u - 0.5, v - 0.5);
    const fibers = sampleNoise(Math.atan2(u - 0.5, v - 0.5) * 42, radius * 7);
    const flesh = lerp(dark, light, 0.85 - 0.5 * radius + 0.35 * fibers);
    return lerp(flesh, core, smoothstep(0.35, 0.1, radius));
  });
});

/** A sector of a slice, tip down, with the origin where the rim cuts into it. */
export function createPineappleWedge() {
  const texture = getPineappleTexture();
  const rind = repeatText(PINEAPPLE_EYE_COUNT, (index) => {
    const angle = PINEAPPLE_HALF_ANGLE * ((2 * (index + 0.5)) / PINEAPPLE_EYE_COUNT - 1);
    return `union{sphere{0,1 scale <.5,.3,.66>} cone{0,.22,<.1,.5,-.1>,0}
      translate y*${PINEAPPLE_RADIUS} rotate z*${formatNumber(angle)}}`;
  });
  const wedge = {
    sceneText: `intersection{cylinder{-z*.5,z*.5,${PINEAPPLE_RADIUS}}
        plane{x,0 rotate -z*${PINEAPPLE_HALF_ANGLE}} plane{-x,0 rotate z*${PINEAPPLE_HALF_ANGLE}}
        ${formatCutFaceTexture(texture, PINEAPPLE_RADIUS)}}
      union{${rind} ${formatOrganicTexture({ colors: ['#4c5a1c', '#b07c28'], finish: 'waxy', grain: [0.3, 0.3, 0.3], bumpSize: 0.7 })}}`,
    textures: [texture],
    points: [
      [-2.3, 4.5, 0],
      [0, 5, 0],
      [2.3, 4.5, 0],
    ],
  };
  return transformPart(wedge, { position: [0, -1.9, 0] });
}

/** Three blades along y that start `depth` below the origin. */
export function createPineappleLeaves(depth) {
  const texture = formatOrganicTexture({
    colors: ['#2a5a2c', '#6c9848'],
    finish: 'waxy',
    grain: [0.2, 5, 0.2],
  });
  return mergeParts(
    PINEAPPLE_LEAVES.map(({ height, bend, offset }) => {
      const getPoint = (u, v) => {
        const across = (u * 2 - 1) * 0.75 * Math.sin(Math.PI * lerp(0.15, 0.995, v)) ** 0.8;
        return [
          across + bend * v ** 2.4,
          lerp(-Math.min(depth, 3.5), height, v),
          offset + 0.5 * across ** 2,
        ];
      };
      return {
        sceneText: `object{${createMesh([getPoint], 6, 24)} ${texture}}`,
        points: [[bend, height, 0]],
      };
    }),
  );
}

/** Three red-skinned slices fanned around their lower tips. */
export function createAppleFan() {
  const flesh = formatOrganicTexture({ colors: ['#f0e0a8', '#faf2d0'], finish: 'translucent' });
  const skin = formatOrganicTexture({ colors: ['#a81418', '#d8482c'], finish: 'wet' });
  const formatHalfDisc = (radius, halfThickness, texture) =>
    `intersection{cylinder{-z*${halfThickness},z*${halfThickness},${formatNumber(radius)}} plane{-x,${halfThickness / 10}} scale <.6,1,1> ${texture}}`;
  const slice = transformPart(
    {
      sceneText: `${formatHalfDisc(APPLE_RADIUS - 0.17, 0.12, flesh)} ${formatHalfDisc(APPLE_RADIUS, 0.11, skin)}`,
      points: [
        [0, APPLE_RADIUS, 0],
        [APPLE_RADIUS * 0.6, 1, 0],
      ],
    },
    { position: [-0.5, APPLE_RADIUS - 1, 0] },
  );
  return mergeParts(
    [0, 1, 2].map((index) =>
      transformPart(slice, { rotation: [0, 0, 26 - index * 24], position: [0, 0, index * 0.26] }),
    ),
  );
}

/** Half a passion fruit that floats cut side up, tilted toward the camera. */
export function createPassionFruitHalf(random) {
  const radius = PASSION_FRUIT_RADIUS;
  const formatScatter = (count, size, height) =>
    repeatText(count, (index) => {
      const center = getPolarPoint(
        (radius - 0.6) * Math.sqrt((index + 0.5) / count),
        height,
        index * 137.5 + random() * 25,
      );
      return `sphere{0,1 scale ${formatVector(size)} rotate y*${formatNumber(random() * 180)} translate ${formatVector(center)}}`;
    });
  const pulp = formatOrganicTexture({ colors: ['#e08c0c', '#f8c428'], finish: 'wet' });
  const half = {
    sceneText: `intersection{sphere{0,${radius}} plane{y,0} scale <1,.8,1>
        ${formatOrganicTexture({ colors: ['#40142a', '#742c3c'], finish: 'waxy', bumpSize: 0.4 })}}
      torus{${formatNumber(radius - 0.27)},.17 scale <1,.4,1> ${formatOrganicTexture({ colors: ['#ecc8c0', '#faf0dc'], finish: 'matte' })}}
      union{cylinder{0,y*.02,${formatNumber(radius - 0.3)}} ${formatScatter(50, [0.28, 0.14, 0.22], 0.02)} ${pulp}}
      union{${formatScatter(30, [0.14, 0.07, 0.09], 0.15)} ${formatOrganicTexture({ colors: ['#1c1408', '#3c3010'], finish: 'wet' })}}`,
    points: listDiscPoints(radius).map(([x, z]) => [x, 0, z]),
  };
  return transformPart(half, { rotation: [-17, 0, 0], position: [0, 0.95, 0] });
}
