import { parseColor } from '../studio/color.js';
import { createLathe, getRadiusAt } from '../studio/lathe.js';
import { createRange, lerp, scaleVector } from '../studio/math.js';
import { formatColor, formatNumber, formatVector } from '../studio/pov.js';
import { sampleNoise } from '../studio/random.js';
import { getPolarPoint, repeatText } from './part.js';

/** `drinkTint` is how strongly the drink colours the foam, from 0 to 1. Lengths are in centimetres. */
export const FOAM_STYLES = {
  egg: { thickness: 1.15, color: '#fefbf2', drinkTint: 0.16, poreSize: 0.11, bubbleCount: 110 },
  crema: { thickness: 0.85, color: '#e6c08c', drinkTint: 0.02, poreSize: 0.09, bubbleCount: 80 },
  cream: { thickness: 1.7, color: '#fcf6e6', drinkTint: 0.02, poreSize: 0.04, bubbleCount: 15 },
  froth: { thickness: 0.45, color: '#fefaee', drinkTint: 0.28, poreSize: 0.16, bubbleCount: 260 },
};
/** Deeper into the wall than the liquid, so that the foam hides the meniscus. */
const WALL_OVERLAP = 0.06;
/** Even a black drink makes a pale foam. */
const MIN_TINT_CHANNEL = 0.02;
const DOME_HEIGHT = 0.2;
const SIDE_ROW_COUNT = 8;
const TOP_ROW_COUNT = 24;

function formatPores(color, poreSize) {
  const poreColor = color.map((channel) => 0.86 * channel ** 1.5);
  return `crackle form <1,0,0> scale ${formatVector(poreSize)}
    color_map{[.1 ${formatColor(poreColor)}][.34 ${formatColor(color)}]}`;
}

function createSide({ getRadius, bottom, top, color, drinkColor, poreSize }) {
  const wall = createRange(SIDE_ROW_COUNT + 1).map((row) => {
    const height = lerp(bottom + 0.01, top, row / SIDE_ROW_COUNT);
    return [getRadius(height), height];
  });
  const thickness = top - bottom + 0.04;
  const formatLayer = (drinkShare, size) =>
    formatPores(lerp(color, drinkColor, drinkShare), [size, size / thickness, size]);
  return `object{${createLathe([[0, bottom], [getRadius(bottom) - 0.01, bottom], ...wall])}
    pigment{gradient y pigment_map{[0 ${formatLayer(0.85, poreSize * 1.5)}]
      [.35 ${formatLayer(0.25, poreSize * 1.5)}][1 ${formatLayer(0, poreSize * 0.7)}]}
      scale <1,${formatNumber(thickness)},1> translate y*${formatNumber(bottom - 0.02)}}
    finish{diffuse .42 emission .72}}`;
}

function getTopHeight({ getRadius, top }, x, z) {
  const dome = Math.sqrt(Math.max(0, 1 - (Math.hypot(x, z) / getRadius(top)) ** 6));
  return (
    top +
    DOME_HEIGHT * dome * (1 + 0.3 * sampleNoise(x * 0.9, z * 0.9) + 0.1 * sampleNoise(x * 3, z * 3))
  );
}

function createTop(foam) {
  const { getRadius, top, color, drinkColor, poreSize } = foam;
  const profile = createRange(TOP_ROW_COUNT + 1).map((row) => [
    getRadius(top) * (1 - (row / TOP_ROW_COUNT) ** 1.6),
    top,
  ]);
  const mesh = createLathe(profile, {
    displacePoint: ([x, , z]) => [x, getTopHeight(foam, x, z), z],
  });
  const formatPatch = (drinkShare) =>
    formatPores(lerp(color, drinkColor, drinkShare), scaleVector([1, 1, 1], poreSize));
  return `object{${mesh}
    pigment{bozo turbulence .5 pigment_map{[.3 ${formatPatch(0)}][.9 ${formatPatch(0.18)}]}}
    normal{bumps .25 scale .07} finish{diffuse .62 emission .52 specular .15 roughness .03}}`;
}

/** Larger bubbles gather near the wall. */
function createSurfaceBubbles(foam, random) {
  const bubbles = repeatText(foam.bubbleCount, () => {
    const [x, , z] = getPolarPoint(
      (foam.getRadius(foam.top) - 0.2) * random() ** 0.22,
      0,
      random() * 360,
    );
    const radius = 0.035 + 0.09 * random() ** 4;
    return `sphere{${formatVector([x, getTopHeight(foam, x, z) - radius * 0.3, z])},${formatNumber(radius)}}`;
  });
  return `union{${bubbles} pigment{${formatColor(lerp(foam.color, foam.drinkColor, 0.3))}}
    finish{diffuse .45 emission .48 specular .9 roughness .01} no_shadow}`;
}

export function createFoamPart({ vessel, level, surfaceHeight, body, foam: styleName, random }) {
  if (!styleName) return {};
  const style = FOAM_STYLES[styleName];
  const foam = {
    ...style,
    color: parseColor(style.color).map(
      (channel, index) =>
        channel * Math.max(body.color[index], MIN_TINT_CHANNEL) ** style.drinkTint,
    ),
    drinkColor: body.color,
    bottom: level - 0.1,
    top: surfaceHeight,
    getRadius: (height) =>
      getRadiusAt(vessel.inner, Math.min(height, vessel.rimHeight)) + WALL_OVERLAP,
  };
  return {
    sceneText: `${createSide(foam)}\n${createTop(foam)}`,
    detailText: createSurfaceBubbles(foam, random),
    points: [[0, surfaceHeight + DOME_HEIGHT, vessel.rimRadius]],
  };
}
