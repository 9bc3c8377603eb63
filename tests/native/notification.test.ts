import { HOUR } from '@allergy-forecast/core';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { TWO_BEST_HOURS } from '../support/acceptance-data';
import { may } from '../support/stand-in';
import { profileWith } from '../support/stored';
import {
  app,
  launch,
  moveTo,
  perform,
  phone,
  pick,
  returnAt,
  shows,
  startHeadless,
  store,
  stored,
  tap,
} from './app';

const scheduler = () => phone().scheduler;
const pendingTimes = () => [...scheduler().pending.values()].map(({ at }) => at);
const toggle = () => app.getByRole('switch', { name: 'Morning notification' });

async function switchOnAt(instant) {
  jest.setSystemTime(instant);
  await launch('/settings');
  await tap('Morning notification', 'switch');
}

async function runTaskAt(instant) {
  jest.setSystemTime(instant);
  scheduler().deliverDue();
  startHeadless();
  await phone().runTasks();
}

beforeEach(() => {
  store({ profile: profileWith() });
  phone().network.succeed(TWO_BEST_HOURS);
});

test('it is armed only if the cache will be under 12 hours old, and the task runs only while it is on', async () => {
  await switchOnAt(may(6, '18:59'));
  expect([pendingTimes(), phone().registeredTasks.size]).toEqual([[], 1]);
  await returnAt(may(6, '20:30'));
  expect(pendingTimes()).toEqual([may(7, '07:00')]);
  await tap('Morning notification', 'switch');
  expect([pendingTimes(), phone().registeredTasks.size]).toEqual([[], 0]);
});

test('from a headless start the task fetches only near the time, and three runs arm one', async () => {
  await switchOnAt(may(6, '09:00'));
  await runTaskAt(may(6, '18:00'));
  expect(phone().network.requests).toHaveLength(1);
  for (const time of ['01:00', '04:00', '06:30']) await runTaskAt(may(7, time));
  expect([phone().network.requests.length, pendingTimes()]).toEqual([4, [may(7, '07:00')]]);
  await runTaskAt(may(7, '07:20'));
  expect([scheduler().delivered.length, pendingTimes()]).toEqual([1, []]);
});

test('if none could be armed, a fetch within the hour sends it then, and a later one does not', async () => {
  await switchOnAt(may(6, '09:00'));
  phone().network.fail();
  await runTaskAt(may(7, '06:00'));
  await runTaskAt(may(7, '07:10'));
  expect(scheduler().delivered).toEqual([]);
  phone().network.succeed(TWO_BEST_HOURS);
  for (const instant of [may(7, '07:40'), may(7, '07:50'), may(8, '08:01')])
    await runTaskAt(instant);
  expect(scheduler().delivered).toMatchObject([{ at: may(7, '07:40') }]);
});

test('moving the time to 08:00 at 07:30 sends no second one, and a late alarm is kept', async () => {
  scheduler().lateness = () => 0.75 * HOUR;
  await switchOnAt(may(7, '06:00'));
  jest.setSystemTime(may(7, '07:30'));
  scheduler().deliverDue();
  await launch('/settings');
  await pick('Notification time', may(7, '08:00'));
  await runTaskAt(may(7, '08:30'));
  jest.setSystemTime(may(7, '23:00'));
  expect([stored('profile').notifyTime, scheduler().deliverDue().length]).toEqual(['08:00', 1]);
});

test('a clock set back to before the time sends no second one', async () => {
  await switchOnAt(may(7, '06:00'));
  jest.setSystemTime(may(7, '07:05'));
  scheduler().deliverDue();
  await runTaskAt(may(7, '06:30'));
  expect([scheduler().delivered.length, pendingTimes()]).toEqual([1, []]);
});

test('a switch to a place with no forecast withdraws it', async () => {
  await switchOnAt(may(6, '22:00'));
  phone().network.fail();
  await moveTo('madrid', 'Madrid, Spain');
  expect(pendingTimes()).toEqual([]);
});

test('a denied permission leaves the switch off, with the reason and a link', async () => {
  scheduler().allowsWhenAsked = false;
  await switchOnAt(may(6, '22:00'));
  expect(toggle()).not.toBeChecked();
  await tap('Open system settings');
  expect([shows('Notifications are not allowed.'), phone().settingsOpened, pendingTimes()]).toEqual(
    [true, 1, []],
  );
});

test('a permission that is withdrawn later turns the switch off', async () => {
  await switchOnAt(may(6, '22:00'));
  expect(toggle()).toBeChecked();
  scheduler().permission = { granted: false, canAskAgain: false };
  await returnAt(may(6, '22:05'));
  expect(toggle()).not.toBeChecked();
  expect([
    shows('Notifications are not allowed.'),
    pendingTimes(),
    phone().registeredTasks.size,
  ]).toEqual([true, [], 0]);
});

test('a failure to schedule is shown, and does not use up the day', async () => {
  scheduler().isBroken = true;
  await switchOnAt(may(6, '22:00'));
  expect([shows('The notification could not be scheduled.'), phone().registeredTasks.size]).toEqual(
    [true, 1],
  );
  scheduler().isBroken = false;
  await returnAt(may(6, '22:05'));
  expect([shows(/could not be scheduled/), pendingTimes()]).toEqual([false, [may(7, '07:00')]]);
});

test('it shows while the app is open, and a tap opens Today', async () => {
  await launch('/settings');
  await tap('About the data');
  expect(await scheduler().handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  await perform(() => scheduler().tapListeners.forEach((listener) => listener()));
  expect(app.getPathname()).toBe('/');
});
