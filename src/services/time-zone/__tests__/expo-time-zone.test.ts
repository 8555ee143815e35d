import { reloadAppAsync } from 'expo';
import { type Calendar, getCalendars } from 'expo-localization';

import { createExpoTimeZone } from '../expo-time-zone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setDeviceZone(timeZone: string) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone } as Calendar]);
}

beforeEach(() => {
  jest.clearAllMocks();
  setDeviceZone('Europe/London');
});

it('reloads the app after the zone changes', async () => {
  const timeZone = createExpoTimeZone();
  setDeviceZone('Asia/Tokyo');

  await timeZone.reloadAppIfChanged();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload the app in the launch zone', async () => {
  await createExpoTimeZone().reloadAppIfChanged();

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
