import { createMemoryFiles } from '@/dev/memoryFiles';
import type { FileService } from '@/lib/services/types';
import { memoizeByReference } from '@/lib/utils/memoize';

const PDF_FIRST_BYTE = '%'.charCodeAt(0);

function createBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes.slice()], {
    type: bytes[0] === PDF_FIRST_BYTE ? 'application/pdf' : 'image/jpeg',
  });
}

const getObjectUrl = memoizeByReference((bytes: Uint8Array) =>
  URL.createObjectURL(createBlob(bytes)),
);

/** Files held in memory and mirrored to Cache Storage, so they survive a reload. */
export async function loadPreviewFiles(rootName: 'documents' | 'cache'): Promise<FileService> {
  const cache = await caches.open(rootName);
  const bytesByPath = new Map<string, Uint8Array>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
    if (response) bytesByPath.set(path, new Uint8Array(await response.arrayBuffer()));
  }

  const mirrorChange = (path: string, bytes: Uint8Array | null): Promise<unknown> => {
    const url = `/${encodeURIComponent(path)}`;
    return bytes ? cache.put(url, new Response(createBlob(bytes))) : cache.delete(url);
  };
  return {
    ...createMemoryFiles({ bytesByPath, onChange: mirrorChange }),
    getUri: (path) => getObjectUrl(bytesByPath.get(path) ?? new Uint8Array()),
  };
}
