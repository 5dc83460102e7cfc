// A part is `{ sceneText?, detailText?, textures?, points? }`. `points` outline it for the camera;
// `detailText` holds objects too small to cast a shadow on the floor.
import { addVectors, createRange, rotatePoint } from '../studio/math.js';
import { formatNumber, formatVector } from '../studio/pov.js';

/** The point at `azimuth` degrees around the y axis: 0 is right and 90 faces the camera. */
export function getPolarPoint(radius, height, azimuth) {
  return rotatePoint([radius, height, 0], [0, azimuth, 0]);
}

/** Scales, rotates and then translates a part's `sceneText` and `points`. */
export function transformPart(part, { scale = 1, rotation = [0, 0, 0], position = [0, 0, 0] }) {
  return {
    textures: part.textures,
    sceneText: `union{${part.sceneText}
      scale ${formatNumber(scale)} rotate ${formatVector(rotation)} translate ${formatVector(position)}}`,
    points: part.points?.map((point) =>
      addVectors(
        rotatePoint(
          point.map((value) => value * scale),
          rotation,
        ),
        position,
      ),
    ),
  };
}

export function mergeParts(parts) {
  return {
    sceneText: parts.map((part) => part.sceneText ?? '').join('\n'),
    detailText: parts.map((part) => part.detailText ?? '').join('\n'),
    textures: parts.flatMap((part) => part.textures ?? []),
    points: parts.flatMap((part) => part.points ?? []),
  };
}

/** Outline points of a disc in the xy plane. */
export function listDiscPoints(radius) {
  return createRange(8).map((index) => rotatePoint([radius, 0, 0], [0, 0, index * 45]));
}

/** Joins the scene text of `count` objects. */
export function repeatText(count, formatObject) {
  return createRange(count).map(formatObject).join('\n');
}
