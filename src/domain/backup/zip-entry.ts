import { Inflate, ZipPassThrough } from 'fflate';
import { BackupError } from './backup-error';
import { assertWithinLimit } from './limits';
import { readCompressedBytes, type ZipEntry, type ZipFile } from './zip-directory';

const STORED = 0;
const DEFLATED = 8;

/** Deflate expands at most 1,032 times, so one chunk yields about 16 MB at worst. */
const INFLATE_CHUNK_BYTES = 16_384;

/** Stops at the first chunk that exceeds `byteCount`, which the file may understate. */
function inflateBytes(compressedBytes: Uint8Array, byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let outputOffset = 0;
  const stream = new Inflate((chunk) => {
    bytes.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  try {
    for (let start = 0; start < compressedBytes.length; start += INFLATE_CHUNK_BYTES) {
      const end = start + INFLATE_CHUNK_BYTES;
      stream.push(compressedBytes.subarray(start, end), end >= compressedBytes.length);
    }
  } catch {
    throw new BackupError('damaged-file', `The entry does not inflate to ${byteCount} bytes`);
  }
  return bytes;
}

/** fflate offers its CRC-32 only as a property of a zip entry. */
function calculateCrc(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/** Returns the verified contents of `entry`. */
export function readZipEntry(file: ZipFile, entry: ZipEntry): Uint8Array {
  const { compressionMethod, isEncrypted } = entry;
  if (isEncrypted || ![STORED, DEFLATED].includes(compressionMethod)) {
    throw new BackupError(
      'unsupported-zip',
      `Cannot read compressionMethod ${compressionMethod} with isEncrypted ${isEncrypted}`,
    );
  }
  assertWithinLimit('entryBytes', Math.max(entry.byteCount, entry.compressedByteCount));

  const compressedBytes = readCompressedBytes(file, entry);
  const bytes =
    compressionMethod === DEFLATED ? inflateBytes(compressedBytes, entry.byteCount) : compressedBytes;
  if (calculateCrc(bytes) !== entry.crc) {
    throw new BackupError('damaged-file', `The entry at offset ${entry.localHeaderOffset} fails its CRC`);
  }
  return bytes;
}
