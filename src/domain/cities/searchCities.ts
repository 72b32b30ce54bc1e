import {union} from 'lodash-es';
import {getCity, type City, type CityIndex} from './cityIndex';
import {createAreaKey, createNameKey, splitWords} from './searchKeys';

export const MAX_CITY_RESULTS = 10;
/** The longest name has this many words. Each further word would cost a pass over the candidates. */
const MAX_QUERY_WORDS = 8;

function findRows(
  {nameKeys}: CityIndex,
  isMatch: (nameKey: string) => boolean,
  maxCount = Infinity,
): number[] {
  const rows: number[] = [];
  for (let row = 0; row < nameKeys.length && rows.length < maxCount; row++) {
    if (isMatch(nameKeys[row])) {
      rows.push(row);
    }
  }
  return rows;
}

/** Keeps the `rows` whose name starts with `nameWords` and whose area has all `areaWords`. */
function filterRows(
  {nameKeys, areaKeys, areaIndexes}: CityIndex,
  rows: number[],
  nameWords: string[],
  areaWords: string[],
): number[] {
  const nameKey = createNameKey(nameWords);
  const areaWordKeys = areaWords.map(word => createAreaKey([word]));
  const matchingRows = rows.filter(
    row =>
      nameKeys[row].startsWith(nameKey) &&
      areaWordKeys.every(wordKey =>
        areaKeys[Number(areaIndexes[row])].includes(wordKey),
      ),
  );
  const exactRows = matchingRows.filter(row => nameKeys[row] === nameKey);
  return union(exactRows, matchingRows.slice(0, MAX_CITY_RESULTS));
}

/** Reads as many `words` as possible as the name, and the rest as its region or country. */
function findPrefixRows(index: CityIndex, words: string[]): number[] {
  const firstLetter = words[0][0];
  const candidateRows = findRows(index, nameKey => nameKey[0] === firstLetter);
  for (let nameLength = words.length; nameLength > 0; nameLength--) {
    const rows = filterRows(
      index,
      candidateRows,
      words.slice(0, nameLength),
      words.slice(nameLength),
    );
    if (rows.length > 0) {
      return rows;
    }
  }
  return [];
}

function findMatches(index: CityIndex, text: string): City[] {
  const words = splitWords(text).slice(0, MAX_QUERY_WORDS);
  if (words.length === 0) {
    return [];
  }
  const queryKey = createNameKey(words);
  const substringRows = findRows(
    index,
    nameKey => nameKey.includes(queryKey),
    MAX_CITY_RESULTS,
  );
  return union(findPrefixRows(index, words), substringRows)
    .slice(0, MAX_CITY_RESULTS)
    .map(row => getCity(index, row));
}

/**
 * Returns exact names, then names that start with `query`, then names that
 * contain it, each by population. An unknown area after a comma is ignored.
 */
export function searchCities(index: CityIndex, query: string): City[] {
  const cities = findMatches(index, query);
  return cities.length === 0 && query.includes(',')
    ? findMatches(index, query.split(',')[0])
    : cities;
}
