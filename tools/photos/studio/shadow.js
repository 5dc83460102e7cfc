// The emissive floor receives no shadows. A small top-down pass renders them, and they are baked
// into the floor's texture.
import sharp from 'sharp';
import { BACKDROP_SIZE, getBackdropColor } from './backdrop.js';
import { encodeSrgb } from './color.js';
import { createRange, lerp, smoothstep } from './math.js';
import { formatNumber, formatVector } from './pov.js';
import { createPixelTexture } from './texture.js';

export const SHADOW_PASS_SIZE = 150;
const FLOOR_TEXTURE_SIZE = 400;
const KEY_LIGHT_POSITION = [-600, 1100, 350];
const KEY_LIGHT_POWER = 0.6;
const AMBIENT_LIGHT_COUNT = 7;
const AMBIENT_LIGHT_POSITION = [0, 1000, -520];
const AMBIENT_POWER = 0.42;
const NEAR_BLUR_SIGMA = 2;
const FAR_BLUR_SIGMA = 9;
const SHADOW_STRENGTH = 0.72;

/** Camera, lights and floor of the top-down pass. */
export function formatShadowRig({ target, frameSize }) {
  const width = formatNumber(frameSize * BACKDROP_SIZE);
  const formatLight = (position, power, azimuth) =>
    `light_source{${formatVector(position)} rgb ${formatNumber(power)} parallel point_at 0
      media_attenuation on rotate y*${formatNumber(azimuth)}}`;
  const ambientLights = createRange(AMBIENT_LIGHT_COUNT).map((index) =>
    formatLight(
      AMBIENT_LIGHT_POSITION,
      AMBIENT_POWER / AMBIENT_LIGHT_COUNT,
      (index * 360) / AMBIENT_LIGHT_COUNT,
    ),
  );
  return `camera{orthographic location ${formatVector([target[0], -0.005, target[2]])}
      direction -y right x*${width} up z*${width}}
    ${formatLight(KEY_LIGHT_POSITION, KEY_LIGHT_POWER, 0)}
    ${ambientLights.join('\n')}
    plane{y,-.01 hollow pigment{rgb 1} finish{diffuse 1}}`;
}

/** The dark line where glass touches the floor, as a factor on the floor's brightness. */
function getContactFactor(footprints, x, z) {
  return footprints.reduce((factor, footprint) => {
    const distance = Math.abs(Math.hypot(x - footprint.x, z - footprint.z) - footprint.radius);
    return (
      factor * (1 - 0.45 * Math.exp(-((distance / 0.3) ** 2)) - 0.14 * Math.exp(-distance / 1.3))
    );
  }, 1);
}

async function blurShadowPass(shadowImagePath) {
  const resized = await sharp(shadowImagePath).removeAlpha().resize(FLOOR_TEXTURE_SIZE).toBuffer();
  return Promise.all(
    [NEAR_BLUR_SIGMA, FAR_BLUR_SIGMA].map((sigma) => sharp(resized).blur(sigma).raw().toBuffer()),
  );
}

/** Returns the floor's PNG. Shadows grow softer and fainter with distance from the subject. */
export async function bakeFloor(shadowImagePath, { framing, footprints }) {
  const { target, frameSize } = framing;
  const [nearPixels, farPixels] = await blurShadowPass(shadowImagePath);
  const unshadowedLevel = nearPixels[0];
  const shadePixel = (u, v) => {
    const x = (u - 0.5) * BACKDROP_SIZE;
    const z = (v - 0.5) * BACKDROP_SIZE;
    const row = Math.floor((1 - v) * FLOOR_TEXTURE_SIZE);
    const offset = (row * FLOOR_TEXTURE_SIZE + Math.floor(u * FLOOR_TEXTURE_SIZE)) * 3;
    const distance = Math.sqrt(x * x + z * z);
    const softness = smoothstep(0.1, 0.5, distance);
    const strength = SHADOW_STRENGTH * smoothstep(1.1, 0.1, distance);
    const contact = getContactFactor(
      footprints,
      target[0] + x * frameSize,
      target[2] + z * frameSize,
    );
    return getBackdropColor(x, 0, z).map((value, channel) => {
      const level = lerp(nearPixels[offset + channel], farPixels[offset + channel], softness);
      return encodeSrgb(value * contact * lerp(1, level / unshadowedLevel, strength));
    });
  };
  return createPixelTexture(FLOOR_TEXTURE_SIZE, shadePixel).encodePng();
}
