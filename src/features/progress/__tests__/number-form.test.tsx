import { renderAsync } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { z } from 'zod';

import { advanceTime } from '@test/device-events';

import { NumberForm } from '../components/number-form';

it('sends the focus command on mount', async () => {
  jest.useFakeTimers();

  await renderAsync(
    <NumberForm
      label="Minutes"
      hint="Time spent reading"
      schema={z.string().transform(Number)}
      initialValue={845}
      onSubmit={jest.fn()}
      onCancel={jest.fn()}
    />,
  );
  await advanceTime(0);

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
