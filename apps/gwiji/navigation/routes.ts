import type { Contact } from '@gwiji/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Inbox: undefined;
  Wallet: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  SignInCode: { contact: Contact; resendDelaySeconds: number };
  Verification: undefined;
  ProfileEditor: undefined;
  Profile: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Thread: { threadId: string };
  ThreadHistory: undefined;
  Rates: undefined;
  Availability: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const Stack = createNativeStackNavigator<StackRoutes>();

// Types `useNavigation()` in every component.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
