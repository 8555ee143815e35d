import type { BookStatus } from '@/domain/books/book';

export type SampleBook = [
  title: string,
  author: string,
  pageCount: number,
  genre: string,
  mood: string,
];

/** Finished books are listed from the most recent finish. */
export const SAMPLE_BOOKS: Record<BookStatus, SampleBook[]> = {
  reading: [
    ['Salt Roads', 'N. Okoye', 320, 'Fiction', 'reflective'],
    ['Walden', 'Henry David Thoreau', 352, 'Philosophy', 'reflective'],
  ],
  tbr: [
    ['My Ántonia', 'Willa Cather', 232, 'Classics', 'reflective'],
    ['Moby-Dick', 'Herman Melville', 654, 'Classics', 'adventurous'],
    ['Dracula', 'Bram Stoker', 418, 'Horror', 'dark'],
    ['Little Women', 'Louisa May Alcott', 449, 'Classics', 'hopeful'],
    ['The Time Machine', 'H. G. Wells', 118, 'Science Fiction', 'adventurous'],
    ['The Farthest Shore', 'Ursula K. Le Guin', 259, 'Fantasy', 'adventurous'],
    ['Rogue Protocol', 'Martha Wells', 158, 'Science Fiction', 'funny'],
    ['Pachinko', 'Min Jin Lee', 496, 'Historical Fiction', 'emotional'],
    [
      'Braiding Sweetgrass: Indigenous Wisdom, Scientific Knowledge and the Teachings of Plants',
      'Robin Wall Kimmerer',
      391,
      'Science',
      'inspiring',
    ],
    ['三体', '刘慈欣', 302, 'Science Fiction', 'challenging'],
    ['موسم الهجرة إلى الشمال', 'الطيب صالح', 169, 'Fiction', 'dark'],
    ['Мастер и Маргарита', 'Михаил Булгаков', 480, 'Classics', 'funny'],
    ['The Return of the King', 'J. R. R. Tolkien', 416, 'Fantasy', 'adventurous'],
  ],
  wishlist: [
    ['Orbital', 'Samantha Harvey', 136, 'Fiction', 'reflective'],
    ['The Overstory', 'Richard Powers', 502, 'Fiction', 'reflective'],
    ['Entangled Life', 'Merlin Sheldrake', 352, 'Science', 'informative'],
    ['Demon Copperhead', 'Barbara Kingsolver', 560, 'Fiction', 'emotional'],
    ['Tehanu', 'Ursula K. Le Guin', 281, 'Fantasy', 'reflective'],
    ['Sea of Tranquility', 'Emily St. John Mandel', 259, 'Science Fiction', 'mysterious'],
  ],
  finished: [
    ['Jane Eyre', 'Charlotte Brontë', 532, 'Classics', 'emotional'],
    ['Piranesi', 'Susanna Clarke', 245, 'Fantasy', 'mysterious'],
    ['Persuasion', 'Jane Austen', 249, 'Classics', 'hopeful'],
    ['Artificial Condition', 'Martha Wells', 158, 'Science Fiction', 'funny'],
    ['Project Hail Mary', 'Andy Weir', 476, 'Science Fiction', 'adventurous'],
    ['The Tombs of Atuan', 'Ursula K. Le Guin', 180, 'Fantasy', 'dark'],
    ['Hamnet', "Maggie O'Farrell", 372, 'Historical Fiction', 'sad'],
    ['The Remains of the Day', 'Kazuo Ishiguro', 258, 'Fiction', 'reflective'],
    ['The Two Towers', 'J. R. R. Tolkien', 352, 'Fantasy', 'adventurous'],
    ['Educated', 'Tara Westover', 334, 'Memoir', 'inspiring'],
    ['All Systems Red', 'Martha Wells', 152, 'Science Fiction', 'funny'],
    ['Rebecca', 'Daphne du Maurier', 449, 'Mystery', 'tense'],
    ['Circe', 'Madeline Miller', 393, 'Fantasy', 'emotional'],
    ['Frankenstein', 'Mary Shelley', 280, 'Horror', 'dark'],
    ['A Wizard of Earthsea', 'Ursula K. Le Guin', 205, 'Fantasy', 'adventurous'],
    ['Small Things Like These', 'Claire Keegan', 116, 'Fiction', 'hopeful'],
    ['Middlemarch', 'George Eliot', 880, 'Classics', 'reflective'],
    ['Klara and the Sun', 'Kazuo Ishiguro', 303, 'Fiction', 'sad'],
    ['The Fellowship of the Ring', 'J. R. R. Tolkien', 423, 'Fantasy', 'adventurous'],
    ['Homegoing', 'Yaa Gyasi', 305, 'Historical Fiction', 'emotional'],
    ['Anne of Green Gables', 'L. M. Montgomery', 320, 'Classics', 'lighthearted'],
    ['The Left Hand of Darkness', 'Ursula K. Le Guin', 304, 'Science Fiction', 'challenging'],
    ['And Then There Were None', 'Agatha Christie', 264, 'Mystery', 'tense'],
    ['H Is for Hawk', 'Helen Macdonald', 300, 'Memoir', 'reflective'],
    ['Kindred', 'Octavia E. Butler', 287, 'Science Fiction', 'tense'],
    ['Pride and Prejudice', 'Jane Austen', 279, 'Classics', 'lighthearted'],
    ['Station Eleven', 'Emily St. John Mandel', 333, 'Science Fiction', 'hopeful'],
    ['Never Let Me Go', 'Kazuo Ishiguro', 288, 'Fiction', 'sad'],
    ['Things Fall Apart', 'Chinua Achebe', 209, 'Classics', 'sad'],
    ['The Summer Book', 'Tove Jansson', 170, 'Fiction', 'relaxing'],
    ['Emma', 'Jane Austen', 474, 'Classics', 'funny'],
    ['Beloved', 'Toni Morrison', 324, 'Fiction', 'dark'],
  ],
  dnf: [['Ulysses', 'James Joyce', 730, 'Classics', 'challenging']],
};

/** `titles` are in volume order. */
export const SAMPLE_SERIES = [
  { name: 'Tide Cycle', totalVolumes: 3, titles: ['Salt Roads'] },
  {
    name: 'Earthsea Cycle',
    totalVolumes: 6,
    titles: ['A Wizard of Earthsea', 'The Tombs of Atuan', 'The Farthest Shore', 'Tehanu'],
  },
  {
    name: 'The Murderbot Diaries',
    totalVolumes: 7,
    titles: ['All Systems Red', 'Artificial Condition', 'Rogue Protocol'],
  },
  {
    name: 'The Lord of the Rings',
    totalVolumes: 3,
    titles: ['The Fellowship of the Ring', 'The Two Towers', 'The Return of the King'],
  },
];

export const SAMPLE_SHELVES = [
  { name: 'Favourites', titles: ['Jane Eyre', 'Piranesi', 'Circe', 'Persuasion', 'Middlemarch'] },
  { name: 'Book club', titles: ['Hamnet', 'Pachinko', 'Homegoing', 'Orbital'] },
];
