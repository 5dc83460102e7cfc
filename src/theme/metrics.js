export const RADII = { control: 8, card: 12, pill: 16, field: 20 };
export const GUTTER = 16;
export const ROW_GUTTER = 12;
export const THUMBNAIL_SIZE = 56;
export const TOUCH_TARGET = 48;
export const HEADER_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 60;
export const TWO_PANE_MIN_WIDTH = 768;

/** Keeps a line of text readable on a tablet. */
export const READING_COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' };
