import { formatCount } from '../../domain/formatCount.js';

/** What each book status means, in one sentence. */
export const STATUS_MEANINGS = {
  inBook: 'Your book is right: these are made exactly as printed.',
  revised: 'These are in your book, but the bar now makes them differently.',
  new: 'These joined the menu after the book was printed.',
  historic: 'These old recipes were left out of the book and are worth making again.',
};

/** Explains the result of asking for a page that prints no drink; null for a null page. */
export function describeMissingPage(pageNumber) {
  return pageNumber === null
    ? null
    : `No drink is printed on page ${pageNumber}. These are the nearest.`;
}

/** "290 recipes · 5 only in the book". */
export function summarizeEntries(entries) {
  const bookOnlyCount = entries.filter(({ recipe }) => recipe === null).length;
  const recipeText = formatCount(entries.length - bookOnlyCount, 'recipe');
  return bookOnlyCount > 0 ? `${recipeText} · ${bookOnlyCount} only in the book` : recipeText;
}
