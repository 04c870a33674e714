import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type DimensionValue } from 'react-native';
import { GAP, RADIUS } from '../../constants/theme';
import type { LoadState } from '../../hooks/common/useLiveList';
import { createThemedStyles, useColors } from '../../hooks/common/useTheme';
import { StateMessage } from './StateMessage';
import { SurfaceCard } from './SurfaceCard';

const SKELETON_ROW_COUNT = 4;

export function SkeletonShape({ width, height }: { width: DimensionValue; height: number }) {
  const styles = useStyles();
  return <View style={[styles.shape, { width, height }]} />;
}

/** Stands in for content that is not cached: a skeleton while it loads, and Try again when it cannot. */
export function LoadPlaceholder({ loadState: { errorCode, retryNow } }: { loadState: LoadState }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (errorCode) {
    return (
      <StateMessage
        icon={errorCode === 'unreachable' ? 'cloud-off-outline' : 'alert-circle-outline'}
        color="textSecondary"
        title={t('common.loadFailed')}
        body={t(`errors.${errorCode}`)}
        action={{ label: t('common.tryAgain'), onPress: retryNow }}
      />
    );
  }

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SurfaceCard key={index} style={styles.row}>
          <SkeletonShape width={44} height={44} />
          <View style={styles.lines}>
            <SkeletonShape width="50%" height={12} />
            <SkeletonShape width="85%" height={10} />
          </View>
        </SurfaceCard>
      ))}
    </View>
  );
}

/** The footer of a paged list. */
export function NextPageIndicator({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return isLoading ? (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} style={styles.indicator} />
  ) : null;
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  lines: { flex: 1, gap: 10 },
  shape: { borderRadius: RADIUS.pill, backgroundColor: colors.surfaceRaised },
  indicator: { padding: GAP },
}));
