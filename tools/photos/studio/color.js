export const HEX_COLOR_PATTERN = /^#([0-9a-f]{2})([0-9a-f]{2})([0-9a-f]{2})$/i;

/** Converts '#rrggbb' to sRGB channels in 0..255. */
export function parseSrgb(hexColor) {
  const match = HEX_COLOR_PATTERN.exec(hexColor);
  if (!match) throw new Error(`Invalid color "${hexColor}": expected #rrggbb`);
  return match.slice(1).map((digits) => parseInt(digits, 16));
}

/** Converts '#rrggbb' to linear channels in 0..1. */
export function parseColor(hexColor) {
  return parseSrgb(hexColor).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
}

/** Accepts '#rrggbb' or linear channels and returns linear channels. */
export function toLinearColor(color) {
  return Array.isArray(color) ? color : parseColor(color);
}

/** Converts one linear channel in 0..1 to sRGB in 0..255. */
export function encodeSrgb(value) {
  return 255 * (value < 0.0031308 ? 12.92 * value : 1.055 * value ** (1 / 2.4) - 0.055);
}
