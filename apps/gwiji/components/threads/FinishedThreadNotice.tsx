import type { Thread } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { contentStyles } from '../common/ScrollContent';
import { TintedBanner } from '../common/TintedBanner';

/** Replaces the composer and says why the thread is read-only. */
export function FinishedThreadNotice({ thread: { refundReason, declineReason } }: { thread: Thread }) {
  const { t } = useTranslation();
  const outcome = refundReason ?? 'answered';
  return (
    <View style={contentStyles.fixed}>
      <TintedBanner icon="lock-outline" color="textSecondary" title={t(`threads.outcomes.${outcome}.title`)}>
        {t(`threads.outcomes.${outcome}.body`, { reason: declineReason })}
      </TintedBanner>
    </View>
  );
}
