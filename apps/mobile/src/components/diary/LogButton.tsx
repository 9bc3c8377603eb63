import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pill } from '../Pill';

export function openNewEntry(): void {
  router.navigate('/entry');
}

export function LogButton({ kind }: { kind?: 'filled' }): ReactElement {
  return <Pill kind={kind} label="Log how you feel" onPress={openNewEntry} />;
}
