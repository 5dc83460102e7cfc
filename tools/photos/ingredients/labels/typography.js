// Text becomes SVG paths, so a label looks the same whichever fonts the machine has installed.
import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { memoizeByKey } from '../../studio/memoize.js';
import { formatNumber } from '../../studio/pov.js';

const FONT_FILES = {
  serif: '@expo-google-fonts/fraunces/700Bold/Fraunces_700Bold.ttf',
  italic: '@expo-google-fonts/fraunces/700Bold_Italic/Fraunces_700Bold_Italic.ttf',
  sans: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};
const LINE_HEIGHT = 1.1;
const CAP_HEIGHT = 0.7;
const MAX_LINE_COUNT = 4;

const require = createRequire(import.meta.url);
const loadFont = memoizeByKey((font) => openSync(require.resolve(FONT_FILES[font])));

/** The width of `text` at font size 1. `tracking` is extra space between letters, in ems. */
export function measureText(text, { font, tracking = 0 }) {
  const run = loadFont(font).layout(text);
  return run.advanceWidth / loadFont(font).unitsPerEm + tracking * (run.glyphs.length - 1);
}

/** Draws one line whose capitals are centred on `x`, `y`. */
export function drawLine(text, { font, tracking = 0, size, x, y, fill }) {
  const { unitsPerEm } = loadFont(font);
  const { glyphs, positions } = loadFont(font).layout(text);
  let offset = 0;
  const paths = glyphs.map((glyph, index) => {
    const pathData = glyph.path.translate(offset, 0).toSVG();
    offset += positions[index].xAdvance + tracking * unitsPerEm;
    return pathData;
  });
  const left = formatNumber(x - (measureText(text, { font, tracking }) * size) / 2);
  const baseline = formatNumber(y + (size * CAP_HEIGHT) / 2);
  const scale = (size / unitsPerEm).toFixed(6);
  return `<path fill="${fill}" transform="translate(${left} ${baseline}) scale(${scale} -${scale})" d="${paths.join('')}"/>`;
}

function listLineBreaks([word, ...remainingWords]) {
  if (remainingWords.length === 0) return [[word]];
  return listLineBreaks(remainingWords)
    .flatMap(([line, ...lines]) => [
      [word + line, ...lines],
      [word.trimEnd(), line, ...lines],
    ])
    .filter((lines) => lines.length <= MAX_LINE_COUNT);
}

/** Breaks `text` after spaces and hyphens so that it fits the box at the largest font size. */
export function fitText(text, { width, height, maxSize, ...style }) {
  const candidates = listLineBreaks(text.split(/(?<=[ -])/)).map((lines) => {
    const longestLine = Math.max(...lines.map((line) => measureText(line, style)));
    const size = Math.min(maxSize, width / longestLine, height / (lines.length * LINE_HEIGHT));
    return { lines, size, longestLine };
  });
  const [{ lines, size }] = candidates.toSorted(
    (a, b) => b.size - a.size || a.lines.length - b.lines.length || a.longestLine - b.longestLine,
  );
  return { lines, size };
}

/** Draws `text` wrapped in a box of `width` by `height` that is centred on `x`, `y`. */
export function drawTextBlock(text, options) {
  const { lines, size } = fitText(text, options);
  const getLineY = (index) => options.y + (index - (lines.length - 1) / 2) * size * LINE_HEIGHT;
  return lines
    .map((line, index) => drawLine(line, { ...options, size, y: getLineY(index) }))
    .join('');
}
