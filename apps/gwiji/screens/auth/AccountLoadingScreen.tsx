import { useTranslation } from 'react-i18next';
import { LoadPlaceholder } from '../../components/common/LoadPlaceholder';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { RowGroup } from '../../components/common/SurfaceCard';
import { TitleBar } from '../../components/common/TitleBar';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { SupportRow } from '../../components/settings/SupportRow';
import type { LoadState } from '../../hooks/common/useLiveList';

/** Shown until the expert's profile has been read from the device or the server. */
export function AccountLoadingScreen({ loadState }: { loadState: LoadState }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <TitleBar title={t('common.appName')} />
      <ScrollContent>
        <LoadPlaceholder loadState={loadState} />
        {loadState.errorCode && (
          <RowGroup>
            <SupportRow />
            <SignOutRow />
          </RowGroup>
        )}
      </ScrollContent>
    </ScreenFrame>
  );
}
