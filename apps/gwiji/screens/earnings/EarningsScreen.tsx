import { EARNINGS_PERIODS, type EarningsPeriod } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EarnedCallsSection } from '../../components/calls/EarnedCallsSection';
import { LoadPlaceholder } from '../../components/common/LoadPlaceholder';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { TitleBar } from '../../components/common/TitleBar';
import { EarningsOverview } from '../../components/earnings/EarningsOverview';
import { StatementAction } from '../../components/wallet/StatementAction';
import { useEarnings } from '../../hooks/earnings/useEarnings';

export function EarningsScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<EarningsPeriod>('week');
  const { summary, loadState } = useEarnings(period);
  return (
    <ScreenFrame>
      <TitleBar title={t('earnings.title')}>
        <StatementAction />
      </TitleBar>
      <ScrollContent>
        <SegmentedTabs
          tabs={EARNINGS_PERIODS.map((value) => ({ value, label: t(`earnings.periods.${value}`) }))}
          selectedValue={period}
          onSelect={setPeriod}
        />
        {summary ? (
          <EarningsOverview summary={summary} period={period} />
        ) : (
          <LoadPlaceholder layout="chart" loadState={loadState} />
        )}
        {summary && <EarnedCallsSection />}
      </ScrollContent>
    </ScreenFrame>
  );
}
