// Each entry is a regular expression alternative, matched without case.

/** Names that never occur in a title. */
const DISTINCT_NAMES = [
  'ballantine|bantam|berkley|canongate|del rey|doubleday|faber (?:and|&) faber|fitzcarraldo',
  'gollancz|hachette|harper ?collins|harper perennial|harper voyager|hodder(?: & stoughton)?',
  'houghton mifflin|jonathan cape|knopf|(?:pan )?macmillan|nyrb|picador|(?:penguin )?random house',
  "scholastic|scribner|simon (?:and|&) schuster|st\\.? martin['’]s press|virago|4th estate",
].join('|');

/** Names that can be a word of a title, as in "Death and the Penguin". */
const AMBIGUOUS_NAMES = [
  'abacus|ace|anchor|arrow|avon|bloomsbury|collins|corgi|daw|dell|dover|faber|ff|granta|harper',
  "everyman(?:['’]s)?|headline|mariner|norton|orbit|orion|oxford|pan|pelican|penguin|puffin",
  'riverhead|sceptre|signet|tor|viking|vintage|wordsworth',
].join('|');

const IMPRINT_SUFFIX =
  "(?: (?:books|classics?|editions|international|library|modern|paperbacks|press|publishing|university|world['’]s))";

const PUBLISHER = `(?:(?:${DISTINCT_NAMES})${IMPRINT_SUFFIX}*|(?:${AMBIGUOUS_NAMES})${IMPRINT_SUFFIX}+)`;
const WHOLE_LINE_PATTERN = new RegExp(
  `^(?:${PUBLISHER}|${AMBIGUOUS_NAMES}|(?:modern )?classics)$`,
  'i',
);
const LINE_EDGE_PATTERN = new RegExp(`^${PUBLISHER} | ${PUBLISHER}$`, 'gi');

/** Removes a publisher's name that is the whole of `line`, or its start or end. */
export function removePublisherName(line: string): string {
  return WHOLE_LINE_PATTERN.test(line) ? '' : line.replace(LINE_EDGE_PATTERN, '');
}
