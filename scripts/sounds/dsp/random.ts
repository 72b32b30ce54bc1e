import {TWO_PI, toGain} from './signal';

export type Range = readonly [min: number, max: number];

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const MAX_LEVEL_DEVIATIONS = 2.5;

/** Seeded Lehmer generator (MINSTD) with the distributions the models use. */
export class Random {
  private state = 1;

  constructor(seed: string) {
    for (const character of seed) {
      this.state =
        ((this.state * MULTIPLIER + character.charCodeAt(0)) % (MODULUS - 1)) +
        1;
    }
  }

  drawUniform([min, max]: Range = [0, 1]): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * this.state) / MODULUS;
  }

  drawLogUniform([min, max]: Range): number {
    return min * (max / min) ** this.drawUniform();
  }

  /** Includes both ends of the range. */
  drawInteger([min, max]: Range): number {
    return Math.floor(this.drawUniform([min, max + 1]));
  }

  drawGaussian(): number {
    const radius = Math.sqrt(-2 * Math.log(this.drawUniform()));
    return radius * Math.cos(TWO_PI * this.drawUniform());
  }

  /** Log-normal gain, capped so that no single event is startling. */
  drawGain(deviationDb: number): number {
    const deviations = Math.min(this.drawGaussian(), MAX_LEVEL_DEVIATIONS);
    return toGain(deviationDb * deviations);
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger([0, items.length - 1])];
  }
}
