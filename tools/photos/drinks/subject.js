import { toRadians } from '../studio/math.js';
import { createCrushedIce } from './crushedIce.js';
import { createBubbles, createCondensation } from './droplets.js';
import { createFoamPart } from './foam.js';
import { declareSurface } from './garnishes/anchors.js';
import { createGarnishParts, hasSurfaceGarnish } from './garnishes/index.js';
import { createCubeStack, createLargeCube } from './iceCubes.js';
import { createLiquidPart } from './liquidLayers.js';
import { mergeParts } from './part.js';
import { createServing } from './serving.js';
import { createSolids } from './solids.js';
import { createVesselPart } from './vessels/index.js';

export const ICE_BUILDERS = {
  none: () => ({}),
  cube: createCubeStack,
  large: createLargeCube,
  crushed: createCrushedIce,
};
const SIDE_VIEW_ELEVATION = 16;
/** For drinks whose top matters: those in an opaque vessel or with a garnish on the surface. */
const TOP_VIEW_ELEVATION = 23;

/**
 * The camera allows for a full circle at the top of the bounds. A garnish above the rim is only a
 * point, so it counts at the height of the circle whose far edge it matches on screen.
 */
function computeBounds(vesselPart, otherPoints, elevation) {
  const [[minX, , minZ], [maxX, rimHeight, maxZ], ...handlePoints] = vesselPart.points;
  const points = [...handlePoints, ...otherPoints];
  const slope = Math.tan(toRadians(elevation)) * 0.6;
  const xValues = points.map(([x]) => x);
  return {
    min: [Math.min(minX, ...xValues), 0, minZ],
    max: [
      Math.max(maxX, ...xValues),
      Math.max(rimHeight + 0.4, ...points.map(([, y, z]) => y - (maxZ - z) * slope)),
      maxZ,
    ],
  };
}

/** Builds the studio subject for a result of describeDrink. */
export function buildDrinkSubject(drink) {
  const serving = createServing(drink);
  const { vessel } = serving;
  const vesselPart = createVesselPart(serving);
  const contents = mergeParts([
    createLiquidPart(serving),
    declareSurface(
      serving,
      mergeParts([ICE_BUILDERS[serving.ice](serving), createFoamPart(serving)]),
    ),
    createSolids(serving),
    createBubbles(serving),
    createCondensation(serving),
    ...createGarnishParts(serving),
  ]);
  const showsTop = vessel.material !== 'glass' || hasSurfaceGarnish(drink.garnishes);
  const elevation = Math.min(
    showsTop ? TOP_VIEW_ELEVATION : SIDE_VIEW_ELEVATION,
    vessel.maxElevation ?? Infinity,
  );
  const { sceneText, detailText, textures } = mergeParts([vesselPart, contents]);
  return {
    sceneText,
    detailText,
    textures,
    elevation,
    bounds: computeBounds(vesselPart, contents.points, elevation),
    footprints: [{ x: 0, z: 0, radius: vessel.baseRadius - 0.1 }],
  };
}
