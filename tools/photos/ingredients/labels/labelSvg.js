import { lerp } from '../../studio/math.js';
import { formatNumber } from '../../studio/pov.js';
import { drawEmblem } from './emblems.js';
import { LAYOUTS } from './layouts.js';
import { PALETTES } from './palettes.js';
import { drawLine, drawTextBlock } from './typography.js';

/** About twice the width of a label in the picture; a larger texture would alias. */
const WIDTH = 440;
const CENTER = WIDTH / 2;
const RULE_WIDTH = 4;
const NAME_WIDTH = 0.8;
const MAX_NAME_SIZE = 112;
const CAPTION_STYLE = { font: 'sans', size: 36, tracking: 0.12 };

const ELEMENT_RENDERERS = {
  band: ({ y, height, width = 1, fill }) =>
    `<rect x="${CENTER * (1 - width)}" y="${y - height / 2}" width="${WIDTH * width}" height="${height}" fill="${fill}"/>`,
  border: ({ inset, fill }, { outline, labelHeight }) => {
    const margin = inset * WIDTH;
    const points = outline.flatMap(([x, y]) => [
      lerp(margin, WIDTH - margin, x),
      lerp(margin, labelHeight - margin, y),
    ]);
    return `<polygon points="${points.map(formatNumber).join(' ')}" fill="none" stroke="${fill}" stroke-width="${RULE_WIDTH}"/>`;
  },
  divider: ({ y, fill }) =>
    `<path transform="translate(${CENTER} ${y})" fill="${fill}" d="M-10 0L0 -10L10 0L0 10ZM-84 -2H-20V2H-84ZM20 -2H84V2H20Z"/>`,
  emblem: ({ y, height, fill }, { emblem }) =>
    drawEmblem(emblem, { x: CENTER, y, size: height, fill }),
  caption: ({ y, text, fill }) => drawLine(text, { ...CAPTION_STYLE, x: CENTER, y, fill }),
  name: ({ isUpperCase, width = NAME_WIDTH, ...element }, { name }) =>
    drawTextBlock(isUpperCase ? name.toUpperCase() : name, {
      ...element,
      x: CENTER,
      width: width * WIDTH,
      maxSize: MAX_NAME_SIZE,
    }),
};

/** Draws the label of the ingredient `name`. `aspectRatio` is its width over its height. */
export function drawLabel({ name, label, palette, emblem }, aspectRatio) {
  const { outline, elements } = LAYOUTS[label];
  const colors = PALETTES[palette];
  const labelHeight = Math.round(WIDTH / aspectRatio);
  const shapes = elements.map(({ type, y = 0, height = 0, fill, ...element }) =>
    ELEMENT_RENDERERS[type](
      {
        ...element,
        y: Math.round(y * labelHeight),
        height: Math.round(height * labelHeight),
        fill: colors[fill],
      },
      { name, emblem, outline, labelHeight },
    ),
  );
  const paper = `<rect width="100%" height="100%" fill="${colors.paper}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${labelHeight}">${paper}${shapes.join('')}</svg>`;
}
