import type {Coordinates} from '../coordinates';

export const COLUMN_SEPARATOR = '|';

/**
 * The columns of the city list. Cities are sorted by descending population.
 * An area is a region of a country; `areaIndexes` points into the area columns.
 */
export interface CityIndex {
  names: string[];
  nameKeys: string[];
  latitudes: string[];
  longitudes: string[];
  areaIndexes: string[];
  areaLabels: string[];
  areaKeys: string[];
}

/** Each column is one string, which Hermes loads from bytecode without parsing. */
export type CityData = Record<keyof CityIndex, string>;

export interface City extends Coordinates {
  name: string;
  /** The country. The region precedes it in the United States, and where names collide. */
  area: string;
}

export function createCityIndex(data: CityData): CityIndex {
  return {
    names: data.names.split(COLUMN_SEPARATOR),
    nameKeys: data.nameKeys.split(COLUMN_SEPARATOR),
    latitudes: data.latitudes.split(COLUMN_SEPARATOR),
    longitudes: data.longitudes.split(COLUMN_SEPARATOR),
    areaIndexes: data.areaIndexes.split(COLUMN_SEPARATOR),
    areaLabels: data.areaLabels.split(COLUMN_SEPARATOR),
    areaKeys: data.areaKeys.split(COLUMN_SEPARATOR),
  };
}

export function getCity(index: CityIndex, row: number): City {
  return {
    name: index.names[row],
    area: index.areaLabels[Number(index.areaIndexes[row])],
    lat: Number(index.latitudes[row]),
    lon: Number(index.longitudes[row]),
  };
}
