import type { TextInputProps } from 'react-native';

export const NUMBER_INPUT_PROPS = {
  inputMode: 'numeric',
  enterKeyHint: 'done',
  maxLength: 5,
  selectTextOnFocus: true,
} as const satisfies TextInputProps;
