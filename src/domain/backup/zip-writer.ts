import { Zip, ZipPassThrough } from 'fflate';
import { assertWithinLimit } from './limits';

export type ZipWriter = ReturnType<typeof createZipWriter>;

/** Entries are stored uncompressed: JPEGs do not shrink, and deflating the records is slow without a JIT. */
export function createZipWriter(output: { writeBytes(bytes: Uint8Array): void }) {
  const pendingChunks: Uint8Array[] = [];
  let byteCount = 0;
  let entryCount = 0;

  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  function writePendingChunks(): void {
    for (const chunk of pendingChunks.splice(0)) {
      byteCount += chunk.length;
      assertWithinLimit('totalBytes', byteCount);
      output.writeBytes(chunk);
    }
  }

  return {
    addEntry(name: string, bytes: Uint8Array): void {
      entryCount += 1;
      assertWithinLimit('entryCount', entryCount);
      assertWithinLimit('entryBytes', bytes.length);
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      writePendingChunks();
    },

    writeDirectory(): void {
      zip.end();
      writePendingChunks();
    },
  };
}
