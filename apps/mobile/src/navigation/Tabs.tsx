import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { TAB_NAMES, type TabParams } from '../destinations';
import { areas } from './areas';
import { Boundary } from './Boundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const tabs = TAB_NAMES.flatMap((name) =>
  areas.flatMap(({ tabs }) => (tabs?.[name] ? [{ name, component: tabs[name] }] : [])),
);

/** A tab that is merely covered could still take the keypad's focus. */
function TabPage({ name, children }: PropsWithChildren<{ name: string }>) {
  const selected = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  return (
    <View style={{ flex: 1, display: selected ? 'flex' : 'none' }}>
      <Boundary>{children}</Boundary>
    </View>
  );
}

export const Tabs = () => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={({ route, children }) => <TabPage name={route.name}>{children}</TabPage>}
    tabBar={(props) => <TabBar {...props} />}
  >
    {tabs.map(({ name, component }) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
);
