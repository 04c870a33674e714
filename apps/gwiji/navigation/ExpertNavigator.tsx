import type { Expert } from '@gwiji/domain';
import { CallWatcher } from '../components/calls/CallWatcher';
import { ChatSync } from '../components/chat/ChatSync';
import { NotificationSync } from '../components/notifications/NotificationSync';
import { useExpert } from '../hooks/app/useSession';
import { useLocaleSync } from '../hooks/profile/useLocaleSync';
import { ThreadHistoryScreen } from '../screens/inbox/ThreadHistoryScreen';
import { ProfileEditorScreen } from '../screens/profile/ProfileEditorScreen';
import { ProfilePreviewScreen } from '../screens/profile/ProfilePreviewScreen';
import { VerificationScreen } from '../screens/profile/VerificationScreen';
import { AvailabilityScreen } from '../screens/settings/AvailabilityScreen';
import { RatesScreen } from '../screens/settings/RatesScreen';
import { ThreadScreen } from '../screens/threads/ThreadScreen';
import { Stack, type StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { accountScreens } from './accountScreens';
import { callScreens } from './callScreens';
import { chatScreens } from './chatScreens';
import { groupScreens } from './groupScreens';
import { notificationScreens } from './notificationScreens';
import { walletScreens } from './walletScreens';

function getInitialRouteNames({ status, verifiedAt }: Expert): (keyof StackRoutes)[] {
  if (verifiedAt) return ['Tabs'];
  return status === 'draft' ? ['Verification', 'ProfileEditor'] : ['Verification'];
}

/** The work screens exist from the first approval on, also during a later review. */
export function ExpertNavigator() {
  const expert = useExpert();
  useLocaleSync();

  return (
    <ThemedNavigationContainer
      initialState={{ routes: getInitialRouteNames(expert).map((name) => ({ name })) }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Verification" component={VerificationScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="Profile" component={ProfilePreviewScreen} />
        {accountScreens}
        {expert.verifiedAt && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Thread" component={ThreadScreen} getId={({ params }) => params.threadId} />
            <Stack.Screen name="ThreadHistory" component={ThreadHistoryScreen} />
            <Stack.Screen name="Rates" component={RatesScreen} />
            <Stack.Screen name="Availability" component={AvailabilityScreen} />
            {callScreens}
            {chatScreens}
            {groupScreens}
            {notificationScreens}
            {walletScreens}
          </Stack.Group>
        )}
      </Stack.Navigator>
      <NotificationSync />
      {expert.verifiedAt && <ChatSync />}
      {expert.verifiedAt && <CallWatcher />}
    </ThemedNavigationContainer>
  );
}
