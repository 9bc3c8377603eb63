import {
  compareDiary,
  toggleAllergen,
  type DiaryComparison,
  type DiaryEntry,
  type PollenType,
} from '@allergy-forecast/core';
import { useMemo } from 'react';
import { IS_SAMPLE } from '@/constants/build';
import { addSampleEntries } from '@/store/diary-store';
import { changeProfile, useProfileStore } from '@/store/profile-store';
import { showToast } from '@/store/toast-store';
import { REFUSAL_REASONS } from './use-diary';

export interface Insights {
  comparison: DiaryComparison;
  allergens: PollenType[];
  /** Types with a clear pattern that the score does not count yet. */
  suggestions: PollenType[];
  addAllergen(type: PollenType): void;
}

export function useInsights(entries: DiaryEntry[]): Insights {
  const allergens = useProfileStore((state) => state.profile.allergens);
  const comparison = useMemo(() => compareDiary(entries), [entries]);
  return {
    comparison,
    allergens,
    suggestions: comparison.clear.filter((type) => !allergens.includes(type)),
    addAllergen(type) {
      void changeProfile({ allergens: toggleAllergen(allergens, type) }).then(
        (isStored) => isStored && showToast(`Your score now counts ${type}`),
      );
    },
  };
}

/** Null outside sample mode: made-up entries must never reach a real diary. */
export const loadSampleDiary: (() => void) | null = IS_SAMPLE
  ? () => {
      const change = addSampleEntries();
      if ('refused' in change) showToast(REFUSAL_REASONS[change.refused]);
    }
  : null;
