import {
  type LiveActivityConfig,
  type LiveActivityState,
  startActivity,
  stopActivity,
  updateActivity,
} from 'expo-live-activity';

import { COLORS } from '@/constants/colors';

import { hasErrorCode } from '../has-error-code';
import { formatElapsedTime } from './format-elapsed-time';
import type { LiveActivity } from './live-activity';
import type { KeyValueStorage } from '../storage/key-value-storage';

const ACTIVITY_ID_KEY = 'activityId';

// The name of an image in assets/liveActivity/.
const IMAGE_NAME = 'fox';

const CONFIG: LiveActivityConfig = {
  backgroundColor: COLORS.dark.surface,
  titleColor: COLORS.dark.text,
  subtitleColor: COLORS.dark.textMuted,
  progressViewTint: COLORS.dark.primary,
  progressViewLabelColor: COLORS.dark.primary,
  imagePosition: 'left',
  imageSize: { width: 44, height: 44 },
};

// elapsedTimer cannot pause, so a paused timer is static text and a resumed one starts later.
function buildState(title: string, elapsedMs: number, isRunning: boolean): LiveActivityState {
  const state = { title, imageName: IMAGE_NAME, dynamicIslandImageName: IMAGE_NAME };
  if (!isRunning) return { ...state, subtitle: `Paused after ${formatElapsedTime(elapsedMs)}` };
  const elapsedTimer = { startDate: Date.now() - elapsedMs };
  return { ...state, subtitle: 'Reading', progressBar: { elapsedTimer } };
}

/** Returns false when the reader or the system has already removed the activity. */
function tryChangeActivity(change: () => void): boolean {
  try {
    change();
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_ACTIVITY_NOT_FOUND')) return false;
    throw error;
  }
}

function showActivity(storage: KeyValueStorage, state: LiveActivityState): void {
  const activityId = storage.getString(ACTIVITY_ID_KEY);
  if (activityId && tryChangeActivity(() => void updateActivity(activityId, state))) return;
  try {
    const newActivityId = startActivity(state, CONFIG);
    if (newActivityId) storage.set(ACTIVITY_ID_KEY, newActivityId);
  } catch (error) {
    if (!hasErrorCode(error, 'ERR_LIVE_ACTIVITIES_NOT_ENABLED')) throw error;
  }
}

function endActivity(storage: KeyValueStorage): void {
  const activityId = storage.getString(ACTIVITY_ID_KEY);
  if (!activityId) return;
  tryChangeActivity(() => void stopActivity(activityId, { title: 'Timer stopped' }));
  storage.remove(ACTIVITY_ID_KEY);
}

/** An activity outlives the process, so `storage` keeps its ID for the next launch. */
export function createIosLiveActivity(storage: KeyValueStorage): LiveActivity {
  // The library is synchronous. A promise executor turns its exceptions into rejections.
  return {
    showTimer: (title, elapsedMs, isRunning) =>
      new Promise((resolve) => {
        showActivity(storage, buildState(title, elapsedMs, isRunning));
        resolve();
      }),
    endTimer: () =>
      new Promise((resolve) => {
        endActivity(storage);
        resolve();
      }),
  };
}
