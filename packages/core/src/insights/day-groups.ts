import { SYMPTOMS, type Symptom } from '../diary/entry';
import { moderateFrom, type PollenType } from '../score/pollen';
import {
  GROUP_DAYS_NEEDED,
  LIKELY_TRIGGER_DELTA,
  type Insight,
  type LoggedDay,
  type TypeFinding,
} from './comparison';

/** Half a step on a symptom's scale of 0 to 3. */
const NOTABLY_WORSE = 0.5;
const SYMPTOMS_NAMED = 2;

/** How many days a group has, and the sums of their totals and of each severity. */
type GroupSums = Record<'days' | 'total' | Symptom, number>;

export type Contrast = Omit<Insight, keyof TypeFinding>;

export interface ExposureGroups extends Pick<TypeFinding, 'type' | 'exposedDays' | 'otherDays'> {
  /** Null while either group is too small to compare. */
  contrast: Contrast | null;
}

/** Compares the days on which a type was Moderate or higher with those on which it was lower. */
export function groupByExposure(days: readonly LoggedDay[], type: PollenType): ExposureGroups {
  const moderate = moderateFrom(type);
  const exposed = emptyGroup();
  const other = emptyGroup();
  for (let i = 0; i < days.length; i++) {
    const { pollen, total, severities } = days[i]!;
    const count = pollen[type];
    if (count === null) continue;
    const group = count >= moderate ? exposed : other;
    group.days += 1;
    group.total += total;
    group.sneezing += severities.sneezing;
    group.congestion += severities.congestion;
    group.itchyEyes += severities.itchyEyes;
    group.fatigue += severities.fatigue;
  }
  const comparable = Math.min(exposed.days, other.days) >= GROUP_DAYS_NEEDED;
  return {
    type,
    exposedDays: exposed.days,
    otherDays: other.days,
    contrast: comparable ? contrastOf(exposed, other) : null,
  };
}

function emptyGroup(): GroupSums {
  return { days: 0, total: 0, sneezing: 0, congestion: 0, itchyEyes: 0, fatigue: 0 };
}

function contrastOf(exposed: GroupSums, other: GroupSums): Contrast {
  // One division of whole numbers is exact at 1, where 7/5 − 2/5 falls short.
  const rise = (of: 'total' | Symptom): number =>
    (exposed[of] * other.days - other[of] * exposed.days) / (exposed.days * other.days);
  const delta = rise('total');
  return {
    delta,
    exposedMean: exposed.total / exposed.days,
    otherMean: other.total / other.days,
    likelyTrigger: delta >= LIKELY_TRIGGER_DELTA,
    worseSymptoms: SYMPTOMS.filter((symptom) => rise(symptom) >= NOTABLY_WORSE)
      .sort((a, b) => rise(b) - rise(a))
      .slice(0, SYMPTOMS_NAMED),
  };
}
