import type {Coordinates} from '../coordinates';
import {getCity, type City, type CityIndex} from './cityIndex';

const KM_PER_DEGREE = 111.2;

/** Treats the Earth as flat around `center`, which holds for the tens of kilometres needed. */
export function findLargestCityWithin(
  index: CityIndex,
  center: Coordinates,
  radiusKm: number,
): City | null {
  const longitudeScale = Math.cos((center.lat * Math.PI) / 180);
  const cityRow = index.latitudes.findIndex((latitude, row) => {
    const longitudeGap = Math.abs(Number(index.longitudes[row]) - center.lon);
    const distanceDegrees = Math.hypot(
      Number(latitude) - center.lat,
      Math.min(longitudeGap, 360 - longitudeGap) * longitudeScale,
    );
    return distanceDegrees * KM_PER_DEGREE <= radiusKm;
  });
  return cityRow === -1 ? null : getCity(index, cityRow);
}
