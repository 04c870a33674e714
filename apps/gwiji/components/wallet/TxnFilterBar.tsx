import type { WalletTxnType } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { ChoiceChip } from '../common/ChoiceChip';

const FILTER_TYPES = [undefined, 'payment', 'withdrawal', 'refund', 'fee', 'topUp'] as const;

interface TxnFilterBarProps {
  /** Undefined selects every type. */
  selectedType: WalletTxnType | undefined;
  onSelect(type: WalletTxnType | undefined): void;
}

export function TxnFilterBar({ selectedType, onSelect }: TxnFilterBarProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {FILTER_TYPES.map((type) => (
        <ChoiceChip
          key={type ?? 'all'}
          role="radio"
          label={t(`wallet.filters.${type ?? 'all'}`)}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -GUTTER, marginTop: -6, marginBottom: -8 },
  content: { gap: 8, paddingHorizontal: GUTTER },
});
