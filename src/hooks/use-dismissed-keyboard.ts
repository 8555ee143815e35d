import { useEffect, useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Dismisses a keyboard that is open at mount, and returns true once it has closed. */
export function useDismissedKeyboard(): boolean {
  const [isDismissed, setIsDismissed] = useState(() => !KeyboardController.isVisible());
  useEffect(() => {
    if (!isDismissed) void KeyboardController.dismiss().then(() => setIsDismissed(true));
  }, [isDismissed]);
  return isDismissed;
}
