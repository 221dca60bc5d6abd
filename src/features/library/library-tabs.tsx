import { Tabs } from 'expo-router/js-tabs';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FloatingBar } from '@/components/ui/floating-bar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DOCK, SPACE } from '@/constants/metrics';
import { Dock } from '@/features/dock/dock';

const TABS = [
  { route: 'index', label: 'Songs', icon: 'musical-notes' },
  { route: 'playlists', label: 'Playlists', icon: 'albums' },
  { route: 'exercises', label: 'Exercises', icon: 'school' },
] as const;

function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <FloatingBar role="tablist" style={styles.bar}>
      {TABS.map(({ route, label, icon }) => {
        const isOn = state.routes[state.index].name === route;
        const tone = isOn ? 'accent' : 'muted';
        return (
          <Touchable key={route} role="tab" label={label} isOn={isOn} onPress={() => navigation.navigate(route)} style={styles.tab}>
            <Icon name={isOn ? icon : `${icon}-outline`} tone={tone} />
            <Text variant="caption" tone={tone} numberOfLines={1}>{label}</Text>
          </Touchable>
        );
      })}
    </FloatingBar>
  );
}

export function LibraryTabs(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <Dock tabBar={<TabBar {...props} />} />}>
      {TABS.map(({ route, label }) => <Tabs.Screen key={route} name={route} options={{ title: label }} />)}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { height: DOCK.tabBarHeight, alignItems: 'stretch', paddingHorizontal: SPACE.sm },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
});
