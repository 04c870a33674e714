import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { GAP } from '../../constants/theme';
import type { LoadState } from '../../hooks/common/useLiveList';
import { useColors } from '../../hooks/common/useTheme';
import { Skeleton, type SkeletonLayout } from './Skeleton';
import { StateMessage } from './StateMessage';

export interface LoadPlaceholderProps {
  loadState: LoadState;
  layout?: SkeletonLayout;
}

/** Stands in for content that is not cached: a skeleton while it loads, and Try again when it cannot. */
export function LoadPlaceholder({
  loadState: { errorCode, retryNow },
  layout = 'cards',
}: LoadPlaceholderProps) {
  const { t } = useTranslation();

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

  return <Skeleton layout={layout} />;
}

/** The footer of a paged list. */
export function NextPageIndicator({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  return isLoading ? (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} style={styles.indicator} />
  ) : null;
}

const styles = StyleSheet.create({ indicator: { padding: GAP } });
