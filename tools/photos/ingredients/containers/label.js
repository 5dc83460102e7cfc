import { getRadiusAt } from '../../studio/lathe.js';
import { createRange, lerp, subtractVectors, toRadians } from '../../studio/math.js';
import { createMesh } from '../../studio/mesh.js';
import { formatVector } from '../../studio/pov.js';
import { createSvgTexture, formatImageMap } from '../../studio/texture.js';
import { drawLabel } from '../labels/labelSvg.js';
import { LAYOUTS } from '../labels/layouts.js';
import { createPart } from '../part.js';

/** Degrees from the middle of the label to its edge. Text further round would be foreshortened. */
const ROUND_LABEL_ANGLE = 60;
const FLAT_LABEL_ANGLE = 43;
const PAPER_THICKNESS = 0.04;
const COLUMN_COUNT = 24;
const ROW_COUNT = 10;
/** The cut stays inside the texture's edges, where interpolation wraps around. */
const TRIM = 0.004;

/** Returns `(u, v) => point` on the front of the container; u runs to the right and v upward. */
function createLabelSurface({ outer, labelSpan, labelAngle, section, displacePoint }) {
  const halfAngle = toRadians(labelAngle ?? (section ? FLAT_LABEL_ANGLE : ROUND_LABEL_ANGLE));
  // On a flat face, equal steps of the angle's tangent are closer to equal distances.
  const getAngle = (offset) =>
    section
      ? lerp(offset * halfAngle, Math.atan(offset * Math.tan(halfAngle)), 0.5)
      : offset * halfAngle;
  return (u, v) => {
    const y = lerp(...labelSpan, v);
    const radius = getRadiusAt(outer, y) + PAPER_THICKNESS;
    const angle = getAngle(u * 2 - 1);
    return displacePoint([radius * Math.sin(angle), y, -radius * Math.cos(angle)]);
  };
}

function measureWidth(getPoint) {
  return createRange(COLUMN_COUNT).reduce((width, column) => {
    const step = subtractVectors(
      getPoint((column + 1) / COLUMN_COUNT, 0.5),
      getPoint(column / COLUMN_COUNT, 0.5),
    );
    return width + Math.hypot(...step);
  }, 0);
}

/** A prism along z in the shape of `outline`. Its edges are subdivided to follow a curved wall. */
function formatDieCut(outline, getPoint) {
  const corners = outline
    .flatMap((corner, index) =>
      [0, 0.25, 0.5, 0.75].map((fraction) =>
        lerp(corner, outline[(index + 1) % outline.length], fraction),
      ),
    )
    .map(([x, y]) => getPoint(lerp(TRIM, 1 - TRIM, x), lerp(1 - TRIM, TRIM, y)).slice(0, 2));
  const closedPath = [...corners, corners[0]];
  return `prism{-20,20,${closedPath.length},${closedPath.map(formatVector).join(',')} rotate -x*90}`;
}

export function createLabel(geometry, appearance) {
  const getPoint = createLabelSurface(geometry);
  const [bottom, top] = geometry.labelSpan;
  const texture = createSvgTexture(drawLabel(appearance, measureWidth(getPoint) / (top - bottom)));
  // The mesh runs right to left so that its normals face the camera; the image is mirrored to match.
  const mesh = createMesh([(u, v) => getPoint(1 - u, v)], COLUMN_COUNT, ROW_COUNT);
  const text = `object{${mesh}
    texture{uv_mapping pigment{${formatImageMap(texture)} scale <-1,1,1>}
      finish{diffuse .72 emission .48}}
    interior_texture{pigment{rgb .8} finish{emission .9 diffuse 0}}
    clipped_by{${formatDieCut(LAYOUTS[appearance.label].outline, getPoint)}}}`;
  return createPart(text, [], [texture]);
}
