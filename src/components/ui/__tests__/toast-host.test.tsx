import { renderAsync, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ToastHost } from '../toast-host';

it.each([
  [0, 0],
  [300, 228],
])('with a keyboard height of %i, raises toasts by %i', async (keyboardHeight, bottom) => {
  jest.mocked(useKeyboardState).mockReturnValue(keyboardHeight);

  await renderAsync(<ToastHost />);

  expect(screen.root).toHaveStyle({ bottom });
});
