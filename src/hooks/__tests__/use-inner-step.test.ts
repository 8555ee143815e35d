import { renderHook } from '@testing-library/react-native';

import { useInnerStep } from '../use-inner-step';

const mockNavigation = { setOptions: jest.fn() };

jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => true,
  useNavigation: () => mockNavigation,
}));

it('disables the swipe-back gesture during the step', () => {
  renderHook(() => useInnerStep(jest.fn()));

  expect(mockNavigation.setOptions).toHaveBeenLastCalledWith({ gestureEnabled: false });
});

it('restores the swipe-back gesture after the step', () => {
  const { unmount } = renderHook(() => useInnerStep(jest.fn()));

  unmount();

  expect(mockNavigation.setOptions).toHaveBeenLastCalledWith({ gestureEnabled: true });
});
