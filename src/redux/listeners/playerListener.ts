import {noop} from 'lodash-es';
import {createMixerEngine} from '../../audio/mixerEngine';
import type {SoundCache} from '../../audio/soundCache';
import {getSound} from '../../domain/catalogue';
import {t} from '../../i18n/i18n';
import {selectIsPlaying} from '../selectors/playerSelectors';
import {
  beginFade,
  removeItem,
  restorePlayer,
  stopPlayback,
} from '../slices/playerSlice';
import {isPlayingStatus} from '../slices/playerState';
import {showToast} from '../slices/toastSlice';
import type {ListenerContext} from './listenerContext';

/** Keeps the mixer engine equal to the player's state. */
export function startPlayerListener(
  {services, dispatch, getState, watchState}: ListenerContext,
  soundCache: SoundCache,
) {
  const engine = createMixerEngine(services.audioOutput, soundCache, {
    onFadeStart: () => dispatch(beginFade()),
    onTimerEnd: () => dispatch(stopPlayback()),
    onLoadError(soundId) {
      dispatch(removeItem(soundId));
      dispatch(
        showToast(t('player.loadFailed', {name: getSound(soundId).name})),
      );
    },
  });

  watchState(
    state => state.player,
    ({status, items, masterVolume, timer}) => {
      if (isPlayingStatus(status)) {
        engine.play({
          items,
          masterVolume,
          timerEndsAt: timer?.isRunning ? timer.endsAt : null,
        });
      } else if (status === 'paused') {
        engine.pause();
      } else {
        engine.stop();
      }
    },
  );

  /** Decodes ahead whatever Play would start. A failure is reported if the user does play it. */
  function preloadItems() {
    const state = getState();
    if (state.app.isInForeground && !selectIsPlaying(state)) {
      state.player.items.forEach(({soundId}) =>
        soundCache.loadSound(soundId).catch(noop),
      );
    }
  }

  watchState(
    ({app, player}) => [app.isInForeground, player.status, player.items.length],
    preloadItems,
  );

  dispatch(restorePlayer());
}
