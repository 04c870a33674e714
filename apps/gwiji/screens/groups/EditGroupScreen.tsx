import { PendingScreen } from '../../components/common/PendingScreen';
import { GroupForm } from '../../components/groups/GroupForm';
import { useGroup } from '../../hooks/groups/useGroups';
import type { ScreenProps } from '../../navigation/routes';

export function EditGroupScreen({ route }: ScreenProps<'EditGroup'>) {
  const { document: group, ...loadState } = useGroup(route.params.groupId);
  if (!group) return <PendingScreen loadState={loadState} />;
  return <GroupForm group={group} blocker={group.isArchived ? 'groupArchived' : null} />;
}
