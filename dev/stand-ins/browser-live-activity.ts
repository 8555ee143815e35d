import type { LiveActivity } from '@/services/live-activity/live-activity';

import { logCall } from './log-call';

export function createBrowserLiveActivity(): LiveActivity {
  return {
    showTimer: (...parameters) => logCall('liveActivity.showTimer', ...parameters),
    endTimer: () => logCall('liveActivity.endTimer'),
  };
}
