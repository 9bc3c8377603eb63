import type { ReactElement } from 'react';
import { openSystemSettings } from '@/hooks/use-device-location';
import { Pill } from '../Pill';
import { ThemedText } from '../ThemedText';

export function SystemSettingsButton(): ReactElement {
  return openSystemSettings ? (
    <Pill label="Open system settings" onPress={() => void openSystemSettings?.()} />
  ) : (
    <ThemedText variant="detail">You can change this in the browser’s site settings.</ThemedText>
  );
}
