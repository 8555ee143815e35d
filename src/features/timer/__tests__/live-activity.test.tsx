import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@/domain/local-date';
import { buildReadingBook, buildRunningTimer } from '@test/builders/reading';
import { refundPro } from '@test/device-events';
import { openTimer, renderLogTab, stopTimerAtPage } from '@test/journeys/reading';
import { pressButton } from '@test/user-actions';

const book = buildReadingBook();
const timedLibrary = { books: [book], timer: buildRunningTimer(book, 24), isPro: true };

it('starts with the timer', async () => {
  const { services } = await renderLogTab({ books: [book], isPro: true });

  await openTimer();

  expect(services.liveActivity.state).toEqual({
    title: 'Salt Roads',
    elapsedMs: 0,
    isRunning: true,
  });
});

it('pauses with the timer', async () => {
  const { services } = await renderLogTab(timedLibrary);

  await pressButton('Pause timer');

  expect(services.liveActivity.state?.isRunning).toBe(false);
});

it('ends when the session is saved', async () => {
  const { services } = await renderLogTab(timedLibrary);
  await openTimer();

  await stopTimerAtPage(15);

  expect(services.liveActivity.state).toBeNull();
});

it('shows the elapsed time after a relaunch', async () => {
  const { restartApp, services } = await renderLogTab(timedLibrary);

  await restartApp(6 * MS_PER_MINUTE);

  expect(services.liveActivity.state?.elapsedMs).toBe(30 * MS_PER_MINUTE);
});

it('continues in the grace period', async () => {
  const { restartApp, services } = await renderLogTab(timedLibrary);
  await refundPro(services);

  await restartApp();

  expect(services.liveActivity.state?.isRunning).toBe(true);
});

it('is an upgrade prompt for a free reader', async () => {
  const { services } = await renderLogTab({ books: [book] });

  await openTimer();

  expect(services.liveActivity.state).toBeNull();
  expect(screen.getByRole('button', { name: 'Show on the lock screen' })).toBeOnTheScreen();
});

it('reports a failure to start', async () => {
  const { services } = await renderLogTab({ books: [book], isPro: true });
  jest
    .spyOn(services.liveActivity, 'showTimer')
    .mockRejectedValue(new Error('Activity limit exceeded'));

  await openTimer();

  expect(await screen.findByText("The lock screen didn't update")).toBeOnTheScreen();
});
