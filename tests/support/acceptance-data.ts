// The forecasts and diaries of the acceptance checks, shared by the browser and native runs.
import { PM25_FOR_AQI, replyWith } from './stand-in';
import { entryDaysAgo } from './stored';

export const GRASS_ONLY = replyWith(() => ({ grass: 300, birch: 0 }));
export const BIRCH_AND_BAD_AIR = replyWith(() => ({ birch: 100, pm25: PM25_FOR_AQI[120] }));

/** Scores 8 at 14:00 and 18:00, and 5 at every other hour. */
export const TWO_BEST_HOURS = replyWith((hour) =>
  hour === 14 || hour === 18 ? { birch: 2 } : { birch: 20, pm25: PM25_FOR_AQI[58] },
);

/** Each day is worst at noon, and worse still at night, which must not count. */
export const FIVE_DAYS = replyWith((hour, day) => ({
  birch: hour === 2 ? 2000 : hour === 12 ? [0, 2, 20, 100, 2000][day] : 0,
}));
export const FIVE_DAY_CARDS = [
  /^Score 10, Today, 6 May, Safe,/,
  /^Score 8, Tomorrow, 7 May, Safe,/,
  /^Score 6, Thursday, 8 May, Caution,/,
  /^Score 4, Friday, 9 May, Caution,/,
  /^Score 2, Saturday, 10 May, Avoid,/,
];

export const SIX_DAYS = [1, 2, 3, 4, 5, 6].map((daysAgo) =>
  daysAgo % 2 ? entryDaysAgo(daysAgo, 6, { birch: 100 }) : entryDaysAgo(daysAgo, 2),
);
