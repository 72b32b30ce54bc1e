import {t} from '../../i18n/i18n';
import {selectAudioConsumers} from '../selectors/audioSelectors';
import {serializeTask} from '../serializeTask';
import {failRinging} from '../slices/alarmsSlice';
import {
  beginInterruption,
  endInterruption,
  failAudioStart,
  openAudio,
} from '../slices/audioSlice';
import {pausePlayback} from '../slices/playerSlice';
import {showToast} from '../slices/toastSlice';
import type {ListenerContext} from './listenerContext';

/** Opens the audio when something starts to use it, and relays calls and headphone events. */
export function startAudioSessionListener({
  services,
  dispatch,
  getState,
  watchState,
}: ListenerContext) {
  const {audioOutput, audioSession} = services;

  function reportStartFailure() {
    dispatch(failAudioStart());
    if (selectAudioConsumers(getState()).player) {
      dispatch(pausePlayback());
      dispatch(showToast(t('player.startFailed')));
    }
    dispatch(failRinging());
  }

  const syncAudioSession = serializeTask(async () => {
    const {audio, settings} = getState();
    if (!audio.isOpen) {
      await audioOutput.suspend();
      await audioSession.deactivate();
    } else if (!audio.isInterrupted) {
      try {
        await audioSession.activate({
          isRecording: audio.isRecording,
          isMixedWithOthers: settings.isMixedWithOthers,
        });
        await audioOutput.resume();
      } catch {
        reportStartFailure();
      }
    }
  });

  watchState(selectAudioConsumers, (consumers, previous) => {
    const names = Object.keys(consumers) as Array<keyof typeof consumers>;
    if (!names.some(name => consumers[name] && !previous[name])) {
      return;
    }
    dispatch(openAudio());
    return syncAudioSession();
  });

  watchState(
    ({audio, settings}) =>
      audio.isOpen &&
      [
        audio.isInterrupted,
        audio.isRecording,
        settings.isMixedWithOthers,
      ].join(),
    syncAudioSession,
  );

  audioSession.onInterruption(interruption => {
    if (interruption.type === 'began') {
      dispatch(beginInterruption());
    } else {
      dispatch(endInterruption({shouldResume: interruption.shouldResume}));
      // A failed Play during the call has cleared `isInterrupted`, but iOS still needs a resume.
      syncAudioSession();
    }
  });
  audioSession.onHeadphonesDisconnect(() => dispatch(pausePlayback()));

  return {syncAudioSession};
}
