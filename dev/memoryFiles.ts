import type { FileService } from '@/lib/services/types';

type Options = {
  bytesByPath?: Map<string, Uint8Array>;
  /** Called after each change; `bytes` is null for a deletion. */
  onChange?: (path: string, bytes: Uint8Array | null) => Promise<unknown>;
};

/** A file service over a Map, for the browser preview and for tests. */
export function createMemoryFiles({
  bytesByPath = new Map(),
  onChange,
}: Options = {}): FileService {
  const listPaths = (directoryPath: string): string[] =>
    [...bytesByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  const files: FileService = {
    getUri: (path) => `file:///documents/${path}`,
    hasFile: (path) => bytesByPath.has(path),

    async readBytes(path) {
      const bytes = bytesByPath.get(path);
      if (!bytes) throw new Error(`No file exists at path "${path}".`);
      return bytes;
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
