import { lerp, toRadians } from '../studio/math.js';
import { getBounds } from './part.js';

/** The studio camera's distance, in lengths of the subject's longer side. */
const CAMERA_DISTANCE_RATIO = 4.1;

/**
 * The bounds of the silhouette that `points` cast on an upright plane, seen from `elevation`
 * degrees. They frame an irregular arrangement much more tightly than its bounding box does.
 */
export function getSilhouetteBounds(points, elevation) {
  const pitch = toRadians(elevation);
  const box = getBounds(points);
  // The lights follow the plane. Moving it forward under a high camera keeps the reflection of the
  // overhead softbox off the visible floor.
  const planeZ = lerp(box.max[2], box.min[2], (1 + Math.sin(pitch)) / 2);

  const { min, max } = getBounds(
    points.map(([x, y, z]) => [x, y + (z - planeZ) * Math.tan(pitch), planeZ]),
  );
  const [targetX, targetY] = lerp(min, max, 0.5);
  const distance =
    CAMERA_DISTANCE_RATIO * Math.max(max[0] - min[0], (max[1] - min[1]) * Math.cos(pitch));
  const camera = [
    targetX,
    targetY + distance * Math.sin(pitch),
    planeZ - distance * Math.cos(pitch),
  ];
  return getBounds(
    points.map((point) => lerp(camera, point, (planeZ - camera[2]) / (point[2] - camera[2]))),
  );
}
