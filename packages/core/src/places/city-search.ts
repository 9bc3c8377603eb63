import { KEY_END, KEY_MARKS, placeOfCity, readField, type CityList } from './city-list';
import { foldWords } from './fold';
import type { Place } from './place';

export { openCityList, type CityList, type PackedCities } from './city-list';
export { namePosition, unnamedPlace } from './name-position';

const MAX_RESULTS = 8;
/** Longer than any name with its state and country. */
const MAX_TEXT_LENGTH = 200;

/** One way to understand the text: a city's key, and the areas that the words after it allow. */
interface Reading {
  key: string;
  areas?: ReadonlySet<number>;
}

/** A degree of match, as the strings to look for in the list's keys. */
type Match = (key: string) => string[];

const { name, alias, laterWord } = KEY_MARKS;
const wholeName: Match = (key) => [name + key + KEY_END, alias + key + KEY_END];
/** "vegas" is as good a match for Las Vegas as for Vegas del Genil. */
const startOrEndOfName: Match = (key) => [name + key, laterWord + key + KEY_END];
const startOfOtherKey: Match = (key) => [alias + key, laterWord + key];

/** Every split of the words into a city and an area whose keys hold `needleFor(rest)`. */
function readingsWithArea(
  list: CityList,
  words: string[],
  needleFor: (rest: string) => string,
): Reading[] {
  const readings: Reading[] = [];
  for (let split = 1; split < words.length; split++) {
    const key = words.slice(0, split).join('');
    // No name is one letter, and sifting all that start with one is the slowest search there is.
    if (key.length === 1) continue;

    const needle = needleFor(words.slice(split).join(''));
    const areas = new Set<number>();
    list.areas.forEach(({ keys }, area) => {
      if (keys.includes(needle)) areas.add(area);
    });
    if (areas.size > 0) readings.push({ key, areas });
  }
  return readings;
}

function cityAtOffset({ lineStarts }: CityList, offset: number): number {
  let low = 0;
  let high = lineStarts.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((lineStarts[middle] ?? Infinity) <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The list is ordered by population, so the first hits are the largest and the scan can stop. */
function largestCitiesWith(list: CityList, needle: string, areas: Reading['areas']): number[] {
  const cities: number[] = [];
  let offset = list.keys.indexOf(needle);
  while (offset >= 0 && cities.length < MAX_RESULTS) {
    const city = cityAtOffset(list, offset);
    if (!areas || areas.has(readField(list, city, 'area'))) cities.push(city);
    offset = list.keys.indexOf(needle, list.lineStarts[city + 1] ?? Infinity);
  }
  return cities;
}

/** The best matches for what someone has typed so far, the larger city first among equals. */
export function findCities(list: CityList, text: string): Place[] {
  const words = text.length <= MAX_TEXT_LENGTH ? foldWords(text) : [];
  if (words.length === 0) return [];

  const nameOnly = [{ key: words.join('') }];
  const withWholeArea = readingsWithArea(list, words, (rest) => ` ${rest} `);
  const withStartOfArea = readingsWithArea(list, words, (rest) => ` ${rest}`);
  const bestFirst: [Match, Reading[]][] = [
    [wholeName, nameOnly],
    [wholeName, withWholeArea],
    [startOrEndOfName, nameOnly],
    [wholeName, withStartOfArea],
    [startOfOtherKey, nameOnly],
    [startOrEndOfName, withWholeArea],
    [startOrEndOfName, withStartOfArea],
  ];

  const found = new Set<number>();
  for (const [match, readings] of bestFirst) {
    if (found.size >= MAX_RESULTS) break;
    readings
      .flatMap(({ key, areas }) =>
        match(key).flatMap((needle) => largestCitiesWith(list, needle, areas)),
      )
      .sort((a, b) => a - b)
      .forEach((city) => found.add(city));
  }
  return [...found].slice(0, MAX_RESULTS).map((city) => placeOfCity(list, city));
}
