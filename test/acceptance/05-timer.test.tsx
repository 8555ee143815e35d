import { MS_PER_MINUTE } from '@/domain/local-date';
import { buildBook } from '@test/builders/book';
import { suspendApp } from '@test/device-events';
import { openTimer, renderLogTab, stopTimerAtPage } from '@test/journeys/reading';

it('logs 2 minutes and 15 pages for a timer that ran in the background', async () => {
  const { readBook } = await renderLogTab({ books: [buildBook({ status: 'reading' })] });

  await openTimer();
  await suspendApp(2 * MS_PER_MINUTE);
  await stopTimerAtPage(15);

  expect(readBook()?.sessions).toMatchObject([{ startPage: 0, endPage: 15, minutes: 2 }]);
});
