import type { ReactElement } from 'react';
import { DiaryGate } from '@/components/diary/DiaryGate';
import { EntryEditor } from '@/components/entry/EntryEditor';
import { LostPanel } from '@/components/frame/LostPanel';
import { Page } from '@/components/frame/Page';
import { leaveScreen } from '@/hooks/leave-screen';
import { useDiary } from '@/hooks/use-diary';
import { useRequestedEntry } from '@/hooks/use-requested-entry';

export default function EntryRoute(): ReactElement {
  const diary = useDiary();
  const entry = useRequestedEntry(diary.entries);
  if (diary.status === 'ready' && entry !== 'unknown') {
    return <EntryEditor key={entry?.id} existing={entry} today={diary.today} />;
  }
  return (
    <Page eyebrow="Diary" title="Entry" onBack={() => leaveScreen('/diary')}>
      <DiaryGate diary={diary}>
        <LostPanel title="This entry is not in your diary" text="It may have been deleted." />
      </DiaryGate>
    </Page>
  );
}
