import { getRadiusAt } from '../studio/lathe.js';
import {
  addVectors,
  clamp,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../studio/math.js';
import { createMesh } from '../studio/mesh.js';
import { formatVector } from '../studio/pov.js';
import { sampleNoise } from '../studio/random.js';
import { getPolarPoint } from './part.js';

const LARGE_CUBE_SIZE = 4.7;
const CUBE_SIZE = 2.75;
/** How far the top of the ice stands above the liquid. */
const ICE_FREEBOARD = 1;
/** A vessel at least this wide (radius, cm) holds two cubes side by side. */
const TWO_CUBE_RADIUS = 3.55;

// Real ice (1.31) would vanish in the liquid (1.36). The lower index and frosted edges show it.
const ICE_MATERIAL = `material{
  texture{
    pigment{uv_mapping boxed turbulence .12 lambda 3 omega .7
      color_map{[0 rgbt <1,1,1,.68>][.3 rgbt <1,1,1,.92>][.5 rgbt <1,1,1,.99>]}
      scale .5 translate <.5,.5,0>}
    finish{diffuse 0 emission 1 reflection{.02,1 fresnel} conserve_energy}
    normal{bumps .2 scale .45}}
  interior_texture{BackFace normal{bumps .2 scale .45}}
  interior{ior 1.22}}`;

/** A cube with uneven, melted edges, centred on the origin. */
export function createIceMesh({ size, seed, resolution }) {
  const half = size / 2;
  const meltPoint = ([x, y, z]) => {
    const bevel =
      Math.min(0.2 + size * 0.03, size * 0.14) *
      (1 + 0.6 * sampleNoise(x * 0.6 + seed, y * 0.6, z * 0.6));
    const core = [x, y, z].map((value) => clamp(value, bevel - half, half - bevel));
    const ripple =
      0.1 * sampleNoise(x * 0.6, y * 0.6 + seed, z * 0.6) +
      0.05 * sampleNoise(x * 1.8, y * 1.8, z * 1.8 + seed);
    return addVectors(
      core,
      scaleVector(normalizeVector(subtractVectors([x, y, z], core)), bevel + ripple),
    );
  };
  const faces = [0, 1, 2].flatMap((axis) =>
    [-1, 1].map((sign) => (u, v) => {
      const point = [];
      point[axis] = sign * half;
      point[(axis + 1) % 3] = -Math.cos(u * Math.PI) * half * sign;
      point[(axis + 2) % 3] = -Math.cos(v * Math.PI) * half;
      return meltPoint(point);
    }),
  );
  return createMesh(faces, resolution, resolution);
}

function formatCube({ size, position, rotation, random }) {
  const mesh = createIceMesh({ size, seed: random() * 100, resolution: Math.round(size * 5) });
  return `object{${mesh} ${ICE_MATERIAL}
    rotate ${formatVector(rotation)} translate ${formatVector(position)} Transparent()}`;
}

export function createLargeCube({ vessel, level, random }) {
  const top = level + ICE_FREEBOARD;
  const fitsVessel = (size) => getRadiusAt(vessel.inner, top - size) >= size * 0.84;
  let size = LARGE_CUBE_SIZE;
  while (!fitsVessel(size)) size -= 0.1;
  const rotation = [-3 - random() * 4, 22 + random() * 40, random() * 10 - 5];
  return { sceneText: formatCube({ size, position: [0, top - size / 2, 0], rotation, random }) };
}

/** Stacks layers of one or two cubes from the surface down, for as long as they fit. */
export function createCubeStack({ vessel, level, random }) {
  const cubes = [];
  const getTilt = () => random() * 36 - 18;
  let azimuth = 150 + random() * 50;
  for (
    let height = level + ICE_FREEBOARD - CUBE_SIZE / 2;
    height > vessel.bottomHeight + CUBE_SIZE * 0.5;
    height -= CUBE_SIZE * 0.93
  ) {
    const wallHeights = [
      height - CUBE_SIZE * 0.4,
      Math.min(height + CUBE_SIZE * 0.4, vessel.rimHeight),
    ];
    const radius = Math.min(
      ...wallHeights.map((wallHeight) => getRadiusAt(vessel.inner, wallHeight)),
    );
    const size = Math.min(CUBE_SIZE, radius * 1.2);
    for (const offset of radius >= TWO_CUBE_RADIUS ? [0, 180] : [0]) {
      const position = getPolarPoint(
        radius - size * 0.78,
        height - random() * 0.25,
        azimuth + offset,
      );
      cubes.push(
        formatCube({ size, position, rotation: [getTilt(), random() * 90, getTilt()], random }),
      );
    }
    azimuth += radius >= TWO_CUBE_RADIUS ? 80 : 160;
  }
  return { sceneText: cubes.join('\n') };
}
