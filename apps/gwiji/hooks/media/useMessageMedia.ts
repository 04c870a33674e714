import { BYTES_PER_MEGABYTE, type ErrorCode } from '@gwiji/domain';
import { useStore } from 'zustand';
import type { ChatRow } from '../../lib/chat/chatRows';
import { useSession } from '../app/useSession';
import { useCachedMedia } from './useCachedMedia';
import { useStoredFileUri } from './useStoredFileUri';

/** Data is prepaid, so only photos and voice notes up to this size download without a tap. */
const MAX_AUTOMATIC_DOWNLOAD_BYTES = 2 * BYTES_PER_MEGABYTE;

export interface MessageMedia {
  /** Null while the media is not on the device. */
  uri: string | null;
  sizeBytes: number;
  transfer: { direction: 'upload' | 'download'; progress: number } | null;
  downloadError: ErrorCode | null;
  startDownload(): void;
  cancelTransfer(): void;
}

export function useMessageMedia({ id, content, outboxEntry }: ChatRow): MessageMedia {
  const { mediaCache, outbox } = useSession();
  const { type, sizeBytes = 0 } = content;
  const objectPath = outboxEntry ? null : (content.mediaUrl ?? null);
  const isAutomatic = (type === 'photo' || type === 'voice') && sizeBytes <= MAX_AUTOMATIC_DOWNLOAD_BYTES;
  const state = useCachedMedia(objectPath, isAutomatic ? 'automatic' : 'manual', content);
  const unsentUri = useStoredFileUri(outboxEntry?.filePath ?? null);
  const uploadProgress = useStore(outbox.uploadProgress, (fractions) => fractions[id]);

  function getTransfer(): MessageMedia['transfer'] {
    if (uploadProgress !== undefined) return { direction: 'upload', progress: uploadProgress };
    return state?.status === 'downloading' ? { direction: 'download', progress: state.progress } : null;
  }

  return {
    uri: state?.status === 'ready' ? state.uri : unsentUri,
    sizeBytes,
    transfer: getTransfer(),
    downloadError: state?.status === 'failed' ? state.errorCode : null,
    startDownload: () => objectPath && void mediaCache.fetchFile(objectPath, content),
    cancelTransfer: () => (objectPath ? mediaCache.cancelDownload(objectPath) : outbox.cancelUpload(id)),
  };
}
