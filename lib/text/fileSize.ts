import { formatNumber } from './format';

const BYTES_PER_KILOBYTE = 1000;
export const BYTES_PER_MEGABYTE = 1_000_000;

/** "240 KB" or "1.2 MB", rounded up so that a size over a limit never reads as the limit. */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`
    : `${formatNumber(Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10, 1)} MB`;
}
