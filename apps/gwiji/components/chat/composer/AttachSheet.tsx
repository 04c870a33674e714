import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, type ColorName } from '../../../constants/theme';
import type { PickerName } from '../../../hooks/chat/useMediaPicker';
import { createThemedStyles } from '../../../hooks/common/useTheme';
import { BottomSheet, type SheetProps } from '../../common/BottomSheet';
import { IconCircle } from '../../common/IconCircle';
import type { IconName } from '../../common/ThemedIcon';
import { ThemedText } from '../../common/ThemedText';
import { Touchable } from '../../common/Touchable';

export type AttachOption = PickerName | 'announcement' | 'savedReply';

const OPTION_ICONS: Record<AttachOption, { icon: IconName; color: ColorName }> = {
  cameraPhoto: { icon: 'camera-outline', color: 'accentText' },
  libraryPhoto: { icon: 'image-outline', color: 'accentText' },
  cameraClip: { icon: 'video-outline', color: 'info' },
  libraryClip: { icon: 'play-box-outline', color: 'info' },
  file: { icon: 'file-document-outline', color: 'avatarViolet' },
  announcement: { icon: 'bullhorn-outline', color: 'avatarViolet' },
  savedReply: { icon: 'text-box-outline', color: 'success' },
};

interface AttachSheetProps extends SheetProps {
  options: AttachOption[];
  isPickerDenied(pickerName: PickerName): boolean;
  onSelect(option: AttachOption): void;
}

export function AttachSheet({ options, isPickerDenied, onSelect, onDismiss }: AttachSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <BottomSheet title={t('chat.composer.attach')} onDismiss={onDismiss}>
      <View style={styles.grid}>
        {options.map((option) => {
          const isDenied = option !== 'announcement' && option !== 'savedReply' && isPickerDenied(option);
          return (
            <Touchable key={option} onPress={() => onSelect(option)} style={styles.option}>
              {isDenied ? (
                <IconCircle icon="lock-outline" color="textSecondary" />
              ) : (
                <IconCircle {...OPTION_ICONS[option]} />
              )}
              <ThemedText
                variant="detailStrong"
                color={isDenied ? 'textSecondary' : 'textPrimary'}
                style={styles.label}
              >
                {t(`chat.composer.options.${option}`)}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexBasis: '45%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  label: { flex: 1 },
}));
