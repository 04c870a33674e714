import {
  EARNINGS_SOURCES,
  type EarningsPeriod,
  type EarningsSummary,
  formatInteger,
  formatSignedInteger,
} from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { StateMessage } from '../common/StateMessage';
import { SurfaceCard } from '../common/SurfaceCard';
import { ThemedText } from '../common/ThemedText';
import { TintedPill } from '../common/TintedPill';
import { LargeAmount } from '../wallet/LargeAmount';
import { EarningsChart } from './EarningsChart';

function AmountStat({ label, amountTzs }: { label: string; amountTzs: number }) {
  return (
    <View accessible>
      <ThemedText variant="detail" color="textSecondary">
        {label}
      </ThemedText>
      <ThemedText variant="amount">{formatInteger(amountTzs)}</ThemedText>
    </View>
  );
}

function ChangePill({ changePercent, period }: { changePercent: number; period: EarningsPeriod }) {
  const { t } = useTranslation();
  const change = `${formatSignedInteger(changePercent)}%`;
  const isDecrease = changePercent < 0;
  return (
    <View accessible style={styles.change}>
      <TintedPill
        label={change}
        icon={isDecrease ? 'arrow-bottom-right' : 'arrow-top-right'}
        color={isDecrease ? 'danger' : 'success'}
      />
      <ThemedText variant="detail" color="textSecondary">
        {t(`earnings.comparisons.${period}`)}
      </ThemedText>
    </View>
  );
}

export function EarningsOverview({ summary, period }: { summary: EarningsSummary; period: EarningsPeriod }) {
  const { t } = useTranslation();
  const { total, buckets, changePercent } = summary;
  return (
    <>
      <SurfaceCard style={styles.card}>
        <View>
          <ThemedText variant="detail" color="textSecondary">
            {t('earnings.netEarnings')}
          </ThemedText>
          <LargeAmount amountTzs={total.netTzs} />
          {changePercent !== null && <ChangePill changePercent={changePercent} period={period} />}
        </View>
        {total.grossTzs > 0 ? (
          <EarningsChart key={period} buckets={buckets} period={period} />
        ) : (
          <StateMessage
            icon="chart-box-outline"
            title={t('earnings.emptyTitle')}
            body={t('earnings.emptyBody')}
          />
        )}
        <View style={styles.statRow}>
          <AmountStat label={t('wallet.amounts.gross')} amountTzs={total.grossTzs} />
          <AmountStat label={t('wallet.amounts.fee')} amountTzs={-total.feeTzs} />
          <AmountStat label={t('wallet.amounts.net')} amountTzs={total.netTzs} />
        </View>
      </SurfaceCard>
      <View style={styles.statRow}>
        {EARNINGS_SOURCES.map((source) => (
          <SurfaceCard key={source} style={styles.sourceTile}>
            <AmountStat label={t(`earnings.sources.${source}`)} amountTzs={total.netTzsBySource[source]} />
          </SurfaceCard>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, marginTop: 2 },
  statRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  sourceTile: { flexGrow: 1, minWidth: '30%', paddingHorizontal: GAP, paddingVertical: 10 },
});
