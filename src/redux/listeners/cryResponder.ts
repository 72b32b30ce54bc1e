import {nanoid} from '@reduxjs/toolkit';
import {createCryDetector, type CryEvent} from '../../domain/cry/cryDetector';
import {
  MIN_SOOTHING_MASTER_VOLUME,
  type MonitorEvent,
} from '../../domain/monitor';
import {selectIsSoothingMixPlaying} from '../selectors/monitorSelectors';
import {setLevel, upsertMonitorEvent} from '../slices/monitorSlice';
import {startSoothing} from '../thunks/monitorThunks';
import type {ListenerContext} from './listenerContext';

/** Feeds the detector, soothes when it hears crying, and logs one event per episode. */
export function createCryResponder({
  dispatch,
  getState,
  watchState,
}: ListenerContext) {
  let detector = createCryDetector(getState().monitor.sensitivity);
  let episode: MonitorEvent | null = null;

  function reset() {
    detector = createCryDetector(getState().monitor.sensitivity);
    episode = null;
  }

  function shouldSoothe({type}: CryEvent): boolean {
    const {audio, player} = getState();
    const isAtFullLevel =
      selectIsSoothingMixPlaying(getState()) &&
      player.status === 'playing' &&
      player.masterVolume >= MIN_SOOTHING_MASTER_VOLUME;
    if (type === 'started') {
      return !isAtFullLevel;
    }
    // A parent who paused the mix or chose another sound during this episode is not overruled.
    const hasTimerExpired =
      player.status === 'fading' || player.status === 'idle';
    return type === 'continued' && (hasTimerExpired || audio.hasStartFailed);
  }

  function updateEpisode(changes: Partial<MonitorEvent>) {
    if (episode) {
      episode = {...episode, ...changes};
      dispatch(upsertMonitorEvent(episode));
    }
  }

  function handleCryEvent(cryEvent: CryEvent) {
    if (cryEvent.type === 'started') {
      episode = {
        id: nanoid(),
        detectedAt: Date.now(),
        durationSec: 0,
        action: 'ignored_already_playing',
      };
    }
    const durationSec = Math.round(cryEvent.durationSec);
    if (shouldSoothe(cryEvent)) {
      updateEpisode({durationSec, action: 'soothed'});
      dispatch(startSoothing());
    } else {
      updateEpisode({durationSec});
    }
    if (cryEvent.type === 'ended') {
      episode = null;
    }
  }

  watchState(
    ({audio, player}) => audio.hasStartFailed && player.owner === 'monitor',
    hasSoothingFailed => {
      if (hasSoothingFailed) {
        updateEpisode({action: 'playback_failed'});
      }
    },
  );

  watchState(
    ({alarms, monitor}) => [monitor.sensitivity, alarms.ringing !== null],
    reset,
  );

  return {
    reset,
    processSamples(samples: Float32Array) {
      const {alarms, app, monitor} = getState();
      if (alarms.ringing) {
        return;
      }
      detector.processBlock(samples).forEach(handleCryEvent);
      if (monitor.isMeterVisible && app.isInForeground) {
        dispatch(setLevel(Math.round(detector.getLevelDbfs())));
      }
    },
  };
}
