import * as fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import packed from '../../apps/mobile/src/services/cities.generated.json';
import { citySearch, placeAt } from '../../apps/mobile/src/services/places';
import { openCityList, placeOfCity } from '../../packages/core/src/places/city-list';
import { coarsen } from '../../packages/core/src/places/place';
import { regionAt } from '../../packages/core/src/places/coverage';

const LIST_FILE = '../../apps/mobile/src/services/cities.generated.json';
const PHONE_ZONE = 'Asia/Tokyo';

const list = openCityList(packed);
const cities = Array.from({ length: list.count }, (_, city) => placeOfCity(list, city));
const labelOf = (place) => `${place.name}, ${place.area}`;

describe('the bundled list', () => {
  it('has every city in a box of its own region, also once coarsened', () => {
    const strays = cities.filter((city) => {
      const region = city.area.endsWith('USA') ? 'US' : 'EU';
      return city.region !== region || regionAt(coarsen(city)) !== region;
    });
    expect(strays).toEqual([]);
    expect(cities.length).toBeGreaterThan(20_000);
  });

  it('has no two cities that read the same', () => {
    expect(new Set(cities.map(labelOf)).size).toBe(cities.length);
  });

  it('uses real time zones, under names that older Android knows', () => {
    const zones = new Set(cities.map((city) => city.timezone));
    for (const timeZone of zones) {
      expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
    }
    expect(zones).toContain('Europe/Kiev');
    expect(zones).not.toContain('Europe/Kyiv');
  });

  it('takes under 1 MB at one byte per character', () => {
    expect(packed.keys + packed.names + packed.records).not.toMatch(/[^\n -~]/);
    expect(JSON.stringify(packed).length).toBeLessThan(1_000_000);
  });
});

describe('citySearch', () => {
  const FIRST_RESULTS = {
    'Tromsø, Norway': ['tromso', 'Tromsø'],
    'Łódź, Poland': ['lodz', 'ŁÓDŹ'],
    'Munich, Germany': ['MUNCHEN', 'Muenchen', 'Munich', 'München', 'Mu\u0308nchen'],
    'Köln, Germany': ['Cologne', 'koln', 'koeln', 'Köln'],
    'Gießen, Germany': ['giessen'],
    'Zürich, Switzerland': ['zurich', 'zuerich'],
    'Venice, Italy': ['venezia'],
    'Istanbul, Türkiye': ['istanbul', 'İstanbul', 'istanbul turkey'],
    'Utrecht, Netherlands': ['utre'],
    'The Hague, Netherlands': ['den haag', 'hague'],
    'Genève, Switzerland': ['geneva'],
    'Trnava, Slovakia': ['trnava'],
    'Frisco, Texas, USA': ['frisco'],
    'Waterloo, Iowa, USA': ['waterloo'],
    'Salamanca, Spain': ['salamanca'],
    'Paris, France': ['paris', 'paris france', 'Paris, FR'],
    'London, England, UK': ['london uk', 'london england', 'l'],
    'St. Louis, Missouri, USA': ['st louis', 'saint louis', 'st. louis', 'stlouis'],
    'St. Petersburg, Florida, USA': ['saint petersburg fl'],
    'Fort Worth, Texas, USA': ['ft worth', 'fort w'],
    'New York City, New York, USA': ['new york', 'newyork', 'NEW  YORK ', 'nyc', 'new york, ny'],
    'Portland, Maine, USA': ['portland, me', 'portland, m', 'Portland, Maine, USA'],
    'Portland, Oregon, USA': ['portland', 'portland,', 'portland oregon'],
    'Paris, Texas, USA': ['paris tx'],
    'Springfield, Illinois, USA': ['springfield il'],
    'Athens, Georgia, USA': ['athens ga'],
    'Washington, District of Columbia, USA': ['washington dc', 'Washington, D.C.'],
    'Los Angeles, California, USA': ['angeles', 'los ang'],
    'Las Vegas, Nevada, USA': ['vegas'],
    "Coeur d'Alene, Idaho, USA": ['coeur dalene', 'Cœur d’Alene'],
  };
  const cases = Object.entries(FIRST_RESULTS).flatMap(([label, texts]) =>
    texts.map((text) => [text, label]),
  );

  it.each(cases)('takes "%s" for %s', async (text, label) => {
    expect(labelOf((await citySearch.find(text))[0])).toBe(label);
  });

  it.each(['', '   ', ',.-', '^;~+', '東京', 'Москва', '🌳', 'tokyo', 'a'.repeat(10_000)])(
    'finds nothing for text %#',
    async (text) => {
      expect(await citySearch.find(text)).toEqual([]);
    },
  );

  it('finds any city by the label that it shows', async () => {
    const findsItself = fc.asyncProperty(fc.nat(cities.length - 1), async (index) => {
      expect(await citySearch.find(labelOf(cities[index]))).toContainEqual(cities[index]);
    });
    await fc.assert(findsItself, { numRuns: 1000 });
  });

  it('gives at most eight different places for any text', async () => {
    const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ,]{1,5}$/));
    await fc.assert(
      fc.asyncProperty(anyText, async (text) => {
        const labels = (await citySearch.find(text)).map(labelOf);
        expect(labels).toEqual([...new Set(labels)].slice(0, 8));
      }),
    );
  });
});

describe('placeAt', () => {
  it('keeps only the coarsened position', async () => {
    expect(await placeAt({ lat: 52.0907, lon: 5.1214 }, PHONE_ZONE)).toStrictEqual({
      name: 'Utrecht',
      area: 'Netherlands',
      lat: 52.1,
      lon: 5.1,
      region: 'EU',
      timezone: 'Europe/Amsterdam',
    });
  });

  it.each([
    ['the Eiffel Tower', 48.8584, 2.2945, 'Paris'],
    ['Montmartre', 48.886, 2.343, 'Paris'],
    ['Versailles', 48.804, 2.13, 'Versailles'],
    ['Kreuzberg', 52.49, 13.41, 'Berlin'],
    ['Westminster', 51.4975, -0.1357, 'London'],
    ['Times Square', 40.758, -73.985, 'New York City'],
    ['Harvard', 42.374, -71.117, 'Cambridge'],
    ['Yellowstone', 44.5, -110.5, 'Current location'],
  ])('names a position at %s', async (_where, lat, lon, name) => {
    expect((await placeAt({ lat, lon }, PHONE_ZONE)).name).toBe(name);
  });
});

describe('when the list fails to load', () => {
  async function serviceWith(readList) {
    vi.resetModules();
    vi.doMock(LIST_FILE, () => ({
      get default() {
        return readList();
      },
    }));
    return import('../../apps/mobile/src/services/places');
  }
  const fail = () => {
    throw new Error('No list');
  };
  afterEach(() => vi.doUnmock(LIST_FILE));

  it('tries again on the next call, and keeps the list once it has it', async () => {
    const readList = vi.fn(() => packed).mockImplementationOnce(fail);
    const service = await serviceWith(readList);

    await expect(service.prepareCitySearch()).rejects.toThrow('No list');
    await service.prepareCitySearch();
    expect(await service.citySearch.find('oslo')).not.toEqual([]);
    expect(readList).toHaveBeenCalledTimes(2);
  });

  it('still gives a covered place for a position', async () => {
    const service = await serviceWith(fail);
    expect(await service.placeAt({ lat: 52.09, lon: 5.12 }, 'Europe/Amsterdam')).toMatchObject({
      name: 'Current location',
      region: 'EU',
      timezone: 'Europe/Amsterdam',
    });
  });

  it('does not ask for it outside coverage', async () => {
    const readList = vi.fn(fail);
    const service = await serviceWith(readList);
    expect(await service.placeAt({ lat: 35.68, lon: 139.69 }, PHONE_ZONE)).toStrictEqual({
      name: 'Current location',
      lat: 35.7,
      lon: 139.7,
      region: null,
      timezone: PHONE_ZONE,
    });
    expect(readList).not.toHaveBeenCalled();
  });
});
