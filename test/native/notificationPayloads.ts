import type {NotificationPayload} from '../../src/services/notifier';

export const DUE_AT = Date.UTC(2030, 0, 15, 7);

const CONTENT = {id: 'alarm-1', title: 'Work', body: '07:00'};
const ACTIONS = {alarmIds: ['a', 'b'], expiresAt: DUE_AT + 30 * 60_000};

export const PAYLOADS = {
  alarm: {
    ...CONTENT,
    ...ACTIONS,
    kind: 'alarm',
    soundId: 'music_box',
    clip: 'rising',
  },
  ringing: {...CONTENT, ...ACTIONS, kind: 'ringing'},
  missed: {...CONTENT, kind: 'missed'},
  focus: {...CONTENT, kind: 'focus'},
  monitor: {...CONTENT, kind: 'monitor'},
} satisfies Record<NotificationPayload['kind'], NotificationPayload>;
