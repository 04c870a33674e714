import { formatTzs } from '@gwiji/domain';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { ThemedText } from '../common/ThemedText';

/** The value moves to its own line when it does not fit beside the label. */
function LabelledRow({ label, isTotal, children }: PropsWithChildren<{ label: string; isTotal?: boolean }>) {
  return (
    <View accessible style={styles.row}>
      <ThemedText variant={isTotal ? 'bodyStrong' : 'body'} color={isTotal ? 'textPrimary' : 'textSecondary'}>
        {label}
      </ThemedText>
      <View style={styles.value}>{children}</View>
    </View>
  );
}

export function ValueRow({ label, value, detail }: { label: string; value: string; detail?: string }) {
  return (
    <LabelledRow label={label}>
      <ThemedText variant="bodyStrong" align="right">
        {value}
        {detail ? <ThemedText variant="detail" color="textSecondary">{` · ${detail}`}</ThemedText> : null}
      </ThemedText>
    </LabelledRow>
  );
}

export function AmountRow({
  label,
  amountTzs,
  isTotal,
}: {
  label: string;
  amountTzs: number;
  isTotal?: boolean;
}) {
  return (
    <LabelledRow label={label} isTotal={isTotal}>
      <ThemedText variant="amount" align="right" color={isTotal && amountTzs > 0 ? 'success' : 'textPrimary'}>
        {formatTzs(amountTzs)}
      </ThemedText>
    </LabelledRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, paddingVertical: 11 },
  value: { flexGrow: 1, flexShrink: 1 },
});
