import { expect, test } from 'vitest';
import { sampleDiary } from '../diary/sample-diary';
import { compareDiary } from './compare-diary';
import { deltaText, groupUnranked, headlineOf } from './wording';

const finding = (type, exposedDays, otherDays, more = {}) => ({
  type,
  exposedDays,
  otherDays,
  grade: null,
  tangledWith: [],
  ...more,
});
const headline = (unranked, clear = []) => headlineOf({ insights: [], unranked, clear }).title;

test('a delta shown never rounds across 1.0', () => {
  expect([0.96, 1, 1.04, -0.04, -1.26].map(deltaText)).toEqual([
    '+0.9',
    '+1.0',
    '+1.0',
    '0.0',
    '−1.3',
  ]);
});

test('the headline names a pollen only when its pattern is clear', () => {
  expect(headline([finding('grass', 9, 0, { grade: 'clear' })], ['grass'])).toBe(
    'Your symptoms follow grass',
  );
  expect(headline([finding('grass', 9, 0, { grade: 'chance' })])).toBe('No clear pattern yet');
  expect(headline([finding('grass', 9, 0, { grade: 'chance', tangledWith: ['olive'] })])).toBe(
    'Too early to say which pollen',
  );
  expect(headline([finding('grass', 9, 0, { grade: 'none' })])).toBe('No pattern so far');
  expect(headline([finding('grass', 0, 9)])).toBe('Too little pollen to compare');
  expect(headline([finding('grass', 0, 0)])).toBe('No pollen data to compare');
});

test('each unranked type has its reason and what would change it', () => {
  const groups = groupUnranked([
    finding('birch', 0, 8),
    finding('grass', 7, 1, { tangledWith: ['alder'] }),
    finding('ragweed', 0, 8),
    finding('alder', 1, 7),
    finding('olive', 0, 0),
    finding('mugwort', 8, 0),
  ]);
  expect(groups.map(({ title, reason }) => `${title}: ${reason}`)).toEqual([
    'Mugwort: Every day was exposed. Needs 2 more low days.',
    'Grass: 7 exposed days. Needs 1 more low day. It rose and fell with alder, so they are hard to tell apart.',
    'Alder: 1 exposed day. Needs 1 more exposed day.',
    'Birch, ragweed: Never reached moderate. It takes 2 logged days in season.',
    'Olive: No pollen data for this place on the days you logged. It takes days that have a forecast.',
  ]);
});

test('the sample diary shows a clear type, a ranked bystander and unranked types', () => {
  const { clear, insights, unranked } = compareDiary(sampleDiary(Date.UTC(2026, 0, 6, 12)));
  expect([clear, insights.map(({ type }) => type), unranked.length]).toEqual([
    ['birch'],
    ['birch', 'grass'],
    4,
  ]);
});
