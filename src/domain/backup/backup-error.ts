export type BackupErrorCode = 'notBackup' | 'corrupt' | 'newerVersion' | 'tooLarge';

/** A backup cannot be read or written. The library is unchanged. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    cause?: unknown,
  ) {
    super(`Backup rejected with code ${code}`, { cause });
    this.name = 'BackupError';
  }
}
