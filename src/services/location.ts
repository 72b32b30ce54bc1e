import type {Coordinates} from '../domain/coordinates';

export interface Location {
  /** A coarse position. Requires the location permission; rejects without a fix. */
  getCoordinates(): Promise<Coordinates>;
}
