import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatBadgeCount, type BadgeCount } from '../components/common/CountBadge';
import { ThemedIcon, type IconName } from '../components/common/ThemedIcon';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../constants/theme';
import { useColors } from '../hooks/common/useTheme';
import { useGroupBadgeCount } from '../hooks/groups/useGroups';
import { useInboxCounts } from '../hooks/inbox/useThreadLists';
import { EarningsScreen } from '../screens/earnings/EarningsScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { SettingsAndRatesScreen } from '../screens/settings/SettingsAndRatesScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';
import type { TabRoutes } from './routes';

const BAR_HEIGHT = 62;

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(
  title: string,
  icon: IconName,
  selectedIcon: IconName,
  badge?: BadgeCount,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badge?.count ? formatBadgeCount(badge) : undefined,
    tabBarIcon: ({ focused }) => (
      <ThemedIcon
        name={focused ? selectedIcon : icon}
        size={24}
        color={focused ? 'accentText' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { waitingCount, hasMoreWaiting, unreadConversationCount } = useInboxCounts();
  const inboxBadge = { count: waitingCount + unreadConversationCount, isLowerBound: hasMoreWaiting };
  const groupsBadge = { count: useGroupBadgeCount() };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        // The negative margin cancels the tab's padding, so the Swahili labels fit at 320 dp.
        tabBarLabelStyle: {
          ...TEXT_VARIANTS.caption,
          fontWeight: 'normal',
          marginHorizontal: -5,
          maxWidth: 96,
        },
        tabBarBadgeStyle: { color: colors.onAccentFill, fontFamily: FONT_FAMILIES.bold },
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 3 },
      }}
    >
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={createTabOptions(t('inbox.title'), 'message-text-outline', 'message-text', inboxBadge)}
      />
      <Tab.Screen
        name="Groups"
        component={GroupsScreen}
        options={createTabOptions(t('groups.title'), 'account-group-outline', 'account-group', groupsBadge)}
      />
      <Tab.Screen
        name="Earnings"
        component={EarningsScreen}
        options={createTabOptions(t('earnings.title'), 'chart-box-outline', 'chart-box')}
      />
      <Tab.Screen
        name="Wallet"
        component={WalletScreen}
        options={createTabOptions(t('wallet.title'), 'wallet-outline', 'wallet')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsAndRatesScreen}
        options={createTabOptions(t('settings.title'), 'cog-outline', 'cog')}
      />
    </Tab.Navigator>
  );
}
