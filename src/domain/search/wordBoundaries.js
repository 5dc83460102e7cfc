// Every argument is folded text, in which single spaces separate the words.

/** Whether `text` has `phrase` as a run of whole words. */
export function hasWholeWords(text, phrase) {
  return hasWordPrefix(`${text} `, `${phrase} `);
}

/** Whether `text` has `prefix` at the start of a word. */
export function hasWordPrefix(text, prefix) {
  return findWordPrefix(text, prefix) !== -1;
}

/** Extends `prefix`, which `text` must have, to whole words: "old t" → "old tom". */
export function completeWordPrefix(text, prefix) {
  const [wordEnd] = text.slice(findWordPrefix(text, prefix) + prefix.length).split(' ');
  return prefix + wordEnd;
}

function findWordPrefix(text, prefix) {
  return ` ${text}`.indexOf(` ${prefix}`);
}
