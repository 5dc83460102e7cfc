import { createRange, lerp, toRadians } from './math.js';
import { formatNumber, formatVector } from './pov.js';

const DEFAULT_ELEVATION = 15;
/** Camera distance in frame widths: a 16° lens. */
export const DISTANCE_RATIO = 3.6;
/** The fraction of the frame that the subject's longer side fills. */
const FILL_RATIO = 0.87;
const OUTLINE_POINT_COUNT = 16;
const REFINEMENT_COUNT = 4;

/** Points on the bottom and top edges of the elliptical cylinder inscribed in `bounds`. */
function listOutlinePoints({ min, max }) {
  return createRange(OUTLINE_POINT_COUNT).flatMap((index) => {
    const angle = (index / OUTLINE_POINT_COUNT) * 2 * Math.PI;
    const x = lerp(min[0], max[0], (1 + Math.cos(angle)) / 2);
    const z = lerp(min[2], max[2], (1 + Math.sin(angle)) / 2);
    return [
      [x, min[1], z],
      [x, max[1], z],
    ];
  });
}

/** Projects a point onto the plane through the camera's target, in centimetres. */
function projectPoint([x, y, z], { target, frameSize, pitch }) {
  const up = (y - target[1]) * Math.cos(pitch) + (z - target[2]) * Math.sin(pitch);
  const forward = (z - target[2]) * Math.cos(pitch) - (y - target[1]) * Math.sin(pitch);
  const perspective = 1 / (1 + forward / (frameSize * DISTANCE_RATIO));
  return [(x - target[0]) * perspective, up * perspective];
}

function refineFraming(framing, points) {
  const projected = points.map((point) => projectPoint(point, framing));
  const [horizontal, vertical] = [0, 1].map((axis) => {
    const values = projected.map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { center: (min + max) / 2, extent: max - min };
  });
  const [x, y, z] = framing.target;
  return {
    pitch: framing.pitch,
    target: [x + horizontal.center, y + vertical.center / Math.cos(framing.pitch), z],
    frameSize: Math.max(horizontal.extent, vertical.extent) / FILL_RATIO,
  };
}

/** Returns the camera's target, pitch (radians) and frame width (cm) that centre `bounds`. */
export function computeFraming({ bounds, elevation = DEFAULT_ELEVATION }) {
  const points = listOutlinePoints(bounds);
  let framing = {
    pitch: toRadians(elevation),
    target: lerp(bounds.min, bounds.max, 0.5),
    frameSize: Math.max(...bounds.max.map((value, axis) => value - bounds.min[axis])),
  };
  // The distance depends on the frame size and the perspective on the distance, so iterate.
  for (let step = 0; step < REFINEMENT_COUNT; step++) framing = refineFraming(framing, points);
  return framing;
}

export function formatCamera({ target, frameSize, pitch }) {
  const distance = frameSize * DISTANCE_RATIO;
  const [x, y, z] = target;
  const location = [x, y + distance * Math.sin(pitch), z - distance * Math.cos(pitch)];
  return `camera{location ${formatVector(location)} right x up y
    direction z*${formatNumber(DISTANCE_RATIO)} look_at ${formatVector(target)}}`;
}
