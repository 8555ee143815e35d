import type { NotificationRequestInput } from 'expo-notifications';

import { NOW } from '@test/builders/change-context';

import { createAndroidLiveActivity } from '../android-live-activity';

const mockContentsById = new Map();
const mockPermission = { granted: true, canAskAgain: true };
const mockRequestPermissions = jest.fn(async () => mockPermission);

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => mockPermission,
  requestPermissionsAsync: () => mockRequestPermissions(),
  scheduleNotificationAsync: async ({ identifier, content }: NotificationRequestInput) =>
    mockContentsById.set(identifier, content),
  dismissNotificationAsync: async (identifier: string) => mockContentsById.delete(identifier),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  mockContentsById.clear();
  mockPermission.granted = true;
});

it.each([
  [0, true, /^Reading since \d/],
  [720_000, true, /^Reading · 12 min as of \d/],
  [720_000, false, /^Paused after 12 min$/],
  [20_000, false, /^Paused after less than a minute$/],
])(
  'posts an ongoing notification for elapsedMs %d, isRunning %s',
  async (elapsedMs, isRunning, body) => {
    await createAndroidLiveActivity().showTimer('Salt Roads', elapsedMs, isRunning);

    expect([...mockContentsById.values()]).toMatchObject([
      { title: 'Salt Roads', body: expect.stringMatching(body), sticky: true },
    ]);
  },
);

it('dismisses the notification of an earlier launch', async () => {
  await createAndroidLiveActivity().showTimer('Salt Roads', 0, true);

  await createAndroidLiveActivity().endTimer();

  expect(mockContentsById.size).toBe(0);
});

it('leaves no notification when end follows an unfinished show', async () => {
  const liveActivity = createAndroidLiveActivity();

  await Promise.all([liveActivity.showTimer('Salt Roads', 0, true), liveActivity.endTimer()]);

  expect(mockContentsById.size).toBe(0);
});

it('posts nothing without permission', async () => {
  mockPermission.granted = false;

  await createAndroidLiveActivity().showTimer('Salt Roads', 0, true);

  expect(mockContentsById.size).toBe(0);
});

it('requests permission once per launch', async () => {
  mockPermission.granted = false;
  const liveActivity = createAndroidLiveActivity();

  await liveActivity.showTimer('Salt Roads', 0, true);
  await liveActivity.showTimer('Salt Roads', 1000, false);

  expect(mockRequestPermissions).toHaveBeenCalledTimes(1);
});
