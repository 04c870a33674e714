import { formatTzs, getAvailableTzs } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { createTint, GUTTER, RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { useWallet } from '../../hooks/wallet/useWallet';
import { AccentGlow } from '../common/AccentGlow';
import { SkeletonShape } from '../common/LoadPlaceholder';
import { SurfaceCard } from '../common/SurfaceCard';
import { ThemedText } from '../common/ThemedText';

export function BalanceCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const wallet = useWallet();
  return (
    <SurfaceCard style={styles.card}>
      <AccentGlow corner="left" />
      <ThemedText variant="detail" color="textSecondary">
        {t('wallet.balance')}
      </ThemedText>
      {wallet ? (
        <ThemedText variant="amountLarge" numberOfLines={1} adjustsFontSizeToFit>
          {formatTzs(getAvailableTzs(wallet))}
        </ThemedText>
      ) : (
        <SkeletonShape width="60%" height={44} />
      )}
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 4,
    padding: GUTTER + 2,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderColor: createTint(colors.accentText).borderColor,
  },
}));
