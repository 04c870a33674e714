import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatBadgeCount, type BadgeCount } from '../components/common/CountBadge';
import { ThemedIcon, type IconName } from '../components/common/ThemedIcon';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../constants/theme';
import { useColors } from '../hooks/common/useTheme';
import { useGroupBadge } from '../hooks/groups/useGroups';
import { useInboxCounts } from '../hooks/inbox/useThreadLists';
import { EarningsScreen } from '../screens/earnings/EarningsScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { SettingsAndRatesScreen } from '../screens/settings/SettingsAndRatesScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';
import type { TabRoutes } from './routes';

const BAR_HEIGHT = 62;

const Tab = createBottomTabNavigator<TabRoutes>();

interface TabDefinition {
  name: keyof TabRoutes;
  component: ComponentType;
  titleKey: `${Lowercase<keyof TabRoutes>}.title`;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS: TabDefinition[] = [
  {
    name: 'Inbox',
    component: InboxScreen,
    titleKey: 'inbox.title',
    icon: 'message-text-outline',
    selectedIcon: 'message-text',
  },
  {
    name: 'Groups',
    component: GroupsScreen,
    titleKey: 'groups.title',
    icon: 'account-group-outline',
    selectedIcon: 'account-group',
  },
  {
    name: 'Earnings',
    component: EarningsScreen,
    titleKey: 'earnings.title',
    icon: 'chart-box-outline',
    selectedIcon: 'chart-box',
  },
  {
    name: 'Wallet',
    component: WalletScreen,
    titleKey: 'wallet.title',
    icon: 'wallet-outline',
    selectedIcon: 'wallet',
  },
  {
    name: 'Settings',
    component: SettingsAndRatesScreen,
    titleKey: 'settings.title',
    icon: 'cog-outline',
    selectedIcon: 'cog',
  },
];

function createTabOptions(tab: TabDefinition, t: TFunction, badge?: BadgeCount): BottomTabNavigationOptions {
  const { titleKey, icon, selectedIcon } = tab;
  const title = t(titleKey);
  return {
    title,
    // On iOS a tab is a button whose default label states its position in English. TalkBack states it itself.
    tabBarAccessibilityLabel: Platform.select({
      ios: t('common.tabPosition', { title, position: TABS.indexOf(tab) + 1, tabCount: TABS.length }),
    }),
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
  const badges: Partial<Record<keyof TabRoutes, BadgeCount>> = {
    Inbox: { count: waitingCount + unreadConversationCount, isLowerBound: hasMoreWaiting },
    Groups: useGroupBadge(),
  };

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
        tabBarBadgeStyle: { end: -10, color: colors.onAccentFill, fontFamily: FONT_FAMILIES.bold },
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 3 },
      }}
    >
      {TABS.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={createTabOptions(tab, t, badges[tab.name])}
        />
      ))}
    </Tab.Navigator>
  );
}
