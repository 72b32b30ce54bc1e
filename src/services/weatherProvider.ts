import type {Coordinates} from '../domain/coordinates';

export interface WeatherConditions {
  tempC: number;
  /** A WMO weather code. */
  conditionCode: number;
  isDay: boolean;
}

export interface WeatherProvider {
  /** Rejects on a timeout, an error status or an invalid reply. */
  fetchConditions(coordinates: Coordinates): Promise<WeatherConditions>;
}
