// Streams uncompressed zip entries. fflate writes them. Its streaming reader cannot read them back:
// it ends such an entry at the first bytes that look like a zip signature, which a photo can hold,
// and it verifies no checksum. So entries are located here, through the central directory.
// The checksum comes from crc-32, which is twice as fast as fflate's without a JIT.
import { buf as updateCrc } from 'crc-32';
import { strFromU8, Zip, type ZipInputFile } from 'fflate';

import type { FileReader, FileWriter } from '@/lib/services/types';

import { ArchiveRefusal, type EntrySize, validateEntryCount } from './format';
import type { AdvanceProgress } from './progress';

const CHUNK_BYTES = 256 * 1024;
const STORED_METHOD = 0;

// Signatures and fixed lengths from the zip specification, APPNOTE.TXT section 4.3.
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const ENCRYPTED_FLAG = 1;
const MAX_DIRECTORY_BYTES = 16_000_000;

export type ZipSource = EntrySize & { openReader(): FileReader };

export type ZipEntry = EntrySize & {
  /** Neither compressed nor encrypted. */
  isStored: boolean;
  crc: number;
  headerOffset: number;
};

/** Passes `sizeBytes` from `offset` to `onChunk`, and resolves to their CRC-32. */
async function streamRange(
  reader: FileReader,
  { offset, sizeBytes }: { offset: number; sizeBytes: number },
  onChunk: (chunk: Uint8Array) => void,
  advanceProgress: AdvanceProgress,
): Promise<number> {
  let crc = 0;
  for (let position = 0; position < sizeBytes; position += CHUNK_BYTES) {
    const chunk = readRange(reader, offset + position, Math.min(CHUNK_BYTES, sizeBytes - position));
    crc = updateCrc(chunk, crc);
    onChunk(chunk);
    await advanceProgress(chunk.length);
  }
  return crc;
}

function readRange(reader: FileReader, offset: number, length: number): Uint8Array {
  const bytes = reader.readBytes(offset, length);
  if (bytes.length < length) {
    throw new ArchiveRefusal(
      'corrupt',
      `The file ends within ${length} bytes of offset ${offset}.`,
    );
  }
  return bytes;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export async function writeZip(
  sources: ZipSource[],
  writer: FileWriter,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) writer.appendBytes(chunk);
  });
  for (const { name, sizeBytes, openReader } of sources) {
    const entry: ZipInputFile = {
      filename: name,
      size: sizeBytes,
      crc: 0,
      compression: STORED_METHOD,
    };
    zip.add(entry);
    const pushChunk = (chunk: Uint8Array, isFinal = false): void =>
      entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isFinal);
    const reader = openReader();
    try {
      entry.crc = await streamRange(reader, { offset: 0, sizeBytes }, pushChunk, advanceProgress);
    } finally {
      reader.close();
    }
    pushChunk(new Uint8Array(), true);
  }
  zip.end();
}

/** The name in the file's first header, or null if the file does not start as a zip does. */
export function readFirstEntryName(reader: FileReader): string | null {
  const header = createView(reader.readBytes(0, LOCAL_HEADER.length));
  if (header.byteLength < LOCAL_HEADER.length) return null;
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature) return null;
  return strFromU8(reader.readBytes(LOCAL_HEADER.length, header.getUint16(26, true)), true);
}

function readEndRecord(reader: FileReader, fileSizeBytes: number): DataView | null {
  const tailLength = Math.min(fileSizeBytes, END_RECORD.length + MAX_COMMENT_BYTES);
  const tail = readRange(reader, fileSizeBytes - tailLength, tailLength);
  const view = createView(tail);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset--) {
    if (view.getUint32(offset, true) !== END_RECORD.signature) continue;
    const recordLength = END_RECORD.length + view.getUint16(offset + 20, true);
    if (offset + recordLength === tailLength) return createView(tail.subarray(offset));
  }
  return null;
}

/** Returns null for a file that does not end as a zip does. */
export function listZipEntries(reader: FileReader, fileSizeBytes: number): ZipEntry[] | null {
  const endRecord = readEndRecord(reader, fileSizeBytes);
  if (!endRecord) return null;
  const entryCount = endRecord.getUint16(10, true);
  const directoryLength = endRecord.getUint32(12, true);
  validateEntryCount(entryCount);
  if (directoryLength > MAX_DIRECTORY_BYTES) {
    throw new ArchiveRefusal('corrupt', `The central directory has ${directoryLength} bytes.`);
  }
  const directory = readRange(reader, endRecord.getUint32(16, true), directoryLength);

  let offset = 0;
  return Array.from({ length: entryCount }, (_, index) => {
    const header = createView(directory.subarray(offset, offset + CENTRAL_HEADER.length));
    if (
      header.byteLength < CENTRAL_HEADER.length ||
      header.getUint32(0, true) !== CENTRAL_HEADER.signature
    ) {
      throw new ArchiveRefusal('corrupt', `Entry ${index} has no central header.`);
    }
    const nameOffset = offset + CENTRAL_HEADER.length;
    const nameEnd = nameOffset + header.getUint16(28, true);
    offset = nameEnd + header.getUint16(30, true) + header.getUint16(32, true);
    const isEncrypted = (header.getUint16(8, true) & ENCRYPTED_FLAG) !== 0;
    return {
      name: strFromU8(directory.subarray(nameOffset, nameEnd), true),
      isStored: header.getUint16(10, true) === STORED_METHOD && !isEncrypted,
      crc: header.getInt32(16, true),
      sizeBytes: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    };
  });
}

/** Passes a stored entry's bytes to `onChunk`, then refuses them if their checksum is wrong. */
export async function streamZipEntry(
  reader: FileReader,
  { name, sizeBytes, crc, headerOffset }: ZipEntry,
  onChunk: (chunk: Uint8Array) => void,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  const header = createView(readRange(reader, headerOffset, LOCAL_HEADER.length));
  const offset =
    headerOffset + LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  if ((await streamRange(reader, { offset, sizeBytes }, onChunk, advanceProgress)) !== crc) {
    throw new ArchiveRefusal('corrupt', `Entry "${name}" does not match its CRC-32.`);
  }
}
