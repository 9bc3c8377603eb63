import { chromiumPath } from './chromium';
import { ForecastStandIn } from './stand-in';
import { KEYS, sealed } from './stored';
import { serveExport, serveForecast } from './web-export';

export const LAUNCH_OPTIONS = {
  executablePath: chromiumPath,
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'Europe/Amsterdam',
  locale: 'en-GB',
};

/** Serves a web export on loopback, with a forecast stand-in of its own. */
export async function startSite(exportName) {
  const standIn = new ForecastStandIn();
  const forecast = await serveForecast(standIn);
  const app = await serveExport(exportName, forecast.origin);
  return {
    standIn,
    origin: app.origin,
    origins: [app.origin, forecast.origin],
    close: () => [app, forecast].forEach((server) => server.close()),
  };
}

/** Stores values before the app first runs. A string is stored as it is. */
export async function seed(page, origin, values) {
  const pairs = Object.entries(values).map(([slot, value]) => [
    KEYS[slot],
    typeof value === 'string' ? value : sealed(value),
  ]);
  await page.goto(`${origin}/metadata.json`);
  await page.evaluate(
    (items) => items.forEach(([key, text]) => localStorage.setItem(key, text)),
    pairs,
  );
}
