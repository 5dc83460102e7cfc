export function clamp(value, min = 0, max = 1) {
  return Math.min(max, Math.max(min, value));
}

/** Interpolates linearly between two numbers or two vectors. */
export function lerp(start, end, fraction) {
  return Array.isArray(start)
    ? start.map((component, index) => component + (end[index] - component) * fraction)
    : start + (end - start) * fraction;
}

/** Rises smoothly from 0 at `start` to 1 at `end`; `start` may exceed `end`. */
export function smoothstep(start, end, value) {
  const fraction = clamp((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}

export function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

export function addVectors(first, second) {
  return first.map((component, index) => component + second[index]);
}

export function subtractVectors(first, second) {
  return first.map((component, index) => component - second[index]);
}

export function scaleVector(vector, factor) {
  return vector.map((component) => component * factor);
}

/** Returns the unit vector, or +y for the zero vector. */
export function normalizeVector(vector) {
  const length = Math.hypot(...vector);
  return length === 0 ? [0, 1, 0] : scaleVector(vector, 1 / length);
}

/** Rotates like POV-Ray's `rotate`: about x, then y, then z, in degrees. */
export function rotatePoint(point, rotation) {
  const result = [...point];
  rotation.forEach((degrees, axis) => {
    const [first, second] = [(axis + 1) % 3, (axis + 2) % 3];
    const [sine, cosine] = [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))];
    [result[first], result[second]] = [
      result[first] * cosine - result[second] * sine,
      result[first] * sine + result[second] * cosine,
    ];
  });
  return result;
}

export function createRange(count) {
  return Array.from({ length: count }, (_, index) => index);
}
