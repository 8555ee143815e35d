export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const RADII = {
  thumbnail: 4,
  tag: 10,
  coverSelection: 12,
  chip: 14,
  iconButton: 16,
  button: 18,
  card: 24,
  sheet: 32,
  round: 999,
} as const;

export const BORDER_WIDTH = 1.5;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;

/** The width at which a single column of content stops growing on a tablet. */
export const MAX_CONTENT_WIDTH = 680;

/** The narrowest landscape window that shows the side rail and two panes. */
export const MIN_TWO_PANE_WIDTH = 900;
