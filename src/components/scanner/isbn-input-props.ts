import { Platform } from 'react-native';

/** For a field that takes an ISBN. An ISBN-10 can end in X, which a number pad lacks. */
export const ISBN_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
  maxLength: 32,
} as const;
