import { describeBookChange } from './bookChangeText.js';

/** The recipe as the book prints it. A field that the entry leaves blank is today's. */
export function getPrintedVersion({ bookEntry, lines, method, glass, garnish }) {
  return {
    lines: bookEntry.lines.length > 0 ? bookEntry.lines : lines,
    method: bookEntry.printedMethod ?? method,
    isMethodUnrecorded: bookEntry.printedMethod === null,
    glass: bookEntry.printedGlass ?? glass,
    garnish: bookEntry.printedGarnish ?? garnish,
  };
}

/** How a current or printed `line` of `recipe` differs in the other version; null if it does not. */
export function describeLineChange(recipe, line, options) {
  const change = recipe.bookChanges.find(
    ({ printedLine, currentLine }) => line === printedLine || line === currentLine,
  );
  if (!change) return null;
  if (change.kind === 'added') return 'Not in the book';
  if (change.kind === 'removed') return 'Now left out';
  const { printedText, currentText } = describeBookChange(change, options);
  return line === change.currentLine ? `${printedText} in the book` : `Now ${currentText}`;
}
