import { z } from 'zod';
import { BackupError } from './backup-error';
import { BACKUP_VERSION } from './versions';

export const MANIFEST_ENTRY_NAME = 'manifest.json';

const FORMAT_NAME = 'fuel-route-planner-backup';
const MAX_EPOCH_MS = Date.parse('9999-01-01');

/** The fields that every version keeps, so that an older app can tell a newer backup from a foreign file. */
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

const countSchema = z.int().nonnegative();

const manifestSchema = headerSchema.extend({
  /** Epoch ms. */
  createdAt: z.int().min(0).max(MAX_EPOCH_MS),
  vehicleCount: countSchema,
  tripCount: countSchema,
  expenseCount: countSchema,
  photoCount: countSchema,
  pageEntryNames: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function createManifest(contents: Omit<Manifest, 'format' | 'version'>): Manifest {
  return { format: FORMAT_NAME, version: BACKUP_VERSION, ...contents };
}

export function parseManifest(json: unknown): Manifest {
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new BackupError('foreign-file', `format must be ${FORMAT_NAME}`);
  if (header.version > BACKUP_VERSION) {
    throw new BackupError(
      'newer-version',
      `version must be at most ${BACKUP_VERSION}, received ${header.version}`,
    );
  }
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw new BackupError('damaged-file', 'The manifest does not match its schema');
  return manifest;
}
