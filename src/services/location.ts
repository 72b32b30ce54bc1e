export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Location {
  /** A coarse position. Requires the location permission; rejects without a fix. */
  getCoordinates(): Promise<Coordinates>;
}
