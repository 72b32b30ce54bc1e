import {
  SAMPLE_RATE_HZ,
  toSampleCount,
  type Channels,
  type Curve,
} from './signal';

const SETTLING_SECONDS = 0.5;

/** State-variable band-pass filter with unity peak gain; stable when retuned. */
export class Resonator {
  private bandState = 0;
  private lowState = 0;
  private coefficient = 0;
  private frequencyHz = 0;
  private readonly damping: number;

  constructor(frequencyHz: number, quality: number) {
    this.damping = 1 / quality;
    this.setFrequency(frequencyHz);
  }

  setFrequency(frequencyHz: number): void {
    if (frequencyHz !== this.frequencyHz) {
      this.frequencyHz = frequencyHz;
      this.coefficient = Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
    }
  }

  filterSample(input: number): number {
    const {coefficient, damping} = this;
    const band =
      (this.bandState + coefficient * (input - this.lowState)) /
      (1 + coefficient * (coefficient + damping));
    this.bandState = 2 * band - this.bandState;
    this.lowState += 2 * coefficient * band;
    return band * damping;
  }
}

/**
 * Band-passes periodic `channels` around a moving centre. The filter first
 * settles on the end of the loop, so that its output is periodic too.
 */
export function applyResonance(
  channels: Channels,
  getFrequencyHz: Curve,
  quality: number,
): Channels {
  return channels.map(signal => {
    const resonator = new Resonator(getFrequencyHz(0), quality);
    const filterSample = (sample: number, index: number) => {
      resonator.setFrequency(getFrequencyHz(index / SAMPLE_RATE_HZ));
      return resonator.filterSample(sample);
    };
    const tailIndex = signal.length - toSampleCount(SETTLING_SECONDS);
    for (let index = tailIndex; index < signal.length; index++) {
      filterSample(signal[index], index);
    }
    return signal.map(filterSample);
  });
}
