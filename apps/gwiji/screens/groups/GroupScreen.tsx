import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PendingScreen } from '../../components/common/PendingScreen';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { contentStyles } from '../../components/common/ScrollContent';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { ChatTab } from '../../components/groups/ChatTab';
import { GroupHeader } from '../../components/groups/GroupHeader';
import { MembersTab } from '../../components/groups/MembersTab';
import { RequestsTab } from '../../components/groups/RequestsTab';
import { useGroup } from '../../hooks/groups/useGroups';
import type { ScreenProps } from '../../navigation/routes';

export function GroupScreen({ route, navigation }: ScreenProps<'Group'>) {
  const { t } = useTranslation();
  const { groupId, tab = 'chat' } = route.params;
  const { document: group, ...loadState } = useGroup(groupId);
  if (!group) return <PendingScreen layout={tab === 'chat' ? 'messages' : 'cards'} loadState={loadState} />;

  return (
    <ScreenFrame>
      <GroupHeader group={group} />
      <View style={contentStyles.fixed}>
        <SegmentedTabs
          tabs={[
            { value: 'chat', label: t('groups.tabs.chat') },
            { value: 'members', label: t('groups.tabs.members') },
            { value: 'requests', label: t('groups.tabs.requests'), badge: { count: group.requestCount } },
          ]}
          selectedValue={tab}
          onSelect={(selectedTab) => navigation.setParams({ tab: selectedTab })}
        />
      </View>
      {tab === 'chat' && <ChatTab group={group} />}
      {tab === 'members' && <MembersTab group={group} />}
      {tab === 'requests' && <RequestsTab group={group} />}
    </ScreenFrame>
  );
}
