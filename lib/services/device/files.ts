import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileService } from '../types';

function createFileService(rootName: 'document' | 'cache'): FileService {
  const getFile = (path: string): File => new File(Paths[rootName], path);
  const getDirectory = (path: string): Directory => new Directory(Paths[rootName], path);

  return {
    getUri: (path) => getFile(path).uri,
    hasFile: (path) => getFile(path).exists,
    readBytes: (path) => getFile(path).bytes(),

    async writeBytes(path, bytes) {
      const file = getFile(path);
      file.create({ intermediates: true, overwrite: true });
      try {
        file.write(bytes);
        // Android makes a single write call, which stops short without an error when storage fills.
        if (file.size < bytes.length)
          throw new Error(`Only ${file.size} of ${bytes.length} bytes were written to "${path}".`);
      } catch (error) {
        // With storage full, `hasFile` must not report the partial file.
        file.delete();
        throw error;
      }
    },

    getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : 0;
    },

    openReader(path) {
      const handle = getFile(path).open(FileMode.ReadOnly);
      return {
        readBytes(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: () => handle.close(),
      };
    },

    openWriter(path) {
      const file = getFile(path);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return { appendBytes: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
    },

    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },

    async deleteDirectory(path) {
      const directory = getDirectory(path);
      if (directory.exists) directory.delete();
    },

    async copyDirectory(sourcePath, destinationPath) {
      const source = getDirectory(sourcePath);
      if (!source.exists) return;
      const destination = getDirectory(destinationPath);
      destination.create({ intermediates: true, idempotent: true });
      for (const entry of source.list()) await entry.copy(destination);
    },

    async listNames(directoryPath) {
      const directory = getDirectory(directoryPath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
  };
}

export const files = createFileService('document');
export const cache = createFileService('cache');

/** Reads a file that a native module wrote to the cache directory, and deletes it. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
