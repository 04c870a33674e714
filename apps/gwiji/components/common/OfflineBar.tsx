import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { useLastUpdateTime } from '../../hooks/common/useLastUpdateTime';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export function OfflineBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatListTime } = useDateFormatter();
  const lastUpdateTime = useLastUpdateTime();
  useAnnouncement(t('common.offline'));

  return (
    <View aria-live="polite" style={styles.bar}>
      <ThemedIcon name="cloud-off-outline" size={16} />
      <ThemedText variant="detail" color="textSecondary" style={styles.text}>
        {lastUpdateTime
          ? t('common.offlineSince', { time: formatListTime(lastUpdateTime) })
          : t('common.offline')}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1 },
}));
