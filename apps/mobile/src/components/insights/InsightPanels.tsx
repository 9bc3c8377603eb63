import { DAYS_NEEDED } from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import type { Insights } from '@/hooks/use-insights';
import { Pill } from '../Pill';
import { DaysNeeded } from './DaysNeeded';
import { RankedPanel } from './RankedPanel';
import { TimelinePanel } from './TimelinePanel';
import { UnrankedPanel } from './UnrankedPanel';

export function InsightPanels({
  comparison,
  allergens,
  suggestions,
  addAllergen,
}: Insights): ReactElement {
  const { loggedDays, days, insights, unranked } = comparison;
  if (loggedDays < DAYS_NEEDED) return <DaysNeeded loggedDays={loggedDays} />;
  return (
    <>
      <TimelinePanel comparison={comparison} allergens={allergens} />
      {suggestions.map((type) => (
        <Pill
          key={type}
          kind="filled"
          label={`Add ${type} to my score`}
          onPress={() => addAllergen(type)}
        />
      ))}
      {insights.map((insight) => (
        <RankedPanel key={insight.type} insight={insight} days={days} />
      ))}
      {unranked.length > 0 && <UnrankedPanel unranked={unranked} />}
    </>
  );
}
