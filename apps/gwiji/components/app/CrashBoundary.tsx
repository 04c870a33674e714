import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../common/ScreenFrame';
import { StateMessage } from '../common/StateMessage';

function CrashMessage({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <StateMessage
        icon="alert-circle-outline"
        color="danger"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </ScreenFrame>
  );
}

export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    return this.state.hasCrashed ? (
      <CrashMessage onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
