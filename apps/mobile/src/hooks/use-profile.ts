import type { Profile } from '@allergy-forecast/core';
import { choosePlace, type PlaceChoice } from '@/store/location-store';
import { changeProfile, useProfileStore } from '@/store/profile-store';

interface ProfileEditor {
  profile: Profile;
  change(change: Partial<Profile>): void;
  setPlace(choice: PlaceChoice): void;
}

/** A failed write needs no handling here: every screen shows it, with a retry. */
export function useProfile(): ProfileEditor {
  return {
    profile: useProfileStore((state) => state.profile),
    change: (change) => void changeProfile(change),
    setPlace: (choice) => void choosePlace(choice),
  };
}
