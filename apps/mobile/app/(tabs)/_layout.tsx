import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { FocusedOnly } from '@/components/frame/FocusedOnly';
import { TABS, TabStrip } from '@/components/frame/TabStrip';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusedOnly>{children}</FocusedOnly>}
      tabBar={(props) => <TabStrip {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
