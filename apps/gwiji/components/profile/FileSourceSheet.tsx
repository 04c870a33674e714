import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FileSource } from '../../hooks/profile/useFileUpload';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { MenuRow } from '../common/MenuRow';
import type { IconName } from '../common/ThemedIcon';

const SOURCE_ICONS: Record<FileSource, IconName> = {
  camera: 'camera-outline',
  library: 'image-outline',
  pdf: 'file-document-outline',
};

interface FileSourceSheetProps extends SheetProps {
  title: string;
  sources: FileSource[];
  onSelect(source: FileSource): unknown;
}

export function FileSourceSheet({ title, sources, onSelect, onDismiss }: FileSourceSheetProps) {
  const { t } = useTranslation();

  function selectSource(source: FileSource): void {
    onDismiss();
    onSelect(source);
  }

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <View>
        {sources.map((source) => (
          <MenuRow
            key={source}
            icon={SOURCE_ICONS[source]}
            title={t(`profile.upload.sources.${source}`)}
            onPress={() => selectSource(source)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
