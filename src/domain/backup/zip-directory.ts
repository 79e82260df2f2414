/**
 * Reads a zip's central directory (PKWARE APPNOTE, section 4.3). fflate's readers expose no CRC, and they
 * either load the whole file or find the end of a stored entry by a signature that a photo may also contain.
 */
import { strFromU8 } from 'fflate';
import { BackupError } from './backup-error';
import { assertWithinLimit } from './limits';

export interface ZipFile {
  byteCount: number;
  readBytes(offset: number, length: number): Uint8Array;
}

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  compressedByteCount: number;
  byteCount: number;
  localHeaderOffset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_LENGTH = 0xffff;
/** Stands in a 32-bit field whose value is in a Zip64 record. */
const ZIP64_MARKER = 0xffffffff;

function readExactBytes(file: ZipFile, offset: number, length: number): Uint8Array {
  if (offset + length > file.byteCount) {
    throw new BackupError('damaged-file', `${length} bytes at offset ${offset} exceed the file`);
  }
  return file.readBytes(offset, length);
}

function readFields(file: ZipFile, offset: number, length: number) {
  const bytes = readExactBytes(file, offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    getUint16: (fieldOffset: number) => view.getUint16(fieldOffset, true),
    getUint32: (fieldOffset: number) => view.getUint32(fieldOffset, true),
  };
}

function readHeader(file: ZipFile, offset: number, { signature, length }: typeof LOCAL_HEADER) {
  const header = readFields(file, offset, length);
  if (header.getUint32(0) !== signature) {
    throw new BackupError('damaged-file', `No header signature at offset ${offset}`);
  }
  return header;
}

function rejectZip64(values: number[]): void {
  if (values.includes(ZIP64_MARKER)) throw new BackupError('unsupported-zip', 'Zip64 is not supported');
}

function readEndRecord(file: ZipFile): { entryCount: number; directoryOffset: number } {
  const tailLength = Math.min(file.byteCount, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = readFields(file, file.byteCount - tailLength, tailLength);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset) === END_RECORD.signature) {
      return { entryCount: tail.getUint16(offset + 10), directoryOffset: tail.getUint32(offset + 16) };
    }
  }
  const isTruncatedZip = readFields(file, 0, 4).getUint32(0) === LOCAL_HEADER.signature;
  throw new BackupError(isTruncatedZip ? 'damaged-file' : 'foreign-file', 'The file has no zip end record');
}

export function readZipDirectory(file: ZipFile): ZipEntry[] {
  assertWithinLimit('totalBytes', file.byteCount);
  const { entryCount, directoryOffset } = readEndRecord(file);
  rejectZip64([directoryOffset]);

  const entries: ZipEntry[] = [];
  let offset = directoryOffset;
  while (entries.length < entryCount) {
    const header = readHeader(file, offset, DIRECTORY_HEADER);
    const nameLength = header.getUint16(28);
    const extraAndCommentLength = header.getUint16(30) + header.getUint16(32);
    const name = strFromU8(readExactBytes(file, offset + DIRECTORY_HEADER.length, nameLength));
    const entry = {
      // Windows PowerShell writes backslashes.
      name: name.replaceAll('\\', '/'),
      isEncrypted: (header.getUint16(8) & 1) === 1,
      compressionMethod: header.getUint16(10),
      crc: header.getUint32(16),
      compressedByteCount: header.getUint32(20),
      byteCount: header.getUint32(24),
      localHeaderOffset: header.getUint32(42),
    };
    rejectZip64([entry.compressedByteCount, entry.byteCount, entry.localHeaderOffset]);
    entries.push(entry);
    offset += DIRECTORY_HEADER.length + nameLength + extraAndCommentLength;
  }
  return entries;
}

export function readCompressedBytes(file: ZipFile, entry: ZipEntry): Uint8Array {
  const header = readHeader(file, entry.localHeaderOffset, LOCAL_HEADER);
  const nameAndExtraLength = header.getUint16(26) + header.getUint16(28);
  const dataOffset = entry.localHeaderOffset + LOCAL_HEADER.length + nameAndExtraLength;
  return readExactBytes(file, dataOffset, entry.compressedByteCount);
}
