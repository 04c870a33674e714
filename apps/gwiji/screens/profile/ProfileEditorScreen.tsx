import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../components/common/PendingScreen';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ProfileEditor } from '../../components/profile/ProfileEditor';
import { useProfileDraft } from '../../hooks/profile/useProfileDraft';
import type { ScreenProps } from '../../navigation/routes';

export function ProfileEditorScreen({ navigation }: ScreenProps<'ProfileEditor'>) {
  const { t } = useTranslation();
  const { input, ...loadState } = useProfileDraft();
  if (!input) return <PendingScreen title={t('profile.title')} loadState={loadState} />;
  return (
    <ScreenFrame>
      <ProfileEditor input={input} onSubmitted={() => navigation.popTo('Verification')} />
    </ScreenFrame>
  );
}
