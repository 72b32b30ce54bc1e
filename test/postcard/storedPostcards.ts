import {createPostcardContent, type Postcard} from '../../src/domain/postcard';
import {DAY_MS} from '../../src/domain/time';

const PLACES = [
  {name: 'Lisbon', lat: 38.72, lon: -9.13},
  {name: 'San Fernando del Valle de Catamarca', lat: -28.47, lon: -65.79},
  {name: 'Łódź', lat: 51.75, lon: 19.47},
];

/** Storage entries with `count` cards that have no image. Odd ones have the caption "Card N". */
export function createStoredPostcards(count: number) {
  const records = Array.from({length: count}, (_, index): Postcard => {
    const birthDate = new Date(Date.UTC(1991, 8, 8) + index * 93 * DAY_MS);
    return {
      ...createPostcardContent(
        birthDate.toISOString().split('T')[0],
        PLACES[index % PLACES.length],
        index % 2 === 1 ? `Card ${index}` : '',
      ),
      id: `card-${index}`,
      imagePath: null,
      createdAt: count - index,
    };
  });
  return {'slice/postcards': JSON.stringify({records})};
}
