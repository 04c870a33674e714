import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../components/common/IconCircle';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { ThemedButton } from '../../components/common/ThemedButton';
import { ThemedText } from '../../components/common/ThemedText';
import { TintedBanner } from '../../components/common/TintedBanner';
import { BackBar, TitleBar } from '../../components/common/TitleBar';
import { ExpertSummaryCard } from '../../components/profile/ExpertSummaryCard';
import { AccountMenu } from '../../components/settings/AccountMenu';
import { STATUS_APPEARANCE } from '../../components/verification/statusAppearance';
import { VerificationTimeline } from '../../components/verification/VerificationTimeline';
import { useExpert } from '../../hooks/app/useSession';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import type { ScreenProps } from '../../navigation/routes';

export function VerificationScreen({ navigation, route }: ScreenProps<'Verification'>) {
  const { t } = useTranslation();
  const expert = useExpert();
  const { status, reviewerNote, verifiedAt } = expert;
  const isInReview = status === 'submitted' || status === 'inPerson';
  const isRootScreen = navigation.getState().routes[0]?.key === route.key;
  const Header = isRootScreen ? TitleBar : BackBar;
  const statusTitle = t(`verification.statuses.${status}.title`);
  useAnnouncement(statusTitle, { skipsInitialText: true });

  function openNextScreen(): void {
    if (status === 'verified') navigation.reset({ routes: [{ name: 'Tabs' }] });
    else navigation.navigate(isInReview ? 'Profile' : 'ProfileEditor');
  }

  return (
    <ScreenFrame>
      <Header title={t('verification.title')}>
        <AccountMenu />
      </Header>
      <ScrollContent
        footer={
          <ThemedButton
            variant={isInReview ? 'secondary' : 'primary'}
            label={t(`verification.statuses.${status}.action`)}
            onPress={openNextScreen}
          />
        }
      >
        <View aria-live="polite" style={styles.summary}>
          <IconCircle {...STATUS_APPEARANCE[status]} size={72} />
          <ThemedText role="heading" variant="title" align="center">
            {statusTitle}
          </ThemedText>
          <ThemedText variant="detail" color="textSecondary" align="center">
            {t(`verification.statuses.${status}.body`)}
          </ThemedText>
        </View>
        {status === 'verified' && <ExpertSummaryCard />}
        <VerificationTimeline expert={expert} />
        {reviewerNote ? (
          <SurfaceCard style={styles.note}>
            <ThemedText variant="overline" color="textSecondary">
              {t('verification.reviewerNote')}
            </ThemedText>
            <ThemedText selectable>{reviewerNote}</ThemedText>
          </SurfaceCard>
        ) : null}
        {status !== 'verified' && (
          <TintedBanner icon="lock-outline" color="textSecondary">
            {verifiedAt ? t('verification.salesStopped') : t('verification.locked')}
          </TintedBanner>
        )}
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 8, paddingVertical: 4 },
  note: { gap: 4 },
});
