import { toLinearColor } from './color.js';

const PRECISION = 1e4;

export function formatNumber(value) {
  if (!Number.isFinite(value)) throw new Error(`Scene value ${value} is not a finite number`);
  return String(Math.round(value * PRECISION) / PRECISION);
}

export function formatVector(vector) {
  return `<${vector.map(formatNumber).join(',')}>`;
}

/** Formats '#rrggbb' or linear channels as a POV-Ray colour. */
export function formatColor(color) {
  return `rgb ${formatVector(toLinearColor(color))}`;
}
