import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTROL_HEIGHT } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { useStatements } from '../../hooks/wallet/useStatements';
import { getPeriodStart } from '../../lib/wallet/months';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { IconAction } from '../common/IconAction';
import { LoadPlaceholder } from '../common/LoadPlaceholder';
import { OnlineActionButton } from '../common/OnlineActionButton';
import { SkeletonShape } from '../common/Skeleton';
import { ThemedText } from '../common/ThemedText';
import { PeriodStepper } from './PeriodStepper';

function StatementSheet({ onDismiss }: SheetProps) {
  const { t } = useTranslation();
  const { formatPattern } = useDateFormatter();
  const { monthKeys, loadState, sharing } = useStatements();
  const [monthAge, setMonthAge] = useState(0);
  const monthKey = monthKeys?.[monthAge];

  return (
    <BottomSheet title={t('wallet.statement.title')} onDismiss={onDismiss}>
      <ThemedText color="textSecondary">
        {t(monthKeys?.length === 0 ? 'wallet.statement.empty' : 'wallet.statement.body')}
      </ThemedText>
      {!monthKeys &&
        (loadState.errorCode ? (
          <LoadPlaceholder loadState={loadState} />
        ) : (
          <SkeletonShape width="100%" height={CONTROL_HEIGHT} />
        ))}
      {monthKey && (
        <>
          <PeriodStepper
            onEarlier={monthAge < monthKeys.length - 1 ? () => setMonthAge(monthAge + 1) : undefined}
            onLater={monthAge > 0 ? () => setMonthAge(monthAge - 1) : undefined}
          >
            <ThemedText variant="subtitle" align="center">
              {formatPattern(getPeriodStart(monthKey), 'MMMM YYYY')}
            </ThemedText>
          </PeriodStepper>
          <OnlineActionButton
            label={t('wallet.statement.share')}
            action={sharing}
            onPress={() => sharing.runAction(monthKey)}
          />
        </>
      )}
    </BottomSheet>
  );
}

export function StatementAction() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconAction
        icon="tray-arrow-down"
        label={t('wallet.statement.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StatementSheet onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
