/** Each weight is its own family, so styles never set `fontWeight`. */
export const FONT_FAMILIES = {
  medium: 'Poppins_500Medium',
  semiBold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
  serif: 'Fraunces_600SemiBold',
  serifItalic: 'Fraunces_400Regular_Italic',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 56, lineHeight: 70, letterSpacing: -1.5 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 42, letterSpacing: -1 },
  headline: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 26, letterSpacing: -0.3 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 19 },
  footnote: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  shareCode: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 42, letterSpacing: 3 },
  bookTitleLarge: { fontFamily: FONT_FAMILIES.serif, fontSize: 26, lineHeight: 32 },
  bookTitle: { fontFamily: FONT_FAMILIES.serif, fontSize: 18, lineHeight: 24 },
  quote: { fontFamily: FONT_FAMILIES.serifItalic, fontSize: 18, lineHeight: 27 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Text inputs have no `lineHeight`, which misplaces their text on iOS. */
export const INPUT_TEXT_STYLES = {
  search: { fontFamily: FONT_FAMILIES.medium, fontSize: 16 },
  shareCode: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 20, letterSpacing: 2 },
  signInCode: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, letterSpacing: 8 },
} as const;

/** The system's text size scales text up to this factor. */
export const MAX_FONT_SCALE = 2;

/** The limit for text that is large already, or that sits in a bar of fixed height. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
