import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icon-names';
import { COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import { themedStyles } from '@/hooks/use-palette';
import { Glyph } from '../Glyph';
import { ThemedText } from '../ThemedText';
import { Touch } from '../Touch';

export const TABS: { route: string; label: string; icon: IconName }[] = [
  { route: 'index', label: 'Today', icon: 'today' },
  { route: 'outlook', label: 'Outlook', icon: 'outlook' },
  { route: 'diary', label: 'Diary', icon: 'diary' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
];

export function TabStrip({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const current = state.routes[state.index]?.name;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon }) => {
          const isOn = route === current;
          const ink = isOn ? 'teal' : 'muted';
          return (
            <Touch
              key={route}
              role="tab"
              label={label}
              isOn={isOn}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              {isOn && <View style={styles.marker} />}
              <Glyph name={icon} ink={ink} size={24} />
              <ThemedText variant="captionStrong" ink={ink} maxFontSizeMultiplier={1.4}>
                {label}
              </ThemedText>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: SPACE.hair, paddingVertical: SPACE.gap },
  // Marks the open tab without colour.
  marker: { position: 'absolute', top: 0, width: 28, height: 2, backgroundColor: palette.teal },
}));
