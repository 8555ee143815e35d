export const TAB_NAMES = ['Shelf', 'Log', 'Quotes', 'Stats', 'Profile'] as const;
export type TabName = (typeof TAB_NAMES)[number];
