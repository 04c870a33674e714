import { useTranslation } from 'react-i18next';
import { useBackButton } from '../../hooks/common/useBackButton';
import { ScreenFrame } from '../common/ScreenFrame';
import { StateMessage } from '../common/StateMessage';

/** Stands in for the summary of a call that ended while the server could not be reached. */
export function ConnectionLostView({ isBilled, onClose }: { isBilled: boolean; onClose(): void }) {
  const { t } = useTranslation();
  useBackButton(true, onClose);
  return (
    <ScreenFrame>
      <StateMessage
        icon="signal-off"
        color="danger"
        title={t('calls.lost.title')}
        body={t(isBilled ? 'calls.lost.billedBody' : 'calls.lost.refundedBody')}
        action={{ label: t('common.done'), onPress: onClose }}
      />
    </ScreenFrame>
  );
}
