import type {Coordinates} from '../../src/domain/coordinates';
import type {
  WeatherConditions,
  WeatherProvider,
} from '../../src/services/weatherProvider';

/** Returns a fixed record, or times out. */
export class FakeWeatherProvider implements WeatherProvider {
  conditions: WeatherConditions = {tempC: 4, conditionCode: 2, isDay: false};
  isTimingOut = false;
  readonly requests: Coordinates[] = [];

  async fetchConditions(coordinates: Coordinates) {
    this.requests.push(coordinates);
    if (this.isTimingOut) {
      throw new Error('The weather request timed out');
    }
    return this.conditions;
  }
}
