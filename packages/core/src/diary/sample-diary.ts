import { UNKNOWN_POLLEN, countsFrom } from '../score/pollen';
import { truncate } from '../text/numbers';
import { phoneDay, shiftDay } from '../time/calendar';
import { NO_SYMPTOMS_NOTE } from './draft';
import { symptomTotal, type DiaryEntry, type Severity } from './entry';

const DAYS = 42;
const severityOf = (strength: number): Severity =>
  Math.max(0, Math.min(3, Math.round(strength))) as Severity;

/** Six made-up weeks up to yesterday, of someone who reacts to birch while other pollens come and go. */
export function sampleDiary(now: number): DiaryEntry[] {
  const entries: DiaryEntry[] = [];
  for (let index = 0; index < DAYS; index += 1) {
    if (index % 9 === 5) continue;
    const day = shiftDay(phoneDay(now), index - DAYS);
    const at = new Date(`${day}T19:30:00`).toISOString();
    const wave = (period: number): number => Math.sin((2 * Math.PI * index) / period);
    const birch = 14 * Math.exp(2.6 * wave(13));
    const inSeason = { birch, grass: 3 * Math.exp(1.3 * wave(5.3)), alder: index === 1 ? 22 : 2 };
    const counts = { ...UNKNOWN_POLLEN, ...inSeason };
    const dayPollen = countsFrom((type) => truncate(counts[type] ?? 0, 1));
    const reaction = birch / (birch + 40);
    const severities = {
      sneezing: severityOf(0.3 + 3 * reaction + 0.6 * wave(2.3)),
      congestion: severityOf(0.5 + 0.9 * reaction + 0.7 * wave(3.7)),
      itchyEyes: severityOf(2.6 * reaction + 0.6 * wave(2.9)),
      fatigue: severityOf(0.4 + 0.9 * wave(7.7)),
    };
    entries.push({
      id: `sample-${day}`,
      at,
      day,
      ...severities,
      note: symptomTotal(severities) === 0 ? NO_SYMPTOMS_NOTE : '',
      pollenSnapshot: dayPollen,
      dayPollen,
      createdAt: at,
      updatedAt: at,
    });
  }
  return entries;
}
