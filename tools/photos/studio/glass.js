import { toLinearColor } from './color.js';
import { createLathe } from './lathe.js';
import { createRange, smoothstep } from './math.js';
import { formatColor } from './pov.js';
import { sampleNoise } from './random.js';

const RIM_STEP_COUNT = 6;
const CLEAR_FRONT_FILTER = [0.985, 0.992, 0.99];
const BACK_FILTER = [0.965, 0.975, 0.972];

/** Joins the outer and inner profiles with a semicircular rim into one closed profile. */
export function joinWallProfiles(outer, inner) {
  const [outerRadius, height] = outer.at(-1);
  const halfThickness = (outerRadius - inner.at(-1)[0]) / 2;
  const rim = createRange(RIM_STEP_COUNT - 1).map((step) => {
    const angle = ((step + 1) * Math.PI) / RIM_STEP_COUNT;
    return [
      outerRadius + halfThickness * (Math.cos(angle) - 1),
      height + halfThickness * Math.sin(angle),
    ];
  });
  return [...outer, ...rim, ...inner.toReversed()];
}

/** A perfectly regular base refracts into flat bands, so it gets a slight ripple. */
function distortBase([x, y, z], strength) {
  const scale =
    1 + strength * 0.012 * smoothstep(1.5, 0.6, y) * sampleNoise(x * 0.9, y * 1.6, z * 0.9);
  const lift = strength * 0.05 * smoothstep(0.5, 0.1, y) * (1 + sampleNoise(x * 0.8, z * 0.8));
  return [x * scale, y + lift, z * scale];
}

/** A glass vessel. `tint` is the colour seen through both walls of the empty vessel. */
export function createGlassObject({
  outer,
  inner,
  tint,
  baseDistortion = 1,
  displacePoint = (point) => point,
}) {
  const mesh = createLathe(joinWallProfiles(outer, inner), {
    displacePoint: (point) => displacePoint(distortBase(point, baseDistortion)),
  });
  const frontFilter = tint ? toLinearColor(tint).map(Math.sqrt) : CLEAR_FRONT_FILTER;
  // Back faces do not reflect: ray branching dominates the render time.
  return `object{${mesh}
    texture{pigment{${formatColor(frontFilter)} filter GlassFilter} finish{Dielectric}
      normal{bumps .025 scale <2,3,2>}}
    interior_texture{pigment{${formatColor(BACK_FILTER)} filter 1} finish{diffuse 0}}
    interior{ior 1.5 fade_power 1001 fade_distance 45 fade_color <.4,.5,.48>}
    Transparent()}`;
}
