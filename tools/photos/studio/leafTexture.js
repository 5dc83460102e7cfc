import { parseSrgb } from './color.js';
import { lerp, smoothstep } from './math.js';
import { memoizeByKey } from './memoize.js';
import { sampleNoise, sampleVoronoi } from './random.js';
import { createPixelTexture } from './texture.js';

const TEXTURE_SIZE = 256;
const SIDE_VEIN_COUNT = 6.5;
const LEAF_COLORS = {
  mint: { dark: '#387620', light: '#62a034', vein: '#8cb858' },
  basil: { dark: '#2c6c1c', light: '#4c942c', vein: '#78ac4c' },
  sage: { dark: '#66825c', light: '#8ca47e', vein: '#b4c4a4' },
};

function getVeinDistance(u, v) {
  const midribDistance = Math.abs(u - 0.5) * 2;
  const stagger = u > 0.5 ? 0.03 : 0;
  const phase =
    (v - 0.36 * midribDistance ** 0.8 + stagger) * SIDE_VEIN_COUNT +
    0.08 * sampleNoise(u * 9, v * 9);
  return Math.min(midribDistance * 1.6, Math.abs(phase - Math.floor(phase) - 0.5) + 0.025);
}

function getCellEdgeDistance(u, v) {
  const { nearest, secondNearest } = sampleVoronoi(u * 15, v * 20);
  return secondNearest - nearest;
}

function shadeBump(u, v) {
  const height =
    190 * Math.sqrt(getVeinDistance(u, v) * 1.7) +
    45 * smoothstep(0, 0.5, getCellEdgeDistance(u, v));
  return [height, height, height];
}

/** Colour and bump textures of a herb's leaf: u runs across it, v from base to tip. */
export const getLeafTextures = memoizeByKey((herb) => {
  const [dark, light, vein] = ['dark', 'light', 'vein'].map((name) =>
    parseSrgb(LEAF_COLORS[herb][name]),
  );
  const shadeColor = (u, v) => {
    const lightness =
      0.45 +
      0.35 * sampleNoise(u * 4, v * 4) -
      0.25 * smoothstep(0.2, 0, getCellEdgeDistance(u, v));
    return lerp(
      lerp(dark, light, lightness),
      vein,
      0.75 * smoothstep(0.075, 0.01, getVeinDistance(u, v)),
    );
  };
  return {
    color: createPixelTexture(TEXTURE_SIZE, shadeColor),
    bump: createPixelTexture(TEXTURE_SIZE, shadeBump),
  };
});
