import {
  emitEvent,
  PlaybackNotificationManager,
} from '../../../../test/native/audioApiMock';
import {androidModule} from '../../../../test/native/nativeModulesMock';
import {setPlatform} from '../../../../test/native/setPlatform';
import {createMediaControls} from './mediaControls';

jest.mock('react-native-audio-api', () =>
  require('../../../../test/native/audioApiMock'),
);
jest.mock('../specs/NativeMoonlullAndroid', () =>
  require('../../../../test/native/nativeModulesMock'),
);

const {enableControl, hide, show} = PlaybackNotificationManager;
const NOW_PLAYING = {
  title: 'Rain night',
  subtitle: 'Moonlull',
  isPlaying: true,
};

beforeEach(() => jest.clearAllMocks());

it('shows the title with the artwork', async () => {
  await createMediaControls().show(NOW_PLAYING);

  expect(show).toHaveBeenCalledWith({
    title: 'Rain night',
    artist: 'Moonlull',
    state: 'playing',
    speed: 1,
    artwork: {uri: 'now_playing.png'},
  });
});

it('updates the state without loading the artwork again', async () => {
  const controls = createMediaControls();

  await controls.show(NOW_PLAYING);
  await controls.show({...NOW_PLAYING, isPlaying: false});

  expect(show).toHaveBeenLastCalledWith({
    title: 'Rain night',
    artist: 'Moonlull',
    state: 'paused',
    speed: 0,
  });
});

it('disables skipping and seeking on iOS', async () => {
  await createMediaControls().show(NOW_PLAYING);

  expect(enableControl.mock.calls).toEqual([
    ['nextTrack', false],
    ['previousTrack', false],
    ['skipForward', false],
    ['skipBackward', false],
    ['seekTo', false],
  ]);
});

it('enables Play and Pause again on Android after hiding has cleared them', async () => {
  setPlatform('android');
  const controls = createMediaControls();
  await controls.show(NOW_PLAYING);
  await controls.hide();
  enableControl.mockClear();

  await controls.show(NOW_PLAYING);

  expect(enableControl.mock.calls).toEqual([
    ['play', true],
    ['pause', true],
  ]);
});

it('does not hide controls that it has not shown', async () => {
  await createMediaControls().hide();

  expect(hide).not.toHaveBeenCalled();
});

it('relays commands from the lock screen', () => {
  const handler = jest.fn();
  createMediaControls().onCommand(handler);

  emitEvent('playbackNotificationPause');
  emitEvent('playbackNotificationPlay');

  expect(handler.mock.calls).toEqual([['pause'], ['play']]);
});

it('relays the notification buttons of older Android versions', () => {
  const handler = jest.fn();
  createMediaControls().onCommand(handler);
  const [pressButton] = androidModule.onPlaybackButton.mock.lastCall;

  pressButton(false);
  pressButton(true);

  expect(handler.mock.calls).toEqual([['pause'], ['play']]);
});
