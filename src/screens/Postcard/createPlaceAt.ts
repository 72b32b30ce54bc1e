import type {CityIndex} from '../../domain/cities/cityIndex';
import {findLargestCityWithin} from '../../domain/cities/findLargestCityWithin';
import {COORDINATE_DECIMALS, type Coordinates} from '../../domain/coordinates';
import type {BirthPlace} from '../../domain/postcard';
import {t} from '../../i18n/i18n';

const IN_CITY_RADIUS_KM = 8;
const NEAR_CITY_RADIUS_KM = 40;

function formatCoordinates({lat, lon}: Coordinates): string {
  const getDegrees = (angle: number) => ({
    degrees: Math.abs(angle).toFixed(COORDINATE_DECIMALS),
  });
  return t('postcard.location.coordinates', {
    latitude: t(
      `postcard.location.${lat < 0 ? 'south' : 'north'}`,
      getDegrees(lat),
    ),
    longitude: t(
      `postcard.location.${lon < 0 ? 'west' : 'east'}`,
      getDegrees(lon),
    ),
  });
}

/** Names a position after the city that it is in or near, or else by its coordinates. */
export function createPlaceAt(
  coordinates: Coordinates,
  cityIndex: CityIndex | null,
): BirthPlace {
  const findCity = (radiusKm: number) =>
    cityIndex && findLargestCityWithin(cityIndex, coordinates, radiusKm);
  const city = findCity(IN_CITY_RADIUS_KM);
  if (city) {
    return {...city, ...coordinates};
  }
  const nearbyCity = findCity(NEAR_CITY_RADIUS_KM);
  return {
    ...coordinates,
    name: nearbyCity
      ? t('postcard.location.near', {name: nearbyCity.name})
      : formatCoordinates(coordinates),
    area: nearbyCity?.area,
  };
}
