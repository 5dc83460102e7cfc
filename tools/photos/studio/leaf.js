import { getLeafTextures } from './leafTexture.js';
import { createMesh } from './mesh.js';
import { formatNumber } from './pov.js';
import { sampleNoise } from './random.js';
import { formatBumpMap, formatImageMap } from './texture.js';

const TOOTH_COUNT = 11;
const ROWS_PER_TOOTH = 3;
const COLUMN_COUNT = 8;
const LEAF_SHAPES = {
  mint: { halfWidth: 0.35, serration: 0.16, bumpSize: 2.5, specular: 0.2 },
  basil: { halfWidth: 0.33, serration: 0, bumpSize: 1.2, specular: 0.45 },
  sage: { halfWidth: 0.2, serration: 0, bumpSize: 3, specular: 0.03 },
};

/** A leaf with its base at the origin that grows along +y, faces -z and bends by `curl` radians. */
export function createLeaf({ herb, length, curl = 0.8, seed = 0 }) {
  const { halfWidth, serration, bumpSize, specular } = LEAF_SHAPES[herb];
  const { color, bump } = getLeafTextures(herb);
  const getPoint = (u, v) => {
    const across = u * 2 - 1;
    const tooth = 1 + serration * ((v * TOOTH_COUNT + 0.01) % 1) * across ** 4;
    const x = across * (halfWidth * Math.sin(Math.PI * v ** 0.72) ** 0.8 * tooth + 0.002);
    const fold = 0.45 * Math.abs(x) - 1.3 * x * x + 0.045 * sampleNoise(x * 6 + seed, v * 5);
    return [x, Math.sin(v * curl) / curl, fold - (1 - Math.cos(v * curl)) / curl];
  };
  return `object{${createMesh([getPoint], COLUMN_COUNT, TOOTH_COUNT * ROWS_PER_TOOTH)}
    texture{uv_mapping pigment{${formatImageMap(color)}} normal{${formatBumpMap(bump, bumpSize)}}
      finish{diffuse .9,.4 emission .36 specular ${specular} roughness .04}}
    scale ${formatNumber(length)}}`;
}
