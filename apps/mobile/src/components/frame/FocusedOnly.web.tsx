import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A browser keeps hidden tabs behind the open one, where the Tab key would still reach them. */
export function FocusedOnly({ children }: { children: ReactNode }): ReactElement {
  return <View style={{ flex: 1, display: useIsFocused() ? 'flex' : 'none' }}>{children}</View>;
}
