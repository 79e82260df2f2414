/** Writes the fixture of the current backup version, which every later release must restore. */
import { writeFileSync } from 'node:fs';
import { BACKUP_VERSION } from '../src/domain/backup/versions';
import { createBackupFile, createSampleApp, getFixturePath } from '../test/support/backup';

async function writeFixture(): Promise<void> {
  writeFileSync(getFixturePath(BACKUP_VERSION), await createBackupFile(await createSampleApp()));
}

void writeFixture();
