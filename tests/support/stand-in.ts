import { HOUR, POLLEN_TYPES } from '@allergy-forecast/core';

export const UTRECHT = {
  name: 'Utrecht',
  lat: 52.09,
  lon: 5.12,
  region: 'EU',
  timezone: 'Europe/Amsterdam',
};
export const CHICAGO = {
  name: 'Chicago',
  lat: 41.85,
  lon: -87.65,
  region: 'US',
  timezone: 'America/Chicago',
};
export const STOCKHOLM = {
  name: 'Stockholm',
  lat: 59.33,
  lon: 18.07,
  region: 'EU',
  timezone: 'Europe/Stockholm',
};
export const TOKYO = { name: 'Tokyo', lat: 35.7, lon: 139.7, region: null, timezone: 'Asia/Tokyo' };

/** An instant on Utrecht's clock in May 2025. Most tests take place on Tuesday the 6th. */
export const may = (date, time) =>
  Date.parse(`2025-05-${String(date).padStart(2, '0')}T${time}:00+02:00`);

/** PM2.5 readings that give these AQI figures. */
export const PM25_FOR_AQI = { 40: 7.2, 58: 12.9, 120: 43.2, 160: 69.7 };

/**
 * A reply in the provider's format. `figures(hour, day)` gives what differs from clean air with no
 * pollen, where day 0 starts at `from`.
 */
export function replyWith(figures = () => ({}), { from = may(6, '00:00'), hours = 120 } = {}) {
  const rows = Array.from({ length: hours }, (_, index) => ({
    ...Object.fromEntries(POLLEN_TYPES.map((type) => [type, 0])),
    pm25: PM25_FOR_AQI[40],
    usAqi: 40,
    ...figures(index % 24, Math.floor(index / 24)),
  }));
  return JSON.stringify({
    utc_offset_seconds: 7200,
    hourly: {
      time: rows.map((_, index) => (from + index * HOUR) / 1000),
      ...Object.fromEntries(
        POLLEN_TYPES.map((type) => [`${type}_pollen`, rows.map((row) => row[type])]),
      ),
      pm2_5: rows.map((row) => row.pm25),
      us_aqi: rows.map((row) => row.usAqi),
    },
  });
}

export const NO_POLLEN_DATA = Object.fromEntries(POLLEN_TYPES.map((type) => [type, null]));

/** The forecast service of every test. It can succeed, delay, fail or return an error status. */
export class ForecastStandIn {
  requests = [];
  #next = { status: 200, body: replyWith(), delay: 0 };

  succeed(body = replyWith(), { delay = 0 } = {}) {
    this.#next = { status: 200, body, delay };
  }

  refuse(status) {
    this.#next = { status, body: JSON.stringify({ error: true, reason: 'No' }), delay: 0 };
  }

  fail() {
    this.#next = null;
  }

  /** Resolves to the answer, or to null for a dropped connection. */
  async answer(url) {
    this.requests.push(url);
    const answer = this.#next;
    if (answer?.delay) await new Promise((resolve) => setTimeout(resolve, answer.delay));
    return answer;
  }
}
