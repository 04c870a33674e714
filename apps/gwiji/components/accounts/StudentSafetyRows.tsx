import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportTarget } from '../../lib/accounts/reportTarget';
import type { SheetProps } from '../common/BottomSheet';
import { MenuRow } from '../common/MenuRow';
import { BlockRow } from './BlockRow';

/** The Report and Block rows of a sheet about one student. `onDismiss` closes that sheet. */
export function StudentSafetyRows({
  student: { studentId, studentName },
  source,
  sourceId,
  onDismiss,
}: ReportTarget & SheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Callers pass whole records, and route parameters must be serialisable.
  const student = { studentId, studentName };

  function openReport(): void {
    onDismiss();
    navigation.navigate('Report', { student, source, sourceId });
  }

  return (
    <View>
      <MenuRow icon="flag-outline" title={t('accounts.report.student')} onPress={openReport} />
      <BlockRow student={student} />
    </View>
  );
}
