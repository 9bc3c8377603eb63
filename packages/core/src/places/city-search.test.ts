import { describe, expect, it } from 'vitest';

import { findCities, namePosition, openCityList } from './city-search';
import { packCities } from './pack-cities';

const DEFAULTS = {
  lat: 50,
  lon: 10,
  aliases: [],
  population: 10_000,
  radiusKm: 0,
  timezone: 'Europe/Berlin',
  area: 'Germany',
  areaNames: ['Germany', 'DE'],
};
const listOf = (...cities) => openCityList(packCities(cities.map((c) => ({ ...DEFAULTS, ...c }))));
const namesFound = (list, text) => findCities(list, text).map((place) => place.name);

describe('a packed city', () => {
  it.each(['Ulm', 'Łódź', 'L’Haÿ-les-Roses', '100% Town'])('comes back whole: %s', (name) => {
    expect(findCities(listOf({ name, lat: 51.759, lon: -0.004 }), name)).toStrictEqual([
      { name, lat: 51.76, lon: 0, region: 'EU', timezone: 'Europe/Berlin', area: 'Germany' },
    ]);
  });

  it('is refused if its name has no Latin letter', () => {
    expect(() => listOf({ name: 'Акъяр' })).toThrow('Акъяр');
  });

  it('is refused if a value would spill into the next field', () => {
    expect(() => listOf({ name: 'Ulm', radiusKm: 18 })).toThrow('radiusKm');
  });
});

describe('findCities', () => {
  it('ranks by match before population', () => {
    const list = listOf(
      { name: 'Old Bathgate', population: 900_000 },
      { name: 'Bathurst', population: 50_000 },
      { name: 'Bathford', population: 80_000 },
      { name: 'Bath', population: 6_000 },
      { name: 'Sabbath', population: 999_000 },
    );
    expect(namesFound(list, 'bath')).toEqual(['Bath', 'Bathford', 'Bathurst', 'Old Bathgate']);
  });

  it('lists a city once, however many of its keys match', () => {
    const list = listOf({ name: 'Baden-Baden', aliases: ['Baden', 'Bade'] });
    expect(namesFound(list, 'bade')).toEqual(['Baden-Baden']);
  });

  it('gives the eight largest', () => {
    const towns = Array.from({ length: 12 }, (_, n) => ({ name: `Town${n}`, population: n }));
    expect(namesFound(listOf(...towns), 'town')).toEqual(
      [11, 10, 9, 8, 7, 6, 5, 4].map((n) => `Town${n}`),
    );
  });

  it('prefers a whole state code to the start of a state', () => {
    const list = listOf(
      { name: 'Auburn', area: 'Maine', areaNames: ['Maine', 'ME'], population: 23_000 },
      { name: 'Auburn', area: 'Massachusetts', areaNames: ['Massachusetts', 'MA'] },
      { name: 'Auburn', area: 'Alabama', areaNames: ['Alabama', 'AL'] },
    );
    const areas = findCities(list, 'auburn, ma').map((place) => place.area);
    expect(areas).toEqual(['Massachusetts', 'Maine']);
  });
});

describe('namePosition', () => {
  const list = listOf({ name: 'City', radiusKm: 6 }, { name: 'Suburb', lat: 50.07, radiusKm: 1 });

  it.each([
    ['inside the city, though nearer the centre of a suburb', 50.05, 'City', 'Europe/Berlin'],
    ['in the suburb', 50.07, 'Suburb', 'Europe/Berlin'],
    ['24 km out', 49.78, 'City', 'Europe/Berlin'],
    ['27 km out', 49.76, 'Current location', 'Europe/Berlin'],
    ['110 km out', 49, 'Current location', 'Etc/UTC'],
  ])('names a position %s', (_where, lat, name, timezone) => {
    expect(namePosition(list, { lat, lon: 10 }, 'Etc/UTC')).toMatchObject({ name, timezone });
  });
});
