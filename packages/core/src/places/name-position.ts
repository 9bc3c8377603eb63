import { placeOfCity, readField, type CityList } from './city-list';
import { regionAt } from './coverage';
import { KM_PER_DEGREE, kmBetween } from './distance';
import { coarsen, type Coordinates, type Place } from './place';

const NAME_REACH_KM = 25;
/** Farther from any city than this, the phone's own zone is the better guess. */
const ZONE_REACH_KM = 100;

export function unnamedPlace(position: Coordinates, timezone: string): Place {
  return { name: 'Current location', ...coarsen(position), region: regionAt(position), timezone };
}

/**
 * Outside a city, the kilometres to its edge; inside, from 0 at the edge to −1 at the centre.
 * Measuring to centres alone would name the outer half of Paris after its suburbs.
 */
function remoteness(km: number, radiusKm: number): number {
  return km < radiusKm ? km / radiusKm - 1 : km - radiusKm;
}

function nearestCity(list: CityList, position: Coordinates): { city: number; km: number } | null {
  let nearest = null;
  let least = Infinity;
  for (let city = 0; city < list.count; city++) {
    const lat = readField(list, city, 'lat');
    if (Math.abs(lat - position.lat) * KM_PER_DEGREE > ZONE_REACH_KM) continue;
    const km = kmBetween(position, { lat, lon: readField(list, city, 'lon') });
    if (km > ZONE_REACH_KM) continue;

    const candidate = remoteness(km, readField(list, city, 'radiusKm'));
    if (candidate < least) {
      least = candidate;
      nearest = { city, km };
    }
  }
  return nearest;
}

/** The exact position picks the name; only the coarsened one is kept. */
export function namePosition(list: CityList, position: Coordinates, phoneZone: string): Place {
  const unnamed = unnamedPlace(position, phoneZone);
  const nearest = unnamed.region && nearestCity(list, position);
  if (!nearest) return unnamed;

  const { name, area, timezone } = placeOfCity(list, nearest.city);
  return { ...unnamed, timezone, ...(nearest.km <= NAME_REACH_KM && { name, area }) };
}
