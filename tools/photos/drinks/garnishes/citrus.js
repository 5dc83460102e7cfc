import { CITRUS_COLORS, getCitrusTexture } from '../../studio/citrusTexture.js';
import { parseColor } from '../../studio/color.js';
import { lerp, scaleVector } from '../../studio/math.js';
import { formatColor } from '../../studio/pov.js';
import { listDiscPoints } from '../part.js';
import { formatCutFaceTexture } from './materials.js';

const RADII = { lime: 2.25, lemon: 2.5, orange: 3, grapefruit: 3.5 };
const HALF_THICKNESS = 0.2;
const WEDGE_RADIUS = 1.95;
const WEDGE_ELONGATION = 1.35;

/** Zest with darker oil glands sunk into it. */
export function formatZestTexture(fruit) {
  const zest = parseColor(CITRUS_COLORS[fruit].zest);
  const formatGlands = (color) =>
    `crackle form <1,0,0> scale .13 color_map{[.05 ${formatColor(scaleVector(color, 0.74))}][.4 ${formatColor(color)}]}`;
  return `texture{
    pigment{bozo turbulence .4 pigment_map{[.2 ${formatGlands(zest)}]
      [.9 ${formatGlands(lerp(zest, parseColor(CITRUS_COLORS[fruit].rind), 0.5))}]}}
    normal{crackle .55 form <1,0,0> scale .13}
    finish{diffuse .68 emission .44 specular .3 roughness .02}}`;
}

export function createCitrusWheel(fruit) {
  const texture = getCitrusTexture(fruit);
  const radius = RADII[fruit];
  return {
    sceneText: `cylinder{-z*${HALF_THICKNESS},z*${HALF_THICKNESS},${radius} ${formatCutFaceTexture(texture, radius)}}`,
    textures: [texture],
    points: listDiscPoints(radius),
  };
}

/** Half a wheel, with its straight edge along x and its rind above. */
export function createCitrusSlice(fruit) {
  const texture = getCitrusTexture(fruit);
  const radius = RADII[fruit];
  return {
    sceneText: `intersection{cylinder{-z*${HALF_THICKNESS},z*${HALF_THICKNESS},${radius}} plane{-y,0}
      ${formatCutFaceTexture(texture, radius)}}`,
    textures: [texture],
    points: listDiscPoints(radius).filter(([, y]) => y > -0.01),
  };
}

/** A wedge with its thin edge along x, its rind above and one cut face toward -z. */
export function createCitrusWedge(fruit) {
  const texture = getCitrusTexture(fruit);
  const cutFace = formatCutFaceTexture(texture, WEDGE_RADIUS);
  const halfLength = WEDGE_RADIUS * WEDGE_ELONGATION;
  return {
    sceneText: `intersection{sphere{0,${WEDGE_RADIUS} ${formatZestTexture(fruit)}}
      plane{-z,0 ${cutFace} rotate -x*26} plane{z,0 ${cutFace} rotate x*30}
      bounded_by{sphere{0,${WEDGE_RADIUS + 0.01}}} scale <${WEDGE_ELONGATION},1,1>}`,
    textures: [texture],
    points: [
      [-halfLength, 0, 0],
      [halfLength, 0, 0],
      [-1.8, 1.7, 0],
      [1.8, 1.7, 0],
      [0, WEDGE_RADIUS, 0],
    ],
  };
}
