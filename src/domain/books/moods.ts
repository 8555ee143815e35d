import type { Book } from './book';

/** The moods that the journal offers. An imported book can have others. */
const STANDARD_MOODS = [
  'adventurous',
  'challenging',
  'dark',
  'emotional',
  'funny',
  'hopeful',
  'informative',
  'inspiring',
  'lighthearted',
  'mysterious',
  'reflective',
  'relaxing',
  'sad',
  'tense',
];

export function listMoodOptions(book: Book): string[] {
  return [...new Set([...STANDARD_MOODS, ...book.moods])];
}

/** Moods are stored in lower case. */
export function formatMood(mood: string): string {
  return mood.charAt(0).toUpperCase() + mood.slice(1);
}

export function toggleMood(book: Book, mood: string): Book {
  const otherMoods = book.moods.filter((otherMood) => otherMood !== mood);
  return { ...book, moods: book.moods.includes(mood) ? otherMoods : [...otherMoods, mood] };
}
