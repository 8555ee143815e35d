type Annotation = [page: number, text: string];

/** The passages of real books are in the public domain. */
export const SAMPLE_QUOTES_BY_TITLE: Record<string, Annotation[]> = {
  'Salt Roads': [
    [37, 'A harbour is only a pause that somebody built a wall around.'],
    [141, 'We carried the coast with us, in the seams of our coats and the way we said goodnight.'],
  ],
  Walden: [
    [
      48,
      'I went to the woods because I wished to live deliberately, to front only the essential facts of life.',
    ],
  ],
  'Jane Eyre': [
    [
      293,
      'I am no bird; and no net ensnares me: I am a free human being with an independent will.',
    ],
    [472, 'I would always rather be happy than dignified.'],
  ],
  Persuasion: [[222, 'You pierce my soul. I am half agony, half hope.']],
  Middlemarch: [
    [733, 'What do we live for, if it is not to make life less difficult to each other?'],
  ],
  Frankenstein: [[173, 'Beware; for I am fearless, and therefore powerful.']],
  'Anne of Green Gables': [[120, "I'm so glad I live in a world where there are Octobers."]],
};

export const SAMPLE_NOTES_BY_TITLE: Record<string, Annotation[]> = {
  'Salt Roads': [
    [88, 'The ferry chapters are all in the present tense. Is the crossing still happening?'],
    [176, 'Second mention of the blue ledger. Keep an eye on who has it.'],
  ],
  Piranesi: [[245, 'Read this again in winter, slowly, knowing what the House is.']],
};

export const SAMPLE_BORROWERS_BY_TITLE: Record<string, string> = {
  Circe: 'Mum',
  Dracula: 'Book club',
};
