/** The keys of every picture in a release or its index. */
export function listPhotoKeys({ recipes, ingredients }) {
  return [...recipes, ...ingredients].map(({ photoKey }) => photoKey).filter(Boolean);
}
