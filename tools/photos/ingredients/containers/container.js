import { createGlassObject } from '../../studio/glass.js';
import { createLathe, getRadiusAt } from '../../studio/lathe.js';
import { createLiquidObject } from '../../studio/liquid.js';
import { createRange, lerp } from '../../studio/math.js';
import { formatColor } from '../../studio/pov.js';
import { PALETTES } from '../labels/palettes.js';
import { createPart, groupParts } from '../part.js';
import { createEllipsoid, getRingPoint, listLathePoints } from '../solids.js';
import { CLOSURES } from './closures.js';
import { createContainerGeometry } from './geometry.js';
import { createLabel } from './label.js';
import { CONTAINER_SHAPES } from './shapes.js';

const BUBBLE_COUNT = 150;
const BUBBLE_MATERIAL =
  'pigment{rgbt <1,1,1,.4>} finish{diffuse .6 emission .3 specular .8} no_shadow';
const CAVITY_OVERLAP = 0.1;

export const GLASS_TINTS = {
  amber: '#b06c24',
  brown: '#6a3e16',
  green: '#3a7040',
  olive: '#606e2c',
  straw: '#dfe6b4',
  aqua: '#dcf1ee',
  blue: '#a4cdee',
  cobalt: '#4468c4',
  smoke: '#b4b2ae',
};

/**
 * The glass is solid below the liquid's level and the liquid is nested in it, which saves every ray
 * two surfaces. `hollow` lets the liquid's media work inside the glass.
 */
function createGlass({ outer, inner, level, displacePoint }, tint) {
  const cavityBottom = level - CAVITY_OVERLAP;
  const radius = getRadiusAt(inner, cavityBottom);
  const cavity = [
    [0, cavityBottom],
    [radius - 0.01, cavityBottom],
    [radius, cavityBottom + 0.01],
    [getRadiusAt(inner, level), level],
    ...inner.filter(([, y]) => y > level),
  ];
  const glass = createGlassObject({ outer, inner: cavity, displacePoint, tint });
  return createPart(`object{${glass} hollow}`, listLathePoints(outer).map(displacePoint));
}

/** An opaque liquid is a lit surface, which is cheaper to trace than media and keeps its shading. */
function createContents({ inner, level, displacePoint }, { liquidColor, cloudiness }) {
  if (cloudiness < 1) {
    return createPart(
      createLiquidObject({ inner, level, color: liquidColor, cloudiness, displacePoint }),
      [],
    );
  }
  const radius = getRadiusAt(inner, level);
  const surface = [
    [radius, level - 0.04],
    [radius, level],
    [radius - 0.04, level],
    [0, level],
  ];
  const mesh = createLathe([...inner.filter(([, y]) => y < level - 0.1), ...surface], {
    displacePoint,
  });
  return createPart(
    `object{${mesh} pigment{${formatColor(liquidColor)}} finish{diffuse .55 emission .58}}`,
    [],
  );
}

function createBubbles({ inner, labelSpan, level }, random) {
  return createRange(BUBBLE_COUNT).map(() => {
    const y = lerp(labelSpan[1] - 1, level - 0.2, random());
    const distance = (getRadiusAt(inner, y) - 0.15) * random() ** 0.3;
    return createEllipsoid(
      getRingPoint(distance, y, lerp(0.25, 0.75, random())),
      lerp(0.035, 0.1, random() ** 2),
      BUBBLE_MATERIAL,
    );
  });
}

/** Returns a filled, closed and labelled container and the circles where it touches the floor. */
export function createContainer(appearance, random) {
  const geometry = createContainerGeometry(CONTAINER_SHAPES[appearance.container]);
  const createClosure = CLOSURES[appearance.closure ?? geometry.closure];
  const part = groupParts([
    createGlass(geometry, GLASS_TINTS[appearance.glass]),
    createContents(geometry, appearance),
    ...(geometry.isCarbonated ? createBubbles(geometry, random) : []),
    ...createClosure(geometry, PALETTES[appearance.palette].cap),
    createLabel(geometry, appearance),
  ]);
  const footprints = geometry.section ? [] : [{ x: 0, z: 0, radius: geometry.heelRadius - 0.25 }];
  return { part, footprints };
}
