import {round} from 'lodash-es';
import {z} from 'zod';

/** About 1 km. No finer position is stored or sent. */
export const COORDINATE_DECIMALS = 2;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;

export function roundCoordinates({lat, lon}: Coordinates): Coordinates {
  return {
    lat: round(lat, COORDINATE_DECIMALS),
    lon: round(lon, COORDINATE_DECIMALS),
  };
}

/** South of the equator, the moon is drawn mirrored. */
export function isSouthernHemisphere({lat}: Coordinates): boolean {
  return lat < 0;
}
