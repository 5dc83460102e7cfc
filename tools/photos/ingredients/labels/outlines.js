// Die-cut outlines of labels, as polygons in a unit square whose y runs downward.
import { createRange } from '../../studio/math.js';

const ARC_STEP_COUNT = 24;
const CORNER = 0.08;

/** Half a superellipse from the left edge to the right; a negative `rise` bulges upward. */
function createArc(y, rise, exponent = 1) {
  return createRange(ARC_STEP_COUNT + 1).map((step) => {
    const angle = (step / ARC_STEP_COUNT) * Math.PI;
    const x = Math.sign(Math.cos(angle)) * Math.abs(Math.cos(angle)) ** exponent;
    return [(1 - x) / 2, y + rise * Math.sin(angle) ** exponent];
  });
}

export const OUTLINES = {
  rectangle: [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
  ],
  arch: [...createArc(0.34, -0.34), [1, 1], [0, 1]],
  shield: [...createArc(0.68, 0.32), [1, 0], [0, 0]],
  oval: [...createArc(0.499, -0.499, 0.8), ...createArc(0.501, 0.499, 0.8).toReversed()],
  ticket: [
    [CORNER, 0],
    [1 - CORNER, 0],
    [1, CORNER],
    [1, 1 - CORNER],
    [1 - CORNER, 1],
    [CORNER, 1],
    [0, 1 - CORNER],
    [0, CORNER],
  ],
};
