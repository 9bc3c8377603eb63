import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { BERLIN, hoursWith, inMay } from '../score/forecast-fixtures';
import { BLANK_PROFILE } from '../stored/profile';
import { instantOf } from '../time/zone';
import { isInFetchWindow, planNotification } from './plan';

const place = { name: 'Berlin', lat: 52.5, lon: 13.4, region: 'EU', timezone: BERLIN };

/** Plans just after a fetch. */
function planAt(now, { profile, from, ...situation } = {}) {
  const hours = hoursWith(() => ({}), { from });
  return planNotification({
    profile: { ...BLANK_PROFILE, allergens: ['birch'], place, notifyEnabled: true, ...profile },
    cache: { placeKey: '52.5,13.4', fetchedAt: new Date(now).toISOString(), hours, source: 'test' },
    isPermitted: true,
    pendingIds: [],
    mayCatchUp: false,
    isSample: false,
    now,
    ...situation,
  });
}

beforeEach(() => vi.stubEnv('TZ', BERLIN));
afterEach(() => vi.unstubAllEnvs());

test('a cache that will be exactly 12 hours old is too old', () => {
  expect(planAt(inMay(6, '19:00')).request).toBeNull();
  expect(planAt(inMay(6, '19:01')).request).toMatchObject({
    id: 'morning-2025-05-07',
    at: inMay(7, '07:00'),
  });
});

test('the time follows the wall clock on the night that it changes', () => {
  const { request } = planAt(instantOf('2024-03-30T22:00', BERLIN), { from: '2024-03-30T00:00' });
  expect(request.at).toBe(Date.parse('2024-03-31T05:00Z'));
});

test('a catch-up withdraws the request that another zone left for the same day', () => {
  const armed = { day: '2025-05-07', at: inMay(7, '14:00'), placeKey: '52.5,13.4' };
  const plan = planAt(inMay(7, '07:30'), {
    profile: { notifyLedger: { armed, spent: [] } },
    pendingIds: ['morning-2025-05-07'],
    mayCatchUp: true,
  });
  expect(plan).toMatchObject({ cancel: ['morning-2025-05-07'], request: { at: null } });
});

test('a catch-up after midnight uses up the new date too', () => {
  const { ledger, request } = planAt(inMay(7, '00:10'), {
    profile: { notifyTime: '23:40' },
    mayCatchUp: true,
  });
  expect(request).toMatchObject({ at: null });
  expect(planAt(inMay(7, '00:20'), { profile: { notifyLedger: ledger } }).request).toBeNull();
});

test('the task fetches from 12 hours before the time to an hour after', () => {
  const instants = [inMay(6, '19:00'), inMay(6, '19:01'), inMay(7, '08:00'), inMay(7, '08:01')];
  expect(instants.map((now) => isInFetchWindow('07:00', now))).toEqual([false, true, true, false]);
});
