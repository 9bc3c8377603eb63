import { expect, test } from 'vitest';
import { forecastWith, inMay } from './forecast-fixtures';
import { hourAt } from './personal-forecast';
import { adviceFor, airCaveat, gapCaveat, reasonsFor, verdictOf } from './verdict';

const allergens = ['birch', 'ragweed'];

function wording(figures, atOtherHours = figures) {
  const forecast = forecastWith((hour) => (hour === 9 ? figures : atOtherHours), { allergens });
  const hour = hourAt(forecast, inMay(6, '09:20'));
  const { label, tone } = verdictOf(hour, allergens);
  return {
    label,
    tone,
    advice: adviceFor(hour, allergens),
    reasons: reasonsFor(hour, allergens),
    gap: gapCaveat(hour, forecast),
  };
}

test.each([
  [{}, 'Safe', 'safe', 'Good time to go out'],
  [{ grass: null }, 'Safe', 'safe', 'Good time to go out'],
  [
    { birch: null, ragweed: null },
    'Safe (air only)',
    'neutral',
    'Good time to go out, going by the air alone',
  ],
  [{ aqi: null }, 'Safe (pollen only)', 'neutral', 'Good time to go out, going by pollen alone'],
  [
    { ragweed: null },
    'Safe (without ragweed)',
    'neutral',
    'Good time to go out, leaving ragweed aside',
  ],
  [
    { ragweed: null, aqi: null },
    'Safe (without ragweed and air)',
    'neutral',
    'Good time to go out, leaving ragweed and air aside',
  ],
  [{ aqi: 150 }, 'Safe', 'safe', 'Good time to go out, but take it gently in this air'],
  [{ birch: 20, ragweed: null }, 'Caution', 'caution', 'Keep time outside short'],
  [{ birch: 2000, aqi: null }, 'Avoid', 'avoid', 'Better stay in'],
  [
    { birch: null, ragweed: null, aqi: null },
    'No data',
    'neutral',
    'There is no score for this hour',
  ],
])('%j is %s', (figures, label, tone, advice) => {
  expect(wording(figures)).toMatchObject({ label, tone, advice });
});

test('the reasons say what cost how many points, and nothing of what is missing', () => {
  expect(wording({ birch: 142, aqi: 60 }).reasons).toEqual([
    'Birch is high (−6).',
    'The air is moderate (−1).',
  ]);
  expect(wording({ aqi: 120 }).reasons).toEqual([
    'No birch or ragweed to speak of.',
    'The AQI is 120 (−2).',
  ]);
  expect(wording({ ragweed: null, aqi: null }).reasons).toEqual(['No birch to speak of.']);
});

test('a gap is put down to the place only when no hour has the figure', () => {
  expect(wording({ ragweed: null }).gap).toEqual({
    title: 'Partial data.',
    text: 'There is no ragweed forecast for this place, so pollen may still be high.',
  });
  expect(wording({ aqi: null }, {}).gap.text).toBe(
    'There is no air quality forecast for this hour, so the air may still be poor.',
  );
  expect(wording({ grass: null }).gap).toBeNull();
});

test.each([
  [101, 'shorter and gentler'],
  [151, 'no long spells'],
  [201, 'asthma should stay in'],
  [301, 'Everyone should stay in'],
])('AQI %d warns: %s', (aqi, words) => {
  expect(airCaveat(aqi).text).toContain(words);
});

test('AQI 100 has no warning', () => {
  expect(airCaveat(100)).toBeNull();
});
