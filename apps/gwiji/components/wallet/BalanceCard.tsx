import { formatTzs, getAvailableTzs, MIN_WITHDRAWAL_TZS, type Wallet } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createTint, GUTTER, RADIUS } from '../../constants/theme';
import { useIsOnline, usePreference } from '../../hooks/app/useRuntime';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { useWallet } from '../../hooks/wallet/useWallet';
import { AccentGlow } from '../common/AccentGlow';
import { IconAction } from '../common/IconAction';
import { SkeletonShape } from '../common/Skeleton';
import { SurfaceCard } from '../common/SurfaceCard';
import { ThemedButton } from '../common/ThemedButton';
import { ThemedText } from '../common/ThemedText';
import { TintedBanner } from '../common/TintedBanner';
import { LargeAmount } from './LargeAmount';

const HIDDEN_AMOUNT = '••••••';

function BalanceAmounts({ wallet, isHidden }: { wallet: Wallet; isHidden: boolean }) {
  const { t } = useTranslation();
  const hiddenText = `${t('common.currency')} ${HIDDEN_AMOUNT}`;
  return (
    <>
      {isHidden ? (
        <ThemedText role="img" aria-label={t('wallet.balanceHidden')} variant="amountLarge">
          {hiddenText}
        </ThemedText>
      ) : (
        <LargeAmount amountTzs={getAvailableTzs(wallet)} />
      )}
      {wallet.pendingTzs < 0 && (
        <ThemedText variant="detail" color="textSecondary">
          {t('wallet.pendingAmount', { amount: isHidden ? hiddenText : formatTzs(-wallet.pendingTzs) })}
        </ThemedText>
      )}
    </>
  );
}

export function BalanceCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { wallet, loadState } = useWallet();
  const [isHidden, setIsHidden] = usePreference('isBalanceHidden');
  const isNegative = wallet !== null && getAvailableTzs(wallet) < 0;
  const isBelowMinimum = wallet !== null && getAvailableTzs(wallet) < MIN_WITHDRAWAL_TZS;

  return (
    <>
      <SurfaceCard style={styles.card}>
        <AccentGlow corner="left" />
        <ThemedText variant="detail" color="textSecondary">
          {t(isNegative ? 'wallet.balance' : 'wallet.available')}
        </ThemedText>
        {wallet && <BalanceAmounts wallet={wallet} isHidden={isHidden} />}
        {!wallet && !loadState.errorCode && <SkeletonShape width="60%" height={44} />}
        {loadState.errorCode && (
          <ThemedText style={styles.unknownBalance}>{t('wallet.balanceUnknown')}</ThemedText>
        )}
        <View style={styles.visibilityToggle}>
          <IconAction
            icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
            label={t(isHidden ? 'wallet.showBalance' : 'wallet.hideBalance')}
            onPress={() => setIsHidden(!isHidden)}
          />
        </View>
        <ThemedButton
          variant={isBelowMinimum ? 'secondary' : 'primary'}
          icon="arrow-top-right"
          label={t('wallet.withdraw.title')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Withdraw')}
          style={styles.button}
        />
        {!isOnline && (
          <ThemedText variant="detail" color="textSecondary" align="center">
            {t('common.needsConnection')}
          </ThemedText>
        )}
      </SurfaceCard>
      {isNegative && !isHidden && (
        <TintedBanner icon="information-outline" color="info" title={t('wallet.negativeTitle')}>
          {t('wallet.negativeBody')}
        </TintedBanner>
      )}
    </>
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
  unknownBalance: { marginTop: 8 },
  visibilityToggle: { position: 'absolute', top: 4, right: 6 },
  button: { marginTop: 8 },
}));
