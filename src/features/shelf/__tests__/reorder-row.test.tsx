import { renderAsync, screen, userEvent } from '@testing-library/react-native';

import { ReorderRow } from '../components/reorder-row';

const mockDrag = jest.fn();

jest.mock('react-native-reorderable-list', () => ({ useReorderableDrag: () => mockDrag }));

async function renderHandle() {
  await renderAsync(<ReorderRow label="Walden" index={0} itemCount={2} onMove={jest.fn()} />);
  return screen.getByTestId('drag-handle', { includeHiddenElements: true });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockDrag.mockClear();
});

it('starts no drag on a tap of the handle', async () => {
  await userEvent.press(await renderHandle());

  expect(mockDrag).not.toHaveBeenCalled();
});

it('starts a drag when the handle is held', async () => {
  await userEvent.longPress(await renderHandle(), { duration: 200 });

  expect(mockDrag).toHaveBeenCalledTimes(1);
});
