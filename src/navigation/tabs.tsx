import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ui/error-boundary';
import { Column } from '@/components/ui/stack';
import { LogScreen } from '@/features/log';
import { ProfileScreen } from '@/features/profile';
import { QuotesScreen } from '@/features/quotes';
import { ShelfScreen } from '@/features/shelf';
import { StatsScreen } from '@/features/stats';
import { TimerBar } from '@/features/timer';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useLibraryStore } from '@/providers/library-provider';
import { saveNavigationState } from '@/store/actions/preference-actions';
import type { TabRoutes } from '@/types/navigation';

import { TabBar } from './tab-bar';
import { TimeZoneReloader } from './time-zone-reloader';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  const store = useLibraryStore();
  const isTwoPane = useIsTwoPane();
  const insets = useSafeAreaInsets();
  return (
    <Column isFlexible style={{ marginLeft: insets.left, marginRight: insets.right }}>
      <Tab.Navigator
        initialRouteName={store.getState().preferences.lastTab}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} isRail={isTwoPane} />}
        screenLayout={({ children }) => <TabLayout>{children}</TabLayout>}
        screenListeners={({ route }) => ({
          tabPress: () => saveNavigationState(store, { lastTab: route.name }),
        })}
        screenOptions={{
          headerShown: false,
          tabBarPosition: isTwoPane ? 'left' : 'bottom',
          sceneStyle: { paddingBottom: isTwoPane ? insets.bottom : 0 },
        }}
      >
        <Tab.Screen name="Shelf" component={ShelfScreen} />
        <Tab.Screen name="Log" component={LogScreen} />
        <Tab.Screen name="Quotes" component={QuotesScreen} />
        <Tab.Screen name="Stats" component={StatsScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
      <TimeZoneReloader />
    </Column>
  );
}

/** Each tab has its own error boundary, so Profile's backup stays reachable when another fails. */
function TabLayout({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ErrorBoundary>
      {children}
      {isFocused && <TimerBar />}
    </ErrorBoundary>
  );
}
