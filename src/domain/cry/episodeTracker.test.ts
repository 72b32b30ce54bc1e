import {createEpisodeTracker, type EpisodeTracker} from './episodeTracker';

function startEpisode(): EpisodeTracker {
  const tracker = createEpisodeTracker();
  tracker.advanceTo(13, {startSec: 10, endSec: 13});
  return tracker;
}

it('starts an episode with the crying heard before the detection', () => {
  const event = createEpisodeTracker().advanceTo(13, {
    startSec: 10,
    endSec: 13,
  });

  expect(event).toEqual({type: 'started', durationSec: 3});
});

it('reports continued crying once a second', () => {
  const tracker = startEpisode();

  const events = [13.5, 14, 14.5, 15].map(timeSec =>
    tracker.advanceTo(timeSec, {startSec: 11, endSec: timeSec}),
  );

  expect(events).toEqual([
    null,
    {type: 'continued', durationSec: 4},
    null,
    {type: 'continued', durationSec: 5},
  ]);
});

it('does not report the same crying again', () => {
  expect(startEpisode().advanceTo(15, {startSec: 10, endSec: 13})).toBeNull();
});

it('ends once, 20 s after the last crying', () => {
  const tracker = startEpisode();

  const events = [32.75, 33, 33.25].map(timeSec =>
    tracker.advanceTo(timeSec, null),
  );

  expect(events).toEqual([null, {type: 'ended', durationSec: 3}, null]);
});

it('includes crying after the last continued event in the final duration', () => {
  const tracker = startEpisode();
  tracker.advanceTo(13.5, {startSec: 10, endSec: 13.5});

  expect(tracker.advanceTo(40, null)).toEqual({
    type: 'ended',
    durationSec: 3.5,
  });
});
