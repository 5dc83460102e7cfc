// A part is `{ text, points, textures }`: one POV-Ray object, sample points of its outline and the
// textures it uses. The points follow every transformation, so a part can be rested and framed.
import { hashContent } from '../studio/hash.js';
import { addVectors, rotatePoint, subtractVectors } from '../studio/math.js';
import { formatVector } from '../studio/pov.js';

const AXES = [0, 1, 2];

export function createPart(text, points, textures = []) {
  return { text, points, textures };
}

export function groupParts(parts) {
  if (parts.length === 1) return parts[0];
  return createPart(
    `union{${parts.map((part) => part.text).join('\n')}}`,
    parts.flatMap((part) => part.points),
    [...new Set(parts.flatMap((part) => part.textures))],
  );
}

/** Scales (by a number or a vector), rotates and translates a part, in that order. */
export function transformPart(part, { scale = 1, rotation = [0, 0, 0], position = [0, 0, 0] }) {
  const factors = Array.isArray(scale) ? scale : [scale, scale, scale];
  const transformPoint = (point) => {
    const scaled = point.map((value, axis) => value * factors[axis]);
    return addVectors(rotatePoint(scaled, rotation), position);
  };
  return createPart(
    `object{${part.text} scale ${formatVector(factors)} rotate ${formatVector(rotation)}
      translate ${formatVector(position)}}`,
    part.points.map(transformPoint),
    part.textures,
  );
}

/** Declares `part` once and groups the copies that `listCopies(reference)` makes of it. */
export function repeatPart(part, listCopies) {
  // Whitespace is left out of the name, so that reformatting the source keeps the scene's hash.
  const name = `Part_${hashContent(part.text.replace(/\s/g, ''))}`;
  const copies = groupParts(listCopies({ ...part, text: `object{${name}}` }));
  return { ...copies, text: `object{#declare ${name}=${part.text}; ${copies.text}}` };
}

export function getSize(part) {
  const { min, max } = getBounds(part.points);
  return subtractVectors(max, min);
}

export function getBounds(points) {
  const getExtreme = (select, initialValue) =>
    AXES.map((axis) => points.reduce((value, point) => select(value, point[axis]), initialValue));
  return { min: getExtreme(Math.min, Infinity), max: getExtreme(Math.max, -Infinity) };
}

/**
 * Tilts a part by `rotation`, turns it by `heading` degrees around y and rests it on the floor with
 * its origin above `x`, `z`.
 */
export function placePart(part, { x = 0, z = 0, lift = 0, heading = 0, rotation, scale } = {}) {
  const tilted = transformPart(part, { scale, rotation });
  const y = lift - getBounds(tilted.points).min[1];
  return transformPart(tilted, { rotation: [0, heading, 0], position: [x, y, z] });
}
