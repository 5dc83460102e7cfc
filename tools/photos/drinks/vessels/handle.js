import { roundProfile } from '../../studio/lathe.js';
import { normalizeVector, subtractVectors } from '../../studio/math.js';
import { createMesh } from '../../studio/mesh.js';

const SEGMENT_COUNT = 20;

/** A closed tube along a rounded `[x, y, fillet?]` path in the xy plane. */
export function createHandleMesh(corners, radius) {
  const path = roundProfile(corners);
  const getPathPoint = (index) => path[Math.max(0, Math.min(path.length - 1, index))];
  const rowCount = path.length + 1;
  const getPoint = (u, v) => {
    const index = Math.round(v * rowCount) - 1;
    const [x, y] = getPathPoint(index);
    // The first and last rows collapse into end caps: an open surface corrupts refraction.
    if (v === 0 || v === 1) return [x, y, 0];
    const [tangentX, tangentY] = normalizeVector(
      subtractVectors(getPathPoint(index + 1), getPathPoint(index - 1)),
    );
    const offset = radius * Math.cos(u * 2 * Math.PI);
    return [x - tangentY * offset, y + tangentX * offset, 1.3 * radius * Math.sin(u * 2 * Math.PI)];
  };
  return createMesh([getPoint], SEGMENT_COUNT, rowCount);
}
