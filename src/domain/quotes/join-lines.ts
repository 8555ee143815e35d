const HYPHENATED_END_PATTERN = /[^\s-][-\u00ad\u2010]$/;
// An unspaced dash, or a character of Chinese or Japanese, which put no space between words.
const UNSPACED_END_PATTERN = /(\S[—–]|[\u3000-\u9fff\uff00-\uffef])$/;

/** Joins the selected lines of a photographed page. An ellipsis stands for skipped lines. */
export function joinSelectedLines(
  lines: readonly string[],
  selectedIndexes: ReadonlySet<number>,
): string {
  let text = '';
  lines.forEach((line, index) => {
    if (!selectedIndexes.has(index)) return;
    if (text === '') text = line;
    else text = selectedIndexes.has(index - 1) ? appendLine(text, line) : `${text} … ${line}`;
  });
  return text;
}

function appendLine(text: string, line: string): string {
  if (HYPHENATED_END_PATTERN.test(text)) {
    // Before a capital or a digit the hyphen belongs to the word, as in "Anglo-Saxon".
    const startsInLowerCase = line.charAt(0) !== line.charAt(0).toUpperCase();
    return (startsInLowerCase ? text.slice(0, -1) : text) + line;
  }
  return UNSPACED_END_PATTERN.test(text) ? text + line : `${text} ${line}`;
}
