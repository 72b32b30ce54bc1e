import {createCityIndex, type CityIndex} from '../../domain/cities/cityIndex';

let cityIndex: CityIndex | undefined;

/** Evaluates the city list on the first call, so that launching the app does not. */
export async function loadCityIndex(): Promise<CityIndex> {
  const {default: cityData} = await import('./cities.json');
  cityIndex ??= createCityIndex(cityData);
  return cityIndex;
}
