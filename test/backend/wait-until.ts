import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 90_000;

export async function waitUntil(description: string, condition: () => boolean | Promise<boolean>) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
