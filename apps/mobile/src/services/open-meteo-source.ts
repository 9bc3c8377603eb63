import {
  ForecastError,
  coarsen,
  utf8Size,
  type ForecastSource,
  type Place,
} from '@allergy-forecast/core';
import { HOURLY_VARIABLES, readAirQualityReply } from './open-meteo-reply';

const TIMEOUT = 10_000;
const LARGEST_REPLY_BYTES = 1_000_000;

function requestUrl(endpoint: string, place: Place): string {
  const { lat, lon } = coarsen(place);
  const query =
    `latitude=${lat}&longitude=${lon}&hourly=${HOURLY_VARIABLES.join(',')}` +
    '&forecast_days=5&timezone=auto&timeformat=unixtime';
  return `${endpoint}${endpoint.includes('?') ? '&' : '?'}${query}`;
}

async function download(url: string, signal: AbortSignal): Promise<string> {
  const response = await fetch(url, { signal, credentials: 'omit', referrerPolicy: 'no-referrer' });
  if (!response.ok) throw new ForecastError(response.status === 429 ? 'busy' : 'refused');
  if (Number(response.headers.get('content-length')) > LARGEST_REPLY_BYTES) {
    throw new ForecastError('oversized');
  }
  const text = await response.text();
  if (utf8Size(text) > LARGEST_REPLY_BYTES) throw new ForecastError('oversized');
  return text;
}

/** Speaks the `/v1/air-quality` format of the Open-Meteo server, wherever that is hosted. */
export function openMeteoSource(endpoint: string): ForecastSource {
  return {
    id: 'open-meteo',
    credit: { name: 'Open-Meteo', url: 'https://open-meteo.com/' },
    async getForecast(place, signal) {
      const request = new AbortController();
      const abort = (): void => request.abort();
      signal?.addEventListener('abort', abort);
      // The timer runs until the body has been read, not only the headers.
      const timer = setTimeout(abort, TIMEOUT);
      try {
        return readAirQualityReply(
          await download(requestUrl(endpoint, place), request.signal),
          place,
        );
      } catch (error) {
        const hasTimedOut = request.signal.aborted;
        // Stops the download of a body that was refused unread.
        abort();
        if (error instanceof ForecastError) throw error;
        throw new ForecastError(hasTimedOut ? 'timeout' : 'unreachable');
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
