import type { ReactElement } from 'react';
import { loadSampleDiary } from '@/hooks/use-insights';
import { Pill } from '../Pill';

export function SampleDiaryButton(): ReactElement | null {
  return loadSampleDiary && <Pill label="Load a sample diary" onPress={loadSampleDiary} />;
}
