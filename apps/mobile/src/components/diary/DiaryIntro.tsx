import { DAYS_NEEDED, counted } from '@allergy-forecast/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Diary } from '@/hooks/use-diary';
import { CaveatPanel } from '../Caveat';
import { ListRow } from '../ListRow';
import { RowPanel } from '../Panel';
import { StatePanel } from '../StatePanel';
import { LogButton } from './LogButton';
import { SampleDiaryButton } from './SampleDiaryButton';

/** What stands above the entries, or in their place. */
export function DiaryIntro({
  diary,
  loggedDays,
}: {
  diary: Diary;
  loggedDays: number;
}): ReactElement {
  const { damagedCount, sizeWarning } = diary;
  const progress =
    loggedDays < DAYS_NEEDED
      ? `${loggedDays}/${DAYS_NEEDED} days logged`
      : 'See which pollen your symptoms follow';
  return (
    <>
      {damagedCount > 0 && (
        <CaveatPanel
          title={`${counted(damagedCount, 'entry', 'entries')} could not be read.`}
          text="What is damaged stays stored as it is."
        />
      )}
      {sizeWarning && <CaveatPanel title="Running out of room." text={sizeWarning} />}
      <RowPanel>
        <ListRow
          icon="insights"
          title="Insights"
          detail={progress}
          onPress={() => router.navigate('/insights')}
        />
      </RowPanel>
      {loggedDays === 0 && (
        <StatePanel
          icon="diary"
          title="No entries yet — log how you feel today."
          text="Good days count as much as bad ones."
        >
          <LogButton kind="filled" />
          <SampleDiaryButton />
        </StatePanel>
      )}
    </>
  );
}
