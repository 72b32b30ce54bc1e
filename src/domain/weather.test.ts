import {DAY_MS} from './time';
import {
  convertTemperature,
  getWeatherIconCode,
  isWeatherAttemptDue,
  isWeatherFresh,
} from './weather';

it.each([
  [0, true, 'clearDay'],
  [0, false, 'clearNight'],
  [2, false, 'partlyCloudyNight'],
  [48, true, 'fog'],
  [57, true, 'drizzle'],
  [82, false, 'rain'],
  [85, true, 'snow'],
  [97, true, 'thunderstorm'],
  [4, true, 'unknown'],
  [100, false, 'unknown'],
])('maps code %i with isDay %p to %s', (code, isDay, expectedIconCode) => {
  expect(getWeatherIconCode(code, isDay)).toBe(expectedIconCode);
});

it.each([
  [4.5, 'celsius', 5],
  [-0.4, 'celsius', 0],
  [-40, 'fahrenheit', -40],
  [21.5, 'fahrenheit', 71],
])('converts %d °C to %s as %i', (tempC, unit, expectedDegrees) => {
  expect(convertTemperature(tempC, unit)).toBe(expectedDegrees);
});

describe("after the phone's clock is set back by a day", () => {
  const fetchedAt = Date.parse('2027-01-14T22:00:00Z');

  it('allows an attempt', () => {
    expect(isWeatherAttemptDue(fetchedAt, fetchedAt - DAY_MS)).toBe(true);
  });

  it('does not trust the cache', () => {
    expect(isWeatherFresh({fetchedAt}, fetchedAt - DAY_MS)).toBe(false);
  });
});
