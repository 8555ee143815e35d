import { renderAsync } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from '@test/user-actions';

import { Stepper } from '../stepper';

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);

function YearStepper() {
  const [year, setYear] = useState('2026');
  return (
    <Stepper
      unitName="year"
      title={year}
      description="3 books"
      values={['2025', '2026']}
      value={year}
      onChange={setYear}
    />
  );
}

beforeEach(async () => {
  announceMock.mockClear();
  await renderAsync(<YearStepper />);
});

it('announces nothing on mount', () => {
  expect(announceMock).not.toHaveBeenCalled();
});

it('announces the selected value once', async () => {
  await pressButton('Previous year');

  expect(announceMock.mock.calls).toEqual([['2025. 3 books']]);
});
