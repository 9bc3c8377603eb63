import {
  FIELDS,
  impliedName,
  KEY_END,
  KEY_MARKS,
  RADIX,
  type CityArea,
  type FieldName,
  type PackedCities,
} from './city-list';
import { foldKey, foldWords } from './fold';
import type { Coordinates } from './place';

export interface CityToPack extends Coordinates {
  name: string;
  /** Names in other languages. They are found, but never shown. */
  aliases: string[];
  population: number;
  /** How far from its centre a position still counts as being in the city. */
  radiusKm: number;
  timezone: string;
  area: string;
  /** What people may type after the name: "Maine", "ME", "USA". */
  areaNames: string[];
}

/** The words of each group stand for one another. */
const INTERCHANGEABLE_WORDS = [
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['sankt', 'st'],
  ['sint', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
];

/** A name's own key first, then the keys of "Koeln" for "Köln" and "Saint" for "St.". */
function spellingsOf(name: string): string[] {
  const words = foldWords(name);
  const swapped = words.slice(0, -1).flatMap((word, index) => {
    const group = INTERCHANGEABLE_WORDS.find((candidates) => candidates.includes(word)) ?? [];
    return group.map((other) => words.map((kept, at) => (at === index ? other : kept)).join(''));
  });
  return [words.join(''), foldKey(name.replace(/[äöü]/gi, '$&e')), ...swapped];
}

/** The name from each later capitalised word on, which passes over "de", "am" and "upon". */
function laterWordsOf(name: string): string[] {
  return [...name.matchAll(/(?<=[^\p{L}])\p{Lu}/gu)].map(({ index }) => foldKey(name.slice(index)));
}

function packKeys({ name, aliases }: CityToPack): string {
  if (!foldKey(name)) throw new RangeError(`Nobody could search for "${name}".`);
  const marks = new Map<string, string>();
  const add = (mark: string, keys: string[]): void => {
    for (const key of keys) if (key && !marks.has(key)) marks.set(key, mark);
  };
  add(KEY_MARKS.name, spellingsOf(name));
  add(KEY_MARKS.alias, aliases.map(foldKey));
  add(KEY_MARKS.laterWord, laterWordsOf(name));
  return [...marks].map(([key, mark]) => mark + key + KEY_END).join('');
}

function packName(name: string): string {
  if (name === impliedName(foldKey(name))) return '';
  return name.replace(/[^ -~]|%/gu, encodeURIComponent);
}

function packRecord(values: Record<FieldName, number>): string {
  return Object.entries(FIELDS)
    .map(([name, { width, min, scale }]) => {
      const value = values[name as FieldName];
      const stored = Math.round((value - min) * scale);
      if (!(stored >= 0 && stored < RADIX ** width)) {
        throw new RangeError(`${value} does not fit the ${name} field.`);
      }
      return stored.toString(RADIX).padStart(width, '0');
    })
    .join('');
}

/** Runs at build time, so that the phone has no name to fold and nothing to sort. */
export function packCities(unsorted: readonly CityToPack[]): PackedCities {
  const cities = [...unsorted].sort((a, b) => b.population - a.population);
  const areas: CityArea[] = [];
  const indexOfArea = ({ area, areaNames, timezone }: CityToPack): number => {
    const known = areas.findIndex((other) => other.label === area && other.timezone === timezone);
    if (known >= 0) return known;
    const keys = ` ${[...new Set(areaNames.map(foldKey))].join(' ')} `;
    return areas.push({ label: area, timezone, keys }) - 1;
  };

  return {
    keys: cities.map(packKeys).join('\n'),
    names: cities.map((city) => packName(city.name)).join('\n'),
    records: cities.map((city) => packRecord({ ...city, area: indexOfArea(city) })).join(''),
    areas,
  };
}
