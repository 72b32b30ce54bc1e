import type {NotificationPayload} from '../../src/services/notifier';
import type {FakeNotifier} from '../../test/fakes/fakeNotifier';

const CLIP_DIRECTORY = '../../android/app/src/main/res/raw';
const CLIP_URLS = import.meta.glob<string>(
  '../../android/app/src/main/res/raw/*.mp3',
  {eager: true, import: 'default'},
);

function startClip(payload: NotificationPayload): HTMLAudioElement | null {
  if (payload.kind !== 'alarm' && payload.kind !== 'focus') {
    return null;
  }
  const clipName =
    payload.kind === 'alarm' ? `alarm_${payload.soundId}` : 'focus_tone';
  const clip = new Audio(CLIP_URLS[`${CLIP_DIRECTORY}/${clipName}.mp3`]);
  clip.loop = payload.kind === 'alarm';
  clip.autoplay = true;
  return clip;
}

/** Plays each notification's Android clip for as long as the notification is visible. */
export function playNotificationSounds(notifier: FakeNotifier) {
  const clips = new Map<string, HTMLAudioElement | null>();
  notifier.onChange(() => {
    const payloads = notifier.getVisible().map(({payload}) => payload);
    for (const [id, clip] of clips) {
      if (!payloads.some(payload => payload.id === id)) {
        clip?.pause();
        clips.delete(id);
      }
    }
    for (const payload of payloads.filter(({id}) => !clips.has(id))) {
      clips.set(payload.id, startClip(payload));
    }
  });
}
