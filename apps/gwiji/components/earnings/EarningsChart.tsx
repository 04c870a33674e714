import { type EarningsBucket, type EarningsPeriod, formatInteger, formatTzs } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { getPeriodStart } from '../../lib/wallet/months';
import { ThemedText } from '../common/ThemedText';
import { PeriodStepper } from '../wallet/PeriodStepper';
import { BarChart } from './BarChart';

const DATE_FORMATS: Record<
  EarningsPeriod,
  { axisPattern: string; axisInterval: number; fullPattern: string }
> = {
  week: { axisPattern: 'ddd', axisInterval: 1, fullPattern: 'ddd D MMM' },
  month: { axisPattern: 'D', axisInterval: 4, fullPattern: 'ddd D MMM' },
  year: { axisPattern: 'MMM', axisInterval: 2, fullPattern: 'MMM YYYY' },
};

/** The net of each day or month, and the amounts of the selected one. */
export function EarningsChart({ buckets, period }: { buckets: EarningsBucket[]; period: EarningsPeriod }) {
  const { t } = useTranslation();
  const { formatPattern } = useDateFormatter();
  const lastIndex = buckets.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const selectedBucket = buckets[selectedIndex];
  const { axisPattern, axisInterval, fullPattern } = DATE_FORMATS[period];
  const formatKey = (key: string, pattern: string) => formatPattern(getPeriodStart(key), pattern);

  const bars = buckets.map(({ key, netTzs }, index) => ({
    amountTzs: netTzs,
    axisLabel: (lastIndex - index) % axisInterval === 0 ? formatKey(key, axisPattern) : null,
    accessibilityLabel: t('earnings.barLabel', {
      date: formatKey(key, fullPattern),
      amount: formatTzs(netTzs),
    }),
  }));

  return (
    <>
      <BarChart bars={bars} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      {selectedBucket && (
        <PeriodStepper
          onEarlier={selectedIndex > 0 ? () => setSelectedIndex(selectedIndex - 1) : undefined}
          onLater={selectedIndex < lastIndex ? () => setSelectedIndex(selectedIndex + 1) : undefined}
        >
          <ThemedText
            variant="detailStrong"
            align="center"
          >{`${formatKey(selectedBucket.key, fullPattern)} · ${formatTzs(selectedBucket.netTzs)}`}</ThemedText>
          <ThemedText variant="caption" color="textSecondary" align="center">
            {t('earnings.barBreakdown', {
              gross: formatInteger(selectedBucket.grossTzs),
              fee: formatInteger(-selectedBucket.feeTzs),
            })}
          </ThemedText>
        </PeriodStepper>
      )}
    </>
  );
}
