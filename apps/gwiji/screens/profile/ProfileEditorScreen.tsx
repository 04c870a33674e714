import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../components/common/PendingScreen';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ProfileEditor } from '../../components/profile/ProfileEditor';
import { useProfileDraft } from '../../hooks/profile/useProfileDraft';

export function ProfileEditorScreen() {
  const { t } = useTranslation();
  const { input, ...loadState } = useProfileDraft();
  if (!input) return <PendingScreen title={t('profile.title')} loadState={loadState} />;
  return (
    <ScreenFrame>
      <ProfileEditor input={input} />
    </ScreenFrame>
  );
}
