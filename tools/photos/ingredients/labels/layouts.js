// A layout lists what is printed on a label, back to front. Positions and heights are fractions of
// the label's height from the top, widths are fractions of its width, and fills name palette colours.
import { OUTLINES } from './outlines.js';

const HOUSE_NAME = 'SECOND POUR';

export const LAYOUTS = {
  framed: {
    outline: OUTLINES.rectangle,
    elements: [
      { type: 'border', inset: 0.035, fill: 'accent' },
      { type: 'emblem', y: 0.19, height: 0.2, fill: 'accent' },
      { type: 'name', y: 0.55, height: 0.46, font: 'serif', fill: 'ink' },
      { type: 'band', y: 0.86, height: 0.09, width: 0.93, fill: 'ink' },
      { type: 'divider', y: 0.86, fill: 'paper' },
    ],
  },
  banded: {
    outline: OUTLINES.rectangle,
    elements: [
      { type: 'emblem', y: 0.165, height: 0.22, fill: 'accent' },
      { type: 'band', y: 0.6, height: 0.56, fill: 'accent' },
      { type: 'band', y: 0.6, height: 0.52, fill: 'ink' },
      { type: 'name', y: 0.6, height: 0.46, font: 'serif', fill: 'paper' },
    ],
  },
  split: {
    outline: OUTLINES.rectangle,
    elements: [
      { type: 'band', y: 0.2, height: 0.4, fill: 'ink' },
      { type: 'emblem', y: 0.2, height: 0.28, fill: 'paper' },
      { type: 'name', y: 0.68, height: 0.46, font: 'sans', fill: 'ink' },
      { type: 'band', y: 0.98, height: 0.04, fill: 'accent' },
    ],
  },
  modern: {
    outline: OUTLINES.rectangle,
    elements: [
      { type: 'band', y: 0.05, height: 0.02, fill: 'accent' },
      { type: 'name', y: 0.36, height: 0.5, font: 'sans', isUpperCase: true, fill: 'ink' },
      { type: 'emblem', y: 0.77, height: 0.26, fill: 'accent' },
      { type: 'band', y: 0.95, height: 0.02, fill: 'accent' },
    ],
  },
  arch: {
    outline: OUTLINES.arch,
    elements: [
      { type: 'border', inset: 0.035, fill: 'accent' },
      { type: 'emblem', y: 0.22, height: 0.24, fill: 'accent' },
      { type: 'name', y: 0.61, height: 0.46, font: 'serif', fill: 'ink' },
      { type: 'divider', y: 0.9, fill: 'accent' },
    ],
  },
  shield: {
    outline: OUTLINES.shield,
    elements: [
      { type: 'border', inset: 0.035, fill: 'accent' },
      { type: 'divider', y: 0.1, fill: 'accent' },
      { type: 'name', y: 0.39, height: 0.46, font: 'serif', fill: 'ink' },
      { type: 'emblem', y: 0.78, height: 0.23, fill: 'accent' },
    ],
  },
  oval: {
    outline: OUTLINES.oval,
    elements: [
      { type: 'border', inset: 0.03, fill: 'accent' },
      { type: 'emblem', y: 0.19, height: 0.2, fill: 'accent' },
      { type: 'name', y: 0.54, height: 0.44, width: 0.76, font: 'italic', fill: 'ink' },
      { type: 'divider', y: 0.85, fill: 'accent' },
    ],
  },
  estate: {
    outline: OUTLINES.ticket,
    elements: [
      { type: 'border', inset: 0.03, fill: 'accent' },
      { type: 'emblem', y: 0.21, height: 0.24, fill: 'accent' },
      { type: 'name', y: 0.59, height: 0.46, font: 'italic', fill: 'ink' },
      { type: 'divider', y: 0.89, fill: 'accent' },
    ],
  },
  house: {
    outline: OUTLINES.ticket,
    elements: [
      { type: 'band', y: 0.115, height: 0.23, fill: 'ink' },
      { type: 'caption', y: 0.125, text: HOUSE_NAME, fill: 'paper' },
      { type: 'name', y: 0.56, height: 0.56, font: 'serif', fill: 'ink' },
      { type: 'divider', y: 0.915, fill: 'accent' },
    ],
  },
};
