/** It names no book, because anyone can read a lock screen. */
export const REMINDER_CONTENT = {
  title: 'Time for a few pages?',
  body: 'Your book is right where you left it.',
};
