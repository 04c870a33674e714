export type GroupRoutes = { Group: { groupId: string; tab?: 'chat' | 'members' | 'requests' } };

export const groupScreens = <></>;
