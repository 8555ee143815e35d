import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { TimeZone } from './time-zone';

function getZoneName(): string | null {
  return getCalendars()[0].timeZone;
}

export function createExpoTimeZone(): TimeZone {
  const launchZoneName = getZoneName();
  return {
    async reloadAppIfChanged() {
      if (getZoneName() !== launchZoneName) await reloadAppAsync('Time zone changed');
    },
  };
}
