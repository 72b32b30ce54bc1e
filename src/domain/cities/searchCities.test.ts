import fc from 'fast-check';
import {loadCityIndex} from '../../assets/cities/loadCityIndex';
import {MAX_CITY_RESULTS, searchCities} from './searchCities';

let index;
beforeAll(async () => {
  index = await loadCityIndex();
});

const searchLabels = query =>
  searchCities(index, query).map(({name, area}) => `${name}, ${area}`);

it.each([
  ['sao paulo', 'São Paulo, Brazil'],
  [' ZURICH ', 'Zürich, Switzerland'],
  ['lodz', 'Łódź, Poland'],
  ['İSTANBUL', 'Istanbul, Türkiye'],
  ['hoi an', 'Hội An, Vietnam'],
  ['st louis', 'St. Louis, Missouri, United States'],
  ['saint   louis', 'St. Louis, Missouri, United States'],
  ['st johns', "St. John's, Canada"],
  ['stoke on trent', 'Stoke-on-Trent, United Kingdom'],
  ['cologne', 'Cologne, Germany'],
  ['vegas', 'Las Vegas, Nevada, United States'],
  ['Paris, France', 'Paris, France'],
  ['paris tx', 'Paris, Texas, United States'],
  ['london canada', 'London, Canada'],
  ['Perth, UK', 'Perth, United Kingdom'],
  ['Leeds, West Yorkshire', 'Leeds, United Kingdom'],
])('ranks first for "%s": %s', (query, expectedLabel) => {
  expect(searchLabels(query)[0]).toBe(expectedLabel);
});

it('ranks an exact name above a larger city that contains it', () => {
  const labels = searchLabels('york');

  expect(labels[0]).toBe('York, United Kingdom');
  expect(labels).toContain('New York City, New York, United States');
});

it('ranks equal matches by population', () => {
  expect(searchLabels('london').slice(0, 2)).toEqual([
    'London, United Kingdom',
    'London, Canada',
  ]);
});

it('does not read an unfinished "st" as "saint"', () => {
  expect(searchLabels('st')[0]).toBe('Stockholm, Sweden');
});

it('adds the region where a country has two cities of one name', () => {
  expect(searchLabels('aurangabad').slice(0, 2)).toEqual([
    'Aurangabad, Maharashtra, India',
    'Aurangābād, Bihar, India',
  ]);
});

it("returns a city's coordinates", () => {
  expect(searchCities(index, 'sydney')[0]).toMatchObject({
    lat: -33.87,
    lon: 151.21,
  });
});

it.each(['', ' , ', 'xqzzy', '.*', '東京'])('finds nothing for "%s"', query => {
  expect(searchLabels(query)).toEqual([]);
});

it('finds any listed city from its name and area', () => {
  fc.assert(
    fc.property(fc.nat(index.names.length - 1), row => {
      const label = `${index.names[row]}, ${index.areaLabels[index.areaIndexes[row]]}`;
      expect(searchLabels(label)).toContain(label);
    }),
    {seed: 1},
  );
});

it('returns a short list without repeats for any text', () => {
  fc.assert(
    fc.property(fc.string({maxLength: 6}), query => {
      const labels = searchLabels(query);
      expect(labels.length).toBeLessThanOrEqual(MAX_CITY_RESULTS);
      expect(new Set(labels).size).toBe(labels.length);
    }),
    {seed: 1},
  );
});
