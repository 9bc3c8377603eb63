import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStalePosition } from '@/hooks/use-device-location';
import { CaveatPanel } from '../Caveat';
import { Pill } from '../Pill';

export function StalePosition(): ReactElement | null {
  const problem = useStalePosition();
  if (!problem) return null;
  return (
    <CaveatPanel
      icon="noPlace"
      tone="neutral"
      title="This is your last known place."
      text={problem}
    >
      <Pill label="Change place" onPress={() => router.navigate('/place')} />
    </CaveatPanel>
  );
}
