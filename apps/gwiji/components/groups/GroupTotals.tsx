import { formatInteger, formatTzs, getMonthlyNetTzs, type Group } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useExpert } from '../../hooks/app/useSession';
import { SurfaceCard } from '../common/SurfaceCard';
import { ThemedText } from '../common/ThemedText';

function TotalTile({ label, value }: { label: string; value: string }) {
  return (
    <SurfaceCard accessible style={styles.tile}>
      <ThemedText variant="detail" color="textSecondary">
        {label}
      </ThemedText>
      <ThemedText variant="headline" style={styles.value}>
        {value}
      </ThemedText>
    </SurfaceCard>
  );
}

export function GroupTotals({ groups }: { groups: Group[] }) {
  const { t } = useTranslation();
  const expert = useExpert();
  const memberCount = groups.reduce((sum, group) => sum + group.activeMemberCount, 0);
  const monthlyNetTzs = groups.reduce((sum, group) => sum + getMonthlyNetTzs(group, expert), 0);
  return (
    <View style={styles.tiles}>
      <TotalTile label={t('groups.tabs.members')} value={formatInteger(memberCount)} />
      <TotalTile label={t('groups.monthlyTotal')} value={formatTzs(monthlyNetTzs)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { flexGrow: 1 },
  value: { fontSize: 23 },
});
