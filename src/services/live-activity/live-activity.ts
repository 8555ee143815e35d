/**
 * The reading timer on the lock screen: a live activity on iOS, an ongoing notification on Android.
 * Both calls are idempotent, also across a relaunch, and do nothing where the reader has turned
 * the capability off.
 */
export interface LiveActivity {
  /** Call it at start, pause, resume and launch. The display needs no periodic update. */
  showTimer(title: string, elapsedMs: number, isRunning: boolean): Promise<void>;
  endTimer(): Promise<void>;
}
