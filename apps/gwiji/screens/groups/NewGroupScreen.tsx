import { GroupForm } from '../../components/groups/GroupForm';
import { useCreationBlocker } from '../../hooks/groups/useGroupForm';

export function NewGroupScreen() {
  return <GroupForm group={null} blocker={useCreationBlocker()} />;
}
