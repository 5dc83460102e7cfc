// Hundreds of refracting pieces would take minutes to trace. An opaque core in the drink's colour
// stops the rays, and one layer of pieces covers it.
import { createLathe, getRadiusAt } from '../studio/lathe.js';
import { createRange, lerp, scaleVector, smoothstep } from '../studio/math.js';
import { formatVector } from '../studio/pov.js';
import { createIceMesh } from './iceCubes.js';
import { blendLayers, formatVerticalGradient } from './liquidLayers.js';
import { getPolarPoint, repeatText } from './part.js';

const CORE_INSET = 0.85;
const CORE_ROW_COUNT = 20;
const MOUND_ROW_COUNT = 8;
const PIECE_SPACING = 1.08;
const PIECE_INSET = 0.58;
const MOUND_PIECES_PER_SQUARE_CM = 2.6;
const GOLDEN_ANGLE = 137.508;
const DRY_ICE_COLOR = [0.76, 0.79, 0.8];

const PIECE_DECLARATION = `#declare IcePiece=object{${createIceMesh({ size: 1, seed: 3, resolution: 4 })}
  texture{
    pigment{uv_mapping boxed turbulence .2
      color_map{[0 rgbt <1,1,1,.7>][.35 rgbt <1,1,1,.94>][.7 rgbt <1,1,1,.99>]}
      scale .5 translate <.5,.5,0>}
    finish{diffuse 0 emission 1}}
  interior_texture{BackFace} interior{ior 1.24} no_shadow}`;

/** The height of the mound at a distance from the axis. */
export function getMoundHeight({ vessel, moundHeight }, radius) {
  return vessel.rimHeight + moundHeight * (1 - (radius / vessel.rimRadius) ** 2) - 0.3;
}

function createCore(serving) {
  const { vessel, level, moundHeight } = serving;
  const bottom = vessel.bottomHeight + 0.3;
  const wall = createRange(CORE_ROW_COUNT + 1).map((row) => {
    const height = lerp(bottom, vessel.rimHeight, row / CORE_ROW_COUNT);
    return [Math.max(0.05, getRadiusAt(vessel.inner, height - 0.01) - CORE_INSET), height];
  });
  const mound = createRange(MOUND_ROW_COUNT).map((row) => {
    const radius = wall.at(-1)[0] * (1 - (row + 1) / MOUND_ROW_COUNT);
    return [radius, getMoundHeight(serving, radius) - 0.3];
  });
  const getColor = (height) => {
    const drinkColor = blendLayers(serving, height, (layer) => layer.color);
    const dryness = 0.9 * smoothstep(level - 0.2, level + 2.2, height);
    return drinkColor.map(
      (channel, index) => channel ** (1 - dryness) * DRY_ICE_COLOR[index] ** dryness,
    );
  };
  const formatShade = (brightness) =>
    formatVerticalGradient(bottom, vessel.rimHeight + moundHeight, (height) =>
      getColor(height).map((channel) => brightness * channel ** (1 / brightness)),
    );
  // Cells of differing brightness read as deeper pieces of ice.
  return `object{${createLathe([[0, bottom], ...wall, ...mound], { segmentCount: 32 })}
    pigment{crackle solid pigment_map{[0 ${formatShade(0.68)}][1 ${formatShade(1.04)}]}}
    finish{diffuse 0 emission 1}}`;
}

function formatPiece(position, random) {
  const scale = scaleVector([1.15, 0.85, 0.55], 0.75 + 0.35 * random());
  const rotation = createRange(3).map(() => random() * 360);
  // Scaling after a first rotation skews the cube into a shard.
  return `object{IcePiece rotate ${formatVector(rotation.toReversed())} scale ${formatVector(scale)} rotate ${formatVector(rotation)} translate ${formatVector(position)}}`;
}

/** Only the half that faces the camera needs pieces, and only through glass. */
function formatWallPieces({ vessel, random }) {
  const bottom = vessel.material === 'glass' ? vessel.bottomHeight + 0.8 : vessel.rimHeight - 0.5;
  const rows = [];
  for (let height = vessel.rimHeight - 0.3; height > bottom; height -= PIECE_SPACING * 0.8) {
    const radius =
      Math.min(getRadiusAt(vessel.inner, height - 0.45), getRadiusAt(vessel.inner, height + 0.2)) -
      PIECE_INSET;
    const count = Math.max(0, Math.round((1.25 * Math.PI * radius) / PIECE_SPACING));
    rows.push(
      repeatText(count, (index) => {
        const azimuth = lerp(-22, 202, (index + random()) / count);
        return formatPiece(getPolarPoint(radius, height + (random() - 0.5) * 0.5, azimuth), random);
      }),
    );
  }
  return rows.join('\n');
}

function formatMoundPieces(serving) {
  const { vessel, random } = serving;
  const maxRadius = vessel.inner.at(-1)[0] - 0.45;
  const count = Math.round(Math.PI * vessel.rimRadius ** 2 * MOUND_PIECES_PER_SQUARE_CM);
  return repeatText(count, (index) => {
    const radius = maxRadius * Math.sqrt(index / count);
    const height = getMoundHeight(serving, radius) + (random() - 0.6) * 0.5;
    return formatPiece(getPolarPoint(radius, height, index * GOLDEN_ANGLE), random);
  });
}

export function createCrushedIce(serving) {
  return {
    sceneText: [PIECE_DECLARATION, createCore(serving), formatMoundPieces(serving)].join('\n'),
    detailText: formatWallPieces(serving),
    points: [[0, getMoundHeight(serving, 0) + 0.6, 0]],
  };
}
