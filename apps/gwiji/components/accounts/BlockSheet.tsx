import { useTranslation } from 'react-i18next';
import { useChangeBlock, type BlockChange } from '../../hooks/accounts/useBlocks';
import type { NamedStudent } from '../../lib/accounts/reportTarget';
import type { SheetProps } from '../common/BottomSheet';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

interface BlockSheetProps extends SheetProps {
  student: NamedStudent;
  change: BlockChange;
}

export function BlockSheet({ student, change, onDismiss }: BlockSheetProps) {
  const { t } = useTranslation();
  const saving = useChangeBlock(student);
  return (
    <ConfirmationSheet
      title={t(`accounts.${change}.title`)}
      body={t(`accounts.${change}.body`, { name: student.studentName })}
      confirmLabel={t(`accounts.${change}.confirm`)}
      isDestructive={change === 'block'}
      isRunning={saving.isRunning}
      error={saving.error}
      requiresConnection
      onConfirm={async () => (await saving.runAction(change)) && onDismiss()}
      onDismiss={onDismiss}
    />
  );
}
