import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportTarget } from '../../lib/accounts/reportTarget';
import { BottomSheet } from '../common/BottomSheet';
import { IconAction } from '../common/IconAction';
import { ThemedText } from '../common/ThemedText';
import { StudentSafetyRows } from './StudentSafetyRows';

/** The overflow menu in the header of a screen about one student. */
export function StudentMenu(target: ReportTarget) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconAction icon="dots-vertical" label={t('accounts.moreOptions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={t('accounts.moreOptions')} onDismiss={() => setIsOpen(false)}>
          <ThemedText color="textSecondary">{target.student.studentName}</ThemedText>
          <StudentSafetyRows {...target} onDismiss={() => setIsOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
}
