// Keeps the end-to-end servers running, so that successive Playwright runs reuse them.
import { concurrently } from 'concurrently';

import { SERVER_COMMANDS } from './servers';

concurrently(SERVER_COMMANDS, { killOthersOn: ['failure', 'success'] }).result.catch(() => {
  process.exitCode = 1;
});
