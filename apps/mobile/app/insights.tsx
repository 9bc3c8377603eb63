import { counted } from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import { DiaryGate } from '@/components/diary/DiaryGate';
import { Page } from '@/components/frame/Page';
import { InsightPanels } from '@/components/insights/InsightPanels';
import { ThemedText } from '@/components/ThemedText';
import { leaveScreen } from '@/hooks/leave-screen';
import { useDiary } from '@/hooks/use-diary';
import { useInsights } from '@/hooks/use-insights';

export default function InsightsRoute(): ReactElement {
  const diary = useDiary();
  const insights = useInsights(diary.entries);
  const logged = `${counted(insights.comparison.loggedDays, 'day')} logged`;
  return (
    <Page
      eyebrow={diary.status === 'ready' ? logged : 'Diary'}
      title="Insights"
      onBack={() => leaveScreen('/diary')}
    >
      <DiaryGate diary={diary}>
        <InsightPanels {...insights} />
      </DiaryGate>
      <ThemedText variant="caption" ink="muted">
        This is a pattern in your diary, not a medical test. A day is exposed when that pollen was
        moderate or higher.
      </ThemedText>
    </Page>
  );
}
