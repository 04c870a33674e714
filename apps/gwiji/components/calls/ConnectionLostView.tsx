import { useTranslation } from 'react-i18next';
import { useBackButton } from '../../hooks/common/useBackButton';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScrollContent } from '../common/ScrollContent';
import { StateMessage } from '../common/StateMessage';
import { ThemedButton } from '../common/ThemedButton';

/** Stands in for the summary of a call that ended while the server could not be reached. */
export function ConnectionLostView({ isBilled, onClose }: { isBilled: boolean; onClose(): void }) {
  const { t } = useTranslation();
  useBackButton(true, onClose);
  return (
    <ScreenFrame>
      <ScrollContent footer={<ThemedButton label={t('common.done')} onPress={onClose} />}>
        <StateMessage
          icon="signal-off"
          color="danger"
          title={t('calls.lost.title')}
          body={t(isBilled ? 'calls.lost.billedBody' : 'calls.lost.refundedBody')}
        />
      </ScrollContent>
    </ScreenFrame>
  );
}
