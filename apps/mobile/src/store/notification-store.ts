import {
  EMPTY_LEDGER,
  planNotification,
  type NotifyLedger,
  type NotifyPlan,
} from '@allergy-forecast/core';
import { create } from 'zustand';
import { IS_SAMPLE } from '@/constants/build';
import { setBackgroundWorkOn } from '@/services/background-task';
import { notifier } from '@/services/notifier';
import type { NotifyPermission } from '@/services/notifier.types';
import { useForecastStore } from './forecast-store';
import { changeProfile, currentProfile, useProfileStore } from './profile-store';

interface NotificationState {
  permission: NotifyPermission | null;
  /** The last attempt to schedule went wrong. The next reconcile tries again. */
  hasFailed: boolean;
}

export const useNotificationStore = create<NotificationState>(() => ({
  permission: null,
  hasFailed: false,
}));

let queue: Promise<unknown> = Promise.resolve();

function inTurn(step: () => Promise<void>): Promise<boolean> {
  const turn = queue.then(step).then(
    () => true,
    () => false,
  );
  queue = turn;
  return turn;
}

async function recordLedger(notifyLedger: NotifyLedger): Promise<boolean> {
  const before = currentProfile().notifyLedger ?? EMPTY_LEDGER;
  return JSON.stringify(before) === JSON.stringify(notifyLedger) || changeProfile({ notifyLedger });
}

async function carryOut({ ledger, settled, cancel, request }: NotifyPlan): Promise<void> {
  await Promise.all(cancel.map(notifier.cancel));
  const isRecorded = await recordLedger(ledger);
  if (!request) return;
  try {
    if (!isRecorded) throw new Error('The notification ledger was not stored.');
    await notifier.schedule(request);
  } catch (error) {
    await notifier.cancel(request.id);
    await recordLedger(settled);
    throw error;
  }
}

async function reconcile(mayCatchUp: boolean): Promise<void> {
  const permission = await notifier.permission();
  useNotificationStore.setState({ permission });
  // Without the profile there is no telling what was sent, so what is scheduled stands.
  if (useProfileStore.getState().status !== 'ready') return;

  const pendingIds = await notifier.pendingIds();
  const profile = currentProfile();
  const isPermitted = permission === 'granted';
  const { cache } = useForecastStore.getState();
  const situation = { profile, cache, isPermitted, pendingIds, mayCatchUp, isSample: IS_SAMPLE };
  try {
    await carryOut(planNotification({ ...situation, now: Date.now() }));
  } finally {
    await setBackgroundWorkOn(profile.notifyEnabled && isPermitted);
  }
}

/** Makes what the phone has scheduled match the profile and the cache. Runs never overlap. */
export async function reconcileNotification({ mayCatchUp = false } = {}): Promise<void> {
  const isDone = await inTurn(() => reconcile(mayCatchUp));
  useNotificationStore.setState({ hasFailed: !isDone });
}

export async function askToNotify(): Promise<boolean> {
  const permission = await notifier.askPermission().catch(() => 'denied' as const);
  useNotificationStore.setState({ permission });
  return permission === 'granted';
}

export function stopNotifying(): Promise<boolean> {
  return inTurn(async () => {
    await notifier.clear();
    await setBackgroundWorkOn(false);
  });
}
