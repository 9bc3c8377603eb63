import { POLLEN_TYPES } from '@allergy-forecast/core';
import { NO_POLLEN_DATA, PM25_FOR_AQI, TOKYO, UTRECHT, replyWith } from '../support/stand-in';
import { entryDaysAgo, longDiary, profileWith } from '../support/stored';

// The longest name in the list, with every allergen and every warning at once.
const crowded = {
  profile: profileWith({
    allergens: [...POLLEN_TYPES],
    place: {
      ...UTRECHT,
      name: "Borgoricco-San Michele delle Badesse-Sant'Eufemia",
      area: 'Bosnia and Herzegovina',
    },
  }),
  reply: replyWith((hour, day) => ({
    birch: [1800, 20, 2, 0][(hour + day) % 4],
    ragweed: null,
    pm25: PM25_FOR_AQI[120],
    ...(day === 4 && NO_POLLEN_DATA),
  })),
};
const diary = [
  ...longDiary(400),
  entryDaysAgo(0, 12, { birch: 100, grass: 30 }, { note: 'W'.repeat(280) }),
];
const toPlaceStep = async (app) => {
  await app.tap('Birch', 'switch');
  await app.tap('Continue');
};

/** Every screen and state. `shows` is text that is there once it has settled. */
export const SCENES = {
  'Today, safe': { shows: 'Good time to go out' },
  'Today, crowded': { ...crowded, shows: 'Partial data.' },
  'Today, avoid': { reply: replyWith(() => ({ birch: 2000 })), shows: 'Better stay in' },
  'Today, air only': { reply: replyWith(() => NO_POLLEN_DATA), shows: 'Partial data.' },
  'Today, offline': {
    async act(app) {
      await app.score.waitFor();
      app.standIn.fail();
      await app.tap('Refresh');
    },
    shows: 'Offline — updated 09:00',
  },
  'Today, retry': { reply: null, shows: 'Retry' },
  'Today, not covered': { profile: profileWith({ place: TOKYO }), shows: 'Choose a place' },
  Hourly: { ...crowded, path: '/hourly?tab=birch', shows: 'Birch pollen by hour' },
  Outlook: { ...crowded, act: (app) => app.tap('Outlook', 'tab'), shows: 'Tomorrow, 7 May' },
  'Diary, empty': { path: '/diary', shows: 'Log how you feel' },
  'Diary, full': { diary, path: '/diary', shows: '401 entries' },
  'Diary, unreadable': { diary: '{', path: '/diary', shows: 'Retry' },
  Entry: { diary, path: '/entry?id=entry-0', shows: 'Delete' },
  'Entry, refused': { path: '/entry', act: (app) => app.tap('Save'), shows: /^Rate a symptom/ },
  'Insights, too few days': { path: '/insights', shows: 'Log how you feel' },
  Insights: {
    diary,
    profile: profileWith({ allergens: ['grass'] }),
    path: '/insights',
    shows: 'Add birch to my score',
  },
  'Insights, one season': { diary: longDiary(30), path: '/insights', shows: 'Not ranked yet' },
  Settings: { ...crowded, path: '/settings', shows: 'Theme' },
  'Settings, deleting': {
    path: '/settings',
    act: (app) => app.tap('Delete all data'),
    shows: 'Cancel',
  },
  'Settings, unreadable': { profile: '{', shows: 'Retry' },
  Place: {
    ...crowded,
    path: '/place',
    act: (app) => app.tap('Use my location'),
    shows: /^Location permission/,
  },
  About: { path: '/about', shows: 'Credits' },
  'Not found': { path: '/nowhere', shows: 'Go to Today' },
  'Onboarding, allergens': { profile: null, shows: 'Continue' },
  'Onboarding, place': {
    profile: null,
    async act(app) {
      await toPlaceStep(app);
      await app.control('Search for a town or city', 'textbox').fill('new');
    },
    shows: 'New York City',
  },
  'Onboarding, notification': {
    profile: null,
    async act(app) {
      await toPlaceStep(app);
      await app.choosePlace('utrecht', 'Utrecht, Netherlands');
    },
    shows: 'Finish',
  },
};

export async function stage(app, { act, shows, ...start }) {
  await app.open(start);
  await act?.(app);
  await app.text(shows).first().waitFor();
}
