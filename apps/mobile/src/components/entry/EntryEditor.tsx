import {
  NOTE_LIMIT,
  SYMPTOMS,
  SYMPTOM_NAMES,
  dayHeading,
  noteLength,
  phoneDay,
  type Day,
  type DiaryEntry,
} from '@allergy-forecast/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/metrics';
import { leaveScreen } from '@/hooks/leave-screen';
import { useEntryEditor } from '@/hooks/use-entry-editor';
import { useAboveKeyboard } from '@/hooks/use-above-keyboard';
import { FieldFault } from '../Caveat';
import { Confirmation } from '../Confirmation';
import { Page } from '../frame/Page';
import { RowPanel } from '../Panel';
import { Pill } from '../Pill';
import { TextField } from '../TextField';
import { ThemedText } from '../ThemedText';
import { EntryMoment } from './EntryMoment';
import { SeveritySlider } from './SeveritySlider';

interface Props {
  existing: DiaryEntry | undefined;
  today: Day;
}

export function EntryEditor({ existing, today }: Props): ReactElement {
  const { draft, faults, refusal, guard, change, clearSymptoms, save, remove } =
    useEntryEditor(existing);
  const [isDeleting, setDeleting] = useState(false);
  const { scrollRef, lastFieldProps } = useAboveKeyboard();

  // A reason shows by Save, where it cannot be scrolled out of sight.
  const footer = (
    <>
      <FieldFault text={refusal ?? faults.at ?? faults.symptoms ?? faults.note} />
      <View style={styles.actions}>
        {existing && <Pill kind="danger" label="Delete" onPress={() => setDeleting(true)} />}
        <View style={styles.save}>
          <Pill kind="filled" label="Save" onPress={save} />
        </View>
      </View>
    </>
  );

  return (
    <Page
      eyebrow={dayHeading(phoneDay(draft.at), today)}
      title={existing ? 'Edit entry' : 'How do you feel?'}
      onBack={() => leaveScreen('/diary')}
      footer={footer}
      scrollRef={scrollRef}
    >
      <Pill label="No symptoms" onPress={clearSymptoms} />
      <RowPanel>
        {SYMPTOMS.map((symptom) => (
          <SeveritySlider
            key={symptom}
            name={SYMPTOM_NAMES[symptom]}
            value={draft[symptom]}
            onChange={(severity) => change({ [symptom]: severity })}
          />
        ))}
      </RowPanel>
      <EntryMoment at={draft.at} today={today} onChange={(at) => change({ at })} />
      <TextField
        label="Note"
        placeholder="Optional: medicine, time outside…"
        multiline
        value={draft.note}
        onChangeText={(note) => change({ note })}
        {...lastFieldProps}
      />
      <ThemedText variant="caption" ink={faults.note ? 'avoid' : 'muted'} style={styles.count}>
        {noteLength(draft.note)}/{NOTE_LIMIT}
      </ThemedText>

      {isDeleting && (
        <Confirmation
          title="Delete this entry?"
          text="It cannot be brought back."
          confirmLabel="Delete entry"
          onConfirm={() => {
            setDeleting(false);
            remove();
          }}
          onCancel={() => setDeleting(false)}
        />
      )}
      {guard.isAsking && (
        <Confirmation
          title="Discard your changes?"
          text="They have not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.gap },
  save: { flex: 1 },
  count: { textAlign: 'right', marginTop: -SPACE.tight },
});
