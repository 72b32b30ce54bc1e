import {writeFileSync} from 'node:fs';
import {uniqBy} from 'lodash-es';
import {
  COLUMN_SEPARATOR,
  type CityData,
} from '../../src/domain/cities/cityIndex';
import {readCities, type CityRow} from './readCities';

const OUTPUT_PATH = 'src/assets/cities/cities.json';

const getAreaId = ({area, areaKey}: CityRow) => `${area}/${areaKey}`;

function encodeColumn(
  rows: CityRow[],
  getValue: (row: CityRow) => string | number | undefined,
): string {
  const values = rows.map(row => String(getValue(row)));
  const invalidValue = values.find(value => value.includes(COLUMN_SEPARATOR));
  if (invalidValue !== undefined) {
    throw new Error(`Value "${invalidValue}" contains COLUMN_SEPARATOR`);
  }
  return values.join(COLUMN_SEPARATOR);
}

const cities = readCities();
const areas = uniqBy(cities, getAreaId);
const areaIndexes = new Map(
  areas.map((area, index) => [getAreaId(area), index]),
);

const cityData: CityData = {
  names: encodeColumn(cities, row => row.name),
  nameKeys: encodeColumn(cities, row => row.nameKey),
  latitudes: encodeColumn(cities, row => row.lat),
  longitudes: encodeColumn(cities, row => row.lon),
  areaIndexes: encodeColumn(cities, row => areaIndexes.get(getAreaId(row))),
  areaLabels: encodeColumn(areas, row => row.area),
  areaKeys: encodeColumn(areas, row => row.areaKey),
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(cityData, null, 2)}\n`);
console.log(`Wrote ${cities.length} cities to ${OUTPUT_PATH}`);
