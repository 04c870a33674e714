import { formatTzs, getGroupPath, getMonthlyNetTzs, type Group } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GAP, RADIUS } from '../../constants/theme';
import { useExpert } from '../../hooks/app/useSession';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { ChatPreviewText } from '../chat/ChatPreviewText';
import { CountBadge } from '../common/CountBadge';
import { SurfaceCard } from '../common/SurfaceCard';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { TintedPill } from '../common/TintedPill';
import { Touchable } from '../common/Touchable';
import { GroupAvatar } from './GroupAvatar';

const EMPHASIS = { value: <ThemedText variant="detailStrong" /> };

function OccupancyMeter({ group: { activeMemberCount, memberCap, monthlyPriceTzs } }: { group: Group }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.meter}>
      <View style={styles.wrappingLine}>
        <ThemedText variant="detail" color="textSecondary">
          <Trans
            t={t}
            i18nKey="groups.card.occupancy"
            values={{ activeMemberCount, memberCap }}
            components={EMPHASIS}
          />
        </ThemedText>
        <ThemedText variant="detail" color="textSecondary">
          <Trans
            t={t}
            i18nKey="groups.card.price"
            values={{ price: formatTzs(monthlyPriceTzs) }}
            components={EMPHASIS}
          />
        </ThemedText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * activeMemberCount) / memberCap}%` }]} />
      </View>
    </View>
  );
}

export const GroupCard = memo(function GroupCard({ group }: { group: Group }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const monthlyNetTzs = getMonthlyNetTzs(group, useExpert());
  const { expertUnreadCount, requestCount } = group;

  return (
    <Touchable onPress={() => navigation.navigate('Group', { groupId: group.id })}>
      <SurfaceCard style={styles.card}>
        <View style={styles.line}>
          <GroupAvatar icon={group.icon} />
          <View style={styles.text}>
            <ThemedText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {group.name}
            </ThemedText>
            <View style={styles.line}>
              <ChatPreviewText chatPath={getGroupPath(group.id)} lastMessage={group.lastMessage} />
            </View>
          </View>
          {group.isMuted && <ThemedIcon name="bell-off-outline" size={18} label={t('groups.card.muted')} />}
          <CountBadge
            count={expertUnreadCount}
            label={t('inbox.unreadCount', { count: expertUnreadCount })}
          />
        </View>
        <OccupancyMeter group={group} />
        {(monthlyNetTzs > 0 || requestCount > 0) && (
          <View style={styles.wrappingLine}>
            {monthlyNetTzs > 0 && (
              <ThemedText variant="detail" color="success">
                {t('groups.card.monthlyNet', { amount: formatTzs(monthlyNetTzs) })}
              </ThemedText>
            )}
            {requestCount > 0 && (
              <TintedPill
                icon="account-plus-outline"
                color="accentText"
                label={t('groups.requestCount', { count: requestCount })}
              />
            )}
          </View>
        )}
      </SurfaceCard>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  wrappingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  text: { flex: 1, gap: 1 },
  name: { fontSize: 16 },
  meter: { gap: 6 },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  fill: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.accentFill },
}));
