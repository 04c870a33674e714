import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBlocked, type BlockChange } from '../../hooks/accounts/useBlocks';
import type { NamedStudent } from '../../lib/accounts/reportTarget';
import { MenuRow } from '../common/MenuRow';
import { BlockSheet } from './BlockSheet';

/** Blocks `student`, or unblocks a student who is blocked. */
export function BlockRow({ student }: { student: NamedStudent }) {
  const { t } = useTranslation();
  const isBlocked = useIsBlocked(student.studentId);
  const [requestedChange, setRequestedChange] = useState<BlockChange | null>(null);
  const change = isBlocked ? 'unblock' : 'block';

  return (
    <>
      <MenuRow
        icon={isBlocked ? 'account-check-outline' : 'account-cancel-outline'}
        color={isBlocked ? undefined : 'danger'}
        title={t(`accounts.${change}.action`)}
        onPress={() => setRequestedChange(change)}
      />
      {requestedChange && (
        <BlockSheet student={student} change={requestedChange} onDismiss={() => setRequestedChange(null)} />
      )}
    </>
  );
}
