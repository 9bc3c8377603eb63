import {
  WORST_TOTAL,
  dayHeading,
  dotted,
  entryPollenText,
  symptomTotal,
  symptomPhrases,
  withCommas,
  type Day,
  type DiaryDay,
  type DiaryEntry,
} from '@allergy-forecast/core';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE, TARGET } from '@/constants/metrics';
import { themedStyles } from '@/hooks/use-palette';
import { Glyph } from '../Glyph';
import { rowStyles } from '../ListRow';
import { RowPanel } from '../Panel';
import { SectionLabel } from '../SectionLabel';
import { ThemedText } from '../ThemedText';
import { Touch } from '../Touch';

function EntryRow({ entry, heading }: { entry: DiaryEntry; heading: string }): ReactElement {
  const styles = useStyles();
  const total = symptomTotal(entry);
  const symptoms = symptomPhrases(entry);
  const circumstances = dotted(format(entry.at, 'HH:mm'), entryPollenText(entry));
  const note = entry.note === symptoms[0] ? '' : entry.note;
  return (
    <Touch
      label={withCommas(`${total} of ${WORST_TOTAL}`, ...symptoms, circumstances, note, heading)}
      onPress={() => router.navigate({ pathname: '/entry', params: { id: entry.id } })}
      style={rowStyles.row}
    >
      <View style={styles.total}>
        <ThemedText variant="strong">{total}</ThemedText>
        <ThemedText variant="chart" ink="muted">
          of {WORST_TOTAL}
        </ThemedText>
      </View>
      <View style={rowStyles.words}>
        <View style={styles.symptoms}>
          {symptoms.map((phrase, index) => (
            <ThemedText key={phrase} variant="strong">
              {index < symptoms.length - 1 ? `${phrase}, ` : phrase}
            </ThemedText>
          ))}
        </View>
        <ThemedText variant="detail" ink="muted">
          {circumstances}
        </ThemedText>
        {note !== '' && <ThemedText variant="detail">{note}</ThemedText>}
      </View>
      <Glyph name="forward" />
    </Touch>
  );
}

type Props = DiaryDay & { today: Day };

function DayPanel({ day, entries, today }: Props): ReactElement {
  const heading = dayHeading(day, today);
  return (
    <View style={useStyles().day}>
      <SectionLabel>{heading}</SectionLabel>
      <RowPanel>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} heading={heading} />
        ))}
      </RowPanel>
    </View>
  );
}

// A save regroups the whole diary, but only one day's entries change.
export const DiaryDayPanel = memo(
  DayPanel,
  (before, after) =>
    before.today === after.today &&
    before.entries.length === after.entries.length &&
    before.entries.every((entry, index) => entry === after.entries[index]),
);

const useStyles = themedStyles((palette) => ({
  day: { gap: SPACE.gap, paddingTop: SPACE.gap },
  total: {
    minWidth: TARGET,
    alignItems: 'center',
    padding: SPACE.tight,
    borderRadius: CORNER.control,
    backgroundColor: palette.neutral.fill,
  },
  // A line breaks between symptoms, never between one and its number.
  symptoms: { flexDirection: 'row', flexWrap: 'wrap' },
}));
