import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BlockRow } from '../../components/accounts/BlockRow';
import { ReportFields } from '../../components/accounts/ReportFields';
import { OnlineActionButton } from '../../components/common/OnlineActionButton';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StateMessage } from '../../components/common/StateMessage';
import { RowGroup } from '../../components/common/SurfaceCard';
import { ThemedButton } from '../../components/common/ThemedButton';
import { ThemedText } from '../../components/common/ThemedText';
import { BackBar } from '../../components/common/TitleBar';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { useReportForm } from '../../hooks/accounts/useReportForm';
import type { ScreenProps } from '../../navigation/routes';

export function ReportScreen({ navigation, route: { params: target } }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const { form, hasDetails, isSent, sending, sendReport } = useReportForm(target);

  return (
    <ScreenFrame>
      <BackBar title={target.messageId ? t('accounts.report.message') : t('accounts.report.student')} />
      {isSent ? (
        <ScrollContent footer={<ThemedButton label={t('common.done')} onPress={navigation.goBack} />}>
          <StateMessage
            icon="check"
            color="success"
            title={t('accounts.report.sentTitle')}
            body={t('accounts.report.sentBody')}
          />
          <RowGroup>
            <BlockRow student={target.student} />
          </RowGroup>
        </ScrollContent>
      ) : (
        <ScrollContent
          footer={
            <OnlineActionButton label={t('accounts.report.send')} action={sending} onPress={sendReport} />
          }
        >
          <ThemedText color="textSecondary">
            {t('accounts.report.body', { name: target.student.studentName })}
          </ThemedText>
          <FormProvider {...form}>
            <ReportFields />
          </FormProvider>
        </ScrollContent>
      )}
      <UnsavedChangesGuard isDirty={hasDetails && !isSent} />
    </ScreenFrame>
  );
}
