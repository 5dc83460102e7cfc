/** The lower end of the year filter. */
export const MIN_FILTER_YEAR = 1800;

/** The whole range of the year filter at time `now`. */
export function getYearBounds(now) {
  return { from: MIN_FILTER_YEAR, to: new Date(now).getFullYear() };
}

export function getDecade(year) {
  return year - (year % 10);
}

export function getDecadeRange(decade) {
  return { from: decade, to: decade + 9 };
}

export function formatDecade(decade) {
  return `${decade}s`;
}

/** "19th century" for a `year` from 1800 to 1899. */
export function formatCentury(year) {
  const century = Math.floor(year / 100) + 1;
  return `${century}${century === 21 ? 'st' : 'th'} century`;
}

/** "1934", "1930s" or "1920–1933". */
export function formatYearRange({ from, to }) {
  if (from === to) return String(from);
  const isDecade = from === getDecade(from) && to === getDecadeRange(from).to;
  return isDecade ? formatDecade(from) : `${from}–${to}`;
}

/** Both ends are inclusive. A null `year` is in no range. */
export function isYearInRange(year, { from, to }) {
  return year !== null && year >= from && year <= to;
}
