const ADDED_ON = 'Added on Monday, March 2, 2020 9:05:00 PM';

interface EntryFields {
  titleLine?: string;
  position?: string;
  metadataLine?: string;
  text?: string;
}

/** Builds the text of a `My Clippings.txt` file. */
export function buildClippingsFile(...entries: EntryFields[]) {
  return entries.map(buildEntry).join('');
}

function buildEntry({
  titleLine = 'Jane Eyre (Brontë, Charlotte)',
  position = 'Your Highlight on page 4 | Location 10-12',
  metadataLine = `- ${position} | ${ADDED_ON}`,
  text = 'I am no bird.',
}: EntryFields) {
  return `\ufeff${titleLine}\r\n${metadataLine}\r\n\r\n${text}\r\n==========\r\n`;
}
