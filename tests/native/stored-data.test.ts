import { readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, expect, test } from '@jest/globals';
import { replyWith } from '../support/stand-in';
import { KEYS, entryDaysAgo, profileWith, sealed } from '../support/stored';
import {
  app,
  fire,
  launch,
  logSneezing,
  perform,
  phone,
  score,
  shows,
  store,
  stored,
  storedText,
  tap,
  wait,
} from './app';

const DIARY = [entryDaysAgo(1, 1)];

/** Makes an operation on a slot throw, until the returned function is called. */
function breakStorage(broken, slot) {
  phone().storage.before = async (operation, key) => {
    if (operation === broken && key === KEYS[slot]) throw new Error('Storage error');
  };
  return () => (phone().storage.before = async () => {});
}

/** Holds the next such operation, until the returned function lets it go or fails it. */
function stallStorage(stalled, slot) {
  let release;
  const gate = new Promise(
    (resolve, reject) => (release = (error) => (error ? reject(error) : resolve())),
  );
  let isUsed = false;
  phone().storage.before = async (operation, key) => {
    if (isUsed || operation !== stalled || key !== KEYS[slot]) return;
    isUsed = true;
    await gate;
  };
  return (error) => perform(() => release(error));
}

async function deleteAll() {
  await tap('Delete all data');
  await tap('Delete everything');
}

beforeEach(() => store({ profile: profileWith(), diary: DIARY }));

test('data stored in format 1 opens whole', async () => {
  const fixture = (slot) =>
    readFileSync(path.resolve(__dirname, `../fixtures/v1-${slot}.json`), 'utf8');
  store({ profile: fixture('profile'), diary: fixture('diary'), forecast: fixture('forecast') });
  phone().network.fail();
  await launch();
  expect([shows('Utrecht'), score(), shows('Offline — updated 08:45')]).toEqual([true, 3, true]);
  await logSneezing();
  expect(stored('diary').slice(0, -1)).toEqual(JSON.parse(fixture('diary')).data);
  await tap('Diary', 'tab');
  expect([shows('4 entries'), shows(/could not be read/)]).toEqual([true, false]);
});

test.each([
  ['cut short', '{"version":1,"da', /damaged/],
  ['not valid', sealed({ allergens: 'all' }), /damaged/],
  ['newer', sealed(profileWith(), 2), /newer version/],
])(
  'a profile that is %s is reported and kept, until everything is deleted',
  async (_, text, reason) => {
    store({ profile: text });
    await launch();
    await tap('Retry');
    expect([shows(reason), shows('Continue'), storedText('profile')]).toEqual([true, false, text]);
    await deleteAll();
    expect([shows('Continue'), phone().storage.disk.size]).toEqual([true, 0]);
  },
);

test('a bad diary does not stop Today and is not written over; a bad cache is fetched again', async () => {
  store({ diary: sealed({}), forecast: 'nonsense' });
  await launch();
  await wait(1000);
  expect([score(), stored('forecast').hours.length]).toEqual([10, 120]);
  await tap('Log how you feel');
  expect([shows('Your diary could not be read'), shows('Save'), storedText('diary')]).toEqual([
    true,
    false,
    sealed({}),
  ]);
});

test('one bad entry hides no other, and is written back untouched', async () => {
  const damaged = [{ id: 'x', sneezing: 9, extra: [1] }, null, { ...DIARY[0], note: 'same id' }];
  store({ diary: [DIARY[0], ...damaged] });
  await launch();
  await logSneezing();
  await tap('Diary', 'tab');
  expect([shows('2 entries'), shows('3 entries could not be read.')]).toEqual([true, true]);
  expect(stored('diary').slice(2)).toEqual(damaged);
});

test('after a read that threw nothing is written until a restart, and the diary is still there', async () => {
  const mend = breakStorage('read', 'diary');
  await launch('/diary');
  mend();
  await tap('Retry');
  // On iOS the retry reads null, which must not pass for an empty diary.
  expect([shows(/No entries yet/), shows('Your diary could not be read')]).toEqual([
    false,
    phone().os === 'ios',
  ]);
  await tap('Settings', 'tab');
  await tap('Grass', 'switch');
  expect([shows(/cannot be saved until you reopen/), stored('profile').allergens]).toEqual([
    true,
    ['birch'],
  ]);
  await launch('/diary');
  expect([shows('1 entry'), stored('diary')]).toEqual([true, DIARY]);
});

test('a write waits for a read that is under way, in case that fails', async () => {
  const release = stallStorage('read', 'diary');
  await launch('/settings');
  await wait(1000);
  await tap('Grass', 'switch');
  await release(new Error('Storage error'));
  expect([stored('profile').allergens, stored('diary')]).toEqual([['birch'], DIARY]);
});

test('a read that stalls is reported, and Retry reads again', async () => {
  stallStorage('read', 'diary');
  await launch('/diary');
  await wait(10_000);
  // The last button is the diary's; the first is for the forecast, whose write is held up.
  await fire(app.getAllByRole('button', { name: 'Retry' }).at(-1), 'press');
  expect([shows('1 entry'), stored('forecast').hours.length]).toEqual([true, 120]);
});

test('a failed write is shown, stays in memory and can be retried', async () => {
  await launch();
  const mend = breakStorage('write', 'diary');
  await logSneezing();
  await tap('Diary', 'tab');
  expect([
    shows('Not saved.'),
    shows('Saved to your diary'),
    shows('2 entries'),
    stored('diary'),
  ]).toEqual([true, false, true, DIARY]);
  mend();
  await tap('Retry');
  expect([shows('Not saved.'), stored('diary').length]).toEqual([false, 2]);
});

test('overlapping writes land in order, and a stall is shown until it ends', async () => {
  await launch();
  const release = stallStorage('write', 'diary');
  await logSneezing(2);
  await logSneezing(3);
  await wait(10_000);
  expect([shows('Not saved.'), stored('diary')]).toEqual([true, DIARY]);
  await release();
  expect(stored('diary').map(({ sneezing }) => sneezing)).toEqual([1, 2, 3]);
  await tap('Retry');
  expect(shows('Not saved.')).toBe(false);
});

test('a full diary warns, refuses to grow, and can still shrink', async () => {
  // Three bytes a character: the limit is on bytes, not on length.
  const padded = (bytes) => [...DIARY, entryDaysAgo(2, 3, {}, { padding: '花'.repeat(bytes / 3) })];
  store({ diary: padded(1_500_000) });
  await launch('/diary');
  expect(shows(/The diary is 83% full/)).toBe(true);
  store({ diary: padded(1_800_000) });
  await launch();
  await logSneezing();
  expect([shows(/The diary is full/), app.getPathname(), stored('diary').length]).toEqual([
    true,
    '/entry',
    2,
  ]);
  await launch('/entry?id=entry-1');
  await tap('Delete');
  await tap('Delete entry');
  expect(stored('diary')).toHaveLength(1);
});

test('nothing under way brings data back after "Delete all data"', async () => {
  Object.assign(phone().location, { status: 'granted' });
  phone().scheduler.permission = { granted: true };
  store({
    profile: profileWith({ notifyEnabled: true, notifyTime: '12:00', locationMode: 'device' }),
  });
  await launch();
  expect([phone().scheduler.pending.size, phone().registeredTasks.size]).toEqual([1, 1]);
  const release = stallStorage('write', 'diary');
  await logSneezing(2);
  await logSneezing(3);
  phone().network.succeed(replyWith(), { delay: 5000 });
  await perform(() => phone().runTasks());
  await tap('Settings', 'tab');
  await deleteAll();
  await release();
  await wait(60_000);
  expect([app.getPathname(), shows('Not saved.')]).toEqual(['/onboarding', false]);
  expect([
    phone().storage.disk.size,
    phone().scheduler.pending.size,
    phone().registeredTasks.size,
  ]).toEqual([0, 0, 0]);
});

test('a deletion that fails says so and changes nothing', async () => {
  await launch('/settings');
  breakStorage('remove');
  await deleteAll();
  expect([shows(/could not be deleted/), stored('diary')]).toEqual([true, DIARY]);
});
