import { startActivity, stopActivity, updateActivity } from 'expo-live-activity';

import { MemoryStorage } from '@dev/stand-ins/memory-storage';
import { NOW } from '@test/builders/change-context';
import { createCodedError } from '@test/fakes/create-coded-error';

import { createIosLiveActivity } from '../ios-live-activity';

jest.mock('expo-live-activity', () => ({
  startActivity: jest.fn(() => 'activity-1'),
  stopActivity: jest.fn(),
  updateActivity: jest.fn(),
}));

function failNextCall(nativeFunction: unknown, code: string) {
  (nativeFunction as jest.Mock).mockImplementationOnce(() => {
    throw createCodedError(code);
  });
}

async function relaunchWithActivity() {
  const storage = new MemoryStorage();
  await createIosLiveActivity(storage).showTimer('Salt Roads', 0, true);
  jest.clearAllMocks();
  return createIosLiveActivity(storage);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
});

it('counts up from elapsedMs before now', async () => {
  await createIosLiveActivity(new MemoryStorage()).showTimer('Salt Roads', 90_000, true);

  expect(jest.mocked(startActivity).mock.lastCall?.[0]).toMatchObject({
    title: 'Salt Roads',
    progressBar: { elapsedTimer: { startDate: NOW.getTime() - 90_000 } },
  });
});

it('shows static text while paused', async () => {
  const liveActivity = await relaunchWithActivity();

  await liveActivity.showTimer('Salt Roads', 750_000, false);

  const state = jest.mocked(updateActivity).mock.lastCall?.[1];
  expect(state?.subtitle).toBe('Paused after 12 min');
  expect(state?.progressBar).toBeUndefined();
});

it('reuses the activity of an earlier launch', async () => {
  const liveActivity = await relaunchWithActivity();

  await liveActivity.showTimer('Salt Roads', 1000, true);

  expect(updateActivity).toHaveBeenCalledWith('activity-1', expect.anything());
  expect(startActivity).not.toHaveBeenCalled();
});

it('starts a new activity when the stored one was dismissed', async () => {
  const liveActivity = await relaunchWithActivity();
  failNextCall(updateActivity, 'ERR_ACTIVITY_NOT_FOUND');

  await liveActivity.showTimer('Salt Roads', 1000, true);

  expect(startActivity).toHaveBeenCalledTimes(1);
});

it('ends the activity of an earlier launch once', async () => {
  const liveActivity = await relaunchWithActivity();

  await liveActivity.endTimer();
  await liveActivity.endTimer();

  expect(jest.mocked(stopActivity).mock.calls).toEqual([['activity-1', expect.anything()]]);
});

it('resolves when live activities are turned off', async () => {
  failNextCall(startActivity, 'ERR_LIVE_ACTIVITIES_NOT_ENABLED');

  const result = createIosLiveActivity(new MemoryStorage()).showTimer('Salt Roads', 0, true);

  await expect(result).resolves.toBeUndefined();
});

it('rejects on any other native error', async () => {
  failNextCall(startActivity, 'ERR_UNEXPECTED');

  const result = createIosLiveActivity(new MemoryStorage()).showTimer('Salt Roads', 0, true);

  await expect(result).rejects.toThrow('ERR_UNEXPECTED');
});
