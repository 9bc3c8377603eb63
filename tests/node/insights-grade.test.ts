import { describe, expect, it } from 'vitest';
import { DIARY_LENGTHS, DRIFTING, measure } from '../../bench/insights/measure';
import {
  BASEL_COLUMNS,
  baselSeason,
  CROWDED_BASEL_COLUMNS,
  generatedSeasons,
} from '../../bench/insights/seasons';
import { hasRecordedData, NO_RECORDED_DATA } from '../support/recorded-data';

const people = 1500;
const FOUND_AT_LEAST = { 14: 0.25, 28: 0.5, 56: 0.75 };

function expectFewMistakes({ falseAlarm, bystander }) {
  expect(falseAlarm).toBeLessThanOrEqual(0.05);
  expect(bystander).toBeLessThanOrEqual(0.03);
}

function expectBoundsHeld(seasons, diaryDays) {
  const { clear } = measure({ seasons, diaryDays, people });
  expectFewMistakes(clear);
  expect(clear.found).toBeGreaterThanOrEqual(FOUND_AT_LEAST[diaryDays]);
}

describe('"Clear pattern" for simulated people', () => {
  const generated = generatedSeasons();

  it('is seldom wrong when their ups and downs last for weeks', () => {
    expectFewMistakes(
      measure({ seasons: generated, diaryDays: 28, people, carryOver: DRIFTING }).clear,
    );
  });

  for (const diaryDays of DIARY_LENGTHS) {
    it(`holds its bounds after ${diaryDays} days of a generated season`, () => {
      expectBoundsHeld(generated, diaryDays);
    });

    it(`holds its bounds after ${diaryDays} days in Basel`, ({ skip }) => {
      skip(!hasRecordedData, NO_RECORDED_DATA);
      expectBoundsHeld([baselSeason(BASEL_COLUMNS)], diaryDays);
    });
  }

  it('is seldom wrong when six real seasons overlap', ({ skip }) => {
    skip(!hasRecordedData, NO_RECORDED_DATA);
    const seasons = [baselSeason(CROWDED_BASEL_COLUMNS)];
    expectFewMistakes(measure({ seasons, diaryDays: 28, people }).clear);
  });
});
