import { execSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { waitUntil } from './wait-until';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Describes one instance of run_backend.py. The caller starts and stops it. */
export class FlaskBackend {
  readonly baseUrl: string;
  readonly healthUrl: string;
  /** A shell command for REPOSITORY_ROOT. `exec` lets a signal for the shell reach Python. */
  readonly command: string;
  private readonly mailDirectory: string;

  constructor(port: number) {
    this.baseUrl = `http://127.0.0.1:${port}`;
    this.healthUrl = `${this.baseUrl}/health`;
    this.mailDirectory = `.cache/mail-${port}`;
    this.command = `PYTHONPATH=. exec poetry -C server run python ../test/backend/run_backend.py ${port} ../${this.mailDirectory}`;
  }

  renderPage(templateName: string) {
    const command = `PYTHONPATH=. poetry -C server run python ../test/backend/render_page.py ${templateName}`;
    return execSync(command, { cwd: REPOSITORY_ROOT, encoding: 'utf8' });
  }

  /** Waits for a sign-in mail to `email` and deletes it, so that the next call reads a newer one. */
  async readMailedCode(email: string) {
    const mailPath = path.join(REPOSITORY_ROOT, this.mailDirectory, `${email.toLowerCase()}.eml`);
    await waitUntil(`a mail to ${email} arrives`, () => existsSync(mailPath));
    const code = /^Subject: .*?(\d{6})/m.exec(readFileSync(mailPath, 'utf8'))?.[1];
    rmSync(mailPath);
    if (code === undefined) throw new Error(`The mail to ${email} has no code in its subject`);
    return code;
  }
}
