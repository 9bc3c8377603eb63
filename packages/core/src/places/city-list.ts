import { capitalise } from '../text/words';
import { regionAt } from './coverage';
import type { Place } from './place';

/**
 * The bundled cities, most populous first. They are a few long strings, not 20,000 objects, so
 * that loading builds almost nothing and a search is a native `indexOf`. The strings are ASCII,
 * because one other character makes Hermes store a whole string at two bytes per character.
 */
export interface PackedCities {
  /** A line per city of folded keys, each between one of `KEY_MARKS` and `KEY_END`. */
  keys: string;
  /** A line per city, percent-encoded beyond ASCII. Empty where `impliedName` gives the name. */
  names: string;
  /** `RECORD_WIDTH` base-36 digits per city, laid out by `FIELDS`. */
  records: string;
  areas: CityArea[];
}

/** A state or country, once for each of its time zones. */
export interface CityArea {
  label: string;
  timezone: string;
  /** The folded names and codes that may follow a city's name, each between two spaces. */
  keys: string;
}

export const KEY_MARKS = { name: '^', alias: '~', laterWord: '+' } as const;
export const KEY_END = ';';

/** A field's digits hold `(value - min) * scale`. */
export const FIELDS = {
  lat: { start: 0, width: 3, min: -90, scale: 100 },
  lon: { start: 3, width: 3, min: -180, scale: 100 },
  area: { start: 6, width: 2, min: 0, scale: 1 },
  radiusKm: { start: 8, width: 1, min: 0, scale: 2 },
} as const;
export type FieldName = keyof typeof FIELDS;
const RECORD_WIDTH = 9;
export const RADIX = 36;

/** A city is its index in the list, so a lower number is a larger city. */
export interface CityList extends Omit<PackedCities, 'names'> {
  count: number;
  names: string[];
  /** Where each city's line starts in `keys`. */
  lineStarts: number[];
}

export function openCityList(packed: PackedCities): CityList {
  const lineStarts = [0];
  for (let end = packed.keys.indexOf('\n'); end >= 0; end = packed.keys.indexOf('\n', end + 1)) {
    lineStarts.push(end + 1);
  }
  const count = packed.records.length / RECORD_WIDTH;
  return { ...packed, count, names: packed.names.split('\n'), lineStarts };
}

export function readField(list: CityList, city: number, name: FieldName): number {
  const { start, width, min, scale } = FIELDS[name];
  const from = city * RECORD_WIDTH + start;
  return (parseInt(list.records.slice(from, from + width), RADIX) + min * scale) / scale;
}

/** Half of all names are their first key with a capital, and need not be stored twice. */
export function impliedName(key: string): string {
  return capitalise(key);
}

export function placeOfCity(list: CityList, city: number): Place {
  const area = list.areas[readField(list, city, 'area')];
  const lineStart = list.lineStarts[city];
  if (!area || lineStart === undefined) throw new RangeError(`The list has no city ${city}.`);

  const firstKey = list.keys.slice(lineStart + 1, list.keys.indexOf(KEY_END, lineStart));
  const position = { lat: readField(list, city, 'lat'), lon: readField(list, city, 'lon') };
  return {
    name: decodeURIComponent(list.names[city] || impliedName(firstKey)),
    ...position,
    region: regionAt(position),
    timezone: area.timezone,
    area: area.label,
  };
}
