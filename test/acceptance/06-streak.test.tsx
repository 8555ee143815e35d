import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/domain/local-date';

import { buildReadingBook } from '../builders/reading';
import { suspendApp } from '../device-events';
import { logPage, renderLogTab } from '../journeys/reading';
import { selectTab } from '../user-actions';

it('shows a streak of 3 in Stats after sessions on 3 consecutive days', async () => {
  await renderLogTab({ books: [buildReadingBook()] });
  await logPage(10);
  await suspendApp(MS_PER_DAY);
  await logPage(20);
  await suspendApp(MS_PER_DAY);
  await logPage(30);

  await selectTab('Stats');

  expect(await screen.findByLabelText('Current streak: 3 days')).toBeOnTheScreen();
});
