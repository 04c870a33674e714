import { BYTES_PER_KILOBYTE, BYTES_PER_MEGABYTE } from '@gwiji/domain';

/** Formats 82 as `1:22`. */
export function formatMediaDuration(totalSeconds: number): string {
  const wholeSeconds = Math.floor(totalSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Formats as `840 KB` or `12.5 MB`. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < 1_000 ? `${kilobytes} KB` : `${Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
}
