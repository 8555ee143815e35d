import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

// Neither uses the `modal` presentation, which on iOS would cover toasts and dialogs.

/** For a screen that renders a Sheet over the previous screen. */
export const SHEET_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

/** For a full-screen task, such as an editor or the timer. */
export const TASK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
};
