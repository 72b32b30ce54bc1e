import {range} from 'lodash-es';
import {
  convertHueToColor,
  getColorHue,
  getDriftOffset,
  MAX_DRIFT,
  MAX_HUE,
} from './clock';
import {MINUTE_MS} from './time';

it('reads every hue back from its colour, so the slider never jumps', () => {
  const hues = range(MAX_HUE + 1);

  expect(hues.map(hue => getColorHue(convertHueToColor(hue)))).toEqual(hues);
});

describe.each(['x', 'y'])('the drift on the %s axis over a night', axis => {
  const offsets = range(8 * 60).map(
    minute => getDriftOffset(Date.UTC(2027, 0, 14) + minute * MINUTE_MS)[axis],
  );

  it('covers its whole range', () => {
    expect(Math.min(...offsets)).toBeCloseTo(-MAX_DRIFT[axis], 0);
    expect(Math.max(...offsets)).toBeCloseTo(MAX_DRIFT[axis], 0);
  });

  it('moves under 2 points a minute', () => {
    const steps = offsets
      .slice(1)
      .map((offset, index) => Math.abs(offset - offsets[index]));

    expect(Math.max(...steps)).toBeLessThan(2);
  });
});
