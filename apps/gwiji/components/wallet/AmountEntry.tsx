import { formatInteger, formatTzs, MIN_WITHDRAWAL_TZS } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WithdrawalAmount } from '../../hooks/wallet/useWithdrawalAmount';
import { getShortcutAmounts } from '../../lib/wallet/amountInput';
import { ChoiceChip } from '../common/ChoiceChip';
import { type DisplayedError, ErrorMessage } from '../common/ErrorMessage';
import { ThemedText } from '../common/ThemedText';
import { AmountInput } from './AmountInput';

interface AmountEntryProps {
  amount: WithdrawalAmount;
  availableTzs: number;
  error: DisplayedError;
}

export function AmountEntry({ amount, availableTzs, error }: AmountEntryProps) {
  const { t } = useTranslation();
  const shortcuts = getShortcutAmounts(availableTzs).map((amountTzs) => ({
    amountTzs,
    label: formatInteger(amountTzs),
  }));
  if (availableTzs >= MIN_WITHDRAWAL_TZS)
    shortcuts.push({ amountTzs: availableTzs, label: t('wallet.withdraw.all') });

  return (
    <View>
      <AmountInput text={amount.text} onChangeText={amount.changeText} />
      <View style={styles.hints}>
        <ThemedText variant="detail" color="textSecondary">
          {t('wallet.withdraw.available', { amount: formatTzs(availableTzs) })}
        </ThemedText>
        <ErrorMessage error={error} />
        {!error && availableTzs < MIN_WITHDRAWAL_TZS && (
          <ThemedText variant="detail" color="textSecondary" align="center">
            {t('errors.withdrawalBelowMinimum')}
          </ThemedText>
        )}
      </View>
      <View style={styles.shortcuts}>
        {shortcuts.map(({ amountTzs, label }) => (
          <ChoiceChip
            key={amountTzs}
            label={label}
            isSelected={amountTzs === amount.amounts?.grossTzs}
            onPress={() => amount.selectAmount(amountTzs)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hints: { alignItems: 'center', gap: 6, paddingBottom: 8 },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
    marginHorizontal: -8,
  },
});
