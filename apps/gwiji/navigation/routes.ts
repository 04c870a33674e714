import type { Contact } from '@gwiji/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './accountScreens';
import type { CallRoutes } from './callScreens';
import type { ChatRoutes } from './chatScreens';
import type { GroupRoutes } from './groupScreens';
import type { NotificationRoutes } from './notificationScreens';
import type { WalletRoutes } from './walletScreens';

export type TabRoutes = {
  Inbox: undefined;
  Groups: undefined;
  Earnings: undefined;
  Wallet: undefined;
  Settings: undefined;
};

type CoreRoutes = {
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

export type StackRoutes = CoreRoutes &
  AccountRoutes &
  CallRoutes &
  ChatRoutes &
  GroupRoutes &
  NotificationRoutes &
  WalletRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const Stack = createNativeStackNavigator<StackRoutes>();

// Types `useNavigation()` in every component.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
