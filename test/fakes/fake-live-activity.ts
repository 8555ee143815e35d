import type { LiveActivity } from '@/services/live-activity/live-activity';

export class FakeLiveActivity implements LiveActivity {
  /** What the lock screen shows. */
  state: { title: string; elapsedMs: number; isRunning: boolean } | null = null;

  async showTimer(title: string, elapsedMs: number, isRunning: boolean) {
    this.state = { title, elapsedMs, isRunning };
  }

  async endTimer() {
    this.state = null;
  }
}
