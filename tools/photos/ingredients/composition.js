import { createContainer } from './containers/container.js';
import { getSilhouetteBounds } from './framing.js';
import { getBounds, getSize, groupParts, transformPart } from './part.js';
import { PRODUCE_MODELS } from './produce/index.js';

const CONTAINER_ELEVATION = 8;
/** Slightly higher, so that the produce on the floor shows its top. */
const PAIR_ELEVATION = 13;
/** Limits on produce beside a container, as fractions of the container's height. */
const MAX_PRODUCE_WIDTH = 0.6;
const MAX_PRODUCE_HEIGHT = 0.66;
/** Where the produce starts, as a fraction of the container's radius: just clear of the name. */
const PRODUCE_OFFSET = 0.9;

/** Scales `produce` to suit `container` and moves it in front of the container's right edge. */
export function placeBeside(produce, container) {
  const [containerWidth, containerHeight] = getSize(container);
  const [width, height] = getSize(produce);
  const radius = containerWidth / 2;
  const scale = containerHeight * Math.min(MAX_PRODUCE_WIDTH / width, MAX_PRODUCE_HEIGHT / height);
  const left = getBounds(produce.points).min[0] * scale;
  const shifted = transformPart(produce, {
    scale,
    position: [radius * PRODUCE_OFFSET - left, 0, 0],
  });
  const overlap = shifted.points
    .filter(([x]) => x < radius)
    .reduce((depth, [x, , z]) => Math.max(depth, z + Math.sqrt(radius ** 2 - x ** 2)), 0);
  return transformPart(shifted, { position: [0, 0, -overlap] });
}

function toSubject({ text, points, textures }, { elevation, footprints }) {
  return {
    sceneText: text,
    bounds: getSilhouetteBounds(points, elevation),
    textures,
    elevation,
    footprints,
  };
}

/** Builds the studio subject of an appearance: a container, produce, or the two side by side. */
export function composeSubject(appearance, random) {
  const { produce, produceColor, accentColor } = appearance;
  const model =
    produce && PRODUCE_MODELS[produce]({ color: produceColor, accent: accentColor, random });
  if (!appearance.container) return toSubject(model.part, { elevation: model.elevation });

  const { part, footprints } = createContainer(appearance, random);
  if (!model) return toSubject(part, { elevation: CONTAINER_ELEVATION, footprints });
  const pair = groupParts([part, placeBeside(model.uprightPart ?? model.part, part)]);
  return toSubject(pair, { elevation: PAIR_ELEVATION, footprints });
}
