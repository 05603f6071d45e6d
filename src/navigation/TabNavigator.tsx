import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useInventoryState } from '../hooks/appContext';
import { ColorSchemeContext, useActiveColorScheme } from '../theme/themeContext';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const colorScheme = useActiveColorScheme();
  const syncIfStale = useInventoryState((state) => state.syncIfStale);

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenListeners={{ tabPress: syncIfStale }}
      tabBar={(props) => (
        <ColorSchemeContext value={TABS[props.state.index]?.isAlwaysDark ? 'dark' : colorScheme}>
          <TabBar {...props} />
        </ColorSchemeContext>
      )}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
