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
  return [...new Set([...STANDARD_MOODS, ...book.moods.map((mood) => mood.toLowerCase())])];
}

/** `mood` is in lower case, but an imported book's moods may not be. */
export function hasMood(book: Book, mood: string): boolean {
  return book.moods.some((bookMood) => bookMood.toLowerCase() === mood);
}

export function formatMood(mood: string): string {
  return mood.charAt(0).toUpperCase() + mood.slice(1);
}

export function toggleMood(book: Book, mood: string): Book {
  const otherMoods = book.moods.filter((otherMood) => otherMood.toLowerCase() !== mood);
  return { ...book, moods: hasMood(book, mood) ? otherMoods : [...otherMoods, mood] };
}
