import { BLANK_PROFILE, readProfile, seal, type Profile } from '@allergy-forecast/core';
import { create } from 'zustand';
import { slotLoader, type LoadStatus } from './slot-loader';
import { persist } from './unsaved-store';

interface ProfileState {
  status: LoadStatus;
  profile: Profile;
}

export const useProfileStore = create<ProfileState>(() => ({
  status: 'loading',
  profile: BLANK_PROFILE,
}));

const loader = slotLoader('profile', readProfile, (result) => {
  useProfileStore.setState(
    'problem' in result
      ? { status: result.problem }
      : { status: 'ready', profile: result.value ?? BLANK_PROFILE },
  );
});

export const { load: loadProfile, forget: forgetProfile } = loader;

export function currentProfile(): Profile {
  return useProfileStore.getState().profile;
}

/** Resolves to whether the change was stored. It holds in memory either way. */
export async function changeProfile(change: Partial<Profile>): Promise<boolean> {
  const profile = { ...currentProfile(), ...change };
  // Nothing is stored before onboarding ends, so late work cannot bring a wiped profile back.
  if (useProfileStore.getState().status !== 'ready' || !profile.onboarded) return false;
  useProfileStore.setState({ profile });
  return persist('profile', seal(profile));
}
