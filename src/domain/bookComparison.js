export const BOOK_STATUSES = ['inBook', 'revised', 'new', 'historic'];

export const BOOK_STATUS_LABELS = {
  inBook: 'In book',
  revised: 'Revised',
  new: 'New',
  historic: 'Historic',
};

const PRINTED_FIELDS = {
  name: 'printedName',
  glass: 'printedGlass',
  garnish: 'printedGarnish',
  method: 'printedMethod',
};

/** Case, spacing, quotation marks and a final full stop are typography, not a revision. */
function normalizeText(text) {
  return (text ?? '')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/['‘’"“”]|\.$/g, '')
    .toLowerCase();
}

/** A blank `printedText` is not compared, and a printed "None" equals a null `currentText`. */
function hasTextChanged(printedText, currentText) {
  const normalizedText = normalizeText(printedText);
  return normalizedText !== '' && normalizedText !== normalizeText(currentText ?? 'None');
}

function getMeasure(line) {
  return line.amountMl ? 'volume' : line.countUnit;
}

function hasSameIngredient(printedLine, currentLine) {
  return printedLine.ingredientId === currentLine.ingredientId;
}

function hasSameMeasure(printedLine, currentLine) {
  return getMeasure(printedLine) === getMeasure(currentLine);
}

function hasSameNote(printedLine, currentLine) {
  return normalizeText(printedLine.note) === normalizeText(currentLine.note);
}

function hasSameAmount(printedLine, currentLine) {
  if (!hasSameMeasure(printedLine, currentLine)) return false;
  // On a line without a number, the note ("rinse", "to top") is the amount.
  if (getMeasure(printedLine) === 'none')
    return !hasTextChanged(printedLine.note, currentLine.note);
  return (
    printedLine.amountMl === currentLine.amountMl && printedLine.countQty === currentLine.countQty
  );
}

function hasBlankPrintedAmount(printedLine) {
  return getMeasure(printedLine) === 'none' && !printedLine.note;
}

// Closest match first, so that an ingredient on two lines pairs each line with its counterpart.
const PAIRING_RULES = [
  { kind: 'unchanged', predicates: [hasSameIngredient, hasSameAmount, hasSameNote] },
  { kind: 'unchanged', predicates: [hasSameIngredient, hasSameAmount] },
  { kind: 'unchanged', predicates: [hasSameIngredient, hasBlankPrintedAmount] },
  { kind: 'amount', predicates: [hasSameIngredient, hasSameNote] },
  { kind: 'amount', predicates: [hasSameIngredient] },
  { kind: 'replaced', predicates: [hasSameAmount] },
];

function compareLines(printedLines, currentLines) {
  const unpairedLines = [...printedLines];
  const changes = currentLines.map((currentLine) => ({ kind: 'added', currentLine }));
  const listAdditions = () => changes.filter(({ kind }) => kind === 'added');
  const pairLine = (change, kind, lineIndex) =>
    Object.assign(change, { kind, printedLine: unpairedLines.splice(lineIndex, 1)[0] });

  for (const { kind, predicates } of PAIRING_RULES) {
    for (const change of listAdditions()) {
      const lineIndex = unpairedLines.findIndex((printedLine) =>
        predicates.every((predicate) => predicate(printedLine, change.currentLine)),
      );
      if (lineIndex !== -1) pairLine(change, kind, lineIndex);
    }
  }

  // A replacement in another amount is recognizable only when no other pairing is possible.
  const additions = listAdditions();
  const isOneForOne = additions.length === 1 && unpairedLines.length === 1;
  if (isOneForOne && hasSameMeasure(unpairedLines[0], additions[0].currentLine)) {
    pairLine(additions[0], 'replaced', 0);
  }

  return [
    ...changes.filter(({ kind }) => kind !== 'unchanged'),
    ...unpairedLines.map((printedLine) => ({ kind: 'removed', printedLine })),
  ];
}

/**
 * Lists how `recipe` (with its `lines`) differs from `bookEntry`. Line order is ignored.
 *
 * A line change is `{ kind: 'amount' | 'replaced' | 'added' | 'removed', printedLine?, currentLine? }`
 * and holds the line objects that were passed in. A text change is
 * `{ kind: 'name' | 'glass' | 'garnish' | 'method', printedText, currentText }`.
 */
export function compareWithBook(recipe, bookEntry) {
  const lineChanges = bookEntry.lines.length > 0 ? compareLines(bookEntry.lines, recipe.lines) : [];
  const textChanges = Object.entries(PRINTED_FIELDS)
    .map(([kind, field]) => ({ kind, printedText: bookEntry[field], currentText: recipe[kind] }))
    .filter(({ printedText, currentText }) => hasTextChanged(printedText, currentText));
  return [...lineChanges, ...textChanges];
}

export function computeBookStatus({ recipe, bookEntry, isHistoric }) {
  if (!bookEntry) return isHistoric ? 'historic' : 'new';
  // Without printed lines, only the editor's note can tell that the lines changed.
  const isRevisedByNote = bookEntry.lines.length === 0 && Boolean(bookEntry.changeNote);
  return isRevisedByNote || compareWithBook(recipe, bookEntry).length > 0 ? 'revised' : 'inBook';
}
