import { counted, groupByDay } from '@allergy-forecast/core';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { DiaryDayPanel } from '@/components/diary/DiaryDayPanel';
import { DiaryGate } from '@/components/diary/DiaryGate';
import { DiaryIntro } from '@/components/diary/DiaryIntro';
import { openNewEntry } from '@/components/diary/LogButton';
import { PageFrame, columnStyle } from '@/components/frame/PageFrame';
import { PageHeader } from '@/components/frame/PageHeader';
import { SquareButton } from '@/components/SquareButton';
import { SPACE } from '@/constants/metrics';
import { useDiary } from '@/hooks/use-diary';

export default function DiaryRoute(): ReactElement {
  const diary = useDiary();
  const days = useMemo(() => groupByDay(diary.entries), [diary.entries]);
  const header = (
    <>
      <PageHeader
        eyebrow={days.length > 0 ? counted(diary.entries.length, 'entry', 'entries') : 'Symptoms'}
        title="Diary"
        action={<SquareButton label="Add entry" icon="add" onPress={openNewEntry} />}
      />
      <DiaryGate diary={diary}>
        <DiaryIntro diary={diary} loggedDays={days.length} />
      </DiaryGate>
    </>
  );
  return (
    <PageFrame isTab>
      <FlatList
        data={days}
        keyExtractor={({ day }) => day}
        renderItem={({ item }) => <DiaryDayPanel {...item} today={diary.today} />}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={[columnStyle, styles.list]}
        initialNumToRender={7}
        maxToRenderPerBatch={5}
        windowSize={5}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.gap },
  // A virtualised list cannot measure gaps, so each day pads itself.
  list: { gap: 0 },
});
