import { createLiquidObject, formatLightFalloff, getMediaCoefficients } from '../studio/liquid.js';
import { createRange, lerp, scaleVector, smoothstep } from '../studio/math.js';
import { formatColor, formatNumber } from '../studio/pov.js';

/** Where a layer starts to show and where it is pure, as fractions of the drink's height. */
const BLEEDING_TRANSITIONS = { sink: [0.55, 0], float: [0.6, 0.88] };
/** A drink with both a sink and a float is poured in three distinct bands. */
const STACKED_TRANSITIONS = { sink: [0.52, 0.46], float: [0.72, 0.78] };
const MIN_LAYERED_SAMPLE_COUNT = 5;
const GRADIENT_STEP_COUNT = 32;
/** Keeps the meniscus and the wall overlap inside one period of the gradient. */
const GRADIENT_MARGIN = 0.3;
/** The length of liquid (cm) that light crosses. Ice shortens it, and would wash the colour out. */
const DEPTH_BY_ICE = { none: 6.5, cube: 4, large: 3.4, crushed: 6 };
/** A fainter haze is invisible, and costs far more to trace than a clear liquid. */
const MIN_VISIBLE_CLOUDINESS = 0.07;
/** No light passes through an opaque vessel, so a clearer drink in it would look black. */
const MIN_CLOUDINESS_IN_OPAQUE_VESSEL = 0.5;

/** With no ice to interrupt it, a pale, cloudy drink's emission overexposes unless it is dimmed. */
const MILKY_DRINK = { minCloudiness: 0.5, minGreen: 0.7, brightness: 0.84 };

function getLayerAppearance({ color, cloudiness }, { vessel, ice }) {
  const minCloudiness = vessel.material === 'glass' ? 0 : MIN_CLOUDINESS_IN_OPAQUE_VESSEL;
  const visibleCloudiness = cloudiness < MIN_VISIBLE_CLOUDINESS ? 0 : cloudiness;
  const isMilky = cloudiness > MILKY_DRINK.minCloudiness && color[1] > MILKY_DRINK.minGreen;
  const brightness = isMilky && ice === 'none' ? MILKY_DRINK.brightness : 1;
  return {
    color: scaleVector(color, brightness),
    cloudiness: Math.max(visibleCloudiness, minCloudiness),
    depth: DEPTH_BY_ICE[ice],
  };
}

/** Blends a property of the sink, the body and the float at a height. */
export function blendLayers({ vessel, level, body, float, sink }, height, getValue) {
  const fraction = (height - vessel.bottomHeight) / (level - vessel.bottomHeight);
  const transitions = float && sink ? STACKED_TRANSITIONS : BLEEDING_TRANSITIONS;
  const getWeight = ([start, end]) => smoothstep(start, end, fraction) ** 2;
  let value = getValue(body);
  if (sink) value = lerp(value, getValue(sink), getWeight(transitions.sink));
  if (float) value = lerp(value, getValue(float), getWeight(transitions.float));
  return value;
}

/** A POV-Ray pattern that follows `getColor(height)` between two heights. */
export function formatVerticalGradient(minHeight, maxHeight, getColor) {
  const [bottom, top] = [minHeight - GRADIENT_MARGIN, maxHeight + GRADIENT_MARGIN];
  const entries = createRange(GRADIENT_STEP_COUNT + 1).map((step) => {
    const fraction = step / GRADIENT_STEP_COUNT;
    return `[${formatNumber(fraction)} ${formatColor(getColor(lerp(bottom, top, fraction)))}]`;
  });
  return `gradient y color_map{${entries.join('')}}
    scale ${formatNumber(top - bottom)} translate y*${formatNumber(bottom)}`;
}

function formatLayeredMedia(serving) {
  const { vessel, level, body } = serving;
  const formatDensity = (coefficient) =>
    `density{${formatVerticalGradient(vessel.bottomHeight, level, (height) =>
      blendLayers(
        serving,
        height,
        (layer) => getMediaCoefficients(getLayerAppearance(layer, serving))[coefficient],
      ),
    )}}`;
  const sampleCount = Math.max(MIN_LAYERED_SAMPLE_COUNT, getMediaCoefficients(body).sampleCount);
  const sampling = `method 3 intervals 1 samples ${sampleCount} aa_level 1`;
  return `media{${sampling} absorption rgb 1 ${formatDensity('absorption')}}
    media{${sampling} emission rgb 1 ${formatDensity('emission')} ${formatLightFalloff(vessel.inner, level)}}`;
}

export function createLiquidPart(serving) {
  const { vessel, level, body, float, sink } = serving;
  const media = float || sink ? formatLayeredMedia(serving) : undefined;
  const appearance = getLayerAppearance(body, serving);
  return { sceneText: createLiquidObject({ inner: vessel.inner, level, media, ...appearance }) };
}
