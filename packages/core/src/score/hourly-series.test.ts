import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { forecastWith, inMay } from './forecast-fixtures';
import { hourlySeries } from './hourly-series';
import { hoursFrom } from './personal-forecast';

function seriesOf(tab, values) {
  const forecast = forecastWith((hour) => ({ [tab]: values[hour] ?? null }), { count: 24 });
  return hourlySeries(tab, hoursFrom(forecast, inMay(6, '00:00'), values.length), ['birch']);
}

test('a gap has no height and no figure, unlike a count of 0', () => {
  expect(seriesOf('birch', [0, null]).bars).toMatchObject([
    { height: 0, text: '0', status: { label: 'None' } },
    { height: null, text: null, status: { label: 'No data' } },
  ]);
});

test('a quiet day still shows where Moderate begins', () => {
  expect(seriesOf('birch', [0.2]).thresholds).toMatchObject([
    { label: 'Low', from: 1 },
    { label: 'Moderate', from: 15 },
  ]);
});

test('a bar stays in the chart, and reaches a threshold exactly when its value does', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('birch', 'grass', 'aqi'),
      fc.array(fc.nat(2000), { minLength: 1, maxLength: 24 }),
      (tab, values) => {
        const { bars, thresholds } = seriesOf(tab, values);
        bars.forEach(({ height }, index) => {
          expect(height >= 0 && height <= 1).toBe(true);
          for (const line of thresholds)
            expect(height >= line.height).toBe(values[index] >= line.from);
        });
      },
    ),
  );
});
