import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../components/common/IconCircle';
import { ListRow } from '../../components/common/ListRow';
import { LoadPlaceholder } from '../../components/common/LoadPlaceholder';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeading } from '../../components/common/SectionHeading';
import { RowGroup } from '../../components/common/SurfaceCard';
import { ThemedButton } from '../../components/common/ThemedButton';
import { ThemedText } from '../../components/common/ThemedText';
import { TintedBanner } from '../../components/common/TintedBanner';
import { TintedPill } from '../../components/common/TintedPill';
import { BackBar } from '../../components/common/TitleBar';
import { UserAvatar } from '../../components/common/UserAvatar';
import { ExpertName } from '../../components/profile/ExpertName';
import { PublicOffers } from '../../components/profile/PublicOffers';
import { useExpert } from '../../hooks/app/useSession';
import { useCredentials } from '../../hooks/profile/useExpertData';
import type { ScreenProps } from '../../navigation/routes';

/** The expert's own profile with the fields that students see. */
export function ProfilePreviewScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const expert = useExpert();
  const credentials = useCredentials();
  const isPublic = expert.status === 'verified';

  return (
    <ScreenFrame>
      <BackBar title={t('profile.title')} />
      <ScrollContent
        footer={
          <ThemedButton
            variant="secondary"
            icon="pencil-outline"
            label={t('profile.edit')}
            onPress={() => navigation.navigate('ProfileEditor')}
          />
        }
      >
        <TintedBanner
          icon={isPublic ? 'eye-outline' : 'eye-off-outline'}
          color={isPublic ? 'info' : 'textSecondary'}
        >
          {isPublic ? t('profile.preview.public') : t('profile.preview.hidden')}
        </TintedBanner>
        <View style={styles.identity}>
          <UserAvatar name={expert.displayName} photoUrl={expert.photoUrl} size={88} />
          <ExpertName expert={expert} variant="title" align="center" />
          <View style={styles.disciplines}>
            {expert.disciplines.map((discipline) => (
              <TintedPill
                key={discipline}
                color="accentText"
                label={t(`profile.disciplines.${discipline}`)}
              />
            ))}
          </View>
          <ThemedText color="textSecondary" align="center">
            {expert.bio}
          </ThemedText>
        </View>
        <PublicOffers />
        <SectionHeading title={t('profile.preview.credentials')} />
        {credentials.items ? (
          <RowGroup>
            {credentials.items.map(({ id, title, institution, year }) => (
              <ListRow
                key={id}
                title={title}
                detail={`${institution} · ${year}`}
                leading={<IconCircle icon="school-outline" color="avatarViolet" />}
              />
            ))}
          </RowGroup>
        ) : (
          <LoadPlaceholder layout="rows" loadState={credentials} />
        )}
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 8, paddingVertical: 4 },
  disciplines: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
