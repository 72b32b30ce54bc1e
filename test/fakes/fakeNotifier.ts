import type {
  NotificationEvent,
  NotificationPayload,
  Notifier,
} from '../../src/services/notifier';
import type {FakePermissions} from './fakeDevices';
import {nativeTimers, type NativeTimeoutId} from './nativeTimers';

export interface FakeNotification {
  at: number;
  payload: NotificationPayload;
}

/** The OS's notification centre. It outlives the app, so a restart keeps the same instance. */
export class FakeNotifier implements Notifier {
  /** Every notification that has been delivered, including ones since removed. */
  readonly deliveryLog: FakeNotification[] = [];
  readonly canLoopSound: boolean;
  readonly isMutedBySilentMode: boolean;
  canSchedule = true;
  listDelayMs = 0;
  private readonly changeHandlers: Array<() => void> = [];
  private readonly pending = new Map<string, FakeNotification>();
  private readonly visible = new Map<string, FakeNotification>();
  private handler: ((event: NotificationEvent) => Promise<void>) | null = null;
  private deliveryTimeoutId: NativeTimeoutId;

  constructor(
    private readonly permissions: FakePermissions,
    platform: string,
  ) {
    this.canLoopSound = platform === 'android';
    this.isMutedBySilentMode = platform === 'ios';
  }

  async scheduleNotification(at: number, payload: NotificationPayload) {
    if (!this.canSchedule) {
      throw new Error(`Cannot schedule ${payload.id}`);
    }
    this.pending.set(payload.id, {at, payload});
    this.scheduleNextDelivery();
  }

  async cancelNotification(id: string) {
    this.pending.delete(id);
    this.visible.delete(id);
    this.scheduleNextDelivery();
    this.changeHandlers.forEach(handler => handler());
  }

  async listNotificationIds() {
    if (this.listDelayMs > 0) {
      await new Promise<void>(resolve =>
        nativeTimers.setTimeout(resolve, this.listDelayMs),
      );
    }
    return [...new Set([...this.pending.keys(), ...this.visible.keys()])];
  }

  async getPermissionStatus() {
    const {notifications, exactAlarms, fullScreenAlerts} =
      this.permissions.statuses;
    return {notifications, exactAlarms, fullScreenAlerts};
  }

  onEvent(handler: (event: NotificationEvent) => Promise<void>) {
    this.handler = handler;
  }

  /** Calls `handler` when the visible notifications may have changed. */
  onChange(handler: () => void) {
    this.changeHandlers.push(handler);
  }

  /** Soonest first. */
  getPending(kind?: NotificationPayload['kind']): FakeNotification[] {
    return [...this.pending.values()]
      .filter(({payload}) => kind === undefined || payload.kind === kind)
      .sort((first, second) => first.at - second.at);
  }

  getVisible(): FakeNotification[] {
    return [...this.visible.values()];
  }

  /** Delivers the pending notification `id` now. */
  fireNotification(id: string) {
    const notification = this.pending.get(id);
    if (!notification) {
      throw new Error(`No pending notification has id "${id}"`);
    }
    this.pending.delete(id);
    if (this.permissions.statuses.notifications === 'granted') {
      this.visible.set(id, notification);
      this.deliveryLog.push(notification);
      this.changeHandlers.forEach(handler => handler());
      this.handler?.({type: 'delivered', kind: notification.payload.kind});
    }
  }

  async pressAction(type: 'stop' | 'snooze', {payload}: FakeNotification) {
    await this.handler?.({
      type,
      alarmIds: 'alarmIds' in payload ? payload.alarmIds : [],
    });
  }

  /** Forgets the app's handler, as when its process dies. */
  detachApp() {
    this.handler = null;
    this.scheduleNextDelivery();
  }

  private scheduleNextDelivery() {
    nativeTimers.clearTimeout(this.deliveryTimeoutId);
    const next = this.getPending().at(0);
    if (next) {
      this.deliveryTimeoutId = nativeTimers.setTimeout(
        () => {
          if (this.pending.has(next.payload.id)) {
            this.fireNotification(next.payload.id);
          }
          this.scheduleNextDelivery();
        },
        Math.max(0, next.at - Date.now()),
      );
    }
  }
}
