import { formatAmount } from './amounts.js';

const ABSENT_TEXT = 'None';
const FIELD_LABELS = { name: 'Name', glass: 'Glass', garnish: 'Garnish', method: 'Method' };

function describeAmount(line, unit, servings) {
  return formatAmount(line, unit, servings) || line.note || 'Unmeasured';
}

function describeExactAmount(line, servings) {
  const quantity = Number(((line.amountMl ?? line.countQty) * servings).toPrecision(12));
  return `${quantity} ${line.amountMl ? 'ml' : line.countUnit}`;
}

/** Applies the first of `formatters` that gives the change's two lines different texts. */
function formatDistinctLines({ printedLine, currentLine }, formatters) {
  const formatLine =
    formatters.find((format) => format(printedLine) !== format(currentLine)) ?? formatters[0];
  return { printedText: formatLine(printedLine), currentText: formatLine(currentLine) };
}

/** Describes one result of `compareWithBook` as `{ label, printedText, currentText }`. */
export function describeBookChange(change, { ingredientsById, unit, servings = 1 }) {
  const { kind, printedLine, currentLine } = change;
  const getName = (line) => ingredientsById.get(line.ingredientId).name;
  const getAmount = (line) => describeAmount(line, unit, servings);
  const describeLine = (line) => `${formatAmount(line, unit, servings)} ${getName(line)}`.trim();

  switch (kind) {
    case 'amount':
      return {
        label: getName(currentLine),
        ...formatDistinctLines(change, [
          getAmount,
          (line) => describeAmount(line, 'ml', servings),
          (line) => describeExactAmount(line, servings),
        ]),
      };
    case 'replaced':
      return {
        label: 'Replaced',
        ...formatDistinctLines(change, [
          describeLine,
          (line) => `${describeLine(line)} (${line.ingredientId})`,
        ]),
      };
    case 'added':
      return {
        label: getName(currentLine),
        printedText: ABSENT_TEXT,
        currentText: getAmount(currentLine),
      };
    case 'removed':
      return {
        label: getName(printedLine),
        printedText: getAmount(printedLine),
        currentText: ABSENT_TEXT,
      };
    default:
      return {
        label: FIELD_LABELS[kind],
        printedText: change.printedText,
        currentText: change.currentText ?? ABSENT_TEXT,
      };
  }
}

/** Formats one result of `compareWithBook` as "Lime juice: ¾ oz → 1 oz". */
export function formatBookChange(change, options) {
  const { label, printedText, currentText } = describeBookChange(change, options);
  return `${label}: ${printedText} → ${currentText}`;
}

function formatRevision({ name, bookEntry, bookChanges }, options) {
  const changeTexts = bookChanges.map((change) => `• ${formatBookChange(change, options)}`);
  return [`Page ${bookEntry.pageNumber}: ${name}`, ...changeTexts, bookEntry.changeNote]
    .filter(Boolean)
    .join('\n');
}

/** Formats the revised ones among the indexed `recipes` as shareable text, in page order. */
export function formatRevisionList(recipes, { ingredientsById, unit }) {
  const revisions = recipes
    .filter(({ bookStatus }) => bookStatus === 'revised')
    .sort((first, second) => first.bookEntry.pageNumber - second.bookEntry.pageNumber)
    .map((recipe) => formatRevision(recipe, { ingredientsById, unit }));
  return ['Second Pour: changes since the book', ...revisions].join('\n\n');
}
