import { parseSrgb } from '../../studio/color.js';
import { joinWallProfiles } from '../../studio/glass.js';
import { createLathe, getRadiusAt } from '../../studio/lathe.js';
import { createRange, lerp, smoothstep } from '../../studio/math.js';
import { memoizeByKey } from '../../studio/memoize.js';
import { sampleNoise } from '../../studio/random.js';
import { createPixelTexture, formatImageMap } from '../../studio/texture.js';

const GLAZES = [
  { ridge: '#3f9a8c', groove: '#0c3532' },
  { ridge: '#a8662e', groove: '#351707' },
  { ridge: '#7c9a3c', groove: '#22330e' },
  { ridge: '#3c78a8', groove: '#0e2440' },
];
/** The carving is drawn on a square of this size (cm) and projected along z. */
const CARVING_SIZE = 15;
const CARVING_DEPTH = 0.26;
const TEXTURE_SIZE = 384;
const WALL_ROW_COUNT = 130;
const SEGMENT_COUNT = 200;

function getRoundedBoxDistance(x, y, halfWidth, halfHeight, cornerRadius) {
  const offsetX = Math.abs(x) - halfWidth + cornerRadius;
  const offsetY = Math.abs(y) - halfHeight + cornerRadius;
  const outside = Math.hypot(Math.max(offsetX, 0), Math.max(offsetY, 0));
  return outside + Math.min(Math.max(offsetX, offsetY), 0) - cornerRadius;
}

/** The relief of the face at a point of the front view: -1 in a groove, up to 1 on a ridge. */
function getRelief(signedX, y) {
  const x = Math.abs(signedX);
  const getLine = (distance, width = 0.2) => smoothstep(width, width * 0.25, Math.abs(distance));
  const getFill = (distance) => smoothstep(0.12, -0.12, distance);
  const zigzag = Math.abs((x % 1.2) - 0.6);
  const eye = getRoundedBoxDistance(x - 1.85, y - 9.3 - 0.12 * x, 1.25, 1, 0.95);
  const pupil = Math.hypot(x - 1.75, y - 9.5) - 0.42;
  const nose = getRoundedBoxDistance(
    x / lerp(1.3, 0.35, smoothstep(6.6, 9, y)),
    y - 7.9,
    1,
    1.5,
    0.5,
  );
  const mouthY = y - 4.1 - 0.06 * x * x;
  const mouth = getRoundedBoxDistance(x, mouthY, 2.5, 0.95, 0.85);
  const teeth =
    getFill(mouth) * Math.max(getLine(mouthY, 0.15), getLine(((x + 0.4) % 0.8) - 0.4, 0.13));
  const brow = y - 11.35 + 0.16 * (x - 2.1) ** 2;
  const groove = Math.max(
    getLine(eye),
    getFill(pupil),
    getLine(nose, 0.16),
    getLine(mouth),
    getLine(mouth - 0.75, 0.15),
    teeth,
    getLine(y - 12.3 - zigzag),
    getLine(y - 13.4, 0.14),
    getLine(y - 0.9 - zigzag),
  );
  const ridge = Math.max(
    smoothstep(0, -0.5, nose),
    getLine(mouth - 0.38, 0.4),
    getLine(brow, 0.42),
  );
  return lerp(ridge, -1, groove);
}

const getGlazeTexture = memoizeByKey((glazeIndex) => {
  const ridge = parseSrgb(GLAZES[glazeIndex].ridge);
  const groove = parseSrgb(GLAZES[glazeIndex].groove);
  return createPixelTexture(TEXTURE_SIZE, (u, v) => {
    const relief = getRelief((u - 0.5) * CARVING_SIZE, v * CARVING_SIZE);
    return lerp(groove, ridge, smoothstep(-1.1, 0.6, relief) + 0.08 * sampleNoise(u * 40, v * 9));
  });
});

function carveWall(outer, [x, y, z]) {
  const radius = Math.hypot(x, z);
  const isOuterWall = radius > 0 && radius > getRadiusAt(outer, y) - 0.01;
  const scale = isOuterWall ? 1 + (CARVING_DEPTH * getRelief(x, y)) / radius : 1;
  return [x * scale, y, z * scale];
}

export function createTikiMug({ outer, inner, rimHeight }, random) {
  const texture = getGlazeTexture(Math.floor(random() * GLAZES.length));
  const wall = createRange(WALL_ROW_COUNT + 1).map((row) => {
    const height = (rimHeight * row) / WALL_ROW_COUNT;
    return [getRadiusAt(outer, height), height];
  });
  const mesh = createLathe(joinWallProfiles([[0, 0], ...wall], inner), {
    segmentCount: SEGMENT_COUNT,
    displacePoint: (point) => carveWall(outer, point),
  });
  return {
    sceneText: `object{${mesh}
      pigment{${formatImageMap(texture)} translate -.5*x scale ${CARVING_SIZE}}
      finish{diffuse .8 emission .25 specular .5 roughness .008 reflection{0,.8 fresnel}}
      interior{ior 1.5} rotate y*8}`,
    textures: [texture],
  };
}
