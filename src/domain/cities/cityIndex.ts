import {mapValues} from 'lodash-es';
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
  return mapValues(data, column => column.split(COLUMN_SEPARATOR));
}

export function getCity(index: CityIndex, row: number): City {
  return {
    name: index.names[row],
    area: index.areaLabels[Number(index.areaIndexes[row])],
    lat: Number(index.latitudes[row]),
    lon: Number(index.longitudes[row]),
  };
}
