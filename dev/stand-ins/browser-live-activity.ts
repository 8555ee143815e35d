import type { LiveActivity } from '@/services/live-activity/live-activity';

import { logCall } from './log-call';

export function createBrowserLiveActivity(): LiveActivity {
  return {
    show: (...parameters) => logCall('liveActivity.show', ...parameters),
    end: () => logCall('liveActivity.end'),
  };
}
