import { once } from 'node:events';

export default async function stopBackend() {
  const wasRunning = globalThis.backendProcess.kill();
  if (wasRunning) await once(globalThis.backendProcess, 'exit');
}
