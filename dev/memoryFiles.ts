import type { FileService } from '@/lib/services/types';

type Options = {
  bytesByPath?: Map<string, Uint8Array>;
  /** Called after each change; `bytes` is null for a deletion. */
  onChange?: (path: string, bytes: Uint8Array | null) => Promise<unknown>;
};

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** A file service over a Map, for the browser preview and for tests. */
export function createMemoryFiles({
  bytesByPath = new Map(),
  onChange,
}: Options = {}): FileService {
  const listPaths = (directoryPath: string): string[] =>
    [...bytesByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  const getBytes = (path: string): Uint8Array => {
    const bytes = bytesByPath.get(path);
    if (!bytes) throw new Error(`No file exists at path "${path}".`);
    return bytes;
  };

  const files: FileService = {
    getUri: (path) => `file:///documents/${path}`,
    hasFile: (path) => bytesByPath.has(path),
    readBytes: async (path) => getBytes(path),
    getSize: (path) => bytesByPath.get(path)?.length ?? 0,

    openReader(path) {
      const bytes = getBytes(path);
      return {
        readBytes: (offset, length) => bytes.slice(offset, offset + length),
        close: () => undefined,
      };
    },

    openWriter(path) {
      const chunks: Uint8Array[] = [];
      bytesByPath.set(path, new Uint8Array());
      return {
        appendBytes: (bytes) => void chunks.push(bytes),
        close: () => void files.writeBytes(path, concatenateChunks(chunks)),
      };
    },

    async writeBytes(path, bytes) {
      bytesByPath.set(path, bytes);
      await onChange?.(path, bytes);
    },

    async deleteFile(path) {
      bytesByPath.delete(path);
      await onChange?.(path, null);
    },

    async deleteDirectory(directoryPath) {
      await Promise.all(listPaths(directoryPath).map((path) => files.deleteFile(path)));
    },

    async copyDirectory(sourcePath, destinationPath) {
      for (const path of listPaths(sourcePath)) {
        await files.writeBytes(
          destinationPath + path.slice(sourcePath.length),
          await files.readBytes(path),
        );
      }
    },

    async listNames(directoryPath) {
      const names = listPaths(directoryPath).map(
        (path) => path.slice(directoryPath.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
  };
  return files;
}
