import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useExpert } from '../../hooks/app/useSession';
import { SurfaceCard } from '../common/SurfaceCard';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { UserAvatar } from '../common/UserAvatar';
import { ExpertName } from './ExpertName';

export function ExpertSummaryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expert = useExpert();
  const disciplineNames = expert.disciplines.map((discipline) => t(`profile.disciplines.${discipline}`));

  return (
    <Touchable onPress={() => navigation.navigate('Profile')}>
      <SurfaceCard style={styles.card}>
        <UserAvatar name={expert.displayName} photoUrl={expert.photoUrl} size={52} />
        <View style={styles.text}>
          <ExpertName expert={expert} variant="bodyStrong" numberOfLines={2} />
          <ThemedText variant="detail" color="textSecondary" numberOfLines={2}>
            {t(`verification.statuses.${expert.status}.label`)} · {disciplineNames.join(', ')}
          </ThemedText>
        </View>
        <ThemedIcon name="chevron-right" size={20} />
      </SurfaceCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  text: { flex: 1 },
});
