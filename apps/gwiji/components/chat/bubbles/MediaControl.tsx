import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MessageMedia } from '../../../hooks/media/useMessageMedia';
import { formatFileSize } from '../../../lib/media/formatting';
import { Touchable } from '../../common/Touchable';

interface MediaControlProps extends PropsWithChildren {
  media: MessageMedia;
  openLabel: string;
  accessibilityHint?: string;
  onOpen(uri: string): unknown;
  onLongPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A button that cancels the transfer of `media`, downloads it or opens it, whichever comes next. */
export function MediaControl({ media, openLabel, onOpen, ...touchableProps }: MediaControlProps) {
  const { t } = useTranslation();
  const { uri, transfer, sizeBytes } = media;

  if (transfer) {
    return (
      <Touchable
        aria-label={t(`chat.transfer.cancel.${transfer.direction}`)}
        onPress={media.cancelTransfer}
        {...touchableProps}
      />
    );
  }
  if (uri) return <Touchable aria-label={openLabel} onPress={() => onOpen(uri)} {...touchableProps} />;
  return (
    <Touchable
      aria-label={t('chat.transfer.download', { size: formatFileSize(sizeBytes) })}
      onPress={media.startDownload}
      {...touchableProps}
    />
  );
}

/** Returns `840 KB`, or `40% of 840 KB` during a transfer. */
export function useSizeLabel({ transfer, sizeBytes }: MessageMedia): string {
  const { t } = useTranslation();
  const size = formatFileSize(sizeBytes);
  return transfer
    ? t('chat.transfer.progress', { percent: Math.round(transfer.progress * 100), size })
    : size;
}
