import {
  GRADE_NAMES,
  capitalise,
  deltaText,
  tallyTotals,
  tangledText,
  worseSymptomsText,
  type Insight,
  type LoggedDay,
} from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import { Badge } from '../Badge';
import { Cluster, Panel, Spread } from '../Panel';
import { ThemedText } from '../ThemedText';
import { DayDots } from './DayDots';

export function RankedPanel({
  insight,
  days,
}: {
  insight: Insight;
  days: LoggedDay[];
}): ReactElement {
  const { type, delta, likelyTrigger, grade } = insight;
  // Red is kept for a trigger that the evidence backs.
  const tone = grade === 'clear' ? 'avoid' : 'caution';
  return (
    <Panel>
      <Spread>
        <ThemedText variant="strong" role="heading" aria-level={3}>
          {capitalise(type)}{' '}
          <ThemedText variant="strong" ink={likelyTrigger ? tone : 'muted'}>
            {deltaText(delta)}
          </ThemedText>
        </ThemedText>
        <Cluster>
          {likelyTrigger && <Badge label="Likely trigger" tone={tone} />}
          <Badge label={GRADE_NAMES[grade]} />
        </Cluster>
      </Spread>
      <DayDots insight={insight} tallies={tallyTotals(days, type)} />
      <ThemedText variant="detail" ink="muted">
        {worseSymptomsText(insight)} {tangledText(insight)}
      </ThemedText>
    </Panel>
  );
}
