import { getRadiusAt, roundProfile } from '../../studio/lathe.js';
import { lerp, smoothstep } from '../../studio/math.js';

const WALL_THICKNESS = 0.22;
const FLOOR_CLEARANCE = 0.02;
const PUNT_HEIGHT = 0.3;

function createSectionDisplacement({ exponent, depth, blendSpan }) {
  return ([x, y, z]) => {
    const radius = Math.hypot(x, z);
    if (radius === 0) return [x, y, z];
    const weight = smoothstep(blendSpan[1], blendSpan[0], y);
    const norm = (Math.abs(x) ** exponent + Math.abs(z) ** exponent) ** (1 / exponent);
    const factor = lerp(1, radius / norm, weight);
    return [x * factor, y, z * factor * lerp(1, depth, weight)];
  };
}

/** Adds the profiles of the glass and the dimensions of its mouth to an entry of CONTAINER_SHAPES. */
export function createContainerGeometry(shape) {
  const [[heelRadius, , heelFillet], ...upperWall] = shape.wall;
  const [mouthRadius, height] = upperWall.at(-1);
  const outer = roundProfile([
    [0, PUNT_HEIGHT],
    [heelRadius * 0.68, PUNT_HEIGHT, 0.4],
    [heelRadius * 0.8, FLOOR_CLEARANCE],
    [heelRadius, FLOOR_CLEARANCE, heelFillet],
    ...upperWall,
  ]);
  const inner = roundProfile([
    [0, shape.base + 0.2],
    [getRadiusAt(outer, shape.base) - WALL_THICKNESS * 1.3, shape.base, 0.8],
    ...upperWall
      .slice(0, -1)
      .map(([radius, y, fillet]) => [
        radius - WALL_THICKNESS,
        y - WALL_THICKNESS * 0.8,
        fillet * 0.95,
      ]),
    [mouthRadius - WALL_THICKNESS, height],
  ]);
  const displacePoint = shape.section ? createSectionDisplacement(shape.section) : (point) => point;
  return { ...shape, outer, inner, heelRadius, mouthRadius, height, displacePoint };
}
