import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaStorage } from '../../hooks/settings/useMediaStorage';
import { formatFileSize } from '../../lib/media/formatting';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { MenuRow } from '../common/MenuRow';

export function StorageRow() {
  const { t } = useTranslation();
  const { usedBytes, clearing } = useMediaStorage();
  const [isOpen, setIsOpen] = useState(false);
  const size = usedBytes === null ? '' : formatFileSize(usedBytes);

  return (
    <>
      <MenuRow
        icon="folder-image"
        title={t('settings.storage.title')}
        value={size}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmationSheet
          title={t('settings.storage.title')}
          body={t('settings.storage.body')}
          confirmLabel={usedBytes ? t('settings.storage.clearSize', { size }) : t('settings.storage.clear')}
          isRunning={clearing.isRunning}
          error={clearing.error}
          disabledReason={usedBytes === 0 ? t('settings.storage.empty') : null}
          onConfirm={async () => (await clearing.runAction()) && setIsOpen(false)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
