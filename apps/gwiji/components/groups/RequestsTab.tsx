import { JOIN_RESPONSE_WINDOW_HOURS, type Group } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { GAP, GUTTER } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useIsOnline } from '../../hooks/app/useRuntime';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { useJoinRequests } from '../../hooks/groups/useJoinRequests';
import { ChoiceChip } from '../common/ChoiceChip';
import { getPagedListProps } from '../common/pagedListProps';
import { contentStyles } from '../common/ScrollContent';
import { ThemedText } from '../common/ThemedText';
import { TintedBanner } from '../common/TintedBanner';
import { RequestActions } from './RequestActions';
import { RequestCard } from './RequestCard';

export function RequestsTab({ group }: { group: Group }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { list, selectedRequests, areAllSelected, toggleRequest, toggleAllRequests } = useJoinRequests(
    group.id,
  );
  const [skippedCount, setSkippedCount] = useState(0);
  const hasSelection = selectedRequests.length > 0;

  const header = (
    <View style={styles.header}>
      <ThemedText variant="detail" color="textSecondary" style={styles.hint}>
        {isOnline
          ? t('groups.requests.hint', { hours: JOIN_RESPONSE_WINDOW_HOURS })
          : t('groups.requests.offline')}
      </ThemedText>
      <ChoiceChip
        role="checkbox"
        label={t('groups.requests.selectAll')}
        isSelected={areAllSelected}
        onPress={toggleAllRequests}
      />
    </View>
  );
  const skippedNotice = skippedCount > 0 ? t('groups.requests.skipped', { count: skippedCount }) : null;
  useAnnouncement(skippedNotice);

  return (
    <>
      {skippedNotice && (
        <View role="alert" aria-live="polite" style={contentStyles.fixed}>
          <TintedBanner icon="timer-sand-complete" color="danger">
            {skippedNotice}
          </TintedBanner>
        </View>
      )}
      <FlatList
        {...getPagedListProps(list, {
          icon: 'account-plus-outline',
          title: t('groups.requests.emptyTitle'),
          body: t(group.isArchived ? 'groups.requests.archivedBody' : 'groups.requests.emptyBody'),
        })}
        data={list.items}
        ListHeaderComponent={list.items?.length ? header : null}
        renderItem={({ item }) => (
          <RequestCard
            request={item}
            isSelected={selectedRequests.includes(item)}
            onToggle={() => toggleRequest(item)}
          >
            {!hasSelection && (
              <RequestActions groupId={group.id} requests={[item]} onAnswered={setSkippedCount} />
            )}
          </RequestCard>
        )}
      />
      {hasSelection && (
        <View style={styles.footer}>
          <RequestActions groupId={group.id} requests={selectedRequests} onAnswered={setSkippedCount} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: GAP, marginBottom: -4 },
  hint: { flex: 1 },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
