import { placeKeyOf, type Place, type Profile } from '@allergy-forecast/core';
import { create } from 'zustand';
import { locateDevice, type LocationProblem } from '@/services/location';
import { changeProfile, currentProfile } from './profile-store';

export interface PlaceChoice {
  place: Place;
  locationMode: Profile['locationMode'];
}

/** Why the position could not be renewed, so that the saved one may be out of date. */
export const useLocationStore = create<{ problem: LocationProblem | null }>(() => ({
  problem: null,
}));

export function choosePlace(choice: PlaceChoice): Promise<boolean> {
  useLocationStore.setState({ problem: null });
  return changeProfile(choice);
}

/** In device mode, follows the phone. It never prompts. */
export async function renewPosition(): Promise<void> {
  const { locationMode, place } = currentProfile();
  if (locationMode !== 'device') return;
  const located = await locateDevice({ mayAsk: false });
  // The user may have chosen a place, or deleted everything, while the fix was taken.
  if (currentProfile().place !== place) return;
  useLocationStore.setState({ problem: 'problem' in located ? located.problem : null });
  if ('place' in located && (!place || placeKeyOf(place) !== placeKeyOf(located.place))) {
    await changeProfile({ place: located.place });
  }
}
