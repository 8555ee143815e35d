import { spawn, type ChildProcess } from 'node:child_process';

// Jest does not apply moduleNameMapper to globalSetup.
import { FlaskBackend, REPOSITORY_ROOT } from '../../backend/flask-backend';
import { CONTRACT_API_PORT } from '../../backend/ports';
import { waitUntil } from '../../backend/wait-until';

declare global {
  var backendProcess: ChildProcess;
}

export default async function startBackend() {
  const { command, healthUrl } = new FlaskBackend(CONTRACT_API_PORT);
  if (await isHealthy(healthUrl)) {
    throw new Error(`Port ${CONTRACT_API_PORT} is in use. Stop that server or set E2E_BASE_PORT.`);
  }
  const child = spawn(command, { cwd: REPOSITORY_ROOT, shell: true, stdio: 'inherit' });
  globalThis.backendProcess = child;
  // Jest skips globalTeardown after a failed globalSetup.
  process.once('exit', () => child.kill());

  await waitUntil(`${healthUrl} responds`, () => {
    if (child.exitCode !== null) throw new Error(`The backend exited with code ${child.exitCode}`);
    return isHealthy(healthUrl);
  });
}

function isHealthy(healthUrl: string) {
  return fetch(healthUrl).then(
    (response) => response.ok,
    () => false,
  );
}
