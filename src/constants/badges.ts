export const BADGE_CODES = [
  'firstBook',
  'books10',
  'books50',
  'books100',
  'streak7',
  'streak30',
  'pages1000',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export type BadgeMetric = 'books' | 'streakDays' | 'pages';

export const BADGE_RULES: Record<BadgeCode, { name: string; metric: BadgeMetric; target: number }> =
  {
    firstBook: { name: 'First book', metric: 'books', target: 1 },
    books10: { name: '10 books', metric: 'books', target: 10 },
    books50: { name: '50 books', metric: 'books', target: 50 },
    books100: { name: '100 books', metric: 'books', target: 100 },
    streak7: { name: '7-day streak', metric: 'streakDays', target: 7 },
    streak30: { name: '30-day streak', metric: 'streakDays', target: 30 },
    pages1000: { name: '1,000 pages', metric: 'pages', target: 1000 },
  };
