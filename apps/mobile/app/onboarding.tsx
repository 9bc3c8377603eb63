import type { ReactElement } from 'react';
import { Page } from '@/components/frame/Page';
import { StepDots } from '@/components/onboarding/StepDots';
import { Pill } from '@/components/Pill';
import { AllergenSwitches } from '@/components/settings/AllergenSwitches';
import { NotificationControls } from '@/components/settings/NotificationControls';
import { PlacePicker } from '@/components/settings/PlacePicker';
import { ThemedText } from '@/components/ThemedText';
import { ONBOARDING_STEPS, useOnboarding } from '@/hooks/use-onboarding';

export default function OnboardingRoute(): ReactElement {
  const { step, draft, canContinue, isLast, change, next, back } = useOnboarding();
  const placeName = draft.place?.name;
  const leads = [
    'Choose at least one. Your score out of 10 counts only these pollens, and the air.',
    placeName && `${placeName} is chosen. Continue, or choose another place.`,
    `One notification a day, with the score and best hour for ${placeName}.`,
  ];
  return (
    <Page
      eyebrow={`Step ${step + 1} of ${ONBOARDING_STEPS.length}`}
      title={ONBOARDING_STEPS[step] ?? ''}
      onBack={back}
      footer={
        <Pill
          kind="filled"
          label={isLast ? 'Finish' : 'Continue'}
          disabled={!canContinue}
          onPress={next}
        />
      }
    >
      <StepDots step={step} />
      {leads[step] && <ThemedText ink="muted">{leads[step]}</ThemedText>}
      {step === 0 && (
        <AllergenSwitches
          allergens={draft.allergens}
          onChange={(allergens) => change({ allergens })}
        />
      )}
      {step === 1 && (
        <PlacePicker
          onChoose={(choice) => {
            change(choice);
            next();
          }}
        />
      )}
      {step === 2 && <NotificationControls choices={draft} onChange={change} />}
    </Page>
  );
}
