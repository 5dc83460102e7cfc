import { createRange, lerp } from './math.js';
import { createMesh } from './mesh.js';

const DEFAULT_SEGMENT_COUNT = 96;
const MAX_RADIAL_STEP = 0.35;
const LONG_FILLET_LENGTH = 1;
const LONG_FILLET_STEP_COUNT = 14;
const SHORT_FILLET_STEP_COUNT = 5;

/** Two fillets on one edge share its length in proportion, so they never overlap. */
function getFilletEnd([radius, height, fillet], neighbor) {
  const [neighborRadius, neighborHeight, neighborFillet = 0] = neighbor;
  const edgeLength = Math.hypot(neighborRadius - radius, neighborHeight - height);
  const fraction = Math.min(fillet / edgeLength, (0.98 * fillet) / (fillet + neighborFillet));
  return lerp([radius, height], neighbor, fraction);
}

/** Replaces each inner `[radius, height, fillet]` corner with a quadratic Bézier curve. */
export function roundProfile(points) {
  return points.flatMap((point, index) => {
    const [radius, height, fillet] = point;
    const corner = [radius, height];
    if (!fillet) return [corner];
    const start = getFilletEnd(point, points[index - 1]);
    const end = getFilletEnd(point, points[index + 1]);
    const stepCount =
      fillet > LONG_FILLET_LENGTH ? LONG_FILLET_STEP_COUNT : SHORT_FILLET_STEP_COUNT;
    return createRange(stepCount + 1).map((step) => {
      const fraction = step / stepCount;
      return lerp(lerp(start, corner, fraction), lerp(corner, end, fraction), fraction);
    });
  });
}

/** Long slanted triangles have large, overlapping bounding boxes, which slow every ray down. */
function subdivideProfile(profile) {
  return profile.flatMap((point, index) => {
    const next = profile[index + 1];
    if (!next) return [point];
    const stepCount = Math.max(1, Math.ceil(Math.abs(next[0] - point[0]) / MAX_RADIAL_STEP));
    return createRange(stepCount).map((step) => lerp(point, next, step / stepCount));
  });
}

/** Revolves a profile around y. Normals face outward when it runs from the axis outward and up. */
export function createLathe(profile, options = {}) {
  const { displacePoint = (point) => point, segmentCount = DEFAULT_SEGMENT_COUNT } = options;
  const rows = subdivideProfile(profile);
  const rowCount = rows.length - 1;
  const getPoint = (u, v) => {
    const [radius, height] = rows[Math.round(v * rowCount)];
    const angle = u * 2 * Math.PI;
    return displacePoint([radius * Math.sin(angle), height, radius * Math.cos(angle)]);
  };
  return createMesh([getPoint], segmentCount, rowCount);
}

/** The radius of the last rising segment that spans `height`, or 0 outside the profile. */
export function getRadiusAt(profile, height) {
  for (let index = profile.length - 1; index > 0; index--) {
    const [lowerRadius, lowerHeight] = profile[index - 1];
    const [upperRadius, upperHeight] = profile[index];
    if (lowerHeight < upperHeight && lowerHeight <= height && height <= upperHeight) {
      return lerp(lowerRadius, upperRadius, (height - lowerHeight) / (upperHeight - lowerHeight));
    }
  }
  return 0;
}
