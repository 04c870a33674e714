import { ExpertContext, SessionContext, useStartedSession } from '../hooks/app/useSession';
import { useUserId } from '../hooks/app/useUserId';
import { useExpertDocument } from '../hooks/profile/useExpertData';
import { AccountDeletedScreen } from '../screens/accounts/AccountDeletedScreen';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ExpertNavigator } from './ExpertNavigator';
import { Stack } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

function SignInNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}

function ExpertGate() {
  const { document: expert, ...loadState } = useExpertDocument();
  if (!expert) {
    return (
      <ThemedNavigationContainer>
        {expert === null ? <AccountDeletedScreen /> : <AccountLoadingScreen loadState={loadState} />}
      </ThemedNavigationContainer>
    );
  }
  return (
    <ExpertContext value={expert}>
      <ExpertNavigator />
    </ExpertContext>
  );
}

function SessionRoot({ expertId }: { expertId: string }) {
  const session = useStartedSession(expertId);
  return (
    <SessionContext value={session}>
      <ExpertGate />
    </SessionContext>
  );
}

/** Selects the screens by sign-in, then by profile. ExpertNavigator selects them by verification. */
export function NavigationGuard() {
  const userId = useUserId();
  return userId ? <SessionRoot key={userId} expertId={userId} /> : <SignInNavigator />;
}
