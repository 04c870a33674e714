import { PAYOUT_KINDS } from '@gwiji/domain';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OnlineActionButton } from '../../components/common/OnlineActionButton';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { BackBar } from '../../components/common/TitleBar';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { HolderConfirmation } from '../../components/wallet/HolderConfirmation';
import { PayoutMethodFields } from '../../components/wallet/PayoutMethodFields';
import { usePayoutMethodForm } from '../../hooks/wallet/usePayoutMethodForm';
import type { ScreenProps } from '../../navigation/routes';

export function AddPayoutMethodScreen({ route, navigation }: ScreenProps<'AddPayoutMethod'>) {
  const { t } = useTranslation();
  const {
    form,
    kind,
    isDirty,
    saving,
    savedMethod,
    selectKind,
    changeAccountNumber,
    saveMethod,
    returnToForm,
  } = usePayoutMethodForm();

  function leaveScreen(payoutMethodId: string): void {
    if (route.params.isForWithdrawal) navigation.popTo('Withdraw', { payoutMethodId });
    else navigation.goBack();
  }

  return (
    <ScreenFrame>
      <BackBar title={t('wallet.methods.addTitle')} />
      {savedMethod ? (
        <HolderConfirmation
          method={savedMethod}
          onConfirm={() => leaveScreen(savedMethod.payoutMethodId)}
          onRejected={returnToForm}
        />
      ) : (
        <>
          <ScrollContent
            footer={
              <OnlineActionButton label={t('wallet.methods.submit')} action={saving} onPress={saveMethod} />
            }
          >
            <SegmentedTabs
              tabs={PAYOUT_KINDS.map((value) => ({ value, label: t(`wallet.methods.kinds.${value}`) }))}
              selectedValue={kind}
              onSelect={selectKind}
            />
            <FormProvider {...form}>
              <PayoutMethodFields key={kind} kind={kind} onChangeAccountNumber={changeAccountNumber} />
            </FormProvider>
          </ScrollContent>
          <UnsavedChangesGuard isDirty={isDirty} />
        </>
      )}
    </ScreenFrame>
  );
}
