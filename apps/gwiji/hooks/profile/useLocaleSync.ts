import { useEffect, useEffectEvent } from 'react';
import { saveExpertSettings } from '../../lib/api/experts';
import { logFailure } from '../../lib/errors';
import { useIsOnline, usePreference } from '../app/useRuntime';
import { useExpert, useSession } from '../app/useSession';

/** Copies the language of this device to the profile, for the messages that the server writes. */
export function useLocaleSync(): void {
  const { firebase, expertId } = useSession();
  const expert = useExpert();
  const [locale] = usePreference('locale');
  const isOnline = useIsOnline();

  // A change of the stored value does not trigger this, or two devices would overwrite each other forever.
  const saveLocale = useEffectEvent(() => {
    if (locale !== expert.locale)
      saveExpertSettings(firebase, expertId, { locale }).catch(logFailure('Saving the locale'));
  });
  useEffect(() => {
    if (isOnline) saveLocale();
  }, [isOnline, locale]);
}
