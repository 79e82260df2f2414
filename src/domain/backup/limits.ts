import { BackupError } from './backup-error';

const LIMITS = {
  /** With `entryCount`, this keeps a backup within the zip format's 32-bit fields. */
  totalBytes: 4_000_000_000,
  entryCount: 65_000,
  /** One entry at a time is held in memory. */
  entryBytes: 16_000_000,
  /** SQLite stages the records in memory. */
  recordBytes: 256_000_000,
};

export function assertWithinLimit(name: keyof typeof LIMITS, value: number): void {
  if (value > LIMITS[name]) {
    throw new BackupError('too-large', `${name} must be at most ${LIMITS[name]}, received ${value}`);
  }
}
