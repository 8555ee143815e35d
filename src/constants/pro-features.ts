/** What Foxleaf Pro unlocks, in the order of the paywall. */
export const PRO_FEATURES = {
  shelfPhoto: {
    title: 'Books from a shelf photo',
    description: 'Photograph the spines and add them together',
    icon: 'albums',
  },
  quotePhoto: {
    title: 'Quotes from a photo',
    description: 'Snap the page instead of typing it',
    icon: 'camera',
  },
  cardTemplates: {
    title: 'Premium quote cards',
    description: 'Five more designs for your favourite lines',
    icon: 'image',
  },
  detailedStats: {
    title: 'Detailed statistics',
    description: 'Months, genres, authors and your pace',
    icon: 'stats-chart',
  },
  secondGoal: {
    title: 'Two goals at once',
    description: 'Books this year and pages this month',
    icon: 'flag',
  },
  nextReadFilters: {
    title: 'Next Read filters',
    description: 'Pick by mood, time and genre',
    icon: 'shuffle',
  },
  similarBooks: {
    title: 'Similar books',
    description: 'More like the ones you loved',
    icon: 'compass',
  },
  seriesInsights: {
    title: 'Series insights',
    description: 'Missing volumes and series statistics',
    icon: 'layers',
  },
  shelfThemes: {
    title: 'Premium shelf themes',
    description: 'A different look for every shelf',
    icon: 'color-palette',
  },
  goldBadges: {
    title: 'Gold badges',
    description: 'A gold finish for the badges you earn',
    icon: 'ribbon',
  },
  liveActivity: {
    title: 'Timer on your lock screen',
    description: 'Your book and reading time at a glance',
    icon: 'timer',
  },
} as const;

export type ProFeature = keyof typeof PRO_FEATURES;
