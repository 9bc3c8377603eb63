import { expect, test } from 'vitest';
import { forecastWith, inMay } from './forecast-fixtures';
import { hourAt } from './personal-forecast';
import { readingsAt, readingsWithTrends } from './readings';

const NOW = inMay(6, '09:00');

test.each([
  [(hour) => (hour === 12 ? 300 : 142), '142 grains/m³ · peaks at 12:00'],
  [(hour) => hour * 10, '90 grains/m³ · rising'],
  [(hour) => (hour >= 17 ? 20 : 142), '142 grains/m³ · eases by 17:00'],
  [(hour) => 140 + hour, '149 grains/m³ · steady'],
  [(hour) => (hour > 9 ? null : 3), '3 grains/m³'],
  [(hour) => (hour === 9 ? null : 3), 'Not forecast this hour'],
  [() => null, 'Not forecast here'],
])('a row says where the count is heading: %#', (birchAt, detail) => {
  const forecast = forecastWith((hour) => ({ birch: birchAt(hour) }));
  expect(readingsWithTrends(hourAt(forecast, NOW), forecast)[0].detail).toBe(detail);
});

test('each input shows its effect, and a null reads No data', () => {
  const forecast = forecastWith(() => ({ birch: 100, grass: 6, olive: null, aqi: null }), {
    allergens: ['birch', 'grass', 'alder', 'olive'],
  });
  expect(
    readingsAt(hourAt(forecast, NOW), forecast).map(({ title, status, effect }) => [
      title,
      status.label,
      effect,
    ]),
  ).toEqual([
    ['Birch', 'High', '−6'],
    ['Grass', 'Moderate', 'only the worst counts'],
    ['Alder', 'None', '0'],
    ['Olive', 'No data', 'not counted'],
    ['AQI', 'No data', 'not counted'],
  ]);
});
