import { BLANK_PROFILE, type Profile } from '@allergy-forecast/core';
import { useState } from 'react';
import { changeProfile } from '@/store/profile-store';
import { useHardwareBack } from './use-hardware-back';

export const ONBOARDING_STEPS = ['Your allergens', 'Your place', 'Your morning'] as const;

interface Onboarding {
  step: number;
  draft: Profile;
  canContinue: boolean;
  isLast: boolean;
  change(change: Partial<Profile>): void;
  next(): void;
  back: (() => void) | undefined;
}

export function useOnboarding(): Onboarding {
  const [step, setStep] = useState(0);
  const [draft, setDraft] = useState(BLANK_PROFILE);
  const isLast = step === ONBOARDING_STEPS.length - 1;
  const back = step > 0 ? () => setStep(step - 1) : undefined;
  useHardwareBack(back);
  return {
    step,
    draft,
    canContinue: step === 0 ? draft.allergens.length > 0 : draft.place !== null,
    isLast,
    change: (change) => setDraft((current) => ({ ...current, ...change })),
    next: () => (isLast ? void changeProfile({ ...draft, onboarded: true }) : setStep(step + 1)),
    back,
  };
}
