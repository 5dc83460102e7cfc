// Each emblem is an SVG fragment in a square from -50 to 50 that paints with `currentColor`.
import { createRange } from '../../studio/math.js';

const EMBLEM_SIZE = 100;

const drawStroke = (pathData, width = 5) =>
  `<path d="${pathData}" fill="none" stroke="currentColor" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const drawRing = (x, y, radius) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="currentColor" stroke-width="5"/>`;
const drawDots = (radius, ...centers) =>
  centers.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`).join('');
const drawBlade = (x, y, angle, length, width) =>
  `<path transform="translate(${x} ${y}) rotate(${angle})" d="M0 0Q${width} ${-length / 2} 0 ${-length}Q${-width} ${-length / 2} 0 0"/>`;
const repeatAround = (count, shape) =>
  createRange(count)
    .map((index) => `<g transform="rotate(${(index * 360) / count})">${shape}</g>`)
    .join('');
const drawBladePairs = (heights, angle, length, width) =>
  heights
    .map((y) => drawBlade(0, y, angle, length, width) + drawBlade(0, y, -angle, length, width))
    .join('');

export const EMBLEMS = {
  grain:
    drawStroke('M0 50V-20', 4) +
    drawBladePairs([-8, 12, 32], 38, 36, 14) +
    drawBlade(0, -16, 0, 34, 14),
  juniper:
    drawDots(13, [-15, 16], [15, 16], [0, 39]) +
    [-70, -35, 0, 35, 70].map((angle) => drawBlade(0, 0, angle, 50, 9)).join(''),
  cane:
    drawStroke('M-4 48V28M-4 16V-4', 11) +
    drawBlade(-4, -10, -55, 50, 13) +
    drawBlade(-4, -10, 5, 42, 13) +
    drawBlade(-4, -10, 60, 54, 13) +
    drawBlade(0, 22, 62, 44, 11),
  agave: [-78, -52, -26, 0, 26, 52, 78]
    .map((angle) => drawBlade(0, 40, angle, 86 - Math.abs(angle) * 0.42, 13))
    .join(''),
  grapes:
    drawDots(10, [-22, -8], [0, -8], [22, -8], [-11, 12], [11, 12], [0, 32]) +
    drawStroke('M0 -20Q0 -38 -12 -44') +
    drawBlade(2, -24, 62, 42, 20),
  citrus: drawRing(0, 0, 45) + repeatAround(8, '<path d="M0 -8L-11 -34Q0 -39 11 -34Z"/>'),
  sprig:
    drawStroke('M0 50V-20', 4) + drawBladePairs([6, 36], 56, 50, 22) + drawBlade(0, -10, 0, 42, 22),
  flower: drawDots(9, [0, 0]) + repeatAround(6, '<ellipse cy="-30" rx="12" ry="18"/>'),
  cherry:
    drawDots(19, [-23, 26], [22, 29]) +
    drawStroke('M-22 10Q-14 -24 6 -42Q20 -14 21 12', 4) +
    drawBlade(6, -42, 100, 40, 18),
  berry:
    drawDots(
      9,
      [-19, -8],
      [0, -10],
      [19, -8],
      [-20, 11],
      [0, 9],
      [20, 11],
      [-10, 27],
      [10, 27],
      [0, 42],
    ) + drawBladePairs([-22], 58, 38, 16),
  fruit:
    '<path d="M0 -18C34 -38 54 4 28 38Q16 52 0 44Q-16 52 -28 38C-54 4 -34 -38 0 -18"/>' +
    drawBlade(0, -24, 48, 38, 17),
  bean: '<g transform="rotate(30)"><path d="M-3 -44C-42 -40 -42 40 -5 44C10 14 -18 -10 -3 -44M5 -44C42 -40 42 40 3 44C18 14 -10 -10 5 -44"/></g>',
  star: repeatAround(8, drawBlade(0, -5, 0, 45, 15)),
  sun: drawDots(20, [0, 0]) + repeatAround(12, drawStroke('M0 -31V-46')),
  barrel: drawStroke(
    'M-26 -42H26Q46 0 26 42H-26Q-46 0 -26 -42M-33 -22H33M-33 22H33M-10 -42Q-16 0 -10 42M10 -42Q16 0 10 42',
  ),
  waves: [-24, 0, 24].map((y) => drawStroke(`M-45 ${y}q15 -18 30 0t30 0t30 0`, 7)).join(''),
  mountain: '<path d="M-50 36L-14 -38L8 6L22 -14L50 36Z"/>',
  drop: '<path d="M0 -48C12 -22 32 -4 32 16A32 32 0 0 1 -32 16C-32 -4 -12 -22 0 -48"/>',
  bubbles:
    drawRing(-14, 20, 24) + drawRing(24, -14, 15) + drawRing(-10, -32, 10) + drawDots(6, [30, 26]),
  snowflake: repeatAround(6, drawStroke('M0 0V-46M-12 -38L0 -26L12 -38')),
};

export function drawEmblem(emblem, { x, y, size, fill }) {
  return `<g color="${fill}" fill="${fill}" transform="translate(${x} ${y}) scale(${size / EMBLEM_SIZE})">${EMBLEMS[emblem]}</g>`;
}
