import { EditGroupScreen } from '../screens/groups/EditGroupScreen';
import { GroupScreen } from '../screens/groups/GroupScreen';
import { NewGroupScreen } from '../screens/groups/NewGroupScreen';
import { Stack } from './routes';

export type GroupRoutes = {
  Group: { groupId: string; tab?: 'chat' | 'members' | 'requests' };
  NewGroup: undefined;
  EditGroup: { groupId: string };
};

export const groupScreens = (
  <>
    <Stack.Screen name="Group" component={GroupScreen} getId={({ params }) => params.groupId} />
    <Stack.Screen name="NewGroup" component={NewGroupScreen} />
    <Stack.Screen name="EditGroup" component={EditGroupScreen} />
  </>
);
