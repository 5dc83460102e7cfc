// Floor and wall are emissive warm white and fall to near black just outside the frame, which gives
// glass its dark edges. Lengths in this module are in frame widths, relative to the camera's target.
import { DISTANCE_RATIO } from './camera.js';
import { encodeSrgb } from './color.js';
import { lerp, scaleVector, smoothstep } from './math.js';
import { formatNumber, formatVector } from './pov.js';
import { createPixelTexture, formatImageMap } from './texture.js';

export const FLOOR_FILE_NAME = 'floor.png';
export const BACKDROP_SIZE = 3.4;
const HALF_SIZE = BACKDROP_SIZE / 2;
/** The surfaces end before their textures' edges, where interpolation wraps around. */
const EDGE = HALF_SIZE - 0.05;
const WALL_TEXTURE_BOTTOM = -0.1;
const WALL_TEXTURE_SIZE = 128;
const BACKDROP_TINT = [1, 0.975, 0.94];
const FLOOR_REFLECTION = 0.12;

/** The linear colour of the unshadowed backdrop at a point. */
export function getBackdropColor(x, y, z) {
  const glow = Math.exp(-((x + 0.11) ** 2 + (y * y) / 2 + (z - 0.8) ** 2 / 4.6));
  const visibleHalfWidth = 0.5 * (1 + z / DISTANCE_RATIO);
  const sideFalloff = lerp(1, 0.05, smoothstep(0.08, 0.5, Math.abs(x) - visibleHalfWidth));
  const topFalloff = lerp(1, 0.15, smoothstep(1, 2.2, y));
  const frontFalloff = lerp(1, 0.2, smoothstep(1, 1.55, -z));
  return scaleVector(BACKDROP_TINT, (0.7 + 0.24 * glow) * sideFalloff * topFalloff * frontFalloff);
}

export const WALL_TEXTURE = createPixelTexture(WALL_TEXTURE_SIZE, (u, v) =>
  getBackdropColor((u - 0.5) * BACKDROP_SIZE, v * BACKDROP_SIZE + WALL_TEXTURE_BOTTOM, EDGE).map(
    encodeSrgb,
  ),
);

export function formatBackdrop({ target, frameSize }) {
  return `union{
    box{${formatVector([-EDGE, -0.05, -EDGE])},${formatVector([EDGE, 0, EDGE])}
      pigment{${formatImageMap({ fileName: FLOOR_FILE_NAME })}
        translate -.5 rotate x*90 scale ${BACKDROP_SIZE}}
      finish{diffuse 0 emission ${1 - FLOOR_REFLECTION} reflection ${FLOOR_REFLECTION}}}
    box{${formatVector([-EDGE, -0.05, EDGE])},${formatVector([EDGE, 2 * EDGE - 0.1, HALF_SIZE])}
      pigment{${formatImageMap(WALL_TEXTURE)}
        scale ${BACKDROP_SIZE} translate ${formatVector([-HALF_SIZE, WALL_TEXTURE_BOTTOM, 0])}}
      finish{diffuse 0 emission 1}}
    no_shadow scale ${formatNumber(frameSize)} translate ${formatVector([target[0], 0, target[2]])}}`;
}
