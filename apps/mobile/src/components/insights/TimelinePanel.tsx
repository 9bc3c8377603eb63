import {
  capitalise,
  chartableTypes,
  headlineOf,
  spanOf,
  symptomTimeline,
  type DiaryComparison,
  type PollenType,
} from '@allergy-forecast/core';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chips } from '../Chips';
import { Panel } from '../Panel';
import { ThemedText } from '../ThemedText';
import { TimelineChart } from './TimelineChart';

const ALL = { name: 'All', days: Infinity };
const PERIODS = [
  { name: '8 weeks', days: 56 },
  { name: '1 year', days: 365 },
];

interface Props {
  comparison: DiaryComparison;
  allergens: PollenType[];
}

export function TimelinePanel({ comparison, allergens }: Props): ReactElement {
  const { days } = comparison;
  const types = chartableTypes(comparison, allergens);
  const [pickedType, setType] = useState<PollenType>();
  const [period, setPeriod] = useState(ALL);
  const type = types.find((candidate) => candidate === pickedType) ?? types[0] ?? null;
  const shorter = PERIODS.filter((candidate) => candidate.days < spanOf(days));
  const timeline = useMemo(() => symptomTimeline(days, type, period.days), [days, type, period]);
  const { title, detail } = headlineOf(comparison);
  return (
    <Panel>
      <View>
        <ThemedText variant="cardTitle">{title}</ThemedText>
        <ThemedText variant="detail" ink="muted">
          {detail}
        </ThemedText>
      </View>
      <TimelineChart timeline={timeline} type={type} />
      {types.length > 1 && (
        <Chips
          stretch
          label="Pollen to chart"
          options={types}
          value={type}
          onChange={setType}
          textOf={capitalise}
        />
      )}
      {shorter.length > 0 && (
        <Chips
          stretch
          label="Period"
          options={[...shorter, ALL]}
          value={period}
          onChange={setPeriod}
          textOf={({ name }) => name}
        />
      )}
    </Panel>
  );
}
